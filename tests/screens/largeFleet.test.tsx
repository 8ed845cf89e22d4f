import { screen, waitFor } from '@testing-library/react-native';
import * as progressBarModule from '@/components/ui/ProgressBar';
import { buildFleet, buildVessel } from '../../dev/api/fixtures/vessels';
import { api, renderApp } from '../support/renderApp';

const vessels = Array.from({ length: 200 }, (_, index) =>
  buildVessel({ id: `vessel-${index + 1}`, name: `Tug ${index + 1}` }),
);

describe('a fleet of 200 vessels', () => {
  // Each card renders exactly one progress bar, which is not memoised.
  const renderProgressBar = jest.spyOn(progressBarModule, 'ProgressBar');

  beforeEach(async () => {
    api.responses.getFleet = buildFleet(vessels);
    renderApp();
    await screen.findByText('Tug 1');
    await waitForFleetRequests(2);
    renderProgressBar.mockClear();
  });

  function waitForFleetRequests(requestCount) {
    return waitFor(() => expect(api.listRequests('getFleet')).toHaveLength(requestCount));
  }

  it('mounts fewer than 30 cards', () => {
    expect(screen.getAllByText(/^Tug \d/).length).toBeLessThan(30);
  });

  it('re-renders no card after a poll with unchanged data', async () => {
    await waitForFleetRequests(3);
    await waitForFleetRequests(4);

    expect(renderProgressBar).toHaveBeenCalledTimes(0);
  });

  it('re-renders only the card whose vessel changed', async () => {
    api.responses.getFleet = buildFleet([{ ...vessels[0], fuel_m3: 123.4 }, ...vessels.slice(1)]);

    await screen.findByText('123.4 m³');

    expect(renderProgressBar).toHaveBeenCalledTimes(1);
  });
});
