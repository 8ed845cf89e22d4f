import { range } from 'd3-array';
import type { Schema } from '@/api/types';
import {
  countDecimals,
  type Quantity,
  type QuantityFormatter,
  type StockUnit,
} from '@/utils/format/quantityFormat';

/** A litre in m³ and a kilogram in tonnes. */
export const MEASURED_DECIMALS = 3;
export const NEARLY_FULL_PCT = 90;

const MAX_ENTERED_DECIMALS = 8;

type ResultFigures<Value> = { declared: Value; delivered: Value; difference: Value };

/** Unlike `countDecimals`, keeps a note's figure such as 0.0015% sulphur whole. */
export function countEnteredDecimals(value: number): number {
  const isExact = (decimals: number): boolean => Number(value.toFixed(decimals)) === value;
  return range(MAX_ENTERED_DECIMALS).find(isExact) ?? MAX_ENTERED_DECIMALS;
}

/** One decimal when that shows all of `amounts` exactly, otherwise every litre or kilogram. */
export function countSharedDecimals(amounts: number[]): number {
  return amounts.every((amount) => countDecimals(amount) <= 1) ? 1 : MEASURED_DECIMALS;
}

/** `difference` is delivered − declared after rounding, so the three figures always add up. */
export function convertResult(
  session: Schema<'ActiveBunkerSession'>,
  unit: StockUnit,
): ResultFigures<number> {
  const factor = unit === 't' ? session.tonnes_per_m3 : 1;
  const convertVolume = (volumeM3: number): number =>
    Number((volumeM3 * factor).toFixed(MEASURED_DECIMALS));

  const noteTonnes = unit === 't' ? session.declared_t : null;
  const declared = noteTonnes ?? convertVolume(session.declared_m3);
  const delivered = convertVolume(session.delivered_m3);
  return { declared, delivered, difference: delivered - declared };
}

/** The result in the user's unit, without the rounding that could contradict its verdict. */
export function formatResult(
  session: Schema<'ActiveBunkerSession'>,
  { stockUnit, formatQuantity }: QuantityFormatter,
): ResultFigures<Quantity> & { absoluteDifference: Quantity } {
  const { declared, delivered, difference } = convertResult(session, stockUnit);
  const decimals = countSharedDecimals([declared, delivered]);
  const declaredDecimals = Math.max(decimals, countEnteredDecimals(declared));
  return {
    declared: formatQuantity(declared, stockUnit, declaredDecimals),
    delivered: formatQuantity(delivered, stockUnit, decimals),
    difference: addPlusSign(formatQuantity(difference, stockUnit, decimals), difference),
    absoluteDifference: formatQuantity(Math.abs(difference), stockUnit, decimals),
  };
}

/** Prefixes `quantity` with a plus sign when its `amount` is positive. */
export function addPlusSign(quantity: Quantity, amount: number): Quantity {
  if (amount <= 0) return quantity;
  return { ...quantity, value: `+${quantity.value}`, text: `+${quantity.text}` };
}

/** The density that `formatStock` needs to convert a bunker session's figures with its own factor. */
export function getSessionDensity(session: { tonnes_per_m3: number }): number {
  return session.tonnes_per_m3 * 1000;
}

/** An active session's figures. The declared one keeps the decimals that it was entered with. */
export function formatProgress(
  session: Schema<'ActiveBunkerSession'>,
  formatStock: QuantityFormatter['formatStock'],
): { delivered: Quantity; declared: Quantity } {
  const { declared_t: tonnes, declared_m3: roundedVolumeM3 } = session;
  const density = getSessionDensity(session);
  const declaredM3 = tonnes ? tonnes / session.tonnes_per_m3 : roundedVolumeM3;
  const declaredDecimals = Math.max(1, countEnteredDecimals(tonnes ?? roundedVolumeM3));
  return {
    delivered: formatStock(session.delivered_m3, density),
    declared: formatStock(declaredM3, density, declaredDecimals),
  };
}

/** Levels have one decimal while they change, and afterwards as many as the result needs. */
export function createLevelFormatter(
  session: Schema<'BunkerSession'>,
  { convertStock, formatStock }: QuantityFormatter,
): (volumeM3: number) => Quantity {
  const density = getSessionDensity(session);
  const levels = session.tanks
    .flatMap((tank) => [tank.start_level_m3, tank.level_m3])
    .map((levelM3) => convertStock(levelM3, density));
  const decimals = session.status === 'active' ? 1 : countSharedDecimals(levels);
  return (volumeM3) => formatStock(volumeM3, density, decimals);
}
