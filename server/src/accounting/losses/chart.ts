import { median, sum } from 'd3-array';
import { BUCKET_MS } from '../../consumption/rollups/rollup.js';
import { getDurationMs, type TimeRange } from '../../readings/timeRanges.js';
import { roundQuantity } from '../../utils/quantities.js';
import { MS_PER_HOUR } from '../../utils/time.js';
import { calculateElapsedFraction, hasOverlap, padRange } from '../ranges.js';
import type { FuelRecords } from '../records.js';
import type { ChartPoint } from './schemas.js';
import type { StockPoint } from './stockSeries.js';
import { REFERENCE_POINT_COUNT } from './windows.js';

const MIN_MARGIN_MS = 2 * MS_PER_HOUR;
const MAX_POINT_COUNT = 300;

/** `deficitM3` is expected minus measured stock, up to a constant. */
type DeficitPoint = StockPoint & { deficitM3: number };

export function getChartRange(loss: TimeRange): TimeRange {
  return padRange(loss, Math.max(MIN_MARGIN_MS, getDurationMs(loss) / 4));
}

/** The expected stock equals the measured stock in the hour up to the start of `loss`. */
export function buildLossChart(
  seriesList: StockPoint[][],
  records: FuelRecords,
  loss: TimeRange,
): ChartPoint[] {
  const points = accumulateDeficits(seriesList, records);
  const earlierPoints = points.filter((point) => point.timestampMs <= loss.startMs);
  const offsetM3 =
    median(earlierPoints.slice(-REFERENCE_POINT_COUNT), (point) => point.deficitM3) ?? 0;

  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  const sampledPoints = points.filter((_, index) => index % stride === 0);
  return sampledPoints.map(({ timestampMs, stockM3, deficitM3 }, index) => {
    const intervalMs = timestampMs - (sampledPoints[index - 1]?.timestampMs ?? timestampMs);
    return {
      ts: new Date(timestampMs),
      measured_m3: roundQuantity(stockM3),
      expected_m3: roundQuantity(stockM3 + deficitM3 - offsetM3),
      follows_gap: intervalMs > (stride + 1) * BUCKET_MS,
    };
  });
}

/** The deficit stays the same between two series, where nothing can be compared. */
function accumulateDeficits(seriesList: StockPoint[][], records: FuelRecords): DeficitPoint[] {
  let deficitM3 = 0;
  return seriesList.flatMap((series) =>
    series.map((point, index) => {
      const previous = series[index - 1];
      if (previous) deficitM3 += calculateStepDeficitM3(previous, point, records);
      return { deficitM3, ...point };
    }),
  );
}

function calculateStepDeficitM3(
  previous: StockPoint,
  next: StockPoint,
  { deliveries, transfers }: FuelRecords,
): number {
  const step = { startMs: previous.timestampMs, endMs: next.timestampMs };
  // A point is the mean of the readings up to half a bucket on either side of it.
  if (deliveries.some((delivery) => hasOverlap(delivery, padRange(step, BUCKET_MS / 2)))) return 0;

  const transferredM3 = sum(
    transfers,
    (transfer) =>
      transfer.volume_m3 *
      (calculateElapsedFraction(transfer, step.endMs) -
        calculateElapsedFraction(transfer, step.startMs)),
  );
  const consumedM3 = next.consumedM3 - previous.consumedM3;
  return previous.stockM3 - next.stockM3 - consumedM3 - transferredM3;
}
