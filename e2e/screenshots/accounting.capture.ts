import {
  addAnchoredVessel,
  recordTransfer,
  selectYesterday,
  toTimestamp,
  waitForLossAlert,
} from '../support/accounting';
import { pickDateAndTime } from '../support/bunkering';
import { captureScreen } from '../support/captureScreen';
import { failRequests, stallRequests } from '../support/states';
import { fillFields, getButton, getVisibleText, test } from '../support/test';

/** Scrolls at the smallest size, where the content is longest, so that `text` shows at every size. */
async function captureFrom(page, text, name) {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addStyleTag({ content: '* { scroll-margin-top: 20px }' });
  await getVisibleText(page, text).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

async function captureLoadStates(page, openScreen, urlPattern, name) {
  await stallRequests(page, urlPattern);
  await openScreen();
  await getButton(page, 'Back').waitFor();
  await captureScreen(page, `${name}-loading`);

  await failRequests(page, urlPattern);
  await openScreen();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, `${name}-error`);
  await page.unrouteAll();
}

test('stock balance', async ({ page, company, openApp }) => {
  const vessel = await addAnchoredVessel(company, [
    [-5, 2, 3],
    [99, -20, -17],
    [-24.6, -10, -8],
    [-0.2, -6, -2],
    [12, -40, -39],
  ]);
  await company.sendRequest('POST', `${vessel.path}/bunker-sessions/past`, {
    tank_ids: [vessel.tank.id],
    declared_m3: 99,
    port: 'Tanjung Priok',
    started_at: toTimestamp(-20),
    ended_at: toTimestamp(-17),
  });
  await recordTransfer(company, vessel, [24.6, -10, -8], 'Platform B');
  await waitForLossAlert(company, vessel);
  await openApp('/reports');
  await captureFrom(page, 'Stock balance', 'balance-in-progress');

  await selectYesterday(page);
  for (const status of ['Shortfall', 'Balanced', 'Surplus']) {
    await getVisibleText(page, status).waitFor();
    await captureFrom(page, 'Stock balance', `balance-${status.toLowerCase()}`);
    await getButton(page, 'Previous day').click();
  }

  await company.sendRequest('POST', `${vessel.path}/engines`, {
    name: 'Generator 1',
    rated_kw: 200,
    max_flow_lph: 60,
  });
  await vessel.postRecord([
    { kind: 'tank_level', ref: vessel.tank.id, value: 226 },
    { kind: 'engine_flow', ref: vessel.engine.id, value: 120 },
  ]);
  await openApp('/reports');
  await captureFrom(page, 'Not enough data', 'balance-unknown');
  await getButton(page, 'How this is calculated').last().click();
  await captureScreen(page, 'balance-method');
});

test('transfers', async ({ page, context, company, openApp }) => {
  const vessel = await company.addVessel();
  const path = `${vessel.path}/transfers`;
  await captureLoadStates(page, () => openApp(path), '**/transfers', 'transfers');
  await openApp(path);
  await getVisibleText(page, 'No transfers yet').waitFor();
  await captureScreen(page, 'transfers-empty');

  await recordTransfer(company, vessel, [24.6, 9, 10.5], 'Platform B');
  await recordTransfer(
    company,
    vessel,
    [112.25, -26, -21],
    'Nusantara Offshore Endeavour Explorer II',
  );
  await recordTransfer(company, vessel, [3, -90, -89.5], 'Work barge');
  await openApp(path, await company.addColleague('viewer'));
  await getVisibleText(page, 'Platform B').waitFor();
  await captureScreen(page, 'transfers-viewer');

  await openApp(path);
  await getVisibleText(page, 'Platform B').waitFor();
  await captureScreen(page, 'transfers');
  await getButton(page, 'Delete the transfer to Platform B').click();
  await captureScreen(page, 'transfers-delete');
  await getButton(page, 'Cancel').click();
  await context.setOffline(true);
  await captureScreen(page, 'transfers-offline');
});

test('transfer form', async ({ page, company, openApp }) => {
  await openApp(`${(await company.addVessel()).path}/transfer`);
  await getButton(page, 'Save transfer').click();
  await captureScreen(page, 'transfer-form-errors');

  await fillFields(page, { 'Given to': 'Platform B', Quantity: '24600' });
  await pickDateAndTime(page, 'Start', toTimestamp(9));
  await pickDateAndTime(page, 'End', toTimestamp(10.5));
  await getButton(page, 'Save transfer').click();
  await getVisibleText(page, 'Check the unit').waitFor();
  await captureScreen(page, 'transfer-form-refused');

  await stallRequests(page, '**/transfers');
  await fillFields(page, { Quantity: '24.6' });
  await getButton(page, 'Save transfer').click();
  await captureScreen(page, 'transfer-form-saving');
});

test('fuel loss', async ({ page, context, company, openApp }) => {
  const vessel = await addAnchoredVessel(company, [[-5, 2, 3.25]]);
  const path = `/fuel-losses/${(await waitForLossAlert(company, vessel)).ref_id}`;
  await captureLoadStates(page, () => openApp(path), '**/fuel-losses/*', 'loss');
  await openApp(path, await company.addColleague('viewer'));
  await captureFrom(page, 'What happened', 'loss-viewer');

  await openApp(path);
  await getButton(page, 'Acknowledge').waitFor();
  await captureScreen(page, 'loss');
  await context.setOffline(true);
  await captureScreen(page, 'loss-offline');
  await context.setOffline(false);
  await getButton(page, 'How this is calculated').click();
  await captureScreen(page, 'loss-method');
  await getButton(page, 'Done').click();

  await getButton(page, 'Record a transfer').click();
  await captureScreen(page, 'transfer-form');
  await fillFields(page, { 'Given to': 'Work barge', Quantity: '3' });
  await getButton(page, 'Save transfer').click();
  await getVisibleText(page, 'only part of the drop').waitFor();
  await captureFrom(page, 'What happened', 'loss-partly-explained');

  await recordTransfer(company, vessel, [2, 2.75, 3.25], 'Crew boat');
  await getButton(page, 'Acknowledge').click();
  await getVisibleText(page, 'Loss explained').waitFor();
  await captureFrom(page, 'Drop beyond engine use', 'loss-explained');

  await company.sendRequest('DELETE', vessel.path);
  await openApp(path);
  await getVisibleText(page, 'Loss not found').waitFor();
  await captureScreen(page, 'loss-deleted');
});
