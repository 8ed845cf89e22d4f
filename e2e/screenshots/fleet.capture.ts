import { captureScreen } from '../support/captureScreen';
import {
  buildFlow,
  buildHours,
  buildLevel,
  buildPosition,
  buildTemperature,
  getMinutesAgo,
} from '../support/company';
import { failRequests, stallRequests } from '../support/states';
import { fillFields, getButton, getVisibleText, test } from '../support/test';

/** Adds a vessel with a tank per level and 26 hours of readings that end `ageMinutes` ago. */
async function addReportingVessel(company, { levels, ageMinutes = 0, flow = 150, ...fields }) {
  const tanks = Object.keys(levels).map((name) => ({ name, capacity_m3: 250 }));
  const vessel = await company.addVessel({ tanks, ...fields });
  const readings = [
    buildPosition(),
    ...vessel.tanks.map((tank) => buildLevel(tank, levels[tank.name])),
    ...vessel.engines.flatMap((engine, index) => [
      buildFlow(engine, flow + 7 * index),
      buildHours(engine, 12_482),
      buildTemperature(engine, 84),
    ]),
  ];
  await vessel.postHistory(
    Array.from({ length: 156 }, (_, index) => ({
      ts: getMinutesAgo(ageMinutes + index * 10),
      readings,
    })),
  );
  return vessel;
}

test('fleet and dashboard', async ({ page, context, company, openApp }) => {
  await addReportingVessel(company, {
    levels: { '1 Port': 142.6, '1 Stbd': 139.8, '2 Centre': 45, Service: 195 },
    engines: [{ hours_at_last_service: 12_000 }, { name: 'Main starboard' }],
  });
  await addReportingVessel(company, {
    name: 'Kestrel Bay',
    type: 'Harbour tug',
    levels: { Main: 42.5 },
  });
  await addReportingVessel(company, {
    name: 'Java Pioneer',
    type: 'Coastal tanker',
    fuel_type: 'VLSFO',
    levels: { Port: 188, Starboard: 170 },
    ageMinutes: 24,
  });
  await openApp();
  await getButton(page, 'Sea Tern').waitFor();
  await captureScreen(page, 'fleet');

  await page.getByRole('radio', { name: 'Bunkering' }).click();
  await captureScreen(page, 'fleet-no-match');
  await page.getByRole('radio', { name: 'All' }).click();

  await getButton(page, 'Java Pioneer').click();
  await getVisibleText(page, 'Fuel on board').waitFor();
  await captureScreen(page, 'dashboard-stale');
  await getButton(page, 'Back').click();

  await getButton(page, 'Sea Tern').click();
  await getVisibleText(page, 'Fuel on board').waitFor();
  await captureScreen(page, 'dashboard');
  await getButton(page, 'How this is calculated').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-endurance');
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await captureScreen(page, 'fleet-offline');
  await getButton(page, 'Kestrel Bay').click();
  await captureScreen(page, 'dashboard-offline-uncached');
});

test('largest vessel', async ({ page, company, openApp }) => {
  await addReportingVessel(company, {
    name: 'Nusantara Offshore Endeavour Explorer II',
    levels: Object.fromEntries(
      Array.from({ length: 12 }, (_, index) => [`${index + 1} Double bottom`, 30 + index * 19]),
    ),
    engines: Array.from({ length: 6 }, (_, index) => ({ name: `Main generator set ${index + 1}` })),
  });
  await openApp();
  await getButton(page, 'Nusantara').waitFor();
  await captureScreen(page, 'fleet-long-name');
  await getButton(page, 'Nusantara').click();
  await getVisibleText(page, 'Fuel on board').waitFor();
  await captureScreen(page, 'dashboard-largest');
});

test('loading, error and deleted states', async ({ page, openApp }) => {
  await stallRequests(page, '**/vessels');
  await openApp();
  await page.getByRole('tablist').waitFor();
  await captureScreen(page, 'fleet-loading');

  await failRequests(page, '**/vessels');
  await openApp();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'fleet-error');

  await openApp('/vessels/00000000-0000-4000-8000-000000000000');
  await getButton(page, 'Back to Fleet').waitFor();
  await captureScreen(page, 'dashboard-deleted');
});

test('first vessel', async ({ page, openApp }) => {
  await openApp();
  await getButton(page, 'Add vessel').waitFor();
  await captureScreen(page, 'fleet-empty');

  await getButton(page, 'Add vessel').click();
  await fillFields(page, { 'Vessel name': 'Sea Tern', 'IMO number (optional)': '9074720' });
  await getButton(page, 'Save vessel').click();
  await captureScreen(page, 'vessel-form-errors');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'vessel-form-discard');
  await getButton(page, 'Keep editing').click();
  await fillFields(page, { 'Vessel type': 'Offshore supply' });
  await getButton(page, 'Save vessel').click();
  await captureScreen(page, 'fleet-new-vessel');

  await getButton(page, 'Offshore supply').click();
  await captureScreen(page, 'dashboard-setup');
  await getButton(page, 'Vessel menu').click();
  await captureScreen(page, 'vessel-menu');
  await getButton(page, 'Equipment').click();
  await captureScreen(page, 'equipment-empty');
});

test('equipment', async ({ page, company, openApp }) => {
  const vessel = await company.addVessel({ tanks: [{}, { name: '1 Stbd' }] });
  await vessel.postRecord([buildLevel(vessel.tank, 320)]);
  await openApp(`${vessel.path}/equipment`);
  await getButton(page, 'GW-0412').waitFor();
  await captureScreen(page, 'equipment');

  for (const [rowName, screenName] of [
    ['1 Stbd', 'equipment-tank'],
    ['Main port', 'equipment-engine'],
  ]) {
    await getButton(page, rowName).click();
    await captureScreen(page, screenName);
    await getButton(page, 'Back').click();
  }

  await getButton(page, 'Register device').click();
  await fillFields(page, { 'Serial number': 'GW-0977' });
  await getButton(page, 'Create device key').click();
  await getButton(page, 'Copy key').waitFor();
  await captureScreen(page, 'equipment-device-key');
  await getButton(page, 'Done').click();

  await getButton(page, 'GW-0412').click();
  await captureScreen(page, 'equipment-device');
});
