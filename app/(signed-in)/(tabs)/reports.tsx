import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyFleet } from '@/components/fleet/EmptyFleet';
import { QueryContent } from '@/components/query/QueryContent';
import { FleetReport } from '@/components/reports/FleetReport';
import { VesselReport } from '@/components/reports/VesselReport';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';
import { useFleet } from '@/hooks/fleet/useFleet';
import { usePeriodSelection } from '@/hooks/reports/usePeriodSelection';
import { useReportExport } from '@/hooks/reports/useReportExport';
import { useReportVessel } from '@/hooks/reports/useReportVessel';
import { formatTimeZoneName } from '@/utils/time/timeZones';

export default function ReportsRoute(): ReactNode {
  const { t } = useTranslation();
  // The server sets the periods, so this holds even when the phone does not know the zone.
  const timeZone = useAccount().data?.company?.time_zone;
  const fleetQuery = useFleet();
  const vessels = fleetQuery.data?.items ?? [];
  const hasVessels = vessels.length > 0;
  const vessel = useReportVessel(vessels);
  const selection = usePeriodSelection();
  const reportExport = useReportExport(vessel, selection.calendarPeriod);

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.reports')}
      subtitle={timeZone && t('reports.timeZone', { timeZone: formatTimeZoneName(timeZone) })}
      action={
        hasVessels && (
          <IconButton
            icon={Share}
            label={t('reports.export')}
            isLoading={reportExport.isPending}
            onPress={reportExport.mutate}
          />
        )
      }
    >
      {vessel && (
        <VesselReport vessel={vessel} vesselCount={vessels.length} selection={selection} />
      )}
      {!vessel && hasVessels && <FleetReport vessels={vessels} selection={selection} />}
      {!hasVessels && (
        <QueryContent query={fleetQuery} skeletonHeights={[100, 200, 300]}>
          {() => <EmptyFleet onRefresh={fleetQuery.refetch} />}
        </QueryContent>
      )}
    </Screen>
  );
}
