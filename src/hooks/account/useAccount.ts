import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrapData, useApi } from '@/api/client';
import type { Schema } from '@/api/types';
import { useSessionStore } from '@/store/sessionStore';

/** `RootNavigator` passes `pollIntervalMs`; every other caller reads the same cached result. */
export function useAccount(pollIntervalMs?: number): UseQueryResult<Schema<'Account'>> {
  const api = useApi();
  // Clearing the cache notifies no observer, so a switch between two accounts must cause a render.
  const token = useSessionStore((state) => state.token);
  return useQuery({
    queryKey: ['account'],
    queryFn: () => unwrapData(api.GET('/me')),
    enabled: token !== null,
    refetchInterval: pollIntervalMs,
    refetchOnMount: pollIntervalMs !== undefined,
  });
}
