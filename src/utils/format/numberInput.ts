type Separators = { decimal: string; grouping: string };

export type NumberInputFormat = Separators & {
  /** False when the app's language and the phone's keypad use different decimal separators. */
  matchesPhone: boolean;
};

type ParsedNumber = { value: number } | { error: 'invalid' | 'ambiguous' };

const PLAIN_NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** `1,650` or `1.650`: one separator that could be either kind. */
const SINGLE_GROUP_PATTERN = /^-?[1-9]\d{0,2}([.,])\d{3}$/;
/** Captures the grouped integer part, its separator, and a fraction after a different separator. */
const GROUPED_NUMBER_PATTERN = /^(-?[1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

export function getSeparators(locale: string): Separators {
  const sample = new Intl.NumberFormat(locale).format(12345.6);
  const [grouping = ',', decimal = '.'] = sample.match(/[.,'’\s]/g) ?? [];
  return { decimal, grouping };
}

/** Accepts a decimal point or comma, and digit grouping. Never drops part of the text. */
export function parseNumberInput(input: string, format: NumberInputFormat): ParsedNumber {
  const text = input.trim().replace(/\s/g, ' ').replace(/’/g, "'").replace('−', '-');

  const soleSeparator = SINGLE_GROUP_PATTERN.exec(text)?.[1];
  if (soleSeparator) {
    const isKnownSeparator = soleSeparator === format.decimal || soleSeparator === format.grouping;
    if (!format.matchesPhone || !isKnownSeparator) return { error: 'ambiguous' };
    if (soleSeparator === format.grouping)
      return { value: Number(text.replace(soleSeparator, '')) };
  }
  if (PLAIN_NUMBER_PATTERN.test(text)) return { value: Number(text.replace(',', '.')) };

  const [, integerPart, , fraction = ''] = GROUPED_NUMBER_PATTERN.exec(text) ?? [];
  if (!integerPart) return { error: 'invalid' };
  return { value: Number(`${integerPart.replace(/[., ']/g, '')}.${fraction}`) };
}

/** Returns a field's initial text, which `parseNumberInput` reads back as exactly `value`. */
export function formatNumberInput(
  value: number | null | undefined,
  format: NumberInputFormat,
): string {
  if (value === null || value === undefined) return '';

  const text = String(value).replace('.', format.decimal);
  return SINGLE_GROUP_PATTERN.test(text) && !format.matchesPhone ? `${text}0` : text;
}
