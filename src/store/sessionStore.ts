import { create } from 'zustand';

type SessionState = {
  /** False until the stored token has been read. */
  isRestored: boolean;
  token: string | null;
  /** True when the server, and not the user, ended the last session. */
  isRejected: boolean;
};

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  token: null,
  isRejected: false,
}));

/** `ApiProvider` reacts to every token change: it stores the token and clears the cache. */
export function setSessionToken(token: string | null): void {
  useSessionStore.setState({ token, isRejected: false });
}

/** Ignores a late rejection of an earlier `token`, which must not sign out the current user. */
export function rejectSessionToken(token: string): void {
  if (token !== useSessionStore.getState().token) return;
  useSessionStore.setState({ token: null, isRejected: true });
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}
