import type { Schema } from '@/api/types';
import type { MessageContext } from '@/utils/alerts/alertMessages';

export type ServiceStatus = 'onSchedule' | 'due' | 'overdue' | 'unreported' | 'counterReset';

/** Subtracts after rounding, so that the result matches the two hour figures shown beside it. */
export function countHoursToService(
  engine: Pick<
    Schema<'EngineGauge'>,
    'running_hours' | 'hours_at_last_service' | 'service_interval_h'
  >,
): number {
  const nextServiceHours = (engine.hours_at_last_service ?? 0) + engine.service_interval_h;
  return Math.round(nextServiceHours) - Math.round(engine.running_hours ?? 0);
}

export function getServiceStatus(engine: Schema<'EngineMaintenance'>): ServiceStatus {
  const progress = engine.service_progress;
  if (engine.running_hours === null || engine.hours_at_last_service === null) return 'unreported';
  if (!progress) return 'counterReset';
  if (countHoursToService(engine) < 0) return 'overdue';
  return progress.is_due ? 'due' : 'onSchedule';
}

/** States when the next service is due, or why that is unknown. */
export function describeServiceSchedule(
  engine: Schema<'EngineMaintenance'>,
  context: MessageContext,
): string {
  const { t, formatNumber, formatQuantity } = context;
  if (getServiceStatus(engine) === 'unreported') return t('maintenance.service.unreported');
  if (!engine.service_progress) {
    return t('maintenance.service.counterReset', {
      counter: formatQuantity(engine.running_hours, 'h').text,
      lastService: formatQuantity(engine.hours_at_last_service, 'h').text,
    });
  }

  const remainingH = countHoursToService(engine);
  const duration = { count: Math.abs(remainingH), hours: formatNumber(Math.abs(remainingH)) };
  if (remainingH < 0) return t('maintenance.service.overdue', duration);

  const remaining = t('maintenance.service.remaining', duration);
  return remainingH === 0 ? remaining : `${remaining}\n${describeForecast(engine, context)}`;
}

function describeForecast(
  engine: Schema<'EngineMaintenance'>,
  { t, formatCalendarDate, toWallClock }: MessageContext,
): string {
  if (engine.hours_per_day === null) return t('maintenance.service.noForecast');
  if (engine.expected_service_at === null) return t('maintenance.service.idle');

  const date = formatCalendarDate(toWallClock(engine.expected_service_at).date);
  return t('maintenance.service.expectedDate', { date });
}
