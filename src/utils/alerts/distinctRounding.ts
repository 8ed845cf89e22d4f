const DECIMAL_COUNTS = [1, 2, 3];

/** The smallest difference that the last of DECIMAL_COUNTS can show. */
export const MIN_DIFFERENCE = 0.001;

/**
 * Rounds both values to the fewest decimals at which `higher` still exceeds `lower`, so that a
 * sentence never reads "95 °C, above its 95 °C limit".
 */
export function roundDistinctly(higher: number, lower: number): [higher: number, lower: number] {
  for (const decimals of DECIMAL_COUNTS) {
    const roundedHigher = Number(higher.toFixed(decimals));
    const roundedLower = Number(lower.toFixed(decimals));
    if (roundedHigher > roundedLower) return [roundedHigher, roundedLower];
  }
  return [lower + MIN_DIFFERENCE, lower];
}
