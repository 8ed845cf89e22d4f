import type { TFunction } from 'i18next';
import type { Schema } from '@/api/types';
import { countSharedDecimals, getSessionDensity } from '@/utils/bunkering/bunkerQuantities';
import { formatMismatch } from '@/utils/bunkering/bunkerVerdict';
import { countDecimals, type QuantityFormatter, type Unit } from '@/utils/format/quantityFormat';
import { BALANCE_DECIMALS } from '@/utils/reports/stockWaterfall';
import type { TimeFormatter } from '@/utils/time/timeFormat';
import { MIN_DIFFERENCE, roundDistinctly } from './distinctRounding';

export type MessageContext = QuantityFormatter & TimeFormatter & { t: TFunction };

export function getAlertTitle(alert: Schema<'Alert'>, t: TFunction): string {
  const isRevisedDelivery = alert.kind === 'bunker_mismatch' && !alert.details.is_short_delivery;
  return t(isRevisedDelivery ? 'alerts.revisedDeliveryTitle' : `alerts.titles.${alert.kind}`);
}

/** Builds the alert's sentence in the user's language and unit. */
export function describeAlert(alert: Schema<'Alert'>, context: MessageContext): string {
  switch (alert.kind) {
    case 'low_fuel':
      return describeLowFuel(alert, context);
    case 'flow_spike':
      return describeFlowSpike(alert.details, context);
    case 'bunker_mismatch':
      return describeBunkerMismatch(alert, context);
    case 'engine_temp':
      return describeEngineTemp(alert.details, context);
    case 'offline':
      return context.t('alerts.messages.offline', {
        time: context.formatInstant(alert.details.last_seen),
      });
    case 'service_due':
      return describeServiceDue(alert, context);
    case 'fuel_loss':
      return describeFuelLoss(alert, context);
  }
}

export function describeFlowSpike(
  details: Schema<'FlowSpikeDetails'>,
  context: MessageContext,
): string {
  const { t, formatQuantity } = context;
  if (details.condition === 'maximum') {
    const [flowLph, limitLph] = roundDistinctly(details.flow_lph, details.max_flow_lph);
    return t('alerts.messages.flowAboveMaximum', {
      engine: details.engine_name,
      flow: formatExactValue(flowLph, 'lph', context),
      limit: formatExactValue(limitLph, 'lph', context),
    });
  }
  const [flowLph, medianLph] = roundDistinctly(details.flow_lph, details.median_flow_lph);
  return t('alerts.messages.flowAboveMedian', {
    engine: details.engine_name,
    flow: formatExactValue(flowLph, 'lph', context),
    median: formatExactValue(medianLph, 'lph', context),
    speed: formatQuantity(details.sog_kn, 'kn').text,
  });
}

export function describeEngineTemp(
  details: Schema<'EngineTempDetails'>,
  context: MessageContext,
): string {
  const [temperatureC, limitC] = roundDistinctly(details.temp_c, details.max_temp_c);
  return context.t('alerts.messages.engineTemp', {
    engine: details.engine_name,
    temperature: formatExactValue(temperatureC, 'celsius', context),
    limit: formatExactValue(limitC, 'celsius', context),
  });
}

function describeLowFuel(alert: Schema<'LowFuelAlert'>, context: MessageContext): string {
  const { details } = alert;
  // Rounded down as on the gauges. The server's own rounding can make fuel_pct equal low_pct.
  const wholeFillPct = Math.floor(Math.min(details.fuel_pct, details.low_pct - MIN_DIFFERENCE));
  const [limitPct, fillPct] = roundDistinctly(details.low_pct, wholeFillPct);
  return context.t('alerts.messages.lowFuel', {
    stock: context.formatStock(details.fuel_m3, alert.density_kg_m3).text,
    fill: formatExactValue(fillPct, 'percent', context),
    limit: formatExactValue(limitPct, 'percent', context),
  });
}

function describeBunkerMismatch(
  { details }: Schema<'BunkerMismatchAlert'>,
  { t, convertStock, formatStock, formatQuantity }: MessageContext,
): string {
  const densityKgM3 = getSessionDensity(details);
  // Every litre or kilogram is shown, so that the two quantities give the stated percentage.
  const decimals = countSharedDecimals([
    convertStock(details.delivered_m3, densityKgM3),
    convertStock(details.declared_m3, densityKgM3),
  ]);
  const delivery = {
    delivered: formatStock(details.delivered_m3, densityKgM3, decimals).text,
    declared: formatStock(details.declared_m3, densityKgM3, decimals).text,
    port: details.port,
  };
  if (!details.is_short_delivery) return t('alerts.messages.revisedDelivery', delivery);

  const shortfall = formatMismatch(details, formatQuantity);
  return t('alerts.messages.shortDelivery', { ...delivery, shortfall });
}

function describeServiceDue(
  { details }: Schema<'ServiceDueAlert'>,
  { t, formatNumber }: MessageContext,
): string {
  const remainingH = Math.round(details.remaining_h);
  const count = Math.abs(remainingH);
  return t(remainingH < 0 ? 'alerts.messages.serviceOverdue' : 'alerts.messages.serviceDue', {
    engine: details.engine_name,
    count,
    hours: formatNumber(count),
  });
}

function describeFuelLoss(
  alert: Schema<'FuelLossAlert'>,
  { t, formatStock }: MessageContext,
): string {
  const lossM3 = alert.details.loss_m3;
  const loss = formatStock(lossM3, alert.density_kg_m3, BALANCE_DECIMALS);
  return t('alerts.messages.fuelLoss', { loss: loss.text });
}

function formatExactValue(value: number, unit: Unit, { formatQuantity }: MessageContext): string {
  return formatQuantity(value, unit, countDecimals(value)).text;
}
