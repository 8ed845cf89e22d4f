import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemedStack } from '@/components/navigation/ThemedStack';
import { QueryError } from '@/components/query/QueryError';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/hooks/useAccount';
import { useSignOut } from '@/hooks/useSignOut';
import { useIsOffline } from '@/store/connectivityStore';

/** The poll applies a role change, and while offline it detects that the server is back. */
const ACCOUNT_POLL_INTERVALS_MS = { online: 10_000, offline: 3000 };

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const accountQuery = useAccount(ACCOUNT_POLL_INTERVALS_MS[useIsOffline() ? 'offline' : 'online']);

  if (accountQuery.data) return <ThemedStack />;
  return (
    <Screen variant="tab" title={t('common.tabs.fleet')}>
      <ScrollContent>
        {accountQuery.errorUpdateCount > 0 ? (
          <QueryError query={accountQuery}>
            <Button label={t('auth.signOut')} variant="plain" onPress={signOut} />
          </QueryError>
        ) : (
          <Skeleton cardHeights={[76, 148, 148, 148]} />
        )}
      </ScrollContent>
    </Screen>
  );
}
