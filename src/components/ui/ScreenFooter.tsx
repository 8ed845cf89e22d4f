import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '@/hooks/ui/useBottomInset';
import { SCREEN_GUTTER } from '@/theme/tokens';

/** Holds a screen's main action below its scrolling content, clear of the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomInset() + SCREEN_GUTTER;

  return (
    <View className="px-4" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
