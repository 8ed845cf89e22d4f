import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The distance from the bottom of the window to the top of the tab bar, inside the tabs. */
export const TabBarInsetContext = createContext<number | null>(null);

/** The height at the bottom of the screen that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(TabBarInsetContext) ?? bottom;
}
