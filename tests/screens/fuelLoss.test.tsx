import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../dev/api/fixtures/account';
import { buildFuelLoss } from '../../dev/api/fixtures/accounting';
import { FIXTURE_TIME } from '../../dev/api/fixtures/time';
import { pressControl, waitForRequest } from '../support/actions';
import { api, renderApp } from '../support/renderApp';

function renderLoss(overrides = {}) {
  api.responses.getFuelLoss = buildFuelLoss(overrides);
  renderApp('/fuel-losses/loss-1');
}

it.each([
  ['the position', {}, '06°06.2′ S 106°52.8′ E'],
  ["the balance's decimals", { outflow_m3: 5.184 }, '5.18 m³'],
  ['that the loss continues', { is_ongoing: true }, 'Still falling'],
  ['that a transfer explains a part', { transferred_m3: 3, unexplained_m3: 2 }, /only part/],
  [
    'a bunkering at that time',
    { bunker_sessions: [{ id: 'session-1', port: 'Merak', started_at: FIXTURE_TIME }] },
    'Bunkering at Merak',
  ],
])('shows %s', async (_description, overrides, expectedText) => {
  renderLoss(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("acknowledges the loss's alert", async () => {
  renderLoss();

  await pressControl('Acknowledge');

  expect((await waitForRequest('acknowledgeAlert')).params).toEqual({ id: 'alert-1' });
});

it('offers a viewer no action', async () => {
  api.responses.getAccount = buildAccount({ role: 'viewer' });

  renderLoss();

  await screen.findByText('What happened');
  expect(screen.queryByRole('button', { name: /Acknowledge|transfer/ })).not.toBeOnTheScreen();
});
