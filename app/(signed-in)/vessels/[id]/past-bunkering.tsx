import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PastSessionForm } from '@/components/bunkering/forms/PastSessionForm';
import { VesselScreen } from '@/components/vessel/VesselScreen';

export default function PastBunkeringRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <VesselScreen title={t('bunkering.past.screenTitle')} permission="canOperate">
      {(vessel) => <PastSessionForm vessel={vessel} />}
    </VesselScreen>
  );
}
