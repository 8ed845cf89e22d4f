import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAccessLost } from '@/api/ApiError';
import { SessionDetail } from '@/components/bunkering/session/SessionDetail';
import { SessionMenuButton } from '@/components/bunkering/session/SessionMenuButton';
import { QueryContent } from '@/components/query/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { usePermissions } from '@/hooks/account/usePermissions';
import { useBunkerSession } from '@/hooks/bunkering/useBunkerSession';

export default function BunkerSessionRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { canOperate } = usePermissions();
  const query = useBunkerSession(id);
  const session = isAccessLost(query.error) ? undefined : query.data;

  return (
    <Screen
      title={t('bunkering.title')}
      subtitle={session && `${session.vessel_name} · ${session.port}`}
      action={session && canOperate && <SessionMenuButton session={session} />}
    >
      <QueryContent
        query={query}
        skeletonHeights={[170, 274, 136]}
        notFoundTitle={t('bunkering.notFound')}
      >
        {(loadedSession) => <SessionDetail session={loadedSession} query={query} />}
      </QueryContent>
    </Screen>
  );
}
