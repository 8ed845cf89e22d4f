import type { UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '@/api/types';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';

const POLL_INTERVAL_MS = 15_000;

export function useConsumption(
  vesselId: string,
  period: Schema<'ConsumptionPeriod'>,
): UseQueryResult<Schema<'Consumption'>> {
  return useScreenQuery({
    queryKey: ['consumption', vesselId, period],
    request: (api) =>
      api.GET('/vessels/{id}/consumption', {
        params: { path: { id: vesselId }, query: { period } },
      }),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
