import { useIsRestoring } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useStartPath } from '@/hooks/account/useStartPath';
import { usePushUnregistration } from '@/hooks/alerts/usePushUnregistration';
import { useIsOffline } from '@/store/connectivityStore';
import { useSessionStore } from '@/store/sessionStore';
import { ThemedStack } from './ThemedStack';

/** The poll applies a role change, and while offline it detects that the server is back. */
const ACCOUNT_POLL_INTERVALS_MS = { online: 10_000, offline: 3000 };

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the token and cache are restored, then routes by session. */
export function RootNavigator(): ReactNode {
  useAccount(ACCOUNT_POLL_INTERVALS_MS[useIsOffline() ? 'offline' : 'online']);
  usePushUnregistration();
  const startPath = useStartPath();
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isReady = !useIsRestoring() && isSessionRestored;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemedStack>
      <Stack.Protected guard={startPath === '/'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={startPath === '/no-company'}>
        <Stack.Screen name="no-company" />
      </Stack.Protected>
      <Stack.Protected guard={startPath === '/sign-in'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="forgot-password" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
      <Stack.Screen name="accept-invite" />
    </ThemedStack>
  );
}
