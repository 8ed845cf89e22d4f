import type { EfficiencyDrift } from '../../consumption/efficiency/drift.js';
import { roundQuantity } from '../../utils/quantities.js';
import type { Anomaly } from './schemas.js';

const MIN_INCREASE_PCT = 10;

export function detectEfficiencyDrift(
  drift: EfficiencyDrift | null,
  vesselLastSeen: Date | null,
): Anomaly | null {
  if (!drift || !vesselLastSeen || drift.change_pct < MIN_INCREASE_PCT) return null;
  return {
    kind: 'efficiency_drift',
    occurred_at: vesselLastSeen,
    evidence: {
      change_pct: drift.change_pct,
      recent_l_per_nm: drift.recent_l_per_nm,
      baseline_l_per_nm: drift.baseline_l_per_nm,
      recent_h: roundQuantity(drift.recent_h),
      baseline_h: roundQuantity(drift.baseline_h),
    },
  };
}
