import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceForm } from '@/components/maintenance/ServiceForm';
import { UnavailableState } from '@/components/query/UnavailableState';
import { VesselScreen } from '@/components/vessel/VesselScreen';

export default function ServiceRoute(): ReactNode {
  const { t } = useTranslation();
  const { engineId } = useLocalSearchParams<{ engineId?: string }>();
  return (
    <VesselScreen title={t('maintenance.record.title')} permission="canOperate">
      {(vessel) => {
        const engine = vessel.engines.find(({ id }) => id === engineId);
        if (engine) return <ServiceForm engine={engine} />;
        return (
          <UnavailableState
            title={t('equipment.engine.notFound')}
            message={t('errors.not_found')}
          />
        );
      }}
    </VesselScreen>
  );
}
