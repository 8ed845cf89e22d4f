import type { TFunction } from 'i18next';
import type { Schema } from '@/api/types';
import { formatProgress } from './bunkerQuantities';
import type { QuantityFormatter } from './quantityFormat';

export function describeBunkerProgress(
  session: Schema<'ActiveBunkerSession'>,
  formatStock: QuantityFormatter['formatStock'],
  t: TFunction,
): string {
  const { delivered, declared } = formatProgress(session, formatStock);
  return t('vessel.bunkerProgress', { delivered: delivered.value, declared: declared.text });
}
