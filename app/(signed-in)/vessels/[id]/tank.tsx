import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TankForm } from '@/components/equipment/TankForm';
import { UnavailableState } from '@/components/query/UnavailableState';
import { VesselScreen } from '@/components/vessel/VesselScreen';

export default function TankRoute(): ReactNode {
  const { t } = useTranslation();
  const { tankId } = useLocalSearchParams<{ tankId?: string }>();
  return (
    <VesselScreen
      title={t(tankId ? 'equipment.tank.edit' : 'equipment.tank.add')}
      permission="canManage"
    >
      {(vessel) => {
        const tank = vessel.tanks.find(({ id }) => id === tankId);
        if (tankId && !tank) {
          return (
            <UnavailableState
              title={t('equipment.tank.notFound')}
              message={t('errors.not_found')}
            />
          );
        }
        return <TankForm vesselId={vessel.id} tank={tank} />;
      }}
    </VesselScreen>
  );
}
