import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '@/components/account/AccountScreen';
import { ChangePasswordForm } from '@/components/account/ChangePasswordForm';

export default function ChangePasswordRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('account.password.change')}>
      {() => <ChangePasswordForm />}
    </AccountScreen>
  );
}
