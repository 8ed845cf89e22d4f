import fc from 'fast-check';
import { expect, it } from 'vitest';
import { evaluateBunkerMismatch } from '../../src/alerts/rules/bunkerMismatch.js';

const toleranceLitresArbitrary = fc.integer({ min: 1, max: 1_000_000 });

it('tolerates a shortfall of exactly 0.5% of any volume', () => {
  fc.assert(
    fc.property(toleranceLitresArbitrary, (toleranceL) => {
      const mismatch = evaluateBunkerMismatch(toleranceL * 0.2, toleranceL * 0.199);
      expect(mismatch).toMatchObject({ mismatch_pct: 0.5, is_short_delivery: false });
    }),
  );
});

it('reports a shortfall of one litre more than 0.5% of any volume', () => {
  fc.assert(
    fc.property(toleranceLitresArbitrary, (toleranceL) => {
      const mismatch = evaluateBunkerMismatch(toleranceL * 0.2, toleranceL * 0.199 - 0.001);
      expect(mismatch.is_short_delivery).toBe(true);
    }),
  );
});

it('gives negative figures for an over-delivery', () => {
  expect(evaluateBunkerMismatch(200, 204)).toEqual({
    shortfall_m3: -4,
    mismatch_pct: -2,
    is_short_delivery: false,
  });
});
