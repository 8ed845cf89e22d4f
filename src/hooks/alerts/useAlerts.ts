import type { Schema } from '@/api/types';
import { usePagedQuery, type PagedQuery } from '@/hooks/query/usePagedQuery';
import { mergeAlertPages, type AlertCollection } from '@/utils/alerts/alertPages';
import { useLocalAcknowledgements } from './useLocalAcknowledgements';

const POLL_INTERVAL_MS = 10_000;

type Alerts = AlertCollection & { query: PagedQuery<Schema<'AlertPage'>> };

/** The alerts of one vessel, or of the fleet when `vesselId` is absent. */
export function useAlerts(status: Schema<'AlertStatus'>, vesselId?: string): Alerts {
  const query = usePagedQuery({
    queryKey: ['alerts', status, vesselId],
    request: (api, cursor) =>
      api.GET('/alerts', { params: { query: { status, vessel_id: vesselId, cursor } } }),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
  const acknowledgedIds = new Set(useLocalAcknowledgements().map((alert) => alert.id));
  return { query, ...mergeAlertPages(query.data?.pages ?? [], acknowledgedIds) };
}
