import * as ExpoNotifications from 'expo-notifications';
import { i18n } from '@/i18n';
import type { NotificationPermission, Notifications } from '../services';

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}

/** Android needs the channel before its prompt and before a token. It does nothing on iOS. */
async function createAlertChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync('alerts', {
    name: i18n.t('common.tabs.alerts'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** Without a handler, the phone discards a push that arrives while the app is open. */
export function enableForegroundNotifications(): void {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export const notifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    await createAlertChannel();
    return toPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  async getDeviceToken() {
    try {
      await createAlertChannel();
      const { data } = await ExpoNotifications.getDevicePushTokenAsync();
      return String(data);
    } catch {
      // Thrown in Expo Go and in an Android build without Firebase configuration.
      return null;
    }
  },

  unregisterDevice: () => ExpoNotifications.unregisterForNotificationsAsync(),

  dismissDelivered: () => ExpoNotifications.dismissAllNotificationsAsync(),
};
