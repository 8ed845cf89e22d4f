import type { Schema } from '@/api/types';
import { useReportStore } from '@/store/reportStore';

/** The chosen or only vessel. Null means all vessels, also once the chosen one has been deleted. */
export function useReportVessel(
  vessels: Schema<'VesselSummary'>[],
): Schema<'VesselSummary'> | null {
  const vesselId = useReportStore((state) => state.vesselId);
  const vessel = vessels.length === 1 ? vessels[0] : vessels.find(({ id }) => id === vesselId);
  return vessel ?? null;
}
