import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EquipmentList } from '@/components/equipment/EquipmentList';
import { VesselScreen } from '@/components/vessel/VesselScreen';

export default function EquipmentRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <VesselScreen title={t('equipment.title')} permission="canManage">
      {(vessel) => <EquipmentList vessel={vessel} />}
    </VesselScreen>
  );
}
