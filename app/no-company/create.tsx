import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CreateCompanyForm } from '@/components/account/CreateCompanyForm';
import { Screen } from '@/components/ui/Screen';

export default function CreateCompanyRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('auth.createCompany')} subtitle={t('auth.createCompanyHint')}>
      <CreateCompanyForm />
    </Screen>
  );
}
