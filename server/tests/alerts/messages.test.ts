import { expect, it } from 'vitest';
import { formatAlertMessage } from '../../src/alerts/messages.js';

const engine = { engine_name: 'Main port' };
const delivery = { port: 'Merak', declared_m3: 10 };

it.each([
  [
    '14.2 m³ on board (16.91%), below the 20% limit.',
    'low_fuel',
    { fuel_m3: 14.2, fuel_pct: 16.907, low_pct: 20 },
  ],
  [
    'Main port used 1,450 L/h, above its maximum of 400 L/h.',
    'flow_spike',
    { ...engine, condition: 'maximum', flow_lph: 1450, max_flow_lph: 400 },
  ],
  [
    'Main port used 150 L/h at 9.4 kn, where it usually uses 100 L/h.',
    'flow_spike',
    { ...engine, condition: 'median', flow_lph: 150, median_flow_lph: 100, sog_kn: 9.4 },
  ],
  [
    '9.6 m³ received of 10 m³ declared at Merak (4% short).',
    'bunker_mismatch',
    { ...delivery, delivered_m3: 9.6, mismatch_pct: 4, is_short_delivery: true },
  ],
  [
    '10.1 m³ received of 10 m³ declared at Merak (within tolerance after a revision).',
    'bunker_mismatch',
    { ...delivery, delivered_m3: 10.1, mismatch_pct: -1, is_short_delivery: false },
  ],
  [
    'Main port reached 98.5 °C, above its 95 °C limit.',
    'engine_temp',
    { ...engine, temp_c: 98.5, max_temp_c: 95 },
  ],
  ['Main port is 24 running hours from service.', 'service_due', { ...engine, remaining_h: 23.98 }],
  ['Main port is due for service.', 'service_due', { ...engine, remaining_h: -0.2 }],
  [
    'Main port is 1 running hour overdue for service.',
    'service_due',
    { ...engine, remaining_h: -1 },
  ],
  ['The tanks lost 2.05 m³ more than the engines used.', 'fuel_loss', { loss_m3: 2.05 }],
])('formats "%s"', (expected, kind, details) => {
  expect(formatAlertMessage({ kind, details })).toBe(expected);
});
