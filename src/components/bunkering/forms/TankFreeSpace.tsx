import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { MS_PER_MINUTE, MS_PER_SECOND, toEpochMs } from '@/utils/time/instants';

const STALE_AFTER_MS = 10 * MS_PER_MINUTE;
const CLOCK_INTERVAL_MS = 5 * MS_PER_SECOND;

type TankFreeSpaceProps = { vessel: Schema<'Dashboard'>; tank: Schema<'TankGauge'> };

/** How much a tank can take, and whether its level is stale or it is already bunkering. */
export function TankFreeSpace({ vessel, tank }: TankFreeSpaceProps): ReactNode {
  const { t } = useTranslation();
  const { formatStock, formatQuantity, formatInstant } = useFormatter();
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  if (tank.level_m3 === null || tank.level_ts === null) return null;

  const freeSpaceM3 = Math.max(0, tank.capacity_m3 - tank.level_m3);
  const isStale = nowMs - toEpochMs(tank.level_ts) > STALE_AFTER_MS;
  const isBunkering = vessel.active_bunker_sessions.some(({ tank_ids }) =>
    tank_ids.includes(tank.id),
  );

  return (
    <>
      <Text variant="caption" color="muted">
        {t('bunkering.form.freeSpace', {
          free: formatStock(freeSpaceM3, vessel.density_kg_m3).text,
          fill: formatQuantity(tank.level_pct, 'percent').text,
        })}
      </Text>
      {isBunkering && (
        <Text variant="caption" color="warning">
          {t('bunkering.form.tankInSession')}
        </Text>
      )}
      {isStale && (
        <Text variant="caption" color="warning">
          {t('bunkering.form.staleLevel', { time: formatInstant(tank.level_ts) })}
        </Text>
      )}
    </>
  );
}
