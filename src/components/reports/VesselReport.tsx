import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isAccessLost } from '@/api/ApiError';
import type { Schema } from '@/api/types';
import { StockBalanceCard } from '@/components/accounting/StockBalanceCard';
import { OperatingModesCard } from '@/components/consumption/OperatingModesCard';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { PeriodSelection } from '@/hooks/reports/usePeriodSelection';
import { useVesselReport } from '@/hooks/reports/useVesselReport';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { openVessel } from '@/utils/navigation';
import { hasReportGap } from '@/utils/reports/coverage';
import type { FigureName } from '@/utils/reports/figures';
import { hasMeasurements, resolveReportFigure } from '@/utils/reports/reportFigures';
import { EmptyPeriodCard } from './EmptyPeriodCard';
import { ReportFilters } from './ReportFilters';
import { ReportHeader } from './ReportHeader';
import { ReportPlaceholder } from './ReportPlaceholder';
import { ReportSummaryCard } from './ReportSummaryCard';
import { TrendCard } from './TrendCard';

type VesselReportProps = {
  vessel: Schema<'VesselSummary'>;
  vesselCount: number;
  selection: PeriodSelection;
};

export function VesselReport({ vessel, vesselCount, selection }: VesselReportProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const reportQuery = useVesselReport(vessel.id, selection.calendarPeriod);
  const report = isAccessLost(reportQuery.error) ? undefined : reportQuery.data;
  const [trendFigure, setTrendFigure] = useState<FigureName>('fuel_l');

  function renderCards(): ReactNode {
    if (!report) return <ReportPlaceholder query={reportQuery} skeletonHeights={[200, 300]} />;

    const { summary } = report;
    return (
      <>
        {hasMeasurements(summary) ? (
          <ReportSummaryCard
            summary={summary}
            comparison={report.comparison}
            hasGap={hasReportGap(summary, formatter)}
          />
        ) : (
          <EmptyPeriodCard
            selection={selection}
            lastSeen={vessel.last_seen}
            fallbackAction={{
              label: t('reports.empty.openVessel'),
              onPress: () => openVessel(vessel.id),
            }}
          />
        )}
        {report.trend.some(hasMeasurements) && (
          <TrendCard
            report={report}
            figureName={resolveReportFigure(summary.period, trendFigure)}
            onSelectFigure={setTrendFigure}
          />
        )}
        {summary.fuel_l !== null && (
          <OperatingModesCard modes={report.operating_modes} totalFuelL={summary.fuel_l} />
        )}
        {vessel.last_seen !== null && <StockBalanceCard vessel={vessel} report={report} />}
      </>
    );
  }

  return (
    <View className="flex-1">
      <ReportHeader selection={selection} query={reportQuery} />
      <ScrollContent onRefresh={reportQuery.refetch}>
        <ReportFilters vessel={vessel} vesselCount={vesselCount} selection={selection} />
        {renderCards()}
      </ScrollContent>
    </View>
  );
}
