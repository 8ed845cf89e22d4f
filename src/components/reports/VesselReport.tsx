import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { StockBalanceCard } from '@/components/accounting/StockBalanceCard';
import { OperatingModesCard } from '@/components/consumption/OperatingModesCard';
import { QueryContent } from '@/components/query/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { PeriodSelection } from '@/hooks/reports/usePeriodSelection';
import { useVesselReport } from '@/hooks/reports/useVesselReport';
import { openVessel } from '@/utils/navigation';
import type { FigureName } from '@/utils/reports/figures';
import { hasMeasurements, resolveReportFigure } from '@/utils/reports/reportFigures';
import { EmptyPeriodCard } from './EmptyPeriodCard';
import { ReportSummaryCard } from './ReportSummaryCard';
import { TrendCard } from './TrendCard';

type VesselReportProps = { vessel: Schema<'VesselSummary'>; selection: PeriodSelection };

export function VesselReport({ vessel, selection }: VesselReportProps): ReactNode {
  const { t } = useTranslation();
  const reportQuery = useVesselReport(vessel.id, selection.calendarPeriod);
  const [trendFigure, setTrendFigure] = useState<FigureName>('fuel_l');

  return (
    <QueryContent
      query={reportQuery}
      skeletonHeights={[200, 300]}
      notFoundTitle={t('vessel.notFound')}
    >
      {(report) => (
        <ScrollContent onRefresh={reportQuery.refetch}>
          {hasMeasurements(report.summary) ? (
            <ReportSummaryCard summary={report.summary} comparison={report.comparison} />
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
              figureName={resolveReportFigure(report.summary.period, trendFigure)}
              onSelectFigure={setTrendFigure}
            />
          )}
          {report.summary.fuel_l !== null && (
            <OperatingModesCard modes={report.operating_modes} totalFuelL={report.summary.fuel_l} />
          )}
          {vessel.last_seen !== null && <StockBalanceCard vessel={vessel} report={report} />}
        </ScrollContent>
      )}
    </QueryContent>
  );
}
