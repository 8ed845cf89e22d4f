import { useIsSignedIn } from '@/store/sessionStore';
import { useAccount } from './useAccount';

/** The first screen for the current session. `RootNavigator` blocks the other two. */
export function useStartPath(): '/' | '/no-company' | '/sign-in' {
  const isSignedIn = useIsSignedIn();
  const account = useAccount().data;
  if (!isSignedIn) return '/sign-in';
  return account?.company === null ? '/no-company' : '/';
}
