import { flatGroup, greatest, sum } from 'd3-array';
import type { Alert } from '../../alerts/schemas.js';
import type { Engine } from '../../equipment/schemas.js';
import type { Anomaly } from './schemas.js';

type EngineAlert = Extract<Alert, { kind: 'flow_spike' | 'engine_temp' }>;

/** Returns one anomaly per kind and flow condition. The evidence is that of its latest alert. */
export function summarizeEngineAlerts(engine: Engine, alerts: Alert[]): Anomaly[] {
  const engineAlerts = alerts
    .filter((alert) => alert.ref_id === engine.id)
    .filter((alert) => alert.kind === 'flow_spike' || alert.kind === 'engine_temp');

  return flatGroup(engineAlerts, getCause).flatMap(([, relatedAlerts]): Anomaly[] => {
    const latest = greatest(relatedAlerts, (alert) => alert.last_occurred_at);
    if (!latest) return [];

    const summary = {
      ref_id: engine.id,
      equipment_name: engine.name,
      occurred_at: latest.last_occurred_at,
      occurrence_count: sum(relatedAlerts, (alert) => alert.occurrence_count),
      alert_id: latest.id,
    };
    return latest.kind === 'flow_spike'
      ? [{ ...summary, kind: 'flow_spike', evidence: latest.details }]
      : [{ ...summary, kind: 'engine_temp', evidence: latest.details }];
  });
}

function getCause(alert: EngineAlert): string {
  return alert.kind === 'flow_spike' ? alert.details.condition : alert.kind;
}
