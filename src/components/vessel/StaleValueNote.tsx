import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { MS_PER_MINUTE } from '@/utils/time/instants';

type StaleValueNoteProps = {
  vessel: Schema<'Dashboard'>;
  /** The tank or engine, or null for the position. */
  refId: string | null;
  className?: string;
};

/** The age of each value of `refId` whose sensor stopped while the others kept reporting. */
export function StaleValueNote({ vessel, refId, className }: StaleValueNoteProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const nowMs = useCurrentTime(MS_PER_MINUTE);

  return vessel.stale_sensors
    .filter((sensor) => sensor.ref_id === refId)
    .map(({ kind, ts }) => (
      <Text key={kind} variant="caption" color="warning" className={className}>
        {t(`vessel.staleValue.${kind}`, { age: formatAge(ts, nowMs) })}
      </Text>
    ));
}
