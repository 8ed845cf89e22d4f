import * as ExpoNotifications from 'expo-notifications';
import { notifications } from '@/services/native/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('reads %j as %s', async (status, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await notifications.getPermission()).toBe(expected);
});

it('creates the channel before prompting', async () => {
  await notifications.requestPermission();

  expect(ExpoNotifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    ExpoNotifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('returns the native device token', async () => {
  ExpoNotifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });

  expect(await notifications.getDeviceToken()).toBe('device-token');
});

it('returns null when the build cannot provide a token', async () => {
  ExpoNotifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error('FirebaseApp is not initialized'),
  );

  expect(await notifications.getDeviceToken()).toBeNull();
});
