import fc from 'fast-check';
import { i18n } from '@/i18n';
import { describeBunkerProgress } from '@/utils/bunkering/bunkerProgress';
import { formatResult } from '@/utils/bunkering/bunkerQuantities';
import { describeResult, getVerdict } from '@/utils/bunkering/bunkerVerdict';
import { createQuantityFormatter } from '@/utils/format/quantityFormat';
import { buildBunkerSession } from '../../dev/api/fixtures/bunkering';

const t = i18n.getFixedT('en');
const volumeFormatter = createQuantityFormatter('en-US', 'm3', t);
const tonnesFormatter = createQuantityFormatter('en-US', 't', t);

const NOTE_IN_TONNES = { declared_t: 157.85, declared_m3: 161.675, tonnes_per_m3: 0.9763408 };

function buildResult(declaredM3, shortfallM3, overrides) {
  return buildBunkerSession({
    declared_m3: declaredM3,
    delivered_m3: declaredM3 - shortfallM3,
    shortfall_m3: shortfallM3,
    ...overrides,
  });
}

describe('verdict', () => {
  it.each([
    [0.501, true, 'short'],
    [0.5, false, 'withinTolerance'],
    [-0.5, false, 'withinTolerance'],
    [-0.6, false, 'over'],
    [null, false, 'cancelled'],
  ])(
    'for a mismatch_pct of %s and is_short_delivery %s is %s',
    (mismatch_pct, is_short_delivery, expected) => {
      expect(getVerdict(buildBunkerSession({ mismatch_pct, is_short_delivery }))).toBe(expected);
    },
  );

  it.each([
    [100, 0.54, '0.540\u00A0m³ (0.54%)'],
    [100, 0.501, '0.501\u00A0m³ (0.501%)'],
    [1000, 5.001, '5.001\u00A0m³ (0.5001%)'],
  ])('shows %s m³ short by %s as more than the tolerance', (declared, shortfall, expected) => {
    const session = buildResult(declared, shortfall, { is_short_delivery: true });

    expect(describeResult(session, volumeFormatter, t)).toBe(
      `${expected} less than declared, over the 0.5% tolerance.`,
    );
  });

  it.each([
    [20, 0.1, '0.1\u00A0m³ (0.50%) less than declared, within the 0.5% tolerance.'],
    [100, 0, 'The delivery matches the declared quantity.'],
    [100, -0.002, '0.002\u00A0m³ (0.002%) more than declared.'],
  ])('describes %s m³ with an accepted shortfall of %s', (declared, shortfall, expected) => {
    const session = buildResult(declared, shortfall, { is_short_delivery: false });

    expect(describeResult(session, volumeFormatter, t)).toBe(expected);
  });
});

describe('tonnes', () => {
  it("keeps the note's figure and converts the others with its factor", () => {
    const session = buildBunkerSession({ ...NOTE_IN_TONNES, delivered_m3: 159.1 });

    expect(formatResult(session, tonnesFormatter)).toMatchObject({
      declared: { value: '157.850' },
      delivered: { value: '155.336' },
      difference: { value: '−2.514' },
    });
  });

  it("keeps the note's figure while the session is active", () => {
    const session = buildBunkerSession({ ...NOTE_IN_TONNES, delivered_m3: 100 });

    expect(describeBunkerProgress(session, tonnesFormatter.formatStock, t)).toBe(
      'Bunkering · 97.6 of 157.85\u00A0t',
    );
  });
});

it('shows a difference that equals the shown delivered minus the shown declared', () => {
  const volumes = fc.integer({ min: 1, max: 20_000_000 }).map((litres) => litres / 1000);
  const sessions = fc.record({
    declared_m3: volumes,
    delivered_m3: volumes,
    tonnes_per_m3: fc.double({ min: 0.4, max: 1.1, noNaN: true }),
  });
  const parseValue = ({ value }) => Number(value.replaceAll(',', '').replace('−', '-'));

  fc.assert(
    fc.property(
      sessions,
      fc.constantFrom(volumeFormatter, tonnesFormatter),
      (session, formatter) => {
        const { delivered, declared, difference } = formatResult(
          buildBunkerSession(session),
          formatter,
        );

        expect(parseValue(difference)).toBeCloseTo(parseValue(delivered) - parseValue(declared), 6);
      },
    ),
  );
});

it.each([
  [0.2, '79.8', '80.0'],
  [0.17, '79.830', '80.000'],
])('shows 80 m³ short by %s as %s of %s', (shortfall, expectedDelivered, expectedDeclared) => {
  expect(formatResult(buildResult(80, shortfall, {}), volumeFormatter)).toMatchObject({
    delivered: { value: expectedDelivered },
    declared: { value: expectedDeclared },
  });
});
