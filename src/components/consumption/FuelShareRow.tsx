import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FillColor } from '@/components/ui/colorClasses';
import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

type FuelShareRowProps = {
  color: FillColor;
  label: string;
  durationH: number | null;
  fuelL: number | null;
};

/** A legend row with the hours and litres of one engine or operating mode. */
export function FuelShareRow({ color, label, durationH, fuelL }: FuelShareRowProps): ReactNode {
  const { formatQuantity } = useFormatter();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <ColorDot color={color} />
      <Text className="min-w-24 flex-1">{label}</Text>
      <View className="flex-row items-center gap-2">
        {durationH !== null && (
          <Text variant="caption" color="muted" isNumeric>
            {formatQuantity(durationH, 'h', 1).text}
          </Text>
        )}
        <Text variant="label" isNumeric className="min-w-[76px] text-right">
          {formatQuantity(fuelL, 'l').text}
        </Text>
      </View>
    </View>
  );
}
