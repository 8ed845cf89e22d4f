import { captureScreen } from '../support/captureScreen';
import { failRequests, stallRequests } from '../support/states';
import { getButton, getVisibleText, test } from '../support/test';
import { buildVoyage } from '../support/tracks';

const LONG_NAME = 'Nusantara Offshore Endeavour Explorer II';
const COASTLINE_BUNDLE = /drawLand/;

/** Adds Sea Tern, whose track has a gap of three hours. */
async function addTrackedVessel(company) {
  const vessel = await company.addVessel();
  const waypoints = [
    [-5.86, 105.95],
    [-5.5, 106.2],
    [-5.36, 106.4],
    [-5.55, 106.72],
    [-5.8, 106.84],
  ];
  await vessel.postHistory(buildVoyage(waypoints, { cog_deg: 153 }).toSpliced(80, 18));
  return vessel;
}

async function selectChip(page, name) {
  await page.getByRole('radio', { name }).click();
}

test('fleet map', async ({ page, context, company, openApp }) => {
  await addTrackedVessel(company);
  for (const [name, waypoints, fields] of [
    [
      'Teluk Bayur',
      [
        [-5.95, 106.7],
        [-5.82, 106.4],
      ],
      { sog_kn: 6.1, cog_deg: 293 },
    ],
    [
      LONG_NAME,
      [
        [-4.2, 107.6],
        [-5.3, 106.95],
      ],
      { ageMinutes: 24 },
    ],
    ['Sunda Star', [[-6.1, 105.8]], { ageMinutes: 3000, sog_kn: 0, cog_deg: null }],
  ]) {
    const vessel = await company.addVessel({ name });
    await vessel.postHistory(buildVoyage(waypoints, fields));
  }
  await company.addVessel({ name: 'Tirta Jaya' });
  await Promise.all([page.waitForResponse(COASTLINE_BUNDLE), openApp('/map')]);
  await getVisibleText(page, 'Dashed').waitFor();
  await captureScreen(page, 'map');

  await getButton(page, 'Sea Tern').click();
  await captureScreen(page, 'map-sheet');
  for (const [vesselName, screenName] of [
    [LONG_NAME, 'map-sheet-stale'],
    ['Sunda Star', 'map-sheet-no-track'],
    ['Tirta Jaya', 'map-sheet-no-position'],
  ]) {
    await selectChip(page, vesselName);
    await captureScreen(page, screenName);
  }

  await getButton(page, 'Show list').click();
  await captureScreen(page, 'map-list');
  await context.setOffline(true);
  await captureScreen(page, 'map-list-offline');
  await getButton(page, 'Show map').click();
  await getButton(page, 'Show the whole fleet').click();
  await captureScreen(page, 'map-offline');
});

test('vessel map', async ({ page, context, company, openApp }) => {
  const vessel = await addTrackedVessel(company);
  await Promise.all([page.waitForResponse(COASTLINE_BUNDLE), openApp(`${vessel.path}?tab=map`)]);
  await getVisibleText(page, 'Dashed').waitFor();
  await captureScreen(page, 'vessel-map');

  await failRequests(page, '**/track?period=6h');
  await selectChip(page, '6 h');
  await captureScreen(page, 'vessel-map-track-error');
  await getButton(page, 'Show list').click();
  await captureScreen(page, 'vessel-map-list-track-error');
  await selectChip(page, '24 h');
  await captureScreen(page, 'vessel-map-list');

  await getButton(page, 'Show map').click();
  await stallRequests(page, '**/track?period=7d');
  await selectChip(page, '7 days');
  await captureScreen(page, 'vessel-map-track-loading');
  await selectChip(page, '24 h');
  await context.setOffline(true);
  await captureScreen(page, 'vessel-map-offline');
});

test('map without data', async ({ page, company, openApp }) => {
  await openApp('/map');
  await getButton(page, 'Add vessel').waitFor();
  await captureScreen(page, 'map-empty');

  await company.sendRequest('POST', '/vessels', {
    name: 'Sea Tern',
    type: 'Tug',
    fuel_type: 'MGO',
  });
  await getButton(page, 'Sea Tern').waitFor();
  await captureScreen(page, 'map-no-positions');
  await getButton(page, 'Sea Tern').click();
  await getButton(page, 'Register a sensor device').waitFor();
  await captureScreen(page, 'vessel-map-no-position');

  await openApp(page.url(), await company.addColleague('viewer'));
  await getVisibleText(page, 'An owner of your company').waitFor();
  await captureScreen(page, 'vessel-map-no-position-viewer');
});

test('map loading and failures', async ({ page, company, openApp }) => {
  await addTrackedVessel(company);
  await page.route(COASTLINE_BUNDLE, (route) => route.abort());
  await openApp('/map');
  await getVisibleText(page, 'The map hasn’t loaded').waitFor();
  await captureScreen(page, 'map-list-timeout');

  await stallRequests(page, '**/vessels');
  await openApp('/map');
  await page.getByRole('tablist').waitFor();
  await captureScreen(page, 'map-loading');

  await failRequests(page, '**/vessels');
  await openApp('/map');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'map-error');
});
