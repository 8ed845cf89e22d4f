import { buildPosition } from './support/company';
import { expect, getButton, getVisibleText, test } from './support/test';
import { buildVoyage } from './support/tracks';

/** 2° due south, which is 120 nm. */
const VOYAGE_WAYPOINTS = [
  [-3.8, 106.84],
  [-5.8, 106.84],
];

async function addVesselWithVoyage(company) {
  const vessel = await company.addVessel();
  // The vessel waits at the first waypoint, so that the start of the period cuts off no distance.
  await vessel.postHistory(buildVoyage([VOYAGE_WAYPOINTS[0], ...VOYAGE_WAYPOINTS]));
  return vessel;
}

test('the map draws a 24 h track, and the marker shows the speed', async ({
  page,
  company,
  openApp,
}) => {
  await addVesselWithVoyage(company);
  await openApp();

  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('radio', { name: '24 h' }).click();
  await expect(page.getByTestId('track-segment')).toHaveAttribute('points', /^(\S+ ){143,}/);
  await getButton(page, /^Sea Tern$/).click();

  await expect(page.getByRole('dialog', { name: 'Sea Tern' })).toContainText('9.4 kn');
  await expect(page.getByRole('dialog', { name: 'Sea Tern' })).toContainText('120 nm');
});

test('the map becomes a coordinate list while offline', async ({
  page,
  context,
  company,
  openApp,
}) => {
  await addVesselWithVoyage(company);
  await openApp('/map');
  await getButton(page, 'Show list').waitFor();

  await context.setOffline(true);
  await expect(getVisibleText(page, 'The map needs a connection')).toBeVisible();
  await expect(getButton(page, 'Sea Tern')).toContainText('05°48.0′ S 106°50.4′ E');

  await context.setOffline(false);
  await expect(getButton(page, 'Show list')).toBeVisible();
});

test('a poll leaves a panned map in place', async ({ page, company, openApp }) => {
  const vessel = await addVesselWithVoyage(company);
  await openApp(`${vessel.path}?tab=map`);
  await getVisibleText(page, '120 nm').waitFor();
  const marker = getButton(page, 'Sea Tern');
  const fittedBox = await marker.boundingBox();

  await page.mouse.move(60, 400);
  await page.mouse.down();
  await page.mouse.move(140, 400);
  await page.mouse.up();
  await vessel.postRecord([buildPosition({ sog_kn: 3.3 })]);
  await getVisibleText(page, '3.3 kn').waitFor();

  expect((await marker.boundingBox()).x - fittedBox.x).toBeCloseTo(80, 0);
});

test('a track across the antimeridian stays inside the screen', async ({
  page,
  company,
  openApp,
}) => {
  const vessel = await company.addVessel();
  const history = buildVoyage([
    [-17, 179],
    [-18, 181],
  ]);
  for (const {
    readings: [position],
  } of history) {
    if (position.lon > 180) position.lon -= 360;
  }
  await vessel.postHistory(history);

  await openApp('/map');

  await expect(page.getByTestId('track-segment')).toBeInViewport({ ratio: 1 });
  expect((await page.getByTestId('track-segment').boundingBox()).width).toBeGreaterThan(300);
});
