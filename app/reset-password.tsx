import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ResetPasswordForm } from '@/components/auth/ResetPasswordForm';
import { Screen } from '@/components/ui/Screen';

export default function ResetPasswordRoute(): ReactNode {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email?: string }>();
  if (!email) return <Redirect href="/sign-in" />;

  return (
    <Screen title={t('auth.reset.title')}>
      <ResetPasswordForm email={email} />
    </Screen>
  );
}
