import { screen } from '@testing-library/react-native';
import { buildConsumption, buildEngineConsumption } from '../../dev/api/fixtures/consumption';
import { getMinutesAgo } from '../../dev/api/fixtures/time';
import { waitForRequest } from '../support/actions';
import { api, renderApp } from '../support/renderApp';

function renderFromAlert(at) {
  api.responses.getConsumption = buildConsumption({
    engines: [
      buildEngineConsumption(),
      buildEngineConsumption({ id: 'engine-2', name: 'Generator' }),
    ],
  });
  renderApp(`/vessels/vessel-1?tab=consumption&engineId=engine-2&at=${at}`);
}

it('opens the shortest period that contains the alert', async () => {
  renderFromAlert(getMinutesAgo(48 * 60));

  expect((await waitForRequest('getConsumption')).query).toEqual({ period: '7d' });
});

it('opens the default period when `at` is not a timestamp', async () => {
  renderFromAlert('invalid');

  expect((await waitForRequest('getConsumption')).query).toEqual({ period: '24h' });
});

it("selects the alert's engine", async () => {
  renderFromAlert(getMinutesAgo(420));

  expect(await screen.findByRole('checkbox', { name: /Generator/ })).toBeChecked();
});

it.each([
  [420, /^The line marks the alert \(02:41\)/],
  [40 * 24 * 60, 'The alert (21 Jan, 09:41) is outside this period.'],
])('states the time of an alert from %s minutes ago', async (ageMin, expectedText) => {
  renderFromAlert(getMinutesAgo(ageMin));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
