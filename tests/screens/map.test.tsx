import { screen, waitFor } from '@testing-library/react-native';
import { buildFleet, buildVessel } from '../../dev/api/fixtures/vessels';
import { pressControl } from '../support/actions';
import { emitMapCallback, getMapProps, openMap, serveFleet } from '../support/map';
import { api, renderApp } from '../support/renderApp';

const FLEET_BOUNDS = { south: -6.104, north: -3, west: 105, east: 108.9 };
const TRACK_BOUNDS = { south: -6.104, north: -5.5, west: 106.88, east: 108.9 };

beforeEach(() => serveFleet());

async function pollKestrelLatitude(lat) {
  serveFleet({ lat });
  await waitFor(() => expect(getMapProps().vesselMarkers[1].coordinate.lat).toBe(lat));
}

describe('selection', () => {
  it('shows the position, speed and time of a pressed marker', async () => {
    await openMap();

    await emitMapCallback('onMarkerPress', 'vessel-2');

    expect(screen.getByLabelText('Kestrel Bay')).toHaveTextContent(
      /03°00.0′ S 105°00.0′ EToday 09:41 · \d+ s agoSpeed6.1 kn/,
    );
  });

  it('requests the track of the selected vessel and period', async () => {
    await openMap();

    await pressControl('Kestrel Bay', 'radio');
    await pressControl('7 days', 'radio');

    await waitFor(() =>
      expect(api.listRequests('getTrack').at(-1)).toMatchObject({
        params: { id: 'vessel-2' },
        query: { period: '7d' },
      }),
    );
  });

  it('explains a selected vessel that has no position', async () => {
    await openMap();

    await pressControl('Tirta Jaya', 'radio');

    expect(screen.getByText('No position yet')).toBeOnTheScreen();
  });

  it("opens the vessel from the sheet's title", async () => {
    await openMap();
    await pressControl('Kestrel Bay', 'radio');

    await pressControl('Kestrel Bay', 'link');

    expect(await screen.findByText('Fuel on board')).toBeOnTheScreen();
  });

  it('closes the sheet when its vessel is deleted', async () => {
    await openMap();
    await pressControl('Kestrel Bay', 'radio');
    const openButton = screen.getByText('Open vessel');

    api.responses.getFleet = buildFleet([buildVessel()]);

    await waitFor(() => expect(openButton).not.toBeOnTheScreen());
  });
});

describe('camera', () => {
  it('starts on the fleet and the default track', async () => {
    await openMap();

    expect(getMapProps().cameraBounds).toEqual(FLEET_BOUNDS);
  });

  it('frames the track of a vessel that is selected by name', async () => {
    await openMap();

    await pressControl('Sea Tern', 'radio');

    expect(getMapProps().cameraBounds).toEqual(TRACK_BOUNDS);
  });

  it('ignores a poll that moves a vessel slightly', async () => {
    await openMap();
    const { cameraBounds } = getMapProps();

    await pollKestrelLatitude(-2.999);

    expect(getMapProps().cameraBounds).toBe(cameraBounds);
  });

  it('follows a vessel that leaves the fitted bounds', async () => {
    await openMap();

    await pollKestrelLatitude(-1);

    expect(getMapProps().cameraBounds.north).toBe(-1);
  });

  it('is not moved by a poll after a pan', async () => {
    await openMap();
    await emitMapCallback('onGestureStart');

    await pollKestrelLatitude(-1);

    expect(getMapProps().cameraBounds).toBeNull();
  });

  it('is not refitted by a marker press after a pan', async () => {
    await openMap();
    await emitMapCallback('onGestureStart');

    await emitMapCallback('onMarkerPress', 'vessel-1');

    expect(getMapProps().cameraBounds).toBeNull();
  });

  it('returns to the fleet on request', async () => {
    await openMap();
    await emitMapCallback('onGestureStart');

    await pressControl('Show the whole fleet');

    expect(getMapProps().cameraBounds).toEqual(FLEET_BOUNDS);
  });
});

describe('track states', () => {
  it('says when the period has no positions', async () => {
    api.responses.getTrack = { points: [], distance_nm: null };

    renderApp('/map');

    expect(await screen.findByText('No track in the last 24 h')).toBeOnTheScreen();
  });

  it('retries a track that failed to load', async () => {
    api.failOperation('getTrack', { status: 500, code: 'internal_error' });
    renderApp('/map');
    await screen.findByText(/Couldn’t load the track/);

    delete api.handlers.getTrack;
    await pressControl(/Couldn’t load the track/);

    await waitFor(() => expect(getMapProps().trackSegments).toHaveLength(1));
  });
});

describe('vessel tab', () => {
  it('shows the distance of the track', async () => {
    await openMap('/vessels/vessel-1?tab=map');

    expect(screen.getByText('126 nm')).toBeOnTheScreen();
  });

  it('offers an owner device registration when there is no position', async () => {
    api.responses.getDashboard = buildVessel({ position: null, has_active_device: false });

    renderApp('/vessels/vessel-1?tab=map');

    expect(await screen.findByLabelText('Register a sensor device')).toBeOnTheScreen();
  });
});
