import type { UseQueryResult } from '@tanstack/react-query';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';

const POLL_INTERVAL_MS = 3000;

export function useDashboard(vesselId: string): UseQueryResult<Schema<'Dashboard'>> {
  return useScreenQuery({
    queryKey: ['dashboard', vesselId],
    request: (api) => api.GET('/vessels/{id}/dashboard', withId(vesselId)),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
