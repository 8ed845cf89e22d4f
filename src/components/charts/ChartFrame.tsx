import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { useColors } from '@/theme/ThemeContext';
import { AXIS_FONT_SIZE, CHART_HEIGHT, estimateLabelWidth, type ValueAxis } from './chartLayout';

type ChartFrameProps = PropsWithChildren<{
  /** Spoken in place of the chart. */
  summary: string;
  width: number;
  valueAxis: ValueAxis;
  horizontalTicks: { x: number; label: string }[];
  tooltip: ReactNode;
  onWidthChange: (width: number) => void;
  onTouch: (x: number) => void;
}>;

/** The axes, grid and touch handling of a chart. `children` are SVG elements. */
export function ChartFrame({
  summary,
  width,
  valueAxis,
  horizontalTicks,
  tooltip,
  onWidthChange,
  onTouch,
  children,
}: ChartFrameProps): ReactNode {
  const colors = useColors();
  const { scale, ticks, plotLeft } = valueAxis;
  const labelProps = { fill: colors.muted, fontSize: AXIS_FONT_SIZE };
  const handleTouch = (event: GestureResponderEvent): void => onTouch(event.nativeEvent.locationX);

  function clampLabelCenter(x: number, label: string): number {
    const halfWidth = estimateLabelWidth(label) / 2;
    return Math.min(width - halfWidth, Math.max(halfWidth, x));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height: CHART_HEIGHT }}
      onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
    >
      {width > 0 && (
        <View className="pointer-events-none absolute inset-0">
          <Svg width={width} height={CHART_HEIGHT}>
            {ticks.map(({ value, label }) => (
              <Fragment key={value}>
                <Line
                  x1={plotLeft}
                  x2={width}
                  y1={scale(value)}
                  y2={scale(value)}
                  stroke={colors.border}
                />
                <SvgText {...labelProps} x={plotLeft - 8} y={scale(value) + 4} textAnchor="end">
                  {label}
                </SvgText>
              </Fragment>
            ))}
            {horizontalTicks.map(({ x, label }) => (
              <SvgText
                key={x}
                {...labelProps}
                x={clampLabelCenter(x, label)}
                y={CHART_HEIGHT - 4}
                textAnchor="middle"
              >
                {label}
              </SvgText>
            ))}
            {children}
          </Svg>
          {tooltip}
        </View>
      )}
    </View>
  );
}
