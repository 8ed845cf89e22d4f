import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/services/services';
import { useIsOffline } from '@/store/connectivityStore';

/** The map reports no tile error, so a missing load event is the only sign of one. */
const LOAD_TIMEOUT_MS = 15_000;

export type MapFailure = 'noKey' | 'offline' | 'timeout';

export type MapMode = {
  isListShown: boolean;
  /** Why the list replaces the map, or null when the map works. */
  failure: MapFailure | null;
  showList: () => void;
  /** Overrides the current failure, because the phone may have cached tiles. */
  showMap: () => void;
  markLoaded: () => void;
  /** The map sends no load event while the user moves it. */
  restartLoadTimeout: () => void;
};

/** Chooses between the map and the coordinate list. Call it in the component that mounts the map. */
export function useMapMode(): MapMode {
  const { MapView } = useServices();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const [loadStatus, setLoadStatus] = useState<'loading' | 'timedOut' | 'loaded'>('loading');
  const [restartCount, setRestartCount] = useState(0);
  const [isListChosen, setIsListChosen] = useState(false);
  const [overriddenFailure, setOverriddenFailure] = useState<MapFailure | null>(null);

  useEffect(() => {
    if (loadStatus !== 'loading' || isOffline || !isFocused) return;
    const timer = setTimeout(() => setLoadStatus('timedOut'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadStatus, isOffline, isFocused, restartCount]);

  function getFailure(): MapFailure | null {
    if (!MapView) return 'noKey';
    if (isOffline) return 'offline';
    return loadStatus === 'timedOut' ? 'timeout' : null;
  }

  const failure = getFailure();
  return {
    isListShown: isListChosen || (failure !== null && failure !== overriddenFailure),
    failure,
    showList: () => setIsListChosen(true),
    showMap() {
      setIsListChosen(false);
      setOverriddenFailure(failure);
    },
    markLoaded: useCallback(() => setLoadStatus('loaded'), []),
    restartLoadTimeout: () => setRestartCount((count) => count + 1),
  };
}
