import { execFileSync } from 'node:child_process';
import { buildLevel, createUniqueEmail, getMinutesAgo, PASSWORD } from './support/company';
import { expect, fillFields, getButton, getVisibleText, test } from './support/test';

test('a new account adds its first vessel, which is offline', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create a company').click();
  await fillFields(page, {
    'Company name': 'Selat Marine',
    Email: createUniqueEmail(),
    Password: PASSWORD,
  });
  await getButton(page, 'Create company').click();

  await getButton(page, 'Add vessel').click();
  await fillFields(page, { 'Vessel name': 'Sea Tern', 'Vessel type': 'Offshore supply' });
  await getButton(page, 'Save vessel').click();

  await expect(getButton(page, /Sea Tern.+Offshore supply/)).toContainText('Offline');
});

test('the open dashboard shows the first reading', async ({ page, company, openApp }) => {
  const vessel = await company.addVessel();
  await openApp(vessel.path);
  await expect(getVisibleText(page, 'Send a reading')).toBeVisible();

  await vessel.postRecord([buildLevel(vessel.tank, 150)]);

  await expect(getVisibleText(page, '150.0 m³ · 50%')).toBeVisible();
  await expect(getVisibleText(page, 'Online · last reading')).toBeVisible();
});

test('a reading 11 minutes old is stale on the card and the dashboard', async ({
  page,
  company,
  openApp,
}) => {
  const vessel = await company.addVessel();
  await vessel.postRecord([buildLevel(vessel.tank, 150)], getMinutesAgo(11));
  await openApp();

  await getButton(page, /Sea Tern.*Stale/).click();

  await expect(getVisibleText(page, /Stale data: no reading for 1\d\smin/)).toBeVisible();
});

test('a revoked device stores nothing', async ({ page, company, openApp }) => {
  const vessel = await company.addVessel();
  await openApp(`${vessel.path}/equipment`);
  await getButton(page, 'GW-0412').click();
  await getButton(page, 'Revoke device').click();
  await getButton(page, 'Revoke key').click();
  await expect(getButton(page, 'GW-0412')).toContainText('Revoked');

  const response = await vessel.postRecord([buildLevel(vessel.tank, 150)]);

  expect(response.status()).toBe(401);
  expect(await company.sendRequest('GET', `${vessel.path}/dashboard`)).toMatchObject({
    fuel_m3: null,
  });
});

test('the copied sample request works in a shell', async ({ page, company, openApp }) => {
  const vessel = await company.addVessel({ tanks: [{ name: "Crew's $(tank)" }] });
  await openApp(`${vessel.path}/device`);
  await fillFields(page, { 'Serial number': "GW '7" });
  await getButton(page, 'Create device key').click();
  await getButton(page, 'Copy sample request').click();

  const command = await page.evaluate(() => navigator.clipboard.readText());
  const output = execFileSync('sh', ['-c', command], { encoding: 'utf8', stdio: 'pipe' });

  expect(output).toContain('{"stored_count":3,"duplicate_count":0,"skipped_readings":[]}');
});

test('deleting a vessel with unsaved edits returns to the empty fleet', async ({
  page,
  company,
  openApp,
}) => {
  await company.addVessel();
  await openApp();
  await getButton(page, 'Sea Tern').click();
  await getButton(page, 'Vessel menu').click();
  await getButton(page, 'Edit vessel').click();
  await fillFields(page, { 'Vessel name': 'Sea Tern II' });

  await getButton(page, 'Delete vessel').click();
  await getButton(page.getByRole('dialog'), 'Delete vessel').click();

  await expect(getVisibleText(page, 'Add your first vessel')).toBeVisible();
});

test('airplane mode labels the cached fleet and disables Add', async ({
  page,
  context,
  company,
  openApp,
}) => {
  await company.addVessel();
  await openApp();
  await expect(getButton(page, 'Add vessel')).toBeEnabled();

  await context.setOffline(true);

  await expect(getVisibleText(page, 'Offline, last updated')).toBeVisible();
  await expect(getButton(page, 'Sea Tern')).toBeVisible();
  await expect(getButton(page, 'Add vessel')).toBeDisabled();
});
