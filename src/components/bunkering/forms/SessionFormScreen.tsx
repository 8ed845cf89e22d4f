import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { UnavailableState } from '@/components/query/UnavailableState';
import { Screen } from '@/components/ui/Screen';
import { usePermissions } from '@/hooks/account/usePermissions';
import { useBunkerSession } from '@/hooks/bunkering/useBunkerSession';
import { useIsOffline } from '@/store/connectivityStore';

type SessionFormScreenProps = {
  title: string;
  children: (session: Schema<'BunkerSession'>) => ReactNode;
};

/** A stack screen that changes the bunker session in the route's `id` parameter. */
export function SessionFormScreen({ title, children }: SessionFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { canOperate } = usePermissions();
  const isOffline = useIsOffline();
  const sessionQuery = useBunkerSession(id);

  return (
    <Screen title={title} subtitle={sessionQuery.data?.vessel_name}>
      {canOperate ? (
        <QueryContent
          query={sessionQuery}
          skeletonHeights={[160, 72, 72]}
          notFoundTitle={t('bunkering.notFound')}
          // Offline, the form has a banner of its own.
          hasFreshnessBanner={!isOffline}
        >
          {children}
        </QueryContent>
      ) : (
        <UnavailableState title={t('common.unavailable')} message={t('errors.forbidden')} />
      )}
    </Screen>
  );
}
