/** Returns the 7 digits of `IMO 9074729` or `907 4729`, or null for any other text. */
export function parseImoNumber(text: string): string | null {
  return /^(?:IMO[:-]?)?(\d{7})$/i.exec(text.replace(/\s/g, ''))?.[1] ?? null;
}

/** The last digit equals the sum of the first six, weighted 7 to 2, modulo 10. */
export function hasValidCheckDigit(imoNumber: string): boolean {
  const digits = [...imoNumber].map(Number);
  const weightedSum = digits
    .slice(0, 6)
    .reduce((sum, digit, index) => sum + digit * (7 - index), 0);
  return weightedSum % 10 === digits[6];
}
