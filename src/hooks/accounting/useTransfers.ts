import type { Schema } from '@/api/types';
import { usePagedQuery, type PagedQuery } from '@/hooks/query/usePagedQuery';

const POLL_INTERVAL_MS = 15_000;

export function useTransfers(vesselId: string): PagedQuery<Schema<'TransferPage'>> {
  return usePagedQuery({
    queryKey: ['transfers', vesselId],
    request: (api, cursor) =>
      api.GET('/vessels/{id}/transfers', { params: { path: { id: vesselId }, query: { cursor } } }),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
