import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrapData, useApi } from '@/api/client';
import type { Schema } from '@/api/types';
import { useIsSignedIn } from '@/store/sessionStore';

/** The signed-in layout passes `pollIntervalMs`; every other caller reads the same cached result. */
export function useAccount(pollIntervalMs?: number): UseQueryResult<Schema<'Account'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['account'],
    queryFn: () => unwrapData(api.GET('/me')),
    enabled: useIsSignedIn(),
    refetchInterval: pollIntervalMs,
    refetchOnMount: pollIntervalMs !== undefined,
  });
}
