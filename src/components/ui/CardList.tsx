import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '@/hooks/ui/useBottomInset';
import { useRefreshControl, type RefreshHandler } from '@/hooks/ui/useRefreshControl';
import { CARD_GAP, SCREEN_GUTTER } from '@/theme/tokens';

type CardListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> & { onRefresh?: RefreshHandler };

function CardSeparator(): ReactNode {
  return <View className="h-3" />;
}

/** The virtualised counterpart of `ScrollContent`. Items are recycled, so they keep no state. */
export function CardList<Item>({ onRefresh, ...listProps }: CardListProps<Item>): ReactNode {
  const paddingBottom = useBottomInset() + SCREEN_GUTTER;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      refreshControl={refreshControl}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={{ paddingBottom: CARD_GAP }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
      // Anchoring to the first visible item would hide an item that moves to the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
