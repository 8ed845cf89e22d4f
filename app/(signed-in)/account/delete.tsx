import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '@/components/account/AccountScreen';
import { DeleteAccountForm } from '@/components/account/DeleteAccountForm';
import { OwnerAccountDeletion } from '@/components/account/OwnerAccountDeletion';

export default function DeleteAccountRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('account.deletion.title')}>
      {({ role }) =>
        role === 'owner' ? (
          <OwnerAccountDeletion />
        ) : (
          <DeleteAccountForm expectedScope="accountOnly" />
        )
      }
    </AccountScreen>
  );
}
