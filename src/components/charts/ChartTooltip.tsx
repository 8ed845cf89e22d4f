import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FillColor } from '@/components/ui/colorClasses';
import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';

const CURSOR_GAP = 10;

type ChartTooltipProps = {
  x: number;
  chartWidth: number;
  title: string;
  rows: { color: FillColor; text: string }[];
};

/** The touched values, on whichever side of `x` has more room. */
export function ChartTooltip({ x, chartWidth, title, rows }: ChartTooltipProps): ReactNode {
  const position =
    x < chartWidth / 2 ? { left: x + CURSOR_GAP } : { right: chartWidth - x + CURSOR_GAP };
  return (
    <View
      className="absolute top-0 rounded-badge border border-border bg-card px-2.5 py-1.5"
      style={position}
    >
      <Text variant="caption" color="muted">
        {title}
      </Text>
      {rows.map(({ color, text }, index) => (
        <View key={index} className="flex-row items-center gap-1.5">
          <ColorDot color={color} />
          <Text variant="captionStrong" isNumeric>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
