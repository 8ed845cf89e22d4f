import type { UseQueryResult } from '@tanstack/react-query';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';

/** An installer watches this screen for the gateway's first post or error. */
const POLL_INTERVAL_MS = 5000;

export function useEquipment(vesselId: string): UseQueryResult<Schema<'Equipment'>> {
  return useScreenQuery({
    queryKey: ['equipment', vesselId],
    request: (api) => api.GET('/vessels/{id}/equipment', withId(vesselId)),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
