import { tokenStorage } from '@/services/native/tokenStorage';

// Only the native module is replaced, so the package still validates the key.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

it('loads the saved token', async () => {
  await tokenStorage.saveToken('session-token');

  expect(await tokenStorage.loadToken()).toBe('session-token');
});

it('loads null after deletion', async () => {
  await tokenStorage.saveToken('session-token');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.loadToken()).toBeNull();
});
