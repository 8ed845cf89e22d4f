import { create } from 'zustand';

type SessionState = {
  /** False until the stored token has been read. */
  isRestored: boolean;
  token: string | null;
};

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, token: null }));

/** `ApiProvider` reacts to every token change: it stores the token and clears the cache. */
export function setSessionToken(token: string | null): void {
  useSessionStore.setState({ token });
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}
