import type { ReactNode } from 'react';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';

type AccountScreenProps = { title: string; children: (account: Schema<'Account'>) => ReactNode };

/** A stack screen that edits something of the signed-in user. */
export function AccountScreen({ title, children }: AccountScreenProps): ReactNode {
  const accountQuery = useAccount();
  return (
    <Screen title={title} subtitle={accountQuery.data?.email}>
      <QueryContent query={accountQuery} skeletonHeights={[72, 72]} hasFreshnessBanner={false}>
        {children}
      </QueryContent>
    </Screen>
  );
}
