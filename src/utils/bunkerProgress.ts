import type { TFunction } from 'i18next';
import type { Schema } from '@/api/types';
import type { QuantityFormatter } from './quantityFormat';

type ActiveSession = Schema<'VesselSummary'>['active_bunker_sessions'][number];

/** The density that `formatStock` needs to convert a bunker session's figures with its own factor. */
export function getSessionDensity(session: { tonnes_per_m3: number }): number {
  return session.tonnes_per_m3 * 1000;
}

export function describeBunkerProgress(
  session: ActiveSession,
  formatStock: QuantityFormatter['formatStock'],
  t: TFunction,
): string {
  const density = getSessionDensity(session);
  return t('vessel.bunkerProgress', {
    delivered: formatStock(session.delivered_m3, density).value,
    declared: formatStock(session.declared_m3, density).text,
  });
}
