import type { TFunction } from 'i18next';
import type { Schema } from '@/api/types';
import type { QuantityFormatter } from '@/utils/format/quantityFormat';
import { formatProgress } from './bunkerQuantities';

export function describeBunkerProgress(
  session: Schema<'ActiveBunkerSession'>,
  formatStock: QuantityFormatter['formatStock'],
  t: TFunction,
): string {
  const { delivered, declared } = formatProgress(session, formatStock);
  return t('vessel.bunkerProgress', { delivered: delivered.value, declared: declared.text });
}
