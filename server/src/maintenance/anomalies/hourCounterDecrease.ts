import type { Engine } from '../../equipment/schemas.js';
import { roundQuantity } from '../../utils/quantities.js';
import type { Anomaly } from './schemas.js';
import type { SampleStep } from './types.js';

/** A smaller decrease is a rounding difference in the gateway. */
const MIN_DECREASE_H = 0.1;

/** `steps` are in timestamp order. The evidence is the latest decrease. */
export function detectHourCounterDecrease(engine: Engine, steps: SampleStep[]): Anomaly | null {
  const decreases = steps.filter(
    ({ previous, current }) => roundQuantity(previous.value - current.value) >= MIN_DECREASE_H,
  );
  const latestDecrease = decreases.at(-1);
  if (!latestDecrease) return null;

  const { previous, current } = latestDecrease;
  return {
    kind: 'hour_counter_decrease',
    ref_id: engine.id,
    equipment_name: engine.name,
    occurred_at: new Date(current.timestampMs),
    occurrence_count: decreases.length,
    evidence: {
      running_hours: current.value,
      previous_running_hours: previous.value,
      previous_ts: new Date(previous.timestampMs),
    },
  };
}
