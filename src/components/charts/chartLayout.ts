import { pairs } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { countDecimals, type QuantityFormatter } from '@/utils/format/quantityFormat';

export const CHART_HEIGHT = 208;
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = CHART_HEIGHT - 24;
/** Leaves room for a marker on the last point. */
export const PLOT_RIGHT_MARGIN = 5;
export const AXIS_FONT_SIZE = 11;
export const LINE_LABEL_HEIGHT = 14;
export const LINE_LABEL_GAP = 2;

const VALUE_TICK_COUNT = 4;
const AXIS_CHARACTER_WIDTH = 6.6;
const AXIS_LABEL_GAP = 10;

export type LinearScale = ScaleLinear<number, number>;

export type HorizontalTick = { x: number; label: string };

export type ValueAxis = {
  scale: LinearScale;
  ticks: { value: number; label: string }[];
  /** The x coordinate at which the plot starts, right of the widest label. */
  plotLeft: number;
};

/** A vertical axis that covers `values` and ends on round ticks. */
export function createValueAxis(
  values: number[],
  formatNumber: QuantityFormatter['formatNumber'],
): ValueAxis {
  const minimum = values.length > 0 ? Math.min(...values) : 0;
  const maximum = Math.max(minimum, ...values);
  const domain = [minimum, maximum > minimum ? maximum : minimum + 1];
  const scale = scaleLinear(domain, [PLOT_BOTTOM, PLOT_TOP]).nice(VALUE_TICK_COUNT);

  const tickValues = scale.ticks(VALUE_TICK_COUNT);
  const decimals = Math.max(...tickValues.map(countDecimals));
  const ticks = tickValues.map((value) => ({ value, label: formatNumber(value, decimals) }));
  const labelWidth = Math.max(...ticks.map(({ label }) => estimateLabelWidth(label)));
  return { scale, ticks, plotLeft: labelWidth + AXIS_LABEL_GAP };
}

export function estimateLabelWidth(label: string): number {
  return label.length * AXIS_CHARACTER_WIDTH;
}

/** Returns the top of a horizontal line's label: above `lineY`, or below it when that does not fit. */
export function getLineLabelTop(lineY: number): number {
  const topAboveLine = lineY - LINE_LABEL_GAP - LINE_LABEL_HEIGHT;
  return topAboveLine >= 0 ? topAboveLine : lineY + LINE_LABEL_GAP;
}

/**
 * Moves labels inside `chartWidth` and keeps every nth one, counted from the last, for the smallest
 * n at which none overlap.
 */
export function fitHorizontalTicks(ticks: HorizontalTick[], chartWidth: number): HorizontalTick[] {
  const clampedTicks = ticks.map(({ x, label }) => {
    const halfWidth = estimateLabelWidth(label) / 2;
    return { x: Math.min(chartWidth - halfWidth, Math.max(halfWidth, x)), label };
  });
  for (let stride = 1; stride < ticks.length; stride += 1) {
    const keptTicks = clampedTicks.filter(
      (_tick, index) => (ticks.length - 1 - index) % stride === 0,
    );
    if (!pairs(keptTicks).some(([left, right]) => hasLabelOverlap(left, right))) return keptTicks;
  }
  return clampedTicks.slice(-1);
}

function hasLabelOverlap(left: HorizontalTick, right: HorizontalTick): boolean {
  const meanLabelWidth = (estimateLabelWidth(left.label) + estimateLabelWidth(right.label)) / 2;
  return right.x - left.x < meanLabelWidth + AXIS_LABEL_GAP;
}
