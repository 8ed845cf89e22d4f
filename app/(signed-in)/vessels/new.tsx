import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { VesselForm } from '@/components/vessel/VesselForm';

export default function NewVesselRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('vessel.add')}>
      <VesselForm />
    </Screen>
  );
}
