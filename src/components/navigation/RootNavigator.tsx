import { useIsRestoring } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useIsSignedIn, useSessionStore } from '@/store/sessionStore';
import { ThemedStack } from './ThemedStack';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the token and cache are restored, then routes by session. */
export function RootNavigator(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isReady = !useIsRestoring() && isSessionRestored;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemedStack>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
    </ThemedStack>
  );
}
