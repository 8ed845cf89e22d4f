import {
  addAnchoredVessel,
  recordTransfer,
  selectYesterday,
  toTimestamp,
  waitForLossAlert,
} from './support/accounting';
import { pickDateAndTime } from './support/bunkering';
import { expect, fillFields, getButton, getVisibleText, test } from './support/test';

test('a recorded transfer balances the report', async ({ page, company, openApp }) => {
  const vessel = await addAnchoredVessel(company, [[-24.5, 10, 11]]);
  await openApp('/reports');
  await selectYesterday(page);
  await expect(getVisibleText(page, '24.50 m³ lower than it should be')).toBeVisible();

  await openApp(`${vessel.path}/transfers`);
  await getButton(page, 'Record a transfer').click();
  await fillFields(page, { 'Given to': 'Platform B', Quantity: '24.5' });
  await pickDateAndTime(page, 'Start', toTimestamp(10));
  await pickDateAndTime(page, 'End', toTimestamp(11));
  await getButton(page, 'Save transfer').click();
  await expect(getVisibleText(page, 'Yesterday 10:00 – 11:00')).toBeVisible();

  await openApp('/reports');
  await selectYesterday(page);
  await expect(getVisibleText(page, 'The fuel adds up')).toBeVisible();
});

test('an operator deletes a transfer', async ({ page, company, openApp }) => {
  const vessel = await company.addVessel();
  await recordTransfer(company, vessel, [24.5, 10, 11], 'Platform B');
  await openApp(`${vessel.path}/transfers`, await company.addColleague('member'));

  await getButton(page, 'Delete the transfer to Platform B').click();
  await getButton(page, 'Delete transfer').click();

  await expect(getVisibleText(page, 'No transfers yet')).toBeVisible();
});

test('a loss raises an alert, and a transfer explains it', async ({ page, company, openApp }) => {
  test.slow();
  await waitForLossAlert(company, await addAnchoredVessel(company, [[-5, 2, 3]]));
  await openApp('/alerts');
  await getButton(page, 'Unexplained fuel loss').click();

  await getButton(page, 'Record a transfer').click();
  await fillFields(page, { 'Given to': 'Work barge', Quantity: '5' });
  await getButton(page, 'Save transfer').click();

  await expect(getVisibleText(page, 'Loss explained')).toBeVisible();
  await expect(getVisibleText(page, '5.00 m³ to Work barge')).toBeVisible();
});
