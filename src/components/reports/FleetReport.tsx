import { max } from 'd3-array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isAccessLost } from '@/api/ApiError';
import type { Schema } from '@/api/types';
import { CardList } from '@/components/ui/CardList';
import { useFleetReport } from '@/hooks/reports/useFleetReport';
import type { PeriodSelection } from '@/hooks/reports/usePeriodSelection';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { setFleetSort, useReportStore } from '@/store/reportStore';
import { hasReportGap } from '@/utils/reports/coverage';
import { sortFleetReport } from '@/utils/reports/fleetReportSort';
import { hasMeasurements, resolveReportFigure } from '@/utils/reports/reportFigures';
import { EmptyPeriodCard } from './EmptyPeriodCard';
import { FleetSortBar } from './FleetSortBar';
import { ReportFilters } from './ReportFilters';
import { ReportHeader } from './ReportHeader';
import { ReportPlaceholder } from './ReportPlaceholder';
import { ReportSummaryCard } from './ReportSummaryCard';
import { VesselComparisonCard } from './VesselComparisonCard';

type FleetReportProps = { vessels: Schema<'VesselSummary'>[]; selection: PeriodSelection };

export function FleetReport({ vessels, selection }: FleetReportProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const reportQuery = useFleetReport(selection.calendarPeriod);
  const report = isAccessLost(reportQuery.error) ? undefined : reportQuery.data;
  const items = report && hasMeasurements(report.totals) ? report.items : [];

  const preferredSort = useReportStore((state) => state.fleetSort);
  const figureName = resolveReportFigure(selection.calendarPeriod.period, preferredSort.key);
  const sort = preferredSort.key === 'name' ? preferredSort : { ...preferredSort, key: figureName };
  const highestValue = max(items, ({ summary }) => summary[figureName]) ?? 0;

  function renderTotals(): ReactNode {
    if (!report)
      return <ReportPlaceholder query={reportQuery} skeletonHeights={[200, 92, 92, 92]} />;
    if (!hasMeasurements(report.totals)) {
      return (
        <EmptyPeriodCard
          selection={selection}
          lastSeen={max(vessels, (vessel) => vessel.last_seen) ?? null}
          fallbackAction={{
            label: t('reports.empty.openFleet'),
            onPress: () => router.navigate('/'),
          }}
        />
      );
    }
    return (
      <View className="gap-1">
        <ReportSummaryCard
          summary={report.totals}
          comparison={report.comparison}
          hasGap={items.some(({ summary }) => hasReportGap(summary, formatter))}
        />
        <FleetSortBar report={report} sort={sort} onChange={setFleetSort} />
      </View>
    );
  }

  return (
    <View className="flex-1">
      <ReportHeader selection={selection} query={reportQuery} />
      <CardList
        data={sortFleetReport(items, sort)}
        keyExtractor={(item) => item.vessel_id}
        renderItem={({ item }) => (
          <VesselComparisonCard item={item} figureName={figureName} highestValue={highestValue} />
        )}
        ListHeaderComponent={
          <View className="gap-3">
            <ReportFilters vessel={null} vesselCount={vessels.length} selection={selection} />
            {renderTotals()}
          </View>
        }
        ListHeaderComponentStyle={{ paddingBottom: 0 }}
        onRefresh={reportQuery.refetch}
      />
    </View>
  );
}
