import type { Query } from '@tanstack/react-query';

/** Every screen depends on these queries, so they are the last to be evicted. */
const ESSENTIAL_QUERY_NAMES: unknown[] = ['account', 'fleet'];

type CachedQuery = Pick<Query, 'queryKey' | 'state'>;

function getRank({ queryKey }: CachedQuery): number {
  return Number(ESSENTIAL_QUERY_NAMES.includes(queryKey[0]));
}

/** Returns the essential queries first, then the others from the most recently updated. */
export function sortByPriority<Item extends CachedQuery>(queries: Item[]): Item[] {
  return [...queries].sort(
    (first, second) =>
      getRank(second) - getRank(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
}
