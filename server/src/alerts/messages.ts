import type { Alert, AlertContent, AlertDetails } from './schemas.js';

export const ALERT_TITLES: Record<Alert['kind'], string> = {
  low_fuel: 'Low fuel',
  flow_spike: 'Flow spike',
  bunker_mismatch: 'Short delivery',
  engine_temp: 'High temperature',
  offline: 'Offline',
  service_due: 'Service due',
  fuel_loss: 'Unexplained fuel loss',
};

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });
const volumeFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 3 });

const formatVolume = (volumeM3: number): string => `${volumeFormat.format(volumeM3)} m³`;
const formatPercentage = (percentage: number): string => `${numberFormat.format(percentage)}%`;
const formatFlow = (flowLph: number): string => `${numberFormat.format(flowLph)} L/h`;

/** The English sentence of `message`, push and email. The app builds its own from `details`. */
export function formatAlertMessage({ kind, details }: AlertContent): string {
  switch (kind) {
    case 'low_fuel':
      return formatLowFuelMessage(details);
    case 'flow_spike':
      return formatFlowSpikeMessage(details);
    case 'bunker_mismatch':
      return formatBunkerMismatchMessage(details);
    case 'engine_temp':
      return formatEngineTempMessage(details);
    case 'offline':
      return 'No readings for more than an hour.';
    case 'service_due':
      return formatServiceDueMessage(details);
    case 'fuel_loss':
      return `The tanks lost ${formatVolume(details.loss_m3)} more than the engines used.`;
  }
}

function formatLowFuelMessage(details: AlertDetails<'low_fuel'>): string {
  const stock = `${formatVolume(details.fuel_m3)} on board (${formatPercentage(details.fuel_pct)})`;
  return `${stock}, below the ${formatPercentage(details.low_pct)} limit.`;
}

function formatFlowSpikeMessage(details: AlertDetails<'flow_spike'>): string {
  const usage = `${details.engine_name} used ${formatFlow(details.flow_lph)}`;
  if (details.condition === 'maximum') {
    return `${usage}, above its maximum of ${formatFlow(details.max_flow_lph)}.`;
  }
  const speed = `${numberFormat.format(details.sog_kn)} kn`;
  return `${usage} at ${speed}, where it usually uses ${formatFlow(details.median_flow_lph)}.`;
}

function formatBunkerMismatchMessage(details: AlertDetails<'bunker_mismatch'>): string {
  const received = formatVolume(details.delivered_m3);
  const declared = formatVolume(details.declared_m3);
  const result = details.is_short_delivery
    ? `${formatPercentage(details.mismatch_pct)} short`
    : 'within tolerance after a revision';
  return `${received} received of ${declared} declared at ${details.port} (${result}).`;
}

function formatEngineTempMessage(details: AlertDetails<'engine_temp'>): string {
  const temperature = numberFormat.format(details.temp_c);
  const limit = numberFormat.format(details.max_temp_c);
  return `${details.engine_name} reached ${temperature} °C, above its ${limit} °C limit.`;
}

function formatServiceDueMessage(details: AlertDetails<'service_due'>): string {
  const wholeHours = Math.round(Math.abs(details.remaining_h));
  if (wholeHours === 0) return `${details.engine_name} is due for service.`;

  const duration = `${numberFormat.format(wholeHours)} running hour${wholeHours === 1 ? '' : 's'}`;
  const relation = details.remaining_h > 0 ? 'from' : 'overdue for';
  return `${details.engine_name} is ${duration} ${relation} service.`;
}
