import type { QueryState } from '@/components/query/FreshnessBanner';

/** Returns the query with the older data on screen, so that "last updated" holds for both. */
export function getOutdatedQuery(
  positionQuery: QueryState<unknown>,
  trackQuery: QueryState<unknown>,
): QueryState<unknown> {
  const isTrackOlder =
    trackQuery.data !== undefined && trackQuery.dataUpdatedAt < positionQuery.dataUpdatedAt;
  return isTrackOlder ? trackQuery : positionQuery;
}
