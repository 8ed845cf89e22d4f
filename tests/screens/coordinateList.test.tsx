import { screen } from '@testing-library/react-native';
import { buildFleet, buildVessel } from '../../dev/api/fixtures/vessels';
import { fillFields, pressControl } from '../support/actions';
import { emitMapCallback, openMap, serveFleet } from '../support/map';
import { advanceTime, api, renderApp, services } from '../support/renderApp';

const LOAD_TIMEOUT_MS = 15_000;
const TIMEOUT_MESSAGE = /The map hasn’t loaded/;

beforeEach(() => serveFleet());

describe('without a map key', () => {
  beforeEach(() => {
    services.MapView = null;
  });

  it('says why the map is missing and offers no switch to it', async () => {
    renderApp('/map');

    await screen.findByText(/has no map key/);
    expect(screen.queryByLabelText('Show map')).not.toBeOnTheScreen();
  });

  it('lists vessels with and without a position', async () => {
    renderApp('/map');

    await screen.findByText('2 of 3 vessels with a position');
    expect(screen.getByText('03°00.0′ S 105°00.0′ E')).toBeOnTheScreen();
    expect(screen.getByText('No position yet')).toBeOnTheScreen();
  });

  it('finds a vessel beyond the rendered rows of a large fleet', async () => {
    api.responses.getFleet = buildFleet(
      Array.from({ length: 200 }, (_, index) =>
        buildVessel({ id: `v${index}`, name: `Tug ${index}` }),
      ),
    );
    renderApp('/map');
    await screen.findByText('Tug 0');
    expect(screen.queryByText('Tug 199')).not.toBeOnTheScreen();

    await fillFields({ 'Search by name': 'tug 199' });

    expect(await screen.findByText('Tug 199')).toBeOnTheScreen();
  });

  it('lists a vessel’s track, newest first', async () => {
    renderApp('/vessels/vessel-1?tab=map');

    await screen.findByText('Yesterday 20:21');
    const rowTimes = screen.getAllByText(/^(Today|Yesterday) \d\d:\d\d$/);
    expect(rowTimes.map((text) => text.props.children)).toEqual([
      'Today 09:41',
      'Today 03:01',
      'Yesterday 20:21',
    ]);
  });
});

describe('load timeout', () => {
  it('shows the list until a late load restores the map', async () => {
    await openMap();
    await advanceTime(LOAD_TIMEOUT_MS);
    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();

    await emitMapCallback('onLoad');

    expect(screen.getByLabelText('Show list')).toBeOnTheScreen();
  });

  it('does not apply to a loaded map', async () => {
    await openMap();
    await emitMapCallback('onLoad');

    await advanceTime(LOAD_TIMEOUT_MS);

    expect(screen.queryByText(TIMEOUT_MESSAGE)).not.toBeOnTheScreen();
  });

  it('restarts when the user pans', async () => {
    await openMap();
    await advanceTime(9000);

    await emitMapCallback('onGestureStart');
    await advanceTime(9000);

    expect(screen.getByLabelText('Show list')).toBeOnTheScreen();
  });
});

describe('switch', () => {
  it('keeps a chosen list when the map loads', async () => {
    await openMap();
    await pressControl('Show list');

    await emitMapCallback('onLoad');

    expect(screen.getByLabelText('Show map')).toBeOnTheScreen();
  });

  it('shows the map on request while offline', async () => {
    await openMap();
    services.isServerReachable = false;
    await screen.findByText(/The map needs a connection/);

    await pressControl('Show map');

    expect(screen.getByLabelText('Show list')).toBeOnTheScreen();
    expect(screen.getByText('Offline, last updated 09:41')).toBeOnTheScreen();
  });
});

it('offers the first step for an empty fleet', async () => {
  api.responses.getFleet = buildFleet([]);

  renderApp('/map');

  expect(await screen.findByLabelText('Add vessel')).toBeOnTheScreen();
});
