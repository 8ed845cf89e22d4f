import { buildWaterfall, createWaterfallScale } from '@/utils/reports/stockWaterfall';
import { buildStockBalance } from '../../dev/api/fixtures/accounting';

const buildSteps = (overrides = {}) =>
  buildWaterfall(buildStockBalance(overrides), (volumeM3) => volumeM3);

const QUIET_DAY = {
  opening_m3: 340,
  received_m3: 0,
  consumed_m3: 6,
  transferred_m3: 0,
  unexplained_m3: 0,
  closing_m3: 334,
};

describe('buildWaterfall', () => {
  it('leads from the opening to the closing stock', () => {
    expect(buildSteps()).toEqual([
      { name: 'opening', amount: 118.4, levels: [0, 118.4] },
      { name: 'received', amount: 99, levels: [118.4, 217.4] },
      { name: 'consumed', amount: -42.6, levels: [217.4, 174.8] },
      { name: 'transferred', amount: -24.6, levels: [174.8, 150.2] },
      { name: 'unexplained', amount: -0.2, levels: [150.2, 150] },
      { name: 'closing', amount: 150, levels: [0, 150] },
    ]);
  });

  it('rounds so that the amounts add up', () => {
    const steps = buildSteps({
      ...QUIET_DAY,
      received_m3: 1.004,
      opening_m3: 340.004,
      closing_m3: 335.008,
    });

    expect(steps.map(({ amount }) => amount)).toEqual([340, 1.01, -6, 0, 335.01]);
  });

  it('has a step for a tank that was removed', () => {
    const steps = buildSteps({ ...QUIET_DAY, tank_change_m3: -30, closing_m3: 304 });

    expect(steps).toContainEqual({ name: 'tankChange', amount: -30, levels: [340, 310] });
  });

  it('keeps an amount but draws no bar for it when the opening stock is missing', () => {
    const steps = buildSteps({ opening_m3: null, unexplained_m3: null });

    expect(steps).toContainEqual({ name: 'consumed', amount: -42.6, levels: null });
  });
});

describe('createWaterfallScale', () => {
  it('zooms in when the changes are small against the stock', () => {
    expect(createWaterfallScale(buildSteps(QUIET_DAY)).domain()).toEqual([331, 340]);
  });

  it('has a length when the tanks are empty throughout', () => {
    const steps = buildSteps({ ...QUIET_DAY, opening_m3: 0, consumed_m3: 0, closing_m3: 0 });

    expect(createWaterfallScale(steps).domain()).toEqual([0, 0.4]);
  });
});
