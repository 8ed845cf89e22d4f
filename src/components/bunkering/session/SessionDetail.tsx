import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import type { QueryState } from '@/components/query/FreshnessBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { usePermissions } from '@/hooks/account/usePermissions';
import { listOverflowWarnings } from '@/utils/bunkering/bunkerWarnings';
import { ShareStatementButton } from '../statement/ShareStatementButton';
import { ConversionCaption } from './ConversionCaption';
import { DeliveryNoteSection } from './DeliveryNoteSection';
import { DropsBanner } from './DropsBanner';
import { LevelChartCard } from './LevelChartCard';
import { OverflowBanner } from './OverflowBanner';
import { ProgressCard } from './ProgressCard';
import { ResultWarnings } from './ResultWarnings';
import { SessionFacts } from './SessionFacts';
import { TankRow } from './TankRow';
import { VerdictCard } from './VerdictCard';

type SessionDetailProps = { session: Schema<'BunkerSession'>; query: QueryState<unknown> };

/** The live view of an active session, and the result of a finished one. */
export function SessionDetail({ session, query }: SessionDetailProps): ReactNode {
  const { t } = useTranslation();
  const { canOperate } = usePermissions();
  const hasTimedOut = session.status === 'cancelled' && session.ended_by_name === null;
  const footersByStatus = {
    active: canOperate && (
      <Button
        label={t('bunkering.end.action')}
        requiresConnection
        onPress={() => router.push(`/bunker-sessions/${session.id}/end`)}
      />
    ),
    completed: <ShareStatementButton session={session} fetchedAtMs={query.dataUpdatedAt} />,
    cancelled: null,
  };

  return (
    <>
      {listOverflowWarnings(session, t).map((message) => (
        <OverflowBanner key={message} message={message} />
      ))}
      <ScrollContent
        // Returns the scroll position to the verdict when the session finishes.
        key={session.status}
        onRefresh={query.refetch}
        footer={footersByStatus[session.status]}
      >
        {session.progress ? (
          <ProgressCard
            session={session}
            progress={session.progress}
            hasRefreshFailed={query.error !== null}
          />
        ) : (
          <VerdictCard session={session} />
        )}
        {hasTimedOut && <Banner tone="warning" message={t('bunkering.result.timedOut')} />}
        <ResultWarnings session={session} />
        <LevelChartCard session={session} />
        <DropsBanner session={session} />
        <SessionFacts session={session} />
        <ConversionCaption session={session} />
        <Section title={t('bunkering.tanks')}>
          <RowGroup>
            {session.tanks.map((tank) => (
              <TankRow key={tank.id} session={session} tank={tank} />
            ))}
          </RowGroup>
        </Section>
        <DeliveryNoteSection session={session} />
      </ScrollContent>
    </>
  );
}
