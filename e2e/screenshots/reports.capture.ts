import { captureScreen } from '../support/captureScreen';
import { holdChart } from '../support/charts';
import { failRequests, stallRequests } from '../support/states';
import { getButton, getVisibleText, test } from '../support/test';
import { addVoyagingVessel } from '../support/voyages';

test('vessel report', async ({ page, context, company, openApp }) => {
  await addVoyagingVessel(company, { dayCount: 63, gapsHours: [[800, 1150]] });
  await openApp('/reports');
  await getVisibleText(page, '8-week trend').waitFor();
  await captureScreen(page, 'report-in-progress');

  await getButton(page, 'Previous week').click();
  await getVisibleText(page, 'Compared with the week before').waitFor();
  await captureScreen(page, 'report');

  await holdChart(page, page.getByRole('img', { name: 'No data' }), 160);
  await captureScreen(page, 'report-trend');
  await page.mouse.up();

  await getButton(page, 'Figure:').click();
  await captureScreen(page, 'report-figure-picker');
  await page.getByRole('radio', { name: 'Fuel used' }).click();

  await getButton(page, 'Date:').click();
  await captureScreen(page, 'report-date-picker');
  await getButton(page, 'Done').click();

  for (const period of ['Daily', 'Monthly', 'Yearly']) {
    await page.getByRole('radio', { name: period }).click();
    await getVisibleText(page, 'Distance').waitFor();
    await captureScreen(page, `report-${period.toLowerCase()}`);
  }

  await context.setOffline(true);
  await captureScreen(page, 'report-offline');
  await getButton(page, 'Previous year').click();
  await captureScreen(page, 'report-offline-uncached');
});

test('fleet report', async ({ page, company, openApp }) => {
  await addVoyagingVessel(company, { dayCount: 22 });
  await addVoyagingVessel(company, {
    name: 'Kestrel Bay',
    type: 'Harbour tug',
    imo: '9074729',
    dayCount: 22,
    flowScale: 0.3,
    gapsHours: [[150, 190]],
  });
  await addVoyagingVessel(company, {
    name: 'Nusantara Offshore Endeavour Explorer II',
    dayCount: 22,
    flowScale: 0.7,
  });
  await company.addVessel({ name: 'Sunda Star', type: 'Ferry' });
  await openApp('/reports');
  await getButton(page, 'Previous week').click();
  await getButton(page, 'Sea Tern').waitFor();
  await captureScreen(page, 'report-fleet');

  await getButton(page, 'Sunda Star').scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-fleet-comparison');
  await getButton(page, 'Sort by:').click();
  await captureScreen(page, 'report-fleet-sort');
  await page.getByRole('radio', { name: 'Per mile' }).click();

  await getButton(page, 'Vessel:').click();
  await captureScreen(page, 'report-vessel-picker');
  await page.getByRole('searchbox').fill('Albatross');
  await captureScreen(page, 'report-vessel-picker-no-match');
  await getButton(page, 'Clear search').click();
  await page.getByRole('radio', { name: 'Sunda Star' }).click();
  await getButton(page, 'Open vessel').waitFor();
  await captureScreen(page, 'report-never-reported');
});

test('report states', async ({ page, company, openApp }) => {
  await openApp('/reports');
  await getButton(page, 'Add vessel').waitFor();
  await captureScreen(page, 'report-empty-fleet');

  await addVoyagingVessel(company, { dayCount: 20, gapsHours: [[-1, 200]] });
  await getButton(page, 'Go to latest reading').waitFor();
  await captureScreen(page, 'report-no-data');

  await stallRequests(page, '**/report*?*');
  await getButton(page, 'Previous week').click();
  await getButton(page, 'Export CSV').click();
  await captureScreen(page, 'report-loading');

  await failRequests(page, '**/report*?*');
  await openApp('/reports');
  await getButton(page, 'Export CSV').click();
  await getVisibleText(page, 'Nothing was exported').waitFor();
  await captureScreen(page, 'report-error');
});
