import { i18n } from '@/i18n';
import { createQuantityFormatter } from '@/utils/format/quantityFormat';
import { createTimeFormatter } from '@/utils/time/timeFormat';

export function createMessageContext({ locale = 'en-GB', stockUnit = 'm3' } = {}) {
  const t = i18n.getFixedT(locale);
  return {
    t,
    ...createQuantityFormatter(locale, stockUnit, t),
    ...createTimeFormatter(locale, 'Asia/Jakarta', t),
  };
}

export function normalizeSpaces(text) {
  return text.replaceAll('\u00A0', ' ');
}
