import { max } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { CardList } from '@/components/ui/CardList';
import type { RefreshHandler } from '@/hooks/ui/useRefreshControl';
import { setFleetSort, useReportStore } from '@/store/reportStore';
import { sortFleetReport } from '@/utils/reports/fleetReportSort';
import { resolveReportFigure } from '@/utils/reports/reportFigures';
import { FleetSortBar } from './FleetSortBar';
import { ReportSummaryCard } from './ReportSummaryCard';
import { VesselComparisonCard } from './VesselComparisonCard';

type FleetComparisonProps = {
  report: Schema<'FleetReport'>;
  onRefresh: RefreshHandler;
};

export function FleetComparison({ report, onRefresh }: FleetComparisonProps): ReactNode {
  const preferredSort = useReportStore((state) => state.fleetSort);
  const figureName = resolveReportFigure(report.totals.period, preferredSort.key);
  const sort = preferredSort.key === 'name' ? preferredSort : { ...preferredSort, key: figureName };
  const highestValue = max(report.items, ({ summary }) => summary[figureName]) ?? 0;

  return (
    <CardList
      data={sortFleetReport(report.items, sort)}
      keyExtractor={(item) => item.vessel_id}
      renderItem={({ item }) => (
        <VesselComparisonCard item={item} figureName={figureName} highestValue={highestValue} />
      )}
      ListHeaderComponent={
        <View className="gap-1">
          <ReportSummaryCard summary={report.totals} comparison={report.comparison} />
          <FleetSortBar report={report} sort={sort} onChange={setFleetSort} />
        </View>
      }
      ListHeaderComponentStyle={{ paddingBottom: 0 }}
      onRefresh={onRefresh}
    />
  );
}
