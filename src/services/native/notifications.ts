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

export const notifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists. The call does nothing on iOS.
    await ExpoNotifications.setNotificationChannelAsync('alerts', {
      name: i18n.t('common.tabs.alerts'),
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
    return toPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  async getDeviceToken() {
    try {
      const { data } = await ExpoNotifications.getDevicePushTokenAsync();
      return String(data);
    } catch {
      // Thrown in Expo Go and in an Android build without Firebase configuration.
      return null;
    }
  },
};
