import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { QuantityText } from './QuantityText';
import { Text } from './Text';

type FigureProps = PropsWithChildren<
  Partial<ComponentProps<typeof QuantityText>> & { label: string }
>;

/** A labelled quantity. `children` go below it, or replace it when there is no `quantity`. */
export function Figure({ label, quantity, variant, color, children }: FigureProps): ReactNode {
  return (
    <View accessible>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {quantity && <QuantityText quantity={quantity} variant={variant} color={color} />}
      {children}
    </View>
  );
}
