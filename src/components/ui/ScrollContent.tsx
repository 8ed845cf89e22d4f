import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from '@/hooks/ui/useBottomInset';
import { useRefreshControl, type RefreshHandler } from '@/hooks/ui/useRefreshControl';
import { CARD_GAP, SCREEN_GUTTER } from '@/theme/tokens';

type ScrollContentProps = PropsWithChildren<{
  onRefresh?: RefreshHandler;
  /** The screen's main action, fixed below the scrolling cards. */
  footer?: ReactNode;
}>;

/** A scrolling column of cards that stays clear of the tab bar and the home indicator. */
export function ScrollContent({ onRefresh, footer, children }: ScrollContentProps): ReactNode {
  const paddingBottom = useBottomInset() + SCREEN_GUTTER;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View className="flex-1">
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View
          className="grow gap-3 px-4"
          style={{ paddingBottom: footer ? CARD_GAP : paddingBottom }}
        >
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View className="gap-1 px-4 pt-2" style={{ paddingBottom }}>
          {footer}
        </View>
      )}
    </View>
  );
}
