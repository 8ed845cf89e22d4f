import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { ThemedStack } from '@/components/navigation/ThemedStack';
import { QueryError } from '@/components/query/QueryError';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/hooks/account/useAccount';

export const unstable_settings = { anchor: '(tabs)' };

/** Mounts the screens once the account is loaded, so a change of account unmounts them all. */
export default function SignedInLayout(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();

  if (accountQuery.data) return <ThemedStack />;
  return (
    <Screen variant="tab" title={t('common.tabs.fleet')}>
      <ScrollContent>
        {accountQuery.errorUpdateCount > 0 ? (
          <QueryError query={accountQuery}>
            <SignOutButton variant="plain" />
          </QueryError>
        ) : (
          <Skeleton cardHeights={[76, 148, 148, 148]} />
        )}
      </ScrollContent>
    </Screen>
  );
}
