import { create } from 'zustand';
import type { FleetSort } from '@/utils/reports/fleetReportSort';

type ReportState = {
  /** Null is the whole fleet. The vessel picker, which is another screen, sets it too. */
  vesselId: string | null;
  /** Kept while a vessel's report replaces the comparison. */
  fleetSort: FleetSort;
};

export const useReportStore = create<ReportState>(() => ({
  vesselId: null,
  fleetSort: { key: 'fuel_l', direction: 'descending' },
}));

export function selectReportVessel(vesselId: string | null): void {
  useReportStore.setState({ vesselId });
}

export function setFleetSort(fleetSort: FleetSort): void {
  useReportStore.setState({ fleetSort });
}

export function resetReportStore(): void {
  useReportStore.setState(useReportStore.getInitialState());
}
