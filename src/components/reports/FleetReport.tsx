import { max } from 'd3-array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useFleetReport } from '@/hooks/reports/useFleetReport';
import type { PeriodSelection } from '@/hooks/reports/usePeriodSelection';
import { hasMeasurements } from '@/utils/reports/reportFigures';
import { EmptyPeriodCard } from './EmptyPeriodCard';
import { FleetComparison } from './FleetComparison';

type FleetReportProps = { vessels: Schema<'VesselSummary'>[]; selection: PeriodSelection };

export function FleetReport({ vessels, selection }: FleetReportProps): ReactNode {
  const { t } = useTranslation();
  const reportQuery = useFleetReport(selection.calendarPeriod);

  return (
    <QueryContent query={reportQuery} skeletonHeights={[200, 92, 92, 92]}>
      {(report) =>
        hasMeasurements(report.totals) ? (
          <FleetComparison
            report={report}

            onRefresh={reportQuery.refetch}
          />
        ) : (
          <ScrollContent onRefresh={reportQuery.refetch}>
            <EmptyPeriodCard
              selection={selection}
              lastSeen={max(vessels, (vessel) => vessel.last_seen) ?? null}
              fallbackAction={{
                label: t('reports.empty.openFleet'),
                onPress: () => router.navigate('/'),
              }}
            />
          </ScrollContent>
        )
      }
    </QueryContent>
  );
}
