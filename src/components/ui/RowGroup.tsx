import { clsx } from 'clsx';
import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

type RowGroupProps = PropsWithChildren<{
  /** `plain` inside a card or sheet, which has its own surface and padding. */
  variant?: 'card' | 'plain';
}>;

/** Rows with a separator between them. */
export function RowGroup({ variant = 'card', children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={clsx(variant === 'card' && 'rounded-card bg-card px-4')}>
      {rows.map((row, index) => (
        <View key={row.key} className={clsx('border-border', index > 0 && 'border-t')}>
          {row}
        </View>
      ))}
    </View>
  );
}
