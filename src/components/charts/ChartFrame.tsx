import { Fragment, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { useColors } from '@/theme/ThemeContext';
import {
  AXIS_FONT_SIZE,
  CHART_HEIGHT,
  fitHorizontalTicks,
  PLOT_RIGHT_MARGIN,
  type HorizontalTick,
  type ValueAxis,
} from './chartLayout';
import { ChartTouchLayer } from './ChartTouchLayer';

type ChartFrameProps = PropsWithChildren<ComponentProps<typeof ChartTouchLayer>> & {
  width: number;
  valueAxis: ValueAxis;
  horizontalTicks: HorizontalTick[];
  onWidthChange: (width: number) => void;
};

/** The axes, grid and touch handling of a chart. `children` are SVG elements. */
export function ChartFrame({
  width,
  valueAxis: { scale, ticks, plotLeft },
  horizontalTicks,
  onWidthChange,
  children,
  ...touchLayerProps
}: ChartFrameProps): ReactNode {
  const colors = useColors();
  const labelProps = { fill: colors.muted, fontSize: AXIS_FONT_SIZE };

  return (
    <View
      style={{ height: CHART_HEIGHT }}
      onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <View aria-hidden className="absolute inset-0">
          <Svg width={width} height={CHART_HEIGHT}>
            {ticks.map(({ value, label }) => (
              <Fragment key={value}>
                <Line
                  x1={plotLeft}
                  x2={width - PLOT_RIGHT_MARGIN}
                  y1={scale(value)}
                  y2={scale(value)}
                  stroke={colors.border}
                />
                <SvgText {...labelProps} x={plotLeft - 8} y={scale(value) + 4} textAnchor="end">
                  {label}
                </SvgText>
              </Fragment>
            ))}
            {fitHorizontalTicks(horizontalTicks, width).map(({ x, label }) => (
              <SvgText key={x} {...labelProps} x={x} y={CHART_HEIGHT - 4} textAnchor="middle">
                {label}
              </SvgText>
            ))}
            {children}
          </Svg>
        </View>
      )}
      <ChartTouchLayer {...touchLayerProps} />
    </View>
  );
}
