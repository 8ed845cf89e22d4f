import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { isPositionOutdated } from '@/utils/map/mapLayers';
import { MS_PER_SECOND } from '@/utils/time/instants';

type PositionTimeProps = { vessel: Schema<'VesselSummary'> };

/** The time and age of the vessel's position, or what it takes to get one. */
export function PositionTime({ vessel }: PositionTimeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime, formatAge } = useFormatter();
  const nowMs = useCurrentTime(MS_PER_SECOND);
  const ts = vessel.position?.ts;

  return (
    <Text variant="caption" color={ts && isPositionOutdated(vessel) ? 'warning' : 'muted'}>
      {ts
        ? t('map.positionTime', { time: formatDayAndTime(ts), age: formatAge(ts, nowMs) })
        : t('map.noPosition.hint')}
    </Text>
  );
}
