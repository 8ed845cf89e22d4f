import type { UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '@/api/types';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';

/** An owner watches the list for an invitation to be accepted. */
const POLL_INTERVAL_MS = 15_000;

export function useTeam(): UseQueryResult<Schema<'Team'>> {
  return useScreenQuery({
    queryKey: ['team'],
    request: (api) => api.GET('/team'),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
