import { create } from 'zustand';

const useSheetStore = create(() => ({ openCount: 0 }));

/** Counts a modal sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useSheetStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}

export function useHasOpenSheet(): boolean {
  return useSheetStore(({ openCount }) => openCount > 0);
}
