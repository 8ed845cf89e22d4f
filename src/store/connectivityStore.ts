import { create } from 'zustand';

/** Offline means that the phone lost its network or the last request did not reach the server. */
export const useConnectivityStore = create(() => ({ isOffline: false }));

export function markOffline(): void {
  useConnectivityStore.setState({ isOffline: true });
}

export function markOnline(): void {
  useConnectivityStore.setState({ isOffline: false });
}

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}
