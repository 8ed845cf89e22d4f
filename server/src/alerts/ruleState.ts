import type { Database } from '../db/database.js';
import type { VesselRow } from '../vessels/queries.js';
import type { EngineTempState } from './rules/engineTemp.js';
import type { FlowSpikeState } from './rules/flowSpike.js';
import type { Latch } from './rules/latch.js';
import type { Outage } from './rules/offline.js';

type EngineRuleState = {
  flowSpike?: FlowSpikeState;
  engineTemp?: EngineTempState;
  serviceDue?: Latch;
};

/** The state of a vessel's rules between evaluations, stored in `vessels.alert_rule_state`. */
export type AlertRuleState = {
  lowFuel?: Latch;
  offline?: Outage;
  /** By engine id. */
  engines: Record<string, EngineRuleState>;
};

export function getRuleState(vessel: VesselRow): AlertRuleState {
  return vessel.alert_rule_state as AlertRuleState;
}

/** `transaction` must have held the vessel's lock since the state was read. */
export async function saveRuleState(
  transaction: Database,
  vesselId: string,
  ruleState: AlertRuleState,
): Promise<void> {
  await transaction
    .updateTable('vessels')
    .set({ alert_rule_state: ruleState })
    .where('id', '=', vesselId)
    .execute();
}

export async function rearmServiceDue(
  transaction: Database,
  lockedVessel: VesselRow,
  engineId: string,
): Promise<void> {
  const ruleState = structuredClone(getRuleState(lockedVessel));
  delete ruleState.engines[engineId]?.serviceDue;
  await saveRuleState(transaction, lockedVessel.id, ruleState);
}
