import fc from 'fast-check';
import { describeAlert } from '@/utils/alerts/alertMessages';
import { buildAlert } from '../../dev/api/fixtures/alerts';
import { createMessageContext, normalizeSpaces } from '../support/messageContext';

const engine = { engine_name: 'Main port' };
const delivery = { port: 'Merak', declared_m3: 10, tonnes_per_m3: 0.85, is_short_delivery: true };

function formatMessage(kind, details, settings?) {
  return normalizeSpaces(
    describeAlert(buildAlert({ kind, details }), createMessageContext(settings)),
  );
}

it.each([
  [
    'Fuel fell to 14.2 m³ (17%), below the 20% limit.',
    'low_fuel',
    { fuel_m3: 14.2, fuel_pct: 17.317, low_pct: 20 },
  ],
  [
    'Main port used 1,450 L/h, above its maximum of 400 L/h.',
    'flow_spike',
    { ...engine, condition: 'maximum', flow_lph: 1450, max_flow_lph: 400 },
  ],
  [
    'Main port used 1.2 L/h at 9.4 kn, where it usually uses 0.8 L/h.',
    'flow_spike',
    { ...engine, condition: 'median', flow_lph: 1.2, median_flow_lph: 0.8, sog_kn: 9.4 },
  ],
  [
    '9.6 m³ received of 10.0 m³ declared at Merak (4.00% short).',
    'bunker_mismatch',
    { ...delivery, delivered_m3: 9.6, mismatch_pct: 4 },
  ],
  [
    '9.980 m³ received of 10.000 m³ declared at Merak, within tolerance after a revision.',
    'bunker_mismatch',
    { ...delivery, delivered_m3: 9.98, mismatch_pct: 0.2, is_short_delivery: false },
  ],
  [
    'No reading arrived for over an hour after 2 Mar 2024, 06:15.',
    'offline',
    { last_seen: '2024-03-01T23:15:00Z' },
  ],
  [
    'Main port was 24 running hours from service.',
    'service_due',
    { ...engine, remaining_h: 23.98 },
  ],
  ['Main port was due for service.', 'service_due', { ...engine, remaining_h: -0.2 }],
  [
    'Main port was 1 running hour overdue for service.',
    'service_due',
    { ...engine, remaining_h: -1 },
  ],
  ['The tanks lost 2.41 m³ more than the engines used.', 'fuel_loss', { loss_m3: 2.412 }],
])('formats "%s"', (expected, kind, details) => {
  expect(formatMessage(kind, details)).toBe(expected);
});

it.each([
  ['(19%), below the 20% limit', 'low_fuel', { fuel_m3: 59.999, fuel_pct: 20, low_pct: 20 }],
  ['(18%), below the 18.02% limit', 'low_fuel', { fuel_m3: 54, fuel_pct: 18, low_pct: 18.02 }],
  ['95.04 °C, above its 95 °C limit', 'engine_temp', { ...engine, temp_c: 95.04, max_temp_c: 95 }],
  [
    '9.949 m³ received of 10.000 m³ declared at Merak (0.51% short)',
    'bunker_mismatch',
    { ...delivery, delivered_m3: 9.949, mismatch_pct: 0.51 },
  ],
  ['lost 0.04 m³', 'fuel_loss', { loss_m3: 0.04 }],
])('keeps a small difference visible in "%s"', (expected, kind, details) => {
  expect(formatMessage(kind, details)).toContain(expected);
});

it('always shows a temperature that is above the limit it shows', () => {
  const limits = fc.double({ min: 40, max: 500, noNaN: true });
  const excesses = fc.double({ min: 1e-6, max: 100, noNaN: true });

  fc.assert(
    fc.property(limits, excesses, (limit, excess) => {
      const message = formatMessage('engine_temp', {
        ...engine,
        temp_c: limit + excess,
        max_temp_c: limit,
      });
      const [shownTemperature, shownLimit] = message.match(/[\d.]+(?= °C)/g).map(Number);
      expect(shownTemperature).toBeGreaterThan(shownLimit);
    }),
  );
});

it("converts a delivery to tonnes by its own density, not the vessel's", () => {
  const details = { ...delivery, delivered_m3: 9.6, mismatch_pct: 4 };

  expect(formatMessage('bunker_mismatch', details, { stockUnit: 't' })).toContain(
    '8.160 t received of 8.500 t',
  );
});

it('formats in Indonesian with decimal commas', () => {
  const details = { fuel_m3: 14.2, fuel_pct: 17.317, low_pct: 20 };

  expect(formatMessage('low_fuel', details, { locale: 'id-ID' })).toBe(
    'Bahan bakar turun ke 14,2 m³ (17%), di bawah batas 20%.',
  );
});
