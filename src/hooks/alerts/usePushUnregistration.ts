import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/services/services';
import { useSessionStore } from '@/store/sessionStore';

/**
 * Stops pushes while nobody is signed in, because the server keeps the push token after an offline
 * sign-out. As a query, a failure is repeated on reconnection, on foreground and at the next launch.
 */
export function usePushUnregistration(): void {
  const { notifications } = useServices();
  const isSignedOut = useSessionStore(({ isRestored, token }) => isRestored && token === null);

  useQuery({
    queryKey: ['isPushUnregistered'],
    queryFn: () => notifications.unregisterDevice().then(() => true),
    enabled: isSignedOut,
    staleTime: Infinity,
  });
}
