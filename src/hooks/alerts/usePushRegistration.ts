import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '@/api/client';
import { useIsOffline } from '@/store/connectivityStore';
import { usePushNotifications } from './usePushNotifications';

const RETRY_COUNT = 3;

/** Keeps the session's push token in sync with the phone's setting. It never shows a prompt. */
export function usePushRegistration(): void {
  const api = useApi();
  const isOffline = useIsOffline();
  const { isEnabled, permission, deviceToken } = usePushNotifications();
  const { mutate: storeToken } = useMutation({
    mutationFn: (token: string | null) =>
      token === null
        ? api.DELETE('/me/push-token')
        : api.PUT('/me/push-token', { body: { push_token: token } }),
    // A scope runs its mutations in order, so the last change of the setting takes effect.
    scope: { id: 'pushToken' },
    retry: RETRY_COUNT,
  });

  useEffect(() => {
    if (isOffline || permission !== 'granted') return;
    if (!isEnabled) storeToken(null);
    else if (deviceToken) storeToken(deviceToken);
  }, [isOffline, permission, isEnabled, deviceToken, storeToken]);
}
