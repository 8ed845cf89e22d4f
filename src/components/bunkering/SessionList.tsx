import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { usePermissions } from '@/hooks/account/usePermissions';
import { loadNextPage, type PagedQuery } from '@/hooks/query/usePagedQuery';
import { BunkeringLinks } from './BunkeringLinks';
import { NoTankLevelState } from './NoTankLevelState';
import { SessionCard } from './SessionCard';
import { StartSessionButton } from './StartSessionButton';

type SessionListProps = {
  vessel: Schema<'Dashboard'>;
  sessions: Schema<'BunkerSessionSummary'>[];
  query: PagedQuery<unknown>;
};

export function SessionList({ vessel, sessions, query }: SessionListProps): ReactNode {
  const { t } = useTranslation();
  const { canOperate } = usePermissions();
  const hasTankLevel = vessel.tanks.some((tank) => tank.level_m3 !== null);
  const canAddSession = canOperate && hasTankLevel;
  const startButton = canAddSession && <StartSessionButton vessel={vessel} />;
  const links = <BunkeringLinks vesselId={vessel.id} canAddSession={canAddSession} />;

  if (sessions.length === 0 && !hasTankLevel) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <NoTankLevelState vessel={vessel} />
      </ScrollContent>
    );
  }
  if (sessions.length === 0) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <EmptyState
          icon={Fuel}
          title={t('bunkering.list.emptyTitle')}
          message={t(canOperate ? 'bunkering.list.empty' : 'bunkering.list.emptyForViewer')}
        >
          {startButton}
        </EmptyState>
        {links}
      </ScrollContent>
    );
  }

  const activeSessions = sessions.filter((session) => session.status === 'active');
  const finishedSessions = sessions.filter((session) => session.status !== 'active');
  return (
    <CardList
      data={finishedSessions}
      keyExtractor={(session) => session.id}
      renderItem={({ item }) => <SessionCard vessel={vessel} session={item} />}
      onRefresh={query.refetch}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={
        <View className="gap-3">
          {activeSessions.map((session) => (
            <SessionCard key={session.id} vessel={vessel} session={session} />
          ))}
          {startButton}
          {links}
          {finishedSessions.length > 0 && <Section title={t('bunkering.list.earlier')} />}
        </View>
      }
    />
  );
}
