import type { Tank } from '../../equipment/schemas.js';
import { calculatePercentage } from '../../utils/quantities.js';
import { MS_PER_HOUR } from '../../utils/time.js';
import type { Anomaly } from './schemas.js';
import type { SampleStep } from './types.js';

/** From a lower level, or over a longer gap, the tank may really have been emptied. */
const MIN_PREVIOUS_LEVEL_PCT = 5;
const MAX_STEP_DURATION_MS = MS_PER_HOUR;

/** `steps` are in timestamp order. The evidence is the latest drop. */
export function detectLevelDropToZero(tank: Tank, steps: SampleStep[]): Anomaly | null {
  const drops = steps.filter(
    ({ previous, current }) =>
      current.value === 0 &&
      calculatePercentage(previous.value, tank.capacity_m3) >= MIN_PREVIOUS_LEVEL_PCT &&
      current.timestampMs - previous.timestampMs <= MAX_STEP_DURATION_MS,
  );
  const latestDrop = drops.at(-1);
  if (!latestDrop) return null;

  const { previous, current } = latestDrop;
  return {
    kind: 'level_drop_to_zero',
    ref_id: tank.id,
    equipment_name: tank.name,
    occurred_at: new Date(current.timestampMs),
    occurrence_count: drops.length,
    evidence: { previous_level_m3: previous.value, previous_ts: new Date(previous.timestampMs) },
  };
}
