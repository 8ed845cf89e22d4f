import { QueryClient } from '@tanstack/react-query';

const FRESH_DURATION_MS = 1500;

export function createQueryClient(): QueryClient {
  return new QueryClient({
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
}
