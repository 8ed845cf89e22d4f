import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColors } from '@/theme/ThemeContext';

/** A native stack whose screens draw their own headers. */
export function ThemedStack({ children }: PropsWithChildren): ReactNode {
  const { background } = useColors();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}>
      {children}
    </Stack>
  );
}
