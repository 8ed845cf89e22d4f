import type { Sample } from '../../readings/types.js';
import type { Alert, AlertContent } from '../schemas.js';

/** `elapsedMs` is the time since the sensor's previous reading, and 0 for a replacement. */
export type RuleSample = Sample & { elapsedMs: number };

/** The state to pass to the rule's next evaluation, and the alert to raise, if any. */
export type RuleResult<State, Kind extends Alert['kind']> = {
  state: State;
  alert: Extract<AlertContent, { kind: Kind }> | null;
};
