import type { Engine } from '../../equipment/schemas.js';
import { calculateServiceProgress } from '../../maintenance/serviceProgress.js';
import { isLatchHeld, type Latch } from './latch.js';
import type { RuleResult } from './types.js';

export function evaluateServiceDue(
  latch: Latch | undefined,
  engine: Pick<Engine, 'name' | 'service_interval_h' | 'hours_at_last_service'>,
  runningHours: number,
): RuleResult<Latch | undefined, 'service_due'> {
  const progress = calculateServiceProgress(engine, runningHours);
  if (!progress) return { state: latch && { ...latch, value: runningHours }, alert: null };

  const current = { limit: progress.next_service_hours, value: runningHours };
  const isDueAt = (hours: number): boolean =>
    calculateServiceProgress(engine, hours)?.is_due ?? false;
  if (isLatchHeld(latch, current, isDueAt)) return { state: current, alert: null };
  if (!progress.is_due) return { state: undefined, alert: null };

  const details = {
    engine_name: engine.name,
    running_hours: runningHours,
    remaining_h: progress.remaining_h,
  };
  return { state: current, alert: { kind: 'service_due', details } };
}
