import { router } from 'expo-router';
import type { Schema } from '@/api/types';
import { openVessel } from '@/utils/navigation';

const VESSEL_TABS_BY_KIND = {
  low_fuel: 'overview',
  offline: 'overview',
  flow_spike: 'consumption',
  engine_temp: 'maintenance',
  service_due: 'maintenance',
} as const;

/** Opens the screen that explains `alert`. */
export function openAlert(alert: Schema<'Alert'>): void {
  if (alert.kind === 'bunker_mismatch') router.push(`/bunker-sessions/${alert.ref_id}`);
  else if (alert.kind === 'fuel_loss') router.push(`/fuel-losses/${alert.ref_id}`);
  else openVessel(alert.vessel_id, VESSEL_TABS_BY_KIND[alert.kind]);
}
