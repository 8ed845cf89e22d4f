import { MS_PER_MINUTE } from '../../src/utils/time.js';

/** Returns a 300 m³ tank with `values`: an array of one level a minute, or levels keyed by minute. */
export function buildTank(values, name = 'Tank 1') {
  const levels = Object.entries(values).map(([minute, value]) => ({
    timestampMs: Number(minute) * MS_PER_MINUTE,
    value,
  }));
  return {
    id: name,
    name,
    capacity_m3: 300,
    levels,
    startLevel: levels[0],
    lastLevel: levels.at(-1),
  };
}
