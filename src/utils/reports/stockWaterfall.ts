import { extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { Schema } from '@/api/types';
import type { QuantityFormatter } from '@/utils/format/quantityFormat';

export const BALANCE_DECIMALS = 2;

/** The part of the range of all levels that the axis adds below the lowest one. */
const AXIS_MARGIN_RATIO = 0.4;

type StepName =
  'opening' | 'received' | 'tankChange' | 'consumed' | 'transferred' | 'unexplained' | 'closing';

/** `amount` and `levels` are in the displayed unit. */
export type WaterfallStep = {
  name: StepName;
  /** The stock for `opening` and `closing`, and otherwise the change in stock. */
  amount: number | null;
  /** The stock before and after the step, or null when that is unknown. */
  levels: [before: number, after: number] | null;
};

/** Rounds the running total rather than each change, so that the displayed amounts add up. */
export function buildWaterfall(
  balance: Schema<'StockBalance'>,
  convertVolume: (volumeM3: number) => number,
): WaterfallStep[] {
  const toLevel = (volumeM3: number): number => roundAmount(convertVolume(volumeM3));
  const buildStockStep = (name: StepName, stockM3: number | null): WaterfallStep =>
    stockM3 === null
      ? { name, amount: null, levels: null }
      : { name, amount: toLevel(stockM3), levels: [0, toLevel(stockM3)] };

  let stockM3 = balance.opening_m3 ?? 0;
  const changeSteps = listChangesM3(balance).map(([name, changeM3]): WaterfallStep => {
    if (changeM3 === null) return { name, amount: null, levels: null };

    const before = toLevel(stockM3);
    stockM3 = Number((stockM3 + changeM3).toFixed(3));
    const after = toLevel(stockM3);
    return {
      name,
      amount: roundAmount(after - before),
      levels: balance.opening_m3 === null ? null : [before, after],
    };
  });
  return [
    buildStockStep('opening', balance.opening_m3),
    ...changeSteps,
    buildStockStep('closing', balance.closing_m3),
  ];
}

export function isStockStep({ name }: WaterfallStep): boolean {
  return name === 'opening' || name === 'closing';
}

/** A change has a sign, and a stock has none. */
export function formatStepAmount(
  step: WaterfallStep,
  { formatQuantity, stockUnit }: QuantityFormatter,
): string {
  const sign = !isStockStep(step) && (step.amount ?? 0) > 0 ? '+' : '';
  return sign + formatQuantity(step.amount, stockUnit, BALANCE_DECIMALS).text;
}

/** Maps a level to a percentage. It starts above 0 where a large stock would hide the changes. */
export function createWaterfallScale(steps: WaterfallStep[]): ScaleLinear<number, number> {
  const [lowest = 0, highest = 0] = extent(steps, (step) => step.levels?.[1]);
  const margin = Math.max(highest - lowest, 1) * AXIS_MARGIN_RATIO;
  const domain = [Math.max(0, lowest - margin), Math.max(highest, margin)];
  return scaleLinear(domain, [0, 100]).nice().clamp(true);
}

/** Most vessels never transfer fuel or change tanks, so those steps are left out when they are 0. */
function listChangesM3(balance: Schema<'StockBalance'>): [StepName, number | null][] {
  const negate = (volumeM3: number | null): number | null => (volumeM3 === null ? null : -volumeM3);
  const changesM3: [StepName, number | null][] = [
    ['received', balance.received_m3],
    ['tankChange', balance.opening_m3 === null ? 0 : balance.tank_change_m3],
    ['consumed', negate(balance.consumed_m3)],
    ['transferred', negate(balance.transferred_m3)],
    ['unexplained', negate(balance.unexplained_m3)],
  ];
  return changesM3.filter(
    ([name, changeM3]) => changeM3 !== 0 || (name !== 'tankChange' && name !== 'transferred'),
  );
}

function roundAmount(amount: number): number {
  return Number(amount.toFixed(BALANCE_DECIMALS));
}
