import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { FillColor } from '@/components/ui/colorClasses';
import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';

/** In a narrower window, or with large text, the hours go below the label. */
const MIN_SINGLE_LINE_WIDTH = 360;

type FuelShareRowProps = {
  color: FillColor;
  label: string;
  durationH: number | null;
  fuelL: number | null;
};

/** A legend row with the hours and litres of one engine or operating mode. */
export function FuelShareRow({ color, label, durationH, fuelL }: FuelShareRowProps): ReactNode {
  const { formatQuantity } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width >= MIN_SINGLE_LINE_WIDTH * fontScale;

  return (
    <View className="flex-row items-center gap-2">
      <ColorDot color={color} />
      <View
        className={clsx('flex-1', isSingleLine && 'flex-row items-center justify-between gap-2')}
      >
        <Text className="shrink">{label}</Text>
        {durationH !== null && (
          <Text variant="caption" color="muted" isNumeric>
            {formatQuantity(durationH, 'h', 1).text}
          </Text>
        )}
      </View>
      <Text variant="label" isNumeric className="min-w-[76px] text-right">
        {formatQuantity(fuelL, 'l').text}
      </Text>
    </View>
  );
}
