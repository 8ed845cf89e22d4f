import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';

/** A finished session changes only through a late reading or a colleague's edit. */
const POLL_INTERVALS_MS = { active: 2000, completed: 15_000, cancelled: 15_000 };

export function getBunkerSessionKey(sessionId: string): QueryKey {
  return ['bunkerSession', sessionId];
}

export function useBunkerSession(sessionId: string): UseQueryResult<Schema<'BunkerSession'>> {
  const queryKey = getBunkerSessionKey(sessionId);
  const cachedSession = useQueryClient().getQueryData<Schema<'BunkerSession'>>(queryKey);
  return useScreenQuery({
    queryKey,
    request: (api) => api.GET('/bunker-sessions/{id}', withId(sessionId)),
    pollIntervalMs: POLL_INTERVALS_MS[cachedSession?.status ?? 'active'],
  });
}
