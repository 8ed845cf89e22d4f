import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { countDecimals, type QuantityFormatter } from '@/utils/quantityFormat';

export const CHART_HEIGHT = 208;
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = CHART_HEIGHT - 24;
export const AXIS_FONT_SIZE = 11;

const VALUE_TICK_COUNT = 4;
const AXIS_CHARACTER_WIDTH = 6.6;
const AXIS_LABEL_GAP = 10;

export type LinearScale = ScaleLinear<number, number>;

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
