import { router } from 'expo-router';

export const VESSEL_TABS = [
  'overview',
  'map',
  'bunkering',
  'consumption',
  'alerts',
  'maintenance',
] as const;
type VesselTab = (typeof VESSEL_TABS)[number];

/** A screen that a link opened has nothing below it, and returns to the start screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** `tabParams` are the route parameters that the tab reads. */
export function openVessel(
  vesselId: string,
  tab: VesselTab = 'overview',
  tabParams: Record<string, string> = {},
): void {
  const query = new URLSearchParams({ tab, ...tabParams }).toString();
  router.push(`/vessels/${vesselId}?${query}`);
}
