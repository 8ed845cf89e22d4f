import { screen } from '@testing-library/react-native';
import {
  buildFleetReport,
  buildFleetReportItem,
  buildSummary,
} from '../../dev/api/fixtures/reports';
import { buildFleet, buildVessel } from '../../dev/api/fixtures/vessels';
import { fillFields, pressControl, waitForRequest } from '../support/actions';
import { api, renderApp } from '../support/renderApp';

/** "Tug N" has the id `vessel-N`. Fuel rises and distance falls with N. */
function setFleetSize(vesselCount) {
  const vessels = Array.from({ length: vesselCount }, (_, index) =>
    buildVessel({ id: `vessel-${index + 1}`, name: `Tug ${index + 1}` }),
  );
  const items = vessels.map(({ id, name }, index) =>
    buildFleetReportItem(name, { vessel_id: id, fuel_l: index, distance_nm: 500 - index }),
  );
  api.responses.getFleet = buildFleet(vessels);
  api.responses.getFleetReport = buildFleetReport({ items });
}

function renderFleetReport(vesselCount) {
  setFleetSize(vesselCount);
  renderApp('/reports');
}

it('offers an empty fleet its first vessel', async () => {
  renderFleetReport(0);

  expect(await screen.findByRole('button', { name: 'Add vessel' })).toBeOnTheScreen();
});

it('renders only the highest consumers of 200 vessels', async () => {
  renderFleetReport(200);

  await screen.findByText('Tug 200');
  expect(screen.getAllByText(/^Tug/).length).toBeLessThan(30);
});

it("states the fleet's coverage when one vessel has a gap", async () => {
  setFleetSize(2);
  api.responses.getFleetReport = buildFleetReport({
    totals: buildSummary({ is_in_progress: true, coverage_pct: 99.9 }),
    items: [
      buildFleetReportItem('Tug 1', { is_in_progress: true, coverage_pct: 99.8 }),
      buildFleetReportItem('Tug 2', { is_in_progress: true, vessel_id: 'vessel-2' }),
    ],
  });

  renderApp('/reports');

  expect(await screen.findByRole('button', { name: '99.9% coverage' })).toBeOnTheScreen();
});

it('sorts by the chosen figure', async () => {
  renderFleetReport(200);
  await pressControl('Sort by: Fuel used');

  await pressControl('Distance', 'radio');

  expect(await screen.findByText('Tug 1')).toBeOnTheScreen();
});

it('reverses the order', async () => {
  renderFleetReport(200);

  await pressControl('Sort ascending');

  expect(await screen.findByText('Tug 1')).toBeOnTheScreen();
});

it('finds one of 200 vessels in the picker', async () => {
  renderFleetReport(200);
  await pressControl('Vessel: All vessels');
  await fillFields({ 'Search vessels': 'tug 187' });

  await pressControl(/Tug 187/, 'radio');

  expect((await waitForRequest('getVesselReport')).params.id).toBe('vessel-187');
});

it("returns from a vessel's report to the comparison", async () => {
  renderFleetReport(3);
  await pressControl(/Tug 2/);

  await pressControl('Show all vessels');

  expect(await screen.findByText('3 vessels')).toBeOnTheScreen();
});

it('returns to all vessels when the chosen one is deleted', async () => {
  renderFleetReport(3);
  await pressControl(/Tug 3/);
  await screen.findByRole('button', { name: 'Vessel: Tug 3' });

  setFleetSize(2);

  expect(await screen.findByRole('button', { name: 'Vessel: All vessels' })).toBeOnTheScreen();
});
