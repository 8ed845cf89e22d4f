import { clsx } from 'clsx';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SCREEN_GUTTER } from '@/theme/tokens';

const DEFAULT_MIN_COLUMN_WIDTH = 96;

type FigureGridProps = PropsWithChildren<{ minColumnWidth?: number }>;

/** Three columns inside a card, or two when a narrow phone or large text leaves too little room. */
export function FigureGrid({
  minColumnWidth = DEFAULT_MIN_COLUMN_WIDTH,
  children,
}: FigureGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cardContentWidth = width - 4 * SCREEN_GUTTER;
  const hasThreeColumns = cardContentWidth >= 3 * minColumnWidth * fontScale;

  return (
    <View className="flex-row flex-wrap gap-y-3">
      {Children.map(
        children,
        (figure) =>
          figure && (
            <View className={clsx('pr-1', hasThreeColumns ? 'w-[33.3%]' : 'w-1/2')}>{figure}</View>
          ),
      )}
    </View>
  );
}
