import { act, screen, waitFor } from '@testing-library/react-native';
import { buildFleet, buildVessel } from '../../dev/api/fixtures/vessels';
import { api, renderApp, services } from './renderApp';

export function getMapProps() {
  return screen.UNSAFE_getByType(services.MapView).props;
}

export function emitMapCallback(name, ...args) {
  return act(async () => getMapProps()[name](...args));
}

/** Serves Sea Tern, Kestrel Bay at `kestrelPosition`, and Tirta Jaya without a position. */
export function serveFleet(kestrelPosition = {}) {
  const seaTern = buildVessel();
  const position = { ...seaTern.position, lat: -3, lon: 105, sog_kn: 6.1, ...kestrelPosition };
  api.responses.getFleet = buildFleet([
    seaTern,
    buildVessel({ id: 'vessel-2', name: 'Kestrel Bay', position }),
    buildVessel({ id: 'vessel-3', name: 'Tirta Jaya', position: null }),
  ]);
}

/** Waits for the first track. The fake map has not reported a load yet. */
export async function openMap(path = '/map') {
  renderApp(path);
  await screen.findByLabelText('Show list');
  await waitFor(() => expect(getMapProps().trackSegments).not.toEqual([]));
}
