import { router } from 'expo-router';
import { openAlert } from '@/utils/alerts/alertNavigation';
import { buildAlert } from '../../dev/api/fixtures/alerts';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

it.each([
  ['bunker_mismatch', '/bunker-sessions/ref-1'],
  ['fuel_loss', '/fuel-losses/ref-1'],
  ['flow_spike', '/vessels/vessel-1?tab=consumption&engineId=ref-1&at=2025-03-01T02%3A00%3A00Z'],
  ['engine_temp', '/vessels/vessel-1?tab=maintenance&section=anomalies'],
  ['service_due', '/vessels/vessel-1?tab=maintenance'],
  ['low_fuel', '/vessels/vessel-1?tab=overview'],
])('opens a %s alert at %s', (kind, expectedPath) => {
  openAlert(buildAlert({ kind, ref_id: 'ref-1', occurred_at: '2025-03-01T02:00:00Z' }));

  expect(router.push).toHaveBeenLastCalledWith(expectedPath);
});
