import type { Engine } from '../../equipment/schemas.js';
import { MAX_READING_GAP_MS } from '../../readings/flow.js';
import type { Sample } from '../../readings/types.js';
import { roundQuantity } from '../../utils/quantities.js';
import { MS_PER_MINUTE } from '../../utils/time.js';
import type { AlertDetails } from '../schemas.js';
import { advanceStreak, type Streak } from './streak.js';
import type { RuleResult, RuleSample } from './types.js';

export const SPEED_BAND_WIDTH_KN = 2;

const MEDIAN_SPIKE_FACTOR = 1.5;

/** When the GPS has its own gateway, its fix can arrive just before an earlier flow reading. */
const MAX_SPEED_LEAD_MS = MS_PER_MINUTE;

/** Median flow in L/h by speed band index, which is `floor(sog_kn / SPEED_BAND_WIDTH_KN)`. */
export type FlowMedians = Record<number, number>;

export type FlowSpikeState = { aboveMaximum?: Streak; aboveEitherLimit?: Streak };

type FlowLimits = Pick<Engine, 'name' | 'max_flow_lph'> & { flow_medians: FlowMedians };

/** Returns an alert for each episode. `raiseOrMergeAlerts` merges repeated ones. */
export function evaluateFlowSpike(
  previous: FlowSpikeState | undefined,
  engine: FlowLimits,
  flow: RuleSample,
  speed: Sample | null,
): RuleResult<FlowSpikeState, 'flow_spike'> {
  const maximumViolation = findMaximumViolation(engine, flow);
  const medianViolation = findMedianViolation(engine, flow, speed);
  const anyViolation = medianViolation ?? maximumViolation;

  const reading = { elapsedMs: flow.elapsedMs, limit: engine.max_flow_lph };
  const aboveMaximum = advanceStreak(previous?.aboveMaximum, {
    ...reading,
    isAboveLimit: maximumViolation !== null,
  });
  const aboveEitherLimit = advanceStreak(previous?.aboveEitherLimit, {
    ...reading,
    isAboveLimit: anyViolation !== null,
  });

  // Readings above both limits are one episode, reported as the more serious condition.
  const details = aboveMaximum.isNewlyConfirmed ? maximumViolation : anyViolation;
  const isNewEpisode = aboveMaximum.isNewlyConfirmed || aboveEitherLimit.isNewlyConfirmed;
  return {
    state: { aboveMaximum: aboveMaximum.streak, aboveEitherLimit: aboveEitherLimit.streak },
    alert: isNewEpisode && details ? { kind: 'flow_spike', details } : null,
  };
}

function findMaximumViolation(engine: FlowLimits, flow: Sample): AlertDetails<'flow_spike'> | null {
  if (flow.value <= engine.max_flow_lph) return null;
  return {
    condition: 'maximum',
    engine_name: engine.name,
    flow_lph: flow.value,
    max_flow_lph: engine.max_flow_lph,
  };
}

function findMedianViolation(
  engine: FlowLimits,
  flow: Sample,
  speed: Sample | null,
): AlertDetails<'flow_spike'> | null {
  if (!speed) return null;

  const speedAgeMs = flow.timestampMs - speed.timestampMs;
  if (speedAgeMs > MAX_READING_GAP_MS || speedAgeMs < -MAX_SPEED_LEAD_MS) return null;

  const medianLph = engine.flow_medians[Math.floor(speed.value / SPEED_BAND_WIDTH_KN)];
  if (!medianLph || flow.value < roundQuantity(medianLph * MEDIAN_SPIKE_FACTOR)) return null;
  return {
    condition: 'median',
    engine_name: engine.name,
    flow_lph: flow.value,
    median_flow_lph: medianLph,
    sog_kn: speed.value,
  };
}
