import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

type CardSegmentProps = PropsWithChildren<{ rowIndex: number; rowCount: number }>;

/** One row of a virtualised list whose adjacent rows form a single card. */
export function CardSegment({ rowIndex, rowCount, children }: CardSegmentProps): ReactNode {
  const isFirst = rowIndex === 0;
  const isLast = rowIndex === rowCount - 1;

  return (
    <View className={clsx('bg-card px-4', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}>
      <View className={clsx('border-border', !isFirst && 'border-t')}>{children}</View>
    </View>
  );
}
