import type { UseQueryResult } from '@tanstack/react-query';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';

/** Each request scans a week of readings for anomalies, and running hours change slowly. */
const POLL_INTERVAL_MS = 30_000;

export function useMaintenance(vesselId: string): UseQueryResult<Schema<'Maintenance'>> {
  return useScreenQuery({
    queryKey: ['maintenance', vesselId],
    request: (api) => api.GET('/vessels/{id}/maintenance', withId(vesselId)),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
