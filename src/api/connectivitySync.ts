import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Services } from '@/services/services';
import { markOffline, useConnectivityStore } from '@/store/connectivityStore';

/**
 * Stops polling in the background, and refetches on return to the foreground and on reconnection.
 * Returns the unsubscribe function.
 */
export function syncConnectivity(subscribeToNetwork: Services['subscribeToNetwork']): () => void {
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });
  const unsubscribeFromStore = useConnectivityStore.subscribe(({ isOffline }) => {
    onlineManager.setOnline(!isOffline);
  });
  const unsubscribeFromNetwork = subscribeToNetwork((isConnected) => {
    // A network alone does not end the offline state; the refetch that it triggers does.
    if (isConnected) onlineManager.setOnline(true);
    else markOffline();
  });

  return () => {
    appStateSubscription.remove();
    focusManager.setFocused(undefined);
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  };
}
