import { captureScreen } from '../support/captureScreen';
import { holdChart } from '../support/charts';
import { buildFlow, getMinutesAgo } from '../support/company';
import { failRequests, stallRequests } from '../support/states';
import { getButton, getVisibleText, test } from '../support/test';
import { addVoyagingVessel } from '../support/voyages';

const getFlowChart = (page) => page.getByRole('img', { name: 'Chart of fuel flow' });

test('consumption', async ({ page, context, company, openApp }) => {
  const vessel = await addVoyagingVessel(company, { dayCount: 31, gapsHours: [[9, 11]] });
  await openApp(`${vessel.path}?tab=consumption`);
  await getFlowChart(page).waitFor();
  await captureScreen(page, 'consumption');

  await getButton(page, 'coverage').click();
  await captureScreen(page, 'consumption-coverage');
  await getButton(page, 'Done').click();

  for (const period of ['6 h', '7 days', '30 days']) {
    await page.getByRole('radio', { name: period }).click();
    await getFlowChart(page).waitFor();
    await captureScreen(page, `consumption-${period.replace(' ', '-')}`);
  }

  await getButton(page, 'How this is calculated').scrollIntoViewIfNeeded();
  await captureScreen(page, 'consumption-speed');
  await getButton(page, 'How this is calculated').click();
  await captureScreen(page, 'consumption-speed-method');
  await getButton(page, 'Done').click();

  await getVisibleText(page, 'Fuel used').scrollIntoViewIfNeeded();
  await context.setOffline(true);
  await captureScreen(page, 'consumption-offline');
});

test('consumption opened from an alert', async ({ page, company, openApp }) => {
  const vessel = await addVoyagingVessel(company, { dayCount: 8 });
  const at = getMinutesAgo(3000);
  await openApp(`${vessel.path}?tab=consumption&engineId=${vessel.engine.id}&at=${at}`);
  await getVisibleText(page, 'The line marks the alert').waitFor();
  await captureScreen(page, 'consumption-alert');
});

test('consumption of six engines', async ({ page, company, openApp }) => {
  const names = [
    'Main port',
    'Main starboard',
    'Generator 1',
    'Generator 2',
    'Bow thruster',
    'Emergency and harbour generator set no. 3',
  ];
  const engines = names.map((name) => ({ name }));
  const vessel = await addVoyagingVessel(company, { dayCount: 1, engines });
  await openApp(`${vessel.path}?tab=consumption`);
  await holdChart(page, getFlowChart(page), 130);
  await captureScreen(page, 'consumption-six-engines');
  await page.mouse.up();

  await page.getByRole('checkbox', { name: 'Emergency' }).click();
  await getVisibleText(page, 'Tap the engine again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'consumption-one-engine');

  await getButton(page, 'How this is calculated').scrollIntoViewIfNeeded();
  await captureScreen(page, 'consumption-no-slower-speed');
});

test('consumption with little or no data', async ({ page, company, openApp }) => {
  const vesselWithoutEngines = await company.addVessel({ engines: [] });
  await openApp(`${vesselWithoutEngines.path}?tab=consumption`);
  await getButton(page, 'Add engine').waitFor();
  await captureScreen(page, 'consumption-no-engines');

  await openApp(
    `${vesselWithoutEngines.path}?tab=consumption`,
    await company.addColleague('viewer'),
  );
  await getVisibleText(page, 'No engines yet').waitFor();
  await captureScreen(page, 'consumption-no-engines-viewer');

  const vessel = await company.addVessel({ name: 'Kestrel Bay' });
  const readings = [buildFlow(vessel.engine, 100)];
  await vessel.postHistory([600, 610, 620].map((age) => ({ ts: getMinutesAgo(age), readings })));
  await openApp(`${vessel.path}?tab=consumption`);
  await page.getByRole('radio', { name: '6 h' }).click();
  await getButton(page, 'Show 30 days').waitFor();
  await captureScreen(page, 'consumption-no-flow');

  await getButton(page, 'Show 30 days').click();
  await getFlowChart(page).waitFor();
  await captureScreen(page, 'consumption-sparse');
  await getButton(page, 'How this is calculated').scrollIntoViewIfNeeded();
  await captureScreen(page, 'consumption-no-positions');

  await failRequests(page, '**/speed-profile');
  await openApp(`${vessel.path}?tab=consumption`);
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureScreen(page, 'consumption-speed-error');
});

test('consumption loading and error states', async ({ page, company, openApp }) => {
  const vessel = await company.addVessel();
  await stallRequests(page, '**/consumption?*');
  await openApp(`${vessel.path}?tab=consumption`);
  await page.getByRole('radio', { name: '6 h' }).waitFor();
  await captureScreen(page, 'consumption-loading');

  await failRequests(page, '**/consumption?*');
  await page.getByRole('radio', { name: '6 h' }).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'consumption-error');
});
