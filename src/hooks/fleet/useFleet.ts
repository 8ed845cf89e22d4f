import type { UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '@/api/types';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';

const POLL_INTERVAL_MS = 5000;

export function useFleet(): UseQueryResult<Schema<'Fleet'>> {
  return useScreenQuery({
    queryKey: ['fleet'],
    request: (api) => api.GET('/vessels'),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
