import type { UseQueryResult } from '@tanstack/react-query';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';

const POLL_INTERVAL_MS = 30_000;

export function useFuelLoss(lossId: string): UseQueryResult<Schema<'FuelLoss'>> {
  return useScreenQuery({
    queryKey: ['fuelLoss', lossId],
    request: (api) => api.GET('/fuel-losses/{id}', withId(lossId)),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
