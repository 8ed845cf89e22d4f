import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StartSessionForm } from '@/components/bunkering/forms/StartSessionForm';
import { VesselScreen } from '@/components/vessel/VesselScreen';

export default function StartBunkeringRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <VesselScreen title={t('bunkering.start')} permission="canOperate">
      {(vessel) => <StartSessionForm vessel={vessel} />}
    </VesselScreen>
  );
}
