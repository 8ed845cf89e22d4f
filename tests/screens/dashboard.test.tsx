import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getMinutesAgo } from '../../dev/api/fixtures/time';
import { buildEngine, buildTank, buildVessel } from '../../dev/api/fixtures/vessels';
import { pressControl } from '../support/actions';
import { advanceTime, api, renderApp } from '../support/renderApp';

function renderDashboard(overrides = {}) {
  api.responses.getDashboard = buildVessel(overrides);
  renderApp('/vessels/vessel-1');
}

it.each([
  ['stock', {}, '150.0 m³ · 50%'],
  ['a low tank', { tanks: [buildTank({ level_pct: 18, is_low: true })] }, 'Low 18%'],
  [
    'a stale vessel',
    { status: 'stale', last_seen: getMinutesAgo(11) },
    /Stale data: no reading for 11 min/,
  ],
  [
    'an offline vessel',
    { status: 'offline', last_seen: getMinutesAgo(300) },
    /Vessel offline: no reading for 5 h/,
  ],
  ['a backlog', { status: 'offline', is_receiving_backlog: true }, 'Receiving older data'],
  ['a missing device', { last_seen: null, has_active_device: false }, 'Register a sensor device'],
  ['a partial total', { unreported_tank_count: 1 }, /leaves out 1 tank/],
  ['endurance, rounded down', { endurance_days: 4.9 }, /lasts about 4 days/],
  ['what endurance leaves out', {}, /Transfers off the vessel aren’t counted/],
  ['daily use in the stock unit', { mean_daily_fuel_l: 4686 }, '4.7 m³'],
  ['missing endurance', { endurance_days: null }, /Not enough data yet/],
  [
    'an overdue service',
    { engines: [buildEngine({ is_service_due: true, running_hours: 12_706 })] },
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

it('opens the Alerts tab from the count of open alerts', async () => {
  renderDashboard({ open_alert_count: 1 });

  await pressControl('1 open alert');

  expect(await screen.findByRole('tab', { name: 'Alerts', selected: true })).toBeOnTheScreen();
});

describe('set-up steps', () => {
  it('opens the form for a second tank', async () => {
    renderDashboard({ last_seen: null });

    await pressControl(/1 tank · add another/);

    expect(await screen.findByRole('button', { name: 'Save tank' })).toBeOnTheScreen();
  });

  it('asks for a device before a reading', async () => {
    renderDashboard({ last_seen: null, has_active_device: false });

    await pressControl(/Send a reading/);

    expect(await screen.findByRole('button', { name: 'Create device key' })).toBeOnTheScreen();
  });

  it.each([
    ['the address for readings', /^http.+\/ingest$/],
    ['what the sample request stores', /half full/],
  ])('shows %s once a device is registered', async (_description, expectedText) => {
    renderDashboard({ last_seen: null });

    await pressControl(/Send a reading/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('hides the screen from screen readers while its menu is open', async () => {
  renderDashboard();
  const fuelLabel = await screen.findByText('Fuel on board');

  await pressControl('Vessel menu');
  await screen.findByText('Edit vessel');

  expect(isHiddenFromAccessibility(fuelLabel)).toBe(true);
});
