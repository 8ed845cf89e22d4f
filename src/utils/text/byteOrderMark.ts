/** Returns `text` with exactly one leading BOM. `Response.text()` strips it on some platforms. */
export function ensureByteOrderMark(text: string): string {
  return text.replace(/^\uFEFF*/, '\uFEFF');
}
