import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ForgotPasswordForm } from '@/components/auth/ForgotPasswordForm';
import { Screen } from '@/components/ui/Screen';

export default function ForgotPasswordRoute(): ReactNode {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return (
    <Screen title={t('auth.reset.title')}>
      <ForgotPasswordForm initialEmail={email} />
    </Screen>
  );
}
