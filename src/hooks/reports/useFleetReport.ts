import type { UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '@/api/types';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';
import type { CalendarPeriod } from '@/utils/reports/reportPeriods';

const POLL_INTERVAL_MS = 60_000;

export function useFleetReport({
  period,
  start,
}: CalendarPeriod): UseQueryResult<Schema<'FleetReport'>> {
  return useScreenQuery({
    queryKey: ['fleetReport', period, start],
    request: (api) => api.GET('/fleet/report', { params: { query: { period, date: start } } }),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
