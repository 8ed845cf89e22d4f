import { screen } from '@testing-library/react-native';
import { useSettingsStore } from '@/store/settingsStore';
import { buildStockBalance } from '../../dev/api/fixtures/accounting';
import { buildVesselReport } from '../../dev/api/fixtures/reports';
import { FIXTURE_TIME } from '../../dev/api/fixtures/time';
import { pressControl, waitForRequest } from '../support/actions';
import { api, renderApp } from '../support/renderApp';

function renderBalance(overrides) {
  api.responses.getVesselReport = buildVesselReport({
    stock_balance: buildStockBalance(overrides),
  });
  renderApp('/reports');
}

it('states a shortfall in the chosen unit', async () => {
  useSettingsStore.setState({ stockUnit: 't' });

  renderBalance({ status: 'loss', unexplained_m3: 10, closing_m3: 140.2 });

  expect(
    await screen.findByText('The closing stock is 8.60 t lower than it should be.'),
  ).toBeOnTheScreen();
});

it('names the density behind its tonnes', async () => {
  useSettingsStore.setState({ stockUnit: 't' });

  renderBalance();

  expect(await screen.findByText(/Tonnes at the vessel’s 860\skg\/m³/)).toBeOnTheScreen();
});

it('has no unexplained row when the balance is unknown', async () => {
  renderBalance({ status: 'unknown', opening_m3: null, unexplained_m3: null });

  await screen.findByText('150.00 m³');
  expect(screen.queryByText('Unexplained')).not.toBeOnTheScreen();
});

it.each([
  ['missing_opening_level', null, 'There are no tank levels for the start of this period.'],
  ['missing_closing_level', '1 Port', '1 Port has no closing level for this period.'],
  ['low_flow_coverage', 'Main port', /^Main port reported its fuel flow for 99.4% of this period/],
])('says why there is no balance for %s', async (code, equipmentName, expectedText) => {
  renderBalance({
    status: 'unknown',
    reason: { code, equipment_name: equipmentName },
    unexplained_m3: null,
    min_coverage_pct: 99.48,
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("opens a loss of the report's period", async () => {
  renderBalance({ losses: [{ id: 'loss-1', started_at: FIXTURE_TIME, unexplained_m3: 5 }] });

  await pressControl(/Unexplained loss of 5.00/);

  expect((await waitForRequest('getFuelLoss')).params).toEqual({ id: 'loss-1' });
});
