import { useAlerts } from './useAlerts';

/** Shares its query with the Alerts tab, so the badge and the list always agree. */
export function useOpenAlertCount(): number {
  return useAlerts('open').openCount;
}
