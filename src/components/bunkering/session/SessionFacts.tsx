import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { RowGroup } from '@/components/ui/RowGroup';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { createLevelFormatter } from '@/utils/bunkering/bunkerQuantities';

type SessionFactsProps = { session: Schema<'BunkerSession'> };

export function SessionFacts({ session }: SessionFactsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatLevel = createLevelFormatter(session, formatter);
  const { status, ended_at: endedAt, ended_by_name: endedByName } = session;
  const isPastBunkering = session.recorded_at !== null;

  return (
    <RowGroup>
      <ValueRow
        label={t('bunkering.facts.startLevel')}
        value={formatLevel(session.start_level_m3).text}
      />
      <ValueRow
        label={t(status === 'active' ? 'bunkering.facts.currentLevel' : 'bunkering.facts.endLevel')}
        value={formatLevel(session.level_m3).text}
      />
      <ValueRow
        label={t('bunkering.facts.started')}
        value={formatter.formatDayAndTime(session.started_at)}
      />
      {endedAt !== null && (
        <ValueRow label={t('bunkering.facts.ended')} value={formatter.formatDayAndTime(endedAt)} />
      )}
      <ValueRow
        label={t(isPastBunkering ? 'bunkering.facts.recordedBy' : 'bunkering.facts.startedBy')}
        value={session.started_by_name}
      />
      {endedByName !== null && status === 'completed' && !isPastBunkering && (
        <ValueRow label={t('bunkering.facts.endedBy')} value={endedByName} />
      )}
      {endedByName !== null && status === 'cancelled' && (
        <ValueRow label={t('bunkering.facts.cancelledBy')} value={endedByName} />
      )}
    </RowGroup>
  );
}
