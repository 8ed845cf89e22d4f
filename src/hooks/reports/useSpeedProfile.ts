import type { UseQueryResult } from '@tanstack/react-query';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';

const POLL_INTERVAL_MS = 60_000;

export function useSpeedProfile(vesselId: string): UseQueryResult<Schema<'SpeedProfile'>> {
  return useScreenQuery({
    queryKey: ['speedProfile', vesselId],
    request: (api) => api.GET('/vessels/{id}/speed-profile', withId(vesselId)),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
