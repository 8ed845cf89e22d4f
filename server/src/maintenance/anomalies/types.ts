import type { Sample } from '../../readings/types.js';

/** Two consecutive readings of one sensor. */
export type SampleStep = { previous: Sample; current: Sample };
