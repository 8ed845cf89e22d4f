import type { Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { isAccessLost } from '@/api/ApiError';
import { createCachePersister } from '@/api/cachePersister';
import { ApiContext, createApiClient } from '@/api/client';
import { syncConnectivity } from '@/api/connectivitySync';
import { createQueryClient } from '@/api/queryClient';
import { syncSession } from '@/api/sessionSync';
import { useServices } from '@/services/services';
import { resetReportStore } from '@/store/reportStore';

/** The default stores only successful queries, which would empty the cache while offline. */
function shouldDehydrateQuery({ state }: Query): boolean {
  return state.data !== undefined && !isAccessLost(state.error);
}

export function ApiProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [api] = useState(() => createApiClient(services));
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(createCachePersister);

  useEffect(() => syncConnectivity(services.subscribeToNetwork), [services]);

  useEffect(() => {
    return syncSession(services.tokenStorage, async () => {
      queryClient.clear();
      resetReportStore();
      await Promise.all([
        persister.removeClient(),
        services.fileSharing.deleteSharedFiles(),
        services.notifications.dismissDelivered(),
      ]);
    });
  }, [services, queryClient, persister]);

  // Another app version may expect other response fields, so it refetches instead of restoring.
  const buster = Constants.expoConfig?.version;

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        buster,
        maxAge: Infinity,
        dehydrateOptions: { shouldDehydrateQuery },
      }}
    >
      <ApiContext value={api}>{children}</ApiContext>
    </PersistQueryClientProvider>
  );
}
