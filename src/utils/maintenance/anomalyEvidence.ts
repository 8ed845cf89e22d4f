import type { Schema } from '@/api/types';
import {
  describeEngineTemp,
  describeFlowSpike,
  type MessageContext,
} from '@/utils/alerts/alertMessages';
import type { Quantity } from '@/utils/format/quantityFormat';
import { toEpochMs } from '@/utils/time/instants';

type EvidenceFigure = [label: string, quantity: Quantity];

/** States what was measured, and how often if it has recurred. */
export function describeAnomaly(anomaly: Schema<'Anomaly'>, context: MessageContext): string {
  const finding = describeFinding(anomaly, context);
  if (!('occurrence_count' in anomaly) || anomaly.occurrence_count === 1) return finding;

  const total = context.formatNumber(anomaly.occurrence_count);
  return `${finding} ${context.t('maintenance.anomalies.occurrences', { total })}`;
}

function describeFinding(anomaly: Schema<'Anomaly'>, context: MessageContext): string {
  const { t, formatAge, formatQuantity } = context;
  switch (anomaly.kind) {
    case 'flow_spike':
      return describeFlowSpike(anomaly.evidence, context);
    case 'engine_temp':
      return describeEngineTemp(anomaly.evidence, context);
    case 'stale_sensor':
      return t('maintenance.anomalies.stale_sensor.conclusion', {
        sensor: t(`maintenance.anomalies.stale_sensor.sensors.${anomaly.evidence.sensor_kind}`, {
          name: anomaly.equipment_name,
        }),
        duration: formatAge(anomaly.occurred_at, toEpochMs(anomaly.evidence.vessel_last_seen)),
      });
    case 'level_drop_to_zero':
    case 'hour_counter_decrease':
      return t(`maintenance.anomalies.${anomaly.kind}.conclusion`, {
        name: anomaly.equipment_name,
      });
    case 'efficiency_drift':
      return t('maintenance.anomalies.efficiency_drift.conclusion', {
        change: formatQuantity(anomaly.evidence.change_pct, 'percent').text,
      });
    case 'unchanged_level':
      return t('maintenance.anomalies.unchanged_level.conclusion', {
        consumed: formatQuantity(Math.floor(anomaly.evidence.consumed_l), 'l').text,
      });
  }
}

/** Returns the measurements that `describeAnomaly` does not already state. */
export function listEvidenceFigures(
  { kind, evidence }: Schema<'Anomaly'>,
  densityKgM3: number,
  { t, formatQuantity, formatStock }: MessageContext,
): EvidenceFigure[] {
  switch (kind) {
    case 'flow_spike':
    case 'engine_temp':
    case 'stale_sensor':
      return [];
    case 'level_drop_to_zero':
      return [
        [t('maintenance.anomalies.before'), formatStock(evidence.previous_level_m3, densityKgM3)],
        [t('maintenance.anomalies.after'), formatStock(0, densityKgM3)],
      ];
    case 'hour_counter_decrease':
      return [
        [
          t('maintenance.anomalies.before'),
          formatQuantity(evidence.previous_running_hours, 'h', 1),
        ],
        [t('maintenance.anomalies.after'), formatQuantity(evidence.running_hours, 'h', 1)],
      ];
    case 'efficiency_drift':
      return [
        [t('maintenance.anomalies.before'), formatQuantity(evidence.baseline_l_per_nm, 'lpnm')],
        [
          t(`maintenance.anomalies.${kind}.recent`),
          formatQuantity(evidence.recent_l_per_nm, 'lpnm'),
        ],
        [t(`maintenance.anomalies.${kind}.steadyHours`), formatQuantity(evidence.recent_h, 'h')],
      ];
    case 'unchanged_level':
      return [
        [t(`maintenance.anomalies.${kind}.level`), formatStock(evidence.level_m3, densityKgM3)],
        [t(`maintenance.anomalies.${kind}.duration`), formatQuantity(evidence.duration_h, 'h', 1)],
      ];
  }
}
