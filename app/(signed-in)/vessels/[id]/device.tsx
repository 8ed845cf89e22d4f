import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceForm } from '@/components/equipment/DeviceForm';
import { VesselScreen } from '@/components/vessel/VesselScreen';

export default function DeviceRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <VesselScreen title={t('equipment.device.add')} permission="canManage">
      {(vessel) => <DeviceForm vessel={vessel} />}
    </VesselScreen>
  );
}
