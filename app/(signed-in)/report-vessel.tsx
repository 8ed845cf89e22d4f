import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/query/QueryContent';
import { VesselPickerList } from '@/components/reports/VesselPickerList';
import { Screen } from '@/components/ui/Screen';
import { useFleet } from '@/hooks/fleet/useFleet';

export default function ReportVesselRoute(): ReactNode {
  const { t } = useTranslation();
  const fleetQuery = useFleet();

  return (
    <Screen title={t('reports.chooseVessel')}>
      <QueryContent query={fleetQuery} skeletonHeights={[72, 72, 72]}>
        {(fleet) => <VesselPickerList vessels={fleet.items} />}
      </QueryContent>
    </Screen>
  );
}
