import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAccount } from '../../dev/api/fixtures/account';
import {
  buildConsumption,
  buildEngineConsumption,
  buildFlowPoints,
  buildSlowdown,
  buildSpeedProfile,
} from '../../dev/api/fixtures/consumption';
import { buildVessel } from '../../dev/api/fixtures/vessels';
import { pressControl } from '../support/actions';
import { tapChart } from '../support/charts';
import { advanceTime, api, renderApp } from '../support/renderApp';

const TWO_ENGINES = [
  buildEngineConsumption({ points: buildFlowPoints([280, null]) }),
  buildEngineConsumption({ id: 'engine-2', name: 'Generator', points: buildFlowPoints([38, 36]) }),
];

function renderConsumption(overrides = {}) {
  api.responses.getConsumption = buildConsumption(overrides);
  renderApp('/vessels/vessel-1?tab=consumption');
}

it('requests the chosen period', async () => {
  renderConsumption();
  await screen.findByText('54.3 L/nm');
  api.responses.getConsumption = buildConsumption({ l_per_nm: 48 });

  await pressControl('7 days', 'radio');

  await screen.findByText('48.0 L/nm');
  expect(api.listRequests('getConsumption').at(-1).query).toEqual({ period: '7d' });
});

it("states the period's start", async () => {
  renderConsumption({ start_at: '2025-03-01T02:30:00.000Z' });

  expect(await screen.findByText('Since 1 Mar, 09:30')).toBeOnTheScreen();
});

describe('coverage', () => {
  it('is explained in a sheet when one engine has a gap', async () => {
    const engines = [TWO_ENGINES[0], { ...TWO_ENGINES[1], coverage_pct: 98.6 }];
    renderConsumption({ coverage_pct: 99.3, engines });

    await pressControl('99.3% coverage');

    expect(await screen.findByText(/measured for 99.3% of this period/)).toBeOnTheScreen();
  });

  it('is hidden while only the next reading is missing', async () => {
    const engines = [buildEngineConsumption({ coverage_pct: 99.3 })];
    renderConsumption({ coverage_pct: 99.3, engines });
    await screen.findByText('Fuel flow');

    expect(screen.queryByText(/coverage/)).not.toBeOnTheScreen();
  });
});

describe('operating modes', () => {
  it('are hidden when no fuel was used', async () => {
    renderConsumption({ fuel_l: 0 });
    await screen.findByText('Fuel flow');

    expect(screen.queryByText('Where the fuel went')).not.toBeOnTheScreen();
  });
});

describe('flow chart', () => {
  it("reads each engine's value at the touched time", async () => {
    renderConsumption({ engines: TWO_ENGINES });

    expect(await tapChart(/fuel flow/, 299)).toHaveTextContent(/Today 09:26.*No data.*36.0 L\/h/);
  });

  it('hides the values 4 s after the touch', async () => {
    renderConsumption();
    const chart = await tapChart(/fuel flow/, 299);

    await advanceTime(4000);

    expect(chart).toBeEmptyElement();
  });

  it('hides the values when the touch becomes a scroll', async () => {
    renderConsumption();
    const chart = await tapChart(/fuel flow/, 299);

    await act(async () => fireEvent(chart, 'responderTerminate'));

    expect(chart).toBeEmptyElement();
  });

  it('shows a tapped engine alone', async () => {
    renderConsumption({ engines: TWO_ENGINES });

    await pressControl(/Generator/, 'checkbox');

    expect(await screen.findByRole('img', { name: /Highest: 38 L\/h/ })).toBeOnTheScreen();
  });
});

describe('speed and consumption', () => {
  it.each([
    [
      9000,
      'One knot slower would have saved 9,000 L (20.0%) over 900 nm, and taken 10.0 h longer.',
    ],
    [-500, /would not have saved fuel/],
  ])('describes a saving of %s L', async (savedFuelL, expectedText) => {
    const slowdown = buildSlowdown({ saved_fuel_l: savedFuelL });
    api.responses.getSpeedProfile = buildSpeedProfile({ one_knot_slower: slowdown });

    renderConsumption();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['no_flow_data', /No engine reported its fuel flow/],
    ['no_position_data', /Without GPS positions/],
    ['no_steady_running', /It takes 2 hours at a steady speed/],
    ['no_slower_speed', /No saving can be estimated yet/],
  ])('explains %s', async (reason, expectedText) => {
    api.responses.getSpeedProfile = buildSpeedProfile({
      one_knot_slower: null,
      unavailable_reason: reason,
    });

    renderConsumption();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('has no column for an unmeasured speed', async () => {
    const [slowBand, usualBand] = buildSpeedProfile().bands;
    const bands = [{ ...slowBand, speed_kn: 4 }, usualBand];
    api.responses.getSpeedProfile = buildSpeedProfile({ bands });

    renderConsumption();

    expect(await tapChart(/at 4.0/, 150)).toHaveTextContent(/^4.0\skn/);
  });

  it('fails without hiding the totals', async () => {
    api.failOperation('getSpeedProfile', { status: 500, code: 'internal_error' });

    renderConsumption();

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByText('54.3 L/nm')).toBeOnTheScreen();
  });
});

describe('without flow', () => {
  it.each([
    ['Add engine', { engines: [] }],
    ['Register device', { has_active_device: false }],
    ['Check equipment', {}],
  ])('offers an owner "%s"', async (name, vesselOverrides) => {
    api.responses.getDashboard = buildVessel(vesselOverrides);

    renderConsumption({ fuel_l: null });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('offers a viewer no edit control', async () => {
    api.responses.getAccount = buildAccount({ role: 'viewer' });

    renderConsumption({ fuel_l: null });

    await screen.findByText(/An owner of your company manages the equipment/);
    expect(screen.queryByRole('button', { name: 'Check equipment' })).not.toBeOnTheScreen();
  });
});
