import { createContext } from 'react';
import type { AppLocale } from '@/i18n/locale';
import type { PositionFormatter } from '@/utils/format/positionFormat';
import type { QuantityFormatter } from '@/utils/format/quantityFormat';
import type { TimeFormatter } from '@/utils/time/timeFormat';
import { useRequiredContext } from '@/utils/useRequiredContext';

export type Formatter = QuantityFormatter &
  TimeFormatter &
  PositionFormatter & { locale: AppLocale };

export const FormatterContext = createContext<Formatter | null>(null);

/** Formats figures for the user's locale and unit setting and the company's time zone. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
