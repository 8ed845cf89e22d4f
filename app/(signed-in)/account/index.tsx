import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRows } from '@/components/account/AccountRows';
import { ProfileCard } from '@/components/account/ProfileCard';
import { QueryContent } from '@/components/query/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAccount } from '@/hooks/account/useAccount';

export default function AccountRoute(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  return (
    <Screen title={t('account.title')}>
      <QueryContent query={accountQuery} skeletonHeights={[92, 128, 64]}>
        {(account) => (
          <ScrollContent>
            <ProfileCard account={account} />
            <AccountRows account={account} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
