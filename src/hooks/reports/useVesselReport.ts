import type { UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '@/api/types';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';
import type { CalendarPeriod } from '@/utils/reports/reportPeriods';

const POLL_INTERVAL_MS = 30_000;

export function useVesselReport(
  vesselId: string,
  { period, start }: CalendarPeriod,
): UseQueryResult<Schema<'VesselReport'>> {
  return useScreenQuery({
    queryKey: ['vesselReport', vesselId, period, start],
    request: (api) =>
      api.GET('/vessels/{id}/report', {
        params: { path: { id: vesselId }, query: { period, date: start } },
      }),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
