import { clsx } from 'clsx';
import type { ScaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FILL_CLASSES, type FillColor } from '@/components/ui/colorClasses';
import { isStockStep, type WaterfallStep } from '@/utils/reports/stockWaterfall';

/** Keeps a change visible that is too small for the scale. */
const MIN_BAR_WIDTH = 4;

type WaterfallBarProps = {
  step: WaterfallStep;
  color: FillColor;
  /** The result of `createWaterfallScale`. */
  scale: ScaleLinear<number, number>;
};

/** A bar between the step's two levels, with lines that join it to the rows above and below. */
export function WaterfallBar({ step, color, scale }: WaterfallBarProps): ReactNode {
  if (!step.levels) return null;

  const beforePct = scale(step.levels[0]);
  const afterPct = scale(step.levels[1]);
  const hasAxisBreak = isStockStep(step) && scale.invert(0) > 0;
  return (
    <>
      {step.name !== 'opening' && (
        <View
          className="absolute top-0 h-1/2 w-px bg-muted opacity-40"
          style={{ left: `${step.name === 'closing' ? afterPct : beforePct}%` }}
        />
      )}
      {step.name !== 'closing' && (
        <View
          className="absolute bottom-0 h-1/2 w-px bg-muted opacity-40"
          style={{ left: `${afterPct}%` }}
        />
      )}
      {step.amount !== 0 && (
        <View
          className="items-center"
          style={{
            left: `${Math.min(beforePct, afterPct)}%`,
            width: `${Math.abs(afterPct - beforePct)}%`,
          }}
        >
          <View
            className={clsx('h-[18px] w-full rounded-[3px]', FILL_CLASSES[color])}
            style={{ minWidth: MIN_BAR_WIDTH }}
          />
        </View>
      )}
      {hasAxisBreak && (
        <View
          className="absolute left-1 h-5 w-0.5 bg-card"
          style={{ transform: [{ rotate: '12deg' }] }}
        />
      )}
    </>
  );
}
