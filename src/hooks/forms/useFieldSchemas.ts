import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { formatNumberInput, parseNumberInput } from '@/utils/format/numberInput';
import { countDecimals } from '@/utils/format/quantityFormat';

type TextLimits = { maxLength: number };
type NumberLimits = { minimum: number; maximum: number; isInteger?: boolean };

/** Each schema reads a field's text. Its limits come from `@/api/inputLimits.json`. */
export type FieldSchemas = {
  text: (limits: TextLimits) => z.ZodType<string, string>;
  optionalText: (limits: TextLimits) => z.ZodType<string | undefined, string>;
  email: () => z.ZodType<string, string>;
  password: (limits: TextLimits & { minLength: number }) => z.ZodType<string, string>;
  number: (limits: NumberLimits) => z.ZodType<number, string>;
  optionalNumber: (limits: NumberLimits) => z.ZodType<number | undefined, string>;
  /** The initial text of a number field. */
  toNumberText: (value: number | null | undefined) => string;
};

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const { locale, formatNumber } = useFormatter();
  const requiredMessage = t('common.validation.required');

  function createTextSchema({ maxLength }: TextLimits): z.ZodString {
    return z
      .string()
      .trim()
      .max(maxLength, t('common.validation.tooLong', { count: maxLength }));
  }

  /** Returns the number, or the message that says why `text` is not acceptable. */
  function validateNumber(
    text: string,
    { minimum, maximum, isInteger }: NumberLimits,
  ): number | string {
    if (text.trim() === '') return requiredMessage;

    const parsed = parseNumberInput(text, locale.numberInput);
    if ('error' in parsed) {
      return t(`common.validation.${parsed.error}Number`, {
        text: text.trim(),
        digits: text.trim().replace(/[.,]/, ''),
      });
    }
    if (isInteger && !Number.isInteger(parsed.value)) return t('common.validation.wholeNumber');
    if (parsed.value < minimum || parsed.value > maximum) {
      return t('common.validation.range', {
        minimum: formatNumber(minimum, countDecimals(minimum)),
        maximum: formatNumber(maximum, countDecimals(maximum)),
      });
    }
    return parsed.value;
  }

  function readNumber(text: string, limits: NumberLimits, context: z.RefinementCtx): number {
    const result = validateNumber(text, limits);
    if (typeof result === 'number') return result;
    context.addIssue(result);
    return z.NEVER;
  }

  return {
    text: (limits) => createTextSchema(limits).min(1, requiredMessage),
    optionalText: (limits) => createTextSchema(limits).transform((text) => text || undefined),
    email: () =>
      z
        .string()
        .trim()
        .min(1, requiredMessage)
        .check(z.email(t('common.validation.email'))),
    password: ({ minLength, maxLength }) =>
      z
        .string()
        .min(1, requiredMessage)
        .min(minLength, t('common.validation.tooShort', { count: minLength }))
        .max(maxLength, t('common.validation.tooLong', { count: maxLength })),
    number: (limits) => z.string().transform((text, context) => readNumber(text, limits, context)),
    optionalNumber: (limits) =>
      z
        .string()
        .transform((text, context) =>
          text.trim() ? readNumber(text, limits, context) : undefined,
        ),
    toNumberText: (value) => formatNumberInput(value, locale.numberInput),
  };
}
