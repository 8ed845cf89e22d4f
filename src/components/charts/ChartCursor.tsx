import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FillColor } from '@/components/ui/colorClasses';
import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import { PLOT_BOTTOM, PLOT_TOP } from './chartLayout';

const TOOLTIP_GAP = 8;

/** The chart has a fixed height, which six rows must fit. */
const MAX_TOOLTIP_FONT_SCALE = 1.3;

type ChartCursorProps = {
  x: number;
  chartWidth: number;
  title: string;
  rows: { color?: FillColor; text: string }[];
  notes?: string[];
};

/** A line at `x`, with the values there on whichever side has more room. */
export function ChartCursor({
  x,
  chartWidth,
  title,
  rows,
  notes = [],
}: ChartCursorProps): ReactNode {
  const tooltipStyle =
    x < chartWidth / 2
      ? { left: x + TOOLTIP_GAP, maxWidth: chartWidth - x }
      : { right: chartWidth - x + TOOLTIP_GAP, maxWidth: x };
  const textProps = { maxFontSizeMultiplier: MAX_TOOLTIP_FONT_SCALE };

  return (
    <>
      <View
        className="absolute w-px bg-foreground"
        style={{ left: x, top: PLOT_TOP, height: PLOT_BOTTOM - PLOT_TOP }}
      />
      <View
        className="absolute top-0 rounded-badge border border-border bg-card px-2.5 py-1.5"
        style={tooltipStyle}
      >
        <Text {...textProps} variant="caption" color="muted">
          {title}
        </Text>
        {rows.map(({ color, text }, index) => (
          <View key={index} className="flex-row items-center gap-1.5">
            {color && <ColorDot color={color} />}
            <Text {...textProps} variant="captionStrong" isNumeric>
              {text}
            </Text>
          </View>
        ))}
        {notes.map((note) => (
          <Text {...textProps} key={note} variant="caption" color="muted">
            {note}
          </Text>
        ))}
      </View>
    </>
  );
}
