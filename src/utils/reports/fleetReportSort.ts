import { ascending, descending } from 'd3-array';
import type { Schema } from '@/api/types';
import type { FigureName } from './figures';

const COMPARATORS = { ascending, descending };

export type FleetSort = { key: FigureName | 'name'; direction: keyof typeof COMPARATORS };

type Item = Schema<'FleetReportItem'>;

/** `items` are in name order. Vessels without the figure come last in both directions. */
export function sortFleetReport(items: Item[], { key, direction }: FleetSort): Item[] {
  if (key === 'name') return direction === 'ascending' ? items : [...items].reverse();

  return [...items].sort((first, second) => {
    const [firstValue, secondValue] = [first.summary[key], second.summary[key]];
    if (firstValue === null || secondValue === null)
      return Number(firstValue === null) - Number(secondValue === null);
    return COMPARATORS[direction](firstValue, secondValue);
  });
}
