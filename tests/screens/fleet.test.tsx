import { screen } from '@testing-library/react-native';
import { updateSettings } from '@/store/settingsStore';
import { buildAccount } from '../../dev/api/fixtures/account';
import { getMinutesAgo } from '../../dev/api/fixtures/time';
import { buildFleet, buildVessel } from '../../dev/api/fixtures/vessels';
import { fillFields, pressControl } from '../support/actions';
import { advanceTime, api, renderApp } from '../support/renderApp';

const buildTug = (number, overrides = {}) =>
  buildVessel({ id: `tug-${number}`, name: `Tug ${number}`, imo: null, ...overrides });
const findTugNames = async () =>
  (await screen.findAllByText(/^Tug \d/)).map((text) => text.props.children);

it('lists low fuel first, then open alerts, then stale vessels', async () => {
  api.responses.getFleet = buildFleet([
    buildTug(1),
    buildTug(2, { status: 'stale' }),
    buildTug(3, { open_alert_count: 1 }),
    buildTug(4, { is_fuel_low: true }),
  ]);

  renderApp();

  expect(await findTugNames()).toEqual(['Tug 4', 'Tug 3', 'Tug 2', 'Tug 1']);
});

it('filters to the vessels that need attention', async () => {
  api.responses.getFleet = buildFleet([buildTug(1), buildTug(2, { status: 'offline' })]);
  renderApp();

  await pressControl('Needs attention', 'radio');

  expect(await findTugNames()).toEqual(['Tug 2']);
});

it('searches a long list', async () => {
  api.responses.getFleet = buildFleet([1, 2, 3, 4, 5, 6, 7, 8].map((number) => buildTug(number)));
  renderApp();

  await fillFields({ 'Search vessels': ' tug 7' });

  expect(await findTugNames()).toEqual(['Tug 7']);
});

it('shows the age of a stale vessel', async () => {
  api.responses.getFleet = buildFleet([
    buildVessel({ status: 'stale', last_seen: getMinutesAgo(24) }),
  ]);

  renderApp();

  expect(await screen.findByText('Stale · 24 min')).toBeOnTheScreen();
});

it('shows 150 m³ at 860 kg/m³ as 129.0 t', async () => {
  updateSettings({ stockUnit: 't' });

  renderApp();

  expect(await screen.findByText('129.0 t')).toBeOnTheScreen();
});

it('tells an operator who can add the first vessel', async () => {
  api.responses.getAccount = buildAccount({ role: 'member' });
  api.responses.getFleet = buildFleet([]);

  renderApp();

  await screen.findByText('An owner of your company can add the first one.');
  expect(screen.queryByRole('button', { name: 'Add vessel' })).not.toBeOnTheScreen();
});

it('stops polling while another screen is open', async () => {
  renderApp();
  await pressControl(/Sea Tern/);
  await screen.findByText('Fuel on board');
  const requestCount = api.listRequests('getFleet').length;

  await advanceTime(20_000);

  expect(api.listRequests('getFleet')).toHaveLength(requestCount);
});

it("marks an offline vessel's speed as its last", async () => {
  api.responses.getFleet = buildFleet([buildVessel({ status: 'offline' })]);

  renderApp();

  expect(await screen.findByText('Last 9.4 kn')).toBeOnTheScreen();
});

it.each([
  ['owner', 'Set up tanks and sensors'],
  ['viewer', 'No readings yet'],
])('shows the %s of a new vessel "%s"', async (role, expectedText) => {
  api.responses.getAccount = buildAccount({ role });
  api.responses.getFleet = buildFleet([buildVessel({ status: 'offline', last_seen: null })]);

  renderApp();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
