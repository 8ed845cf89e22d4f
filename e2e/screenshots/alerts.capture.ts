import { captureScreen } from '../support/captureScreen';
import {
  buildFlow,
  buildHours,
  buildLevel,
  buildTemperature,
  getMinutesAgo,
} from '../support/company';
import { failRequests, stallRequests } from '../support/states';
import { getButton, getVisibleText, test } from '../support/test';

const ALERT_LIST_URL = /\/alerts\?/;

async function raiseAlerts(company) {
  const supplyVessel = await company.addVessel({ engines: [{ hours_at_last_service: 12_000 }] });
  const { engine } = supplyVessel;
  await supplyVessel.postHistory([
    ...[1502, 1501, 1500, 92, 91, 90].map((minutes) => ({
      ts: getMinutesAgo(minutes),
      readings: [buildFlow(engine, 452), buildTemperature(engine, 98.5)],
    })),
    { ts: getMinutesAgo(8), readings: [buildHours(engine, 12_476)] },
  ]);

  const tug = await company.addVessel({ name: 'Kestrel Bay', tanks: [{ capacity_m3: 82 }] });
  await tug.postRecord([buildLevel(tug.tank, 14.2)], getMinutesAgo(2));
  const session = await company.sendRequest('POST', `${tug.path}/bunker-sessions`, {
    tank_ids: [tug.tank.id],
    declared_m3: 10,
    port: 'Merak',
  });
  await tug.postRecord([buildLevel(tug.tank, 23.8)]);
  await company.sendRequest('POST', `/bunker-sessions/${session.id}/end`, {});
  return supplyVessel;
}

test('alerts', async ({ page, context, company, openApp }) => {
  const vessel = await raiseAlerts(company);
  await openApp('/alerts');
  await getButton(page, 'Notify me').waitFor();
  await captureScreen(page, 'alerts-push-prompt');
  await getButton(page, 'Notify me').click();
  await captureScreen(page, 'alerts');

  await getButton(page, 'Acknowledge').first().click();
  await page.getByRole('radio', { name: 'Acknowledged' }).click();
  await getVisibleText(page, 'Acknowledged by').waitFor();
  await captureScreen(page, 'alerts-acknowledged');

  await page.getByRole('radio', { name: 'Open' }).click();
  await failRequests(page, /\/acknowledge$/, { status: 403, code: 'forbidden' });
  await getButton(page, 'Acknowledge').first().click();
  await captureScreen(page, 'alerts-refused');

  await context.setOffline(true);
  await getVisibleText(page, 'Offline, last updated').waitFor();
  await captureScreen(page, 'alerts-offline');
  await context.setOffline(false);

  await openApp(`${vessel.path}?tab=alerts`, await company.addColleague('viewer'));
  await getButton(page, 'Flow spike').waitFor();
  await captureScreen(page, 'alerts-vessel-viewer');
});

test('alerts without data', async ({ page, openApp }) => {
  await openApp('/alerts');
  await getVisibleText(page, 'All clear').waitFor();
  await captureScreen(page, 'alerts-empty');
  await page.getByRole('radio', { name: 'Acknowledged' }).click();
  await captureScreen(page, 'alerts-acknowledged-empty');

  await failRequests(page, ALERT_LIST_URL);
  await openApp('/alerts');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'alerts-error');

  await stallRequests(page, ALERT_LIST_URL);
  await page.getByRole('radio', { name: 'Acknowledged' }).click();
  await captureScreen(page, 'alerts-loading');
});

test('notification settings', async ({ page, company, openApp }) => {
  await openApp('/settings');
  await page.getByRole('switch', { name: 'Push notifications' }).click();
  await captureScreen(page, 'notifications');

  await page.evaluate(() => localStorage.setItem('daytank.notification-permission', 'blocked'));
  await openApp('/settings');
  await getButton(page, 'Open settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-blocked');

  const account = await company.sendRequest('GET', '/me');
  await page.route(/\/me$/, (route) =>
    route.fulfill({ json: { ...account, is_push_available: false, is_email_available: false } }),
  );
  await page.evaluate(() => localStorage.removeItem('daytank.notification-permission'));
  await openApp('/settings');
  await getVisibleText(page, 'set up to send email').scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-no-sender');
});
