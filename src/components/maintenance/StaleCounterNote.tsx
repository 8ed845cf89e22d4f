import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { MS_PER_HOUR, MS_PER_MINUTE, toEpochMs } from '@/utils/time/instants';

type StaleCounterNoteProps = { readingTime: string };

/** The age of an hours reading, once the engine could have run a whole hour since. */
export function StaleCounterNote({ readingTime }: StaleCounterNoteProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const nowMs = useCurrentTime(MS_PER_MINUTE);
  if (nowMs - toEpochMs(readingTime) < MS_PER_HOUR) return null;

  return (
    <Text variant="caption" color="warning">
      {t('maintenance.service.staleCounter', { age: formatAge(readingTime, nowMs) })}
    </Text>
  );
}
