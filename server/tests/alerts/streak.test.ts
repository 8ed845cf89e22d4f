import fc from 'fast-check';
import { expect, it } from 'vitest';
import { advanceStreak } from '../../src/alerts/rules/streak.js';

/** One character per reading: H is above the limit and L is not. */
const readingPatterns = fc.stringMatching(/^[HL]{1,40}$/, { size: 'max' });

const buildReading = (symbol, elapsedMs) => ({
  elapsedMs,
  limit: 400,
  isAboveLimit: symbol === 'H',
});

function replayPattern(pattern) {
  let streak;
  let confirmationCount = 0;
  for (const symbol of pattern) {
    const update = advanceStreak(streak, buildReading(symbol, 60_000));
    streak = update.streak;
    if (update.isNewlyConfirmed) confirmationCount += 1;
  }
  return { streak, confirmationCount };
}

it('confirms each run of three or more high readings once', () => {
  fc.assert(
    fc.property(readingPatterns, (pattern) => {
      expect(replayPattern(pattern).confirmationCount).toBe(pattern.match(/H{3,}/g)?.length ?? 0);
    }),
  );
});

it('gives a replacement the length that it would have had as the original', () => {
  fc.assert(
    fc.property(readingPatterns, fc.constantFrom('H', 'L'), (pattern, replacement) => {
      const correctedPattern = pattern.slice(0, -1) + replacement;

      const { streak } = advanceStreak(replayPattern(pattern).streak, buildReading(replacement, 0));

      expect(streak?.length ?? 0).toBe(correctedPattern.match(/H*$/)[0].length);
    }),
  );
});
