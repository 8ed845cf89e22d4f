import type { Schema } from '@/api/types';
import { usePagedQuery, type PagedQuery } from '@/hooks/query/usePagedQuery';

const POLL_INTERVAL_MS = 5000;

export function useBunkerSessions(vesselId: string): PagedQuery<Schema<'BunkerSessionPage'>> {
  return usePagedQuery({
    queryKey: ['bunkerSessions', vesselId],
    request: (api, cursor) =>
      api.GET('/vessels/{id}/bunker-sessions', {
        params: { path: { id: vesselId }, query: { cursor } },
      }),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
