import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VesselForm } from '@/components/vessel/VesselForm';
import { VesselScreen } from '@/components/vessel/VesselScreen';

export default function EditVesselRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <VesselScreen title={t('vessel.edit')} permission="canManage">
      {(vessel) => <VesselForm vessel={vessel} />}
    </VesselScreen>
  );
}
