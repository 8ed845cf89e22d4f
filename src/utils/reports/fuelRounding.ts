import { sort, sum } from 'd3-array';

/** Rounds each `fuel_l` by largest remainder, so that the parts add up to the rounded `totalFuelL`. */
export function roundFuelParts<Part extends { fuel_l: number | null }>(
  parts: Part[],
  totalFuelL: number,
): Part[] {
  const missingLitreCount =
    Math.round(totalFuelL) - sum(parts, (part) => Math.floor(part.fuel_l ?? 0));
  const partsToRoundUp = sort(parts, (part) => -((part.fuel_l ?? 0) % 1)).slice(
    0,
    missingLitreCount,
  );

  return parts.map((part) => {
    if (part.fuel_l === null) return part;
    const roundLitres = partsToRoundUp.includes(part) ? Math.ceil : Math.floor;
    return { ...part, fuel_l: roundLitres(part.fuel_l) };
  });
}
