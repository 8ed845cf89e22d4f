import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../services';

const TOKEN_KEY = 'daytank.session-token';

export const tokenStorage: TokenStorage = {
  loadToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
