import type { Schema } from '@/api/types';

type Vessel = Schema<'VesselSummary'>;

export const FLEET_FILTERS = ['all', 'attention', 'bunkering'] as const;
export type FleetFilter = (typeof FLEET_FILTERS)[number];

/** Higher is more urgent, and 0 needs no attention. */
function getAttentionRank(vessel: Vessel): number {
  if (vessel.is_fuel_low) return 3;
  if (vessel.open_alert_count > 0) return 2;
  return vessel.status === 'online' ? 0 : 1;
}

const FILTER_PREDICATES: Record<FleetFilter, (vessel: Vessel) => boolean> = {
  all: () => true,
  attention: (vessel) => getAttentionRank(vessel) > 0,
  bunkering: (vessel) => vessel.active_bunker_sessions.length > 0,
};

/** Returns the matching vessels, most urgent first and otherwise in the server's order by name. */
export function filterFleet(vessels: Vessel[], filter: FleetFilter): Vessel[] {
  return vessels
    .filter(FILTER_PREDICATES[filter])

    .sort((first, second) => getAttentionRank(second) - getAttentionRank(first));
}
