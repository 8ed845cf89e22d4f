import type { Engine } from '../../equipment/schemas.js';
import { isLatchHeld, type Latch } from './latch.js';
import { advanceStreak, type Streak } from './streak.js';
import type { RuleResult, RuleSample } from './types.js';

const REARM_MARGIN_C = 5;

export type EngineTempState = { streak?: Streak; latch?: Latch };

export function evaluateEngineTemp(
  state: EngineTempState | undefined,
  engine: Pick<Engine, 'name' | 'max_temp_c'>,
  { value: tempC, elapsedMs }: RuleSample,
): RuleResult<EngineTempState, 'engine_temp'> {
  const limit = engine.max_temp_c;
  const current = { limit, value: tempC };
  const { streak, isNewlyConfirmed } = advanceStreak(state?.streak, {
    elapsedMs,
    limit,
    isAboveLimit: tempC > limit,
  });

  const hasRecovered = tempC <= limit - REARM_MARGIN_C;
  if (!hasRecovered && isLatchHeld(state?.latch, current, (value) => value > limit)) {
    return { state: { streak, latch: current }, alert: null };
  }
  if (!isNewlyConfirmed) return { state: { streak }, alert: null };

  const details = { engine_name: engine.name, temp_c: tempC, max_temp_c: limit };
  return { state: { streak, latch: current }, alert: { kind: 'engine_temp', details } };
}
