import type { Schema } from '@/api/types';

export type AlertCollection = {
  alerts: Schema<'Alert'>[];
  openCount: number;
  openVesselCount: number;
};

/** Joins `pages`, without the alerts in `acknowledgedIds` that they still list as open. */
export function mergeAlertPages(
  pages: Schema<'AlertPage'>[],
  acknowledgedIds: Set<string>,
): AlertCollection {
  const loadedAlerts = pages.flatMap((page) => page.items);
  const alerts = loadedAlerts.filter(
    (alert) => alert.status === 'acknowledged' || !acknowledgedIds.has(alert.id),
  );
  const removedCount = loadedAlerts.length - alerts.length;
  // Vessels can be recounted only when every open alert is loaded.
  const canRecountVessels = removedCount > 0 && pages.at(-1)?.next_cursor === null;

  return {
    alerts,
    openCount: Math.max(0, (pages[0]?.open_count ?? 0) - removedCount),
    openVesselCount: canRecountVessels
      ? new Set(alerts.map((alert) => alert.vessel_id)).size
      : (pages[0]?.open_vessel_count ?? 0),
  };
}
