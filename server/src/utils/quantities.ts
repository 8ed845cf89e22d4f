export const LITRES_PER_M3 = 1000;

/** Rounds to 3 decimals, which is a litre in m³ and a kilogram in tonnes. */
export function roundQuantity(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/** Volumes are compared in whole litres, so floating-point error cannot cross a threshold. */
export function toWholeLitres(volumeM3: number): number {
  return Math.round(volumeM3 * LITRES_PER_M3);
}

export function calculatePercentage(part: number, total: number): number {
  return roundQuantity((part / total) * 100);
}

export function convertToTonnes(volumeM3: number, densityKgM3: number): number {
  return (volumeM3 * densityKgM3) / 1000;
}
