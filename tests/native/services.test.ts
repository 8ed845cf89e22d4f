import { setNotificationHandler } from 'expo-notifications';
import { createNativeServices } from '@/services/native';

jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo/fetch', () => ({}));
jest.mock('react-native-maps', () => ({}));

it('takes the API address from the environment', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.company.example/';

  expect(createNativeServices().apiBaseUrl).toBe('https://api.company.example');
});

it('names the variable when the API address is unset', () => {
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(createNativeServices).toThrow('EXPO_PUBLIC_API_URL');
});

it('shows a push that arrives while the app is open', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.company.example';

  createNativeServices();

  const [{ handleNotification }] = setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});
