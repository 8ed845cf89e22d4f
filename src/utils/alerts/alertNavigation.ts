import { router } from 'expo-router';
import type { Schema } from '@/api/types';
import { openVessel } from '@/utils/navigation';

/** Opens the screen that explains `alert`. */
export function openAlert(alert: Schema<'Alert'>): void {
  switch (alert.kind) {
    case 'bunker_mismatch':
      return router.push(`/bunker-sessions/${alert.ref_id}`);
    case 'fuel_loss':
      return router.push(`/fuel-losses/${alert.ref_id}`);
    case 'flow_spike':
      return openVessel(alert.vessel_id, 'consumption', {
        engineId: alert.ref_id ?? '',
        at: alert.occurred_at,
      });
    case 'engine_temp':
      return openVessel(alert.vessel_id, 'maintenance', { section: 'anomalies' });
    case 'service_due':
      return openVessel(alert.vessel_id, 'maintenance');
    case 'low_fuel':
    case 'offline':
      return openVessel(alert.vessel_id);
  }
}
