import escapeHtml from 'escape-html';

/** Markup whose interpolated text is already escaped. */
export type Html = { markup: string };

type HtmlValue = string | number | Html | Html[];

/** A template tag that escapes every value except the results of other `html` templates. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}
