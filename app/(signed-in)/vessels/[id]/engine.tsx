import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EngineForm } from '@/components/equipment/EngineForm';
import { UnavailableState } from '@/components/query/UnavailableState';
import { VesselScreen } from '@/components/vessel/VesselScreen';

export default function EngineRoute(): ReactNode {
  const { t } = useTranslation();
  const { engineId } = useLocalSearchParams<{ engineId?: string }>();
  return (
    <VesselScreen
      title={t(engineId ? 'equipment.engine.edit' : 'equipment.engine.add')}
      permission="canManage"
    >
      {(vessel) => {
        const engine = vessel.engines.find(({ id }) => id === engineId);
        if (engineId && !engine) {
          return (
            <UnavailableState
              title={t('equipment.engine.notFound')}
              message={t('errors.not_found')}
            />
          );
        }
        return <EngineForm vesselId={vessel.id} engine={engine} />;
      }}
    </VesselScreen>
  );
}
