import { greatest } from 'd3-array';
import type { PositionFix } from '../readings/types.js';
import { isPositionJump } from '../utils/geodesy.js';

/** Limits the search for a run's predecessor, which keeps the filter linear in time. */
const MAX_LOOKBACK_RUN_COUNT = 20;

/** An interval this many times longer than the following one is a pause in reception. */
const PAUSE_INTERVAL_RATIO = 2;

/** A run outside the longest chain needs this fraction of plausible fixes for any to be kept. */
const MIN_PLAUSIBLE_FRACTION = 0.75;

/** Consecutive fixes with no jump or pause between them. */
type Run = { fixes: PositionFix[]; firstFix: PositionFix; lastFix: PositionFix };

/** A linked list of runs with no jump between them, newest first. */
type Chain = { run: Run; previous: Chain | undefined; fixCount: number };

/** Returns `fixes`, which are in timestamp order, without those that contradict the majority. */
export function removeOutliers(fixes: PositionFix[]): PositionFix[] {
  const runs = splitIntoRuns(fixes);
  const pendingChainRuns = listChainRuns(findLongestChain(runs));
  const keptRuns: PositionFix[][] = [];

  for (const run of runs) {
    const nextChainRun = pendingChainRuns.at(-1);
    if (run === nextChainRun) {
      keptRuns.push(run.fixes);
      pendingChainRuns.pop();
      continue;
    }

    // A clock correction or a frozen receiver puts a jump between two valid runs.
    const neighbours = [keptRuns.at(-1)?.at(-1), nextChainRun?.firstFix];
    const plausibleFixes = run.fixes.filter(
      (fix) => !neighbours.some((neighbour) => neighbour && isPositionJump(neighbour, fix)),
    );
    if (plausibleFixes.length >= run.fixes.length * MIN_PLAUSIBLE_FRACTION) {
      keptRuns.push(plausibleFixes);
    }
  }
  return keptRuns.flat();
}

function splitIntoRuns(fixes: PositionFix[]): Run[] {
  const runs: Run[] = [];
  for (const [index, fix] of fixes.entries()) {
    const run = runs.at(-1);
    if (!run || isRunStart(run.lastFix, fix, fixes[index + 1])) {
      runs.push({ fixes: [fix], firstFix: fix, lastFix: fix });
    } else {
      run.fixes.push(fix);
      run.lastFix = fix;
    }
  }
  return runs;
}

/** After a pause even a wrong fix is within reach, so it must not share the earlier run's count. */
function isRunStart(previous: PositionFix, fix: PositionFix, next?: PositionFix): boolean {
  const intervalMs = fix.timestampMs - previous.timestampMs;
  const nextIntervalMs = next ? next.timestampMs - fix.timestampMs : 0;
  return intervalMs > nextIntervalMs * PAUSE_INTERVAL_RATIO || isPositionJump(previous, fix);
}

/** Returns the chain with the most fixes; of equally long ones, the newest. */
function findLongestChain(runs: Run[]): Chain | undefined {
  const chains: Chain[] = [];
  let longestChain: Chain | undefined;

  for (const run of runs) {
    const reachableChains = [...chains.slice(-MAX_LOOKBACK_RUN_COUNT).reverse(), longestChain]
      .filter((chain) => chain !== undefined)
      .filter((chain) => !isPositionJump(chain.run.lastFix, run.firstFix));
    const previous = greatest(reachableChains, (chain) => chain.fixCount);
    const chain: Chain = { run, previous, fixCount: (previous?.fixCount ?? 0) + run.fixes.length };

    chains.push(chain);
    if (chain.fixCount >= (longestChain?.fixCount ?? 0)) longestChain = chain;
  }
  return longestChain;
}

function listChainRuns(chain: Chain | undefined): Run[] {
  const runs: Run[] = [];
  for (let node = chain; node; node = node.previous) runs.push(node.run);
  return runs;
}
