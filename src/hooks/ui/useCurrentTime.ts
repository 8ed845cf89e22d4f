import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Epoch milliseconds, updated every `intervalMs` while the screen is visible. Use it in a leaf. */
export function useCurrentTime(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      setNowMs(Date.now());
      const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs]),
  );
  return nowMs;
}
