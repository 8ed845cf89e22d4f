import type { Schema } from '@/api/types';
import { usePagedQuery, type PagedQuery } from '@/hooks/query/usePagedQuery';

const POLL_INTERVAL_MS = 15_000;

type Notes = { query: PagedQuery<Schema<'NotePage'>>; notes: Schema<'Note'>[] };

export function useNotes(vesselId: string, status: 'open' | 'completed'): Notes {
  const done = status === 'completed' ? 'true' : 'false';
  const query = usePagedQuery({
    queryKey: ['notes', vesselId, status],
    request: (api, cursor) =>
      api.GET('/vessels/{id}/notes', {
        params: { path: { id: vesselId }, query: { done, cursor } },
      }),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
  return { query, notes: query.data?.pages.flatMap((page) => page.items) ?? [] };
}
