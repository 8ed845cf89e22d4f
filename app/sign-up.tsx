import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignUpForm } from '@/components/auth/SignUpForm';
import { Screen } from '@/components/ui/Screen';

export default function SignUpRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('auth.createCompany')} subtitle={t('auth.createCompanyHint')}>
      <SignUpForm />
    </Screen>
  );
}
