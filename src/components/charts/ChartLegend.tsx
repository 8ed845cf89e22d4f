import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FillColor } from '@/components/ui/colorClasses';
import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';

type ChartLegendProps = { entries: { color: FillColor; label: string }[] };

export function ChartLegend({ entries }: ChartLegendProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {entries.map(({ color, label }, index) => (
        <View key={index} className="max-w-full flex-row items-center gap-2">
          <ColorDot color={color} />
          <Text variant="caption" color="muted" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
