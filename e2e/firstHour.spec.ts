import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createUniqueEmail, getMinutesAgo, PASSWORD } from './support/company';
import { getSheetButton } from './support/team';
import { expect, fillFields, getButton, getVisibleText, test } from './support/test';

/** Opens a form with one button, fills it and submits it with another. */
async function submitForm(page, openLabel, textsByLabel, submitLabel) {
  await getButton(page, openLabel).click();
  await fillFields(page, textsByLabel);
  await getButton(page, submitLabel).click();
}

function runShellCommand(command) {
  return execFileSync('sh', ['-c', command], { encoding: 'utf8', stdio: 'pipe' });
}

test('a new company gets from sign-up to an invitation using only the screens', async ({
  page,
}) => {
  await test.step('sign up', async () => {
    await page.goto('/');
    const account = {
      'Company name': 'Selat Marine',
      Email: createUniqueEmail(),
      Password: PASSWORD,
    };
    await submitForm(page, 'Create a company', account, 'Create company');
    await expect(getVisibleText(page, 'Add your first vessel')).toBeVisible();
  });

  await test.step('add a vessel', async () => {
    const vessel = { 'Vessel name': 'Sea Tern', 'Vessel type': 'Offshore supply' };
    await submitForm(page, 'Add vessel', vessel, 'Save vessel');
    await getButton(page, /Sea Tern.+Offshore supply/).click();
    await expect(getVisibleText(page, 'Set up this vessel')).toBeVisible();
  });

  await test.step('add equipment', async () => {
    const tank = { 'Tank name': '1 Port', Capacity: '300' };
    const engine = {
      'Engine name': 'Main port',
      'Rated power': '1650',
      'Maximum fuel flow': '400',
    };
    const device = { 'Serial number': 'GW-0412' };
    await submitForm(page, 'Add its tanks', tank, 'Save tank');
    await submitForm(page, 'Add its engines', engine, 'Save engine');
    await submitForm(page, 'Register a sensor device', device, 'Create device key');
    await expect(getVisibleText(page, 'GW-0412 is registered')).toBeVisible();
  });

  const sampleRequest = await test.step('run the copied sample request', async () => {
    await getButton(page, 'Copy sample request').click();
    const command = await page.evaluate(() => navigator.clipboard.readText());
    expect(runShellCommand(command)).toContain('202 Accepted');
    await getSheetButton(page, 'Done').click();
    await expect(getVisibleText(page, '150.0 m³ · 50%')).toBeVisible();
    return command;
  });

  await test.step('bunker 100 m³', async () => {
    await page.getByRole('tab', { name: 'Bunkering' }).click();
    const declaration = { Port: 'Tanjung Priok', 'Declared volume': '100' };
    await submitForm(page, 'Start session', declaration, 'Start session');
    await expect(getVisibleText(page, /^0\.0\s*of 100\.0\sm³ declared/)).toBeVisible();

    runShellCommand(
      sampleRequest
        .replace('"value": 150', '"value": 250')
        .replace(/"ts": ".+"/, `"ts": "${getMinutesAgo(0)}"`),
    );
    await getButton(page, 'End session').click();
    await getButton(page, 'Confirm and end').click();
    await expect(getButton(page, 'Share statement')).toBeVisible();
    await expect(getVisibleText(page, 'Within tolerance')).toBeVisible();
  });

  await test.step('return to the fleet', async () => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Vessel menu').waitFor();
    await getButton(page, 'Back').click();
    await expect(getButton(page, /Sea Tern.+Offshore supply/)).toContainText('250.0 m³');
  });

  await test.step('export a report', async () => {
    await page.getByRole('tab', { name: 'Reports' }).click();
    const downloadPromise = page.waitForEvent('download');
    await getButton(page, 'Export CSV').click();
    const download = await downloadPromise;
    expect(await readFile(await download.path(), 'utf8')).toMatch(/fuel_l.*\r\n.*Sea Tern/);
  });

  await test.step('invite a colleague', async () => {
    const email = createUniqueEmail();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await getButton(page, /^Team/).click();
    await submitForm(page, 'Invite a colleague', { Email: email }, /^Invite$/);
    await getSheetButton(page, 'Done').click();
    await expect(getButton(page, email)).toContainText('Operator · expires');
  });
});
