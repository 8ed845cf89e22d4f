import type { ReactNode } from 'react';
import type { Quantity } from '@/utils/format/quantityFormat';
import type { TextColor } from './colorClasses';
import { Text, UNSET_LINE_HEIGHT, type TextVariant } from './Text';

type QuantityTextProps = {
  quantity: Pick<Quantity, 'value' | 'unit'>;
  variant?: TextVariant;
  color?: TextColor;
};

/** A bold value followed by its smaller unit. */
export function QuantityText({
  quantity,
  variant = 'figure',
  color,
}: QuantityTextProps): ReactNode {
  return (
    <Text variant={variant} color={color} isNumeric>
      {quantity.value}
      {quantity.unit !== '' && (
        <Text
          variant={variant === 'display' ? 'lead' : 'caption'}
          color="muted"
          className="tracking-normal"
          style={UNSET_LINE_HEIGHT}
        >{` ${quantity.unit}`}</Text>
      )}
    </Text>
  );
}
