import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountNameForm } from '@/components/account/AccountNameForm';
import { AccountScreen } from '@/components/account/AccountScreen';

export default function AccountNameRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('account.name')}>
      {(account) => <AccountNameForm account={account} />}
    </AccountScreen>
  );
}
