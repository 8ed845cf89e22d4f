import { useQuery } from '@tanstack/react-query';
import { useServices, type NotificationPermission } from '@/services/services';
import { updateSettings, useSettingsStore } from '@/store/settingsStore';

type PushNotifications = {
  /** The user's setting, which has effect only with a granted permission. */
  isEnabled: boolean;
  /** Undefined until the phone has answered. */
  permission: NotificationPermission | undefined;
  /** Null when the phone cannot provide one; undefined until it has been requested. */
  deviceToken: string | null | undefined;
  /** Shows the system's permission prompt if the phone still allows one. */
  enablePush: () => Promise<void>;
  disablePush: () => void;
};

export function usePushNotifications(): PushNotifications {
  const { notifications } = useServices();
  const isEnabled = useSettingsStore((settings) => settings.isPushEnabled);

  // Both can change outside the app. With staleTime 0, each return to the foreground reads them.
  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.getPermission,
    staleTime: 0,
  });
  const { data: deviceToken } = useQuery({
    queryKey: ['deviceToken'],
    queryFn: notifications.getDeviceToken,
    staleTime: 0,
    enabled: isEnabled && permission === 'granted',
  });

  async function enablePush(): Promise<void> {
    const answer = await notifications.requestPermission();
    // The setting stays on while blocked, so that allowing it in the system settings is enough.
    updateSettings({ isPushEnabled: answer !== 'undetermined' });
    await refetchPermission();
  }

  function disablePush(): void {
    updateSettings({ isPushEnabled: false });
  }

  return { isEnabled, permission, deviceToken, enablePush, disablePush };
}
