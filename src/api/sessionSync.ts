import type { TokenStorage } from '@/services/services';
import { useSessionStore } from '@/store/sessionStore';

/**
 * Restores the stored token, then stores every change and calls `clearUserData` with it, so that
 * no user sees another's data. Returns the unsubscribe function.
 */
export function syncSession(
  tokenStorage: TokenStorage,
  clearUserData: () => Promise<void>,
): () => void {
  void tokenStorage
    .loadToken()
    // An unreadable keychain entry means signing in again.
    .catch(() => null)
    .then((token) => useSessionStore.setState({ token, isRestored: true }));

  return useSessionStore.subscribe(({ token }, previous) => {
    if (!previous.isRestored || token === previous.token) return;

    const tokenWrite = token ? tokenStorage.saveToken(token) : tokenStorage.deleteToken();
    Promise.all([clearUserData(), tokenWrite]).catch((error: unknown) => {
      console.warn('Failed to store the session change', error);
    });
  });
}
