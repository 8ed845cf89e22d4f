import { createHash } from 'node:crypto';
import { randomLcg } from 'd3-random';

export type RandomSource = (min: number, max: number) => number;

/** Returns a uniform generator whose sequence depends only on `seedParts`. */
export function createRandomSource(...seedParts: (string | number)[]): RandomSource {
  const seed = createHash('sha256').update(seedParts.join(':')).digest().readUInt32BE();
  const getFraction = randomLcg(seed);
  return (min, max) => min + (max - min) * getFraction();
}
