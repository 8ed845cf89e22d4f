import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getMinutesAgo } from '../../dev/api/fixtures/time';
import { buildEngine, buildTank, buildVessel } from '../../dev/api/fixtures/vessels';
import { advanceTime, api, renderApp } from '../support/renderApp';

function renderDashboard(overrides = {}) {
  api.responses.getDashboard = buildVessel(overrides);
  renderApp('/vessels/vessel-1');
}

it.each([
  ['stock', {}, '150.0 m³ · 50%'],
  ['a low tank', { tanks: [buildTank({ level_pct: 18, is_low: true })] }, 'Low 18%'],
  ['a stale vessel', { status: 'stale', last_seen: getMinutesAgo(11) }, /no reading for 11 min/],
  ['a backlog', { status: 'offline', is_receiving_backlog: true }, 'Receiving older data'],
  ['a missing device', { last_seen: null, has_active_device: false }, 'Register a sensor device'],
  ['a partial total', { unreported_tank_count: 1 }, /leaves out 1 tank/],
  ['endurance, rounded down', { endurance_days: 4.9 }, /lasts about 4 days/],
  ['missing endurance', { endurance_days: null }, /Not enough data yet/],
  [
    'an overdue service',
    { engines: [buildEngine({ is_service_due: true, hours_to_service: -6 })] },
    'Main port: service overdue by 6 running hours',
  ],
  [
    'a stale sensor',
    { stale_sensors: [{ kind: 'engine_flow', ref_id: 'engine-1', ts: getMinutesAgo(45) }] },
    'Flow is 45 min old',
  ],
])('describes %s', async (_description, overrides, expectedText) => {
  renderDashboard(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows a new reading within 5 s', async () => {
  renderDashboard();
  await screen.findByText('150.0 m³ · 50%');

  api.responses.getDashboard = buildVessel({ fuel_m3: 120, fuel_pct: 40 });

  expect(await screen.findByText('120.0 m³ · 40%', {}, { timeout: 5000 })).toBeOnTheScreen();
});

it('does not poll in the background', async () => {
  AppState.addEventListener.mockClear();
  renderDashboard();
  await screen.findByText('Fuel on board');

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  await advanceTime(20_000);

  expect(api.listRequests('getDashboard')).toHaveLength(1);
});

it('replaces the figures of a vessel that was deleted', async () => {
  renderDashboard();
  await screen.findByText('Fuel on board');

  api.failOperation('getDashboard', { status: 404, code: 'not_found' });

  await screen.findByText('This vessel is no longer in your fleet');
  expect(screen.queryByText('Fuel on board')).not.toBeOnTheScreen();
});

it('offers a reload after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  renderDashboard({ tanks: null });

  expect(await screen.findByRole('button', { name: 'Reload' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
