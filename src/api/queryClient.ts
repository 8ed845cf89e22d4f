import { QueryClient, type QueryCache } from '@tanstack/react-query';
import { sortByPriority } from './cachePriority';

const FRESH_DURATION_MS = 1500;
const MAX_CACHED_QUERY_COUNT = 300;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Requests are attempted offline too, because a success is what ends the offline state.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: FRESH_DURATION_MS,
        // A screen opened days ago must still be there offline.
        gcTime: Infinity,
      },
      // An edit fails offline instead of being queued, and its input (a password) is not retained.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const queryCache = queryClient.getQueryCache();
  queryCache.subscribe(({ type }) => {
    if (type === 'added') evictExcessQueries(queryCache);
  });
  return queryClient;
}

/** Keeps the MAX_CACHED_QUERY_COUNT responses of the highest priority, and any on a visible screen. */
function evictExcessQueries(queryCache: QueryCache): void {
  const loadedQueries = queryCache.getAll().filter(({ state }) => state.data !== undefined);

  for (const query of sortByPriority(loadedQueries).slice(MAX_CACHED_QUERY_COUNT)) {
    if (query.getObserversCount() === 0) queryCache.remove(query);
  }
}
