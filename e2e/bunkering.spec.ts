import {
  createLongestSession,
  openStatement,
  pickDateAndTime,
  postLevels,
  startSession,
} from './support/bunkering';
import { getMinutesAgo } from './support/company';
import { expect, fillFields, getButton, getVisibleText, test } from './support/test';

async function addVesselWithLevel(company, level) {
  const vessel = await company.addVessel();
  await postLevels(vessel, [level]);
  return vessel;
}

test('99 of 100 m³ ends as a short delivery with an alert', async ({ page, company, openApp }) => {
  const vessel = await addVesselWithLevel(company, 50);
  await openApp(`${vessel.path}?tab=bunkering`);
  await getButton(page, 'Start session').click();
  await fillFields(page, { Port: 'Tanjung Priok', 'Declared volume': '100' });
  await getButton(page, 'Start session').click();
  await expect(getVisibleText(page, /^0\.0\s*of 100\.0\sm³ declared/)).toBeVisible();

  await postLevels(vessel, [149]);
  await expect(getVisibleText(page, /^99\.0\s*of 100\.0\sm³ declared/)).toBeVisible();
  await getButton(page, 'End session').click();
  await getButton(page, 'Confirm and end').click();

  await expect(getButton(page, 'Share statement')).toBeVisible();
  await expect(getVisibleText(page, '1.0 m³ (1.00%) less than declared')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(getButton(page, /Short delivery.*\(1(\.0+)?%/)).toBeVisible();
});

test('a second session on the same tank is refused', async ({ page, company, openApp }) => {
  const vessel = await addVesselWithLevel(company, 50);
  await startSession(company, vessel);
  await openApp(`${vessel.path}/start-bunkering`);
  await fillFields(page, { Port: 'Merak', 'Declared volume': '20' });

  await getButton(page, 'Start session').click();

  await expect(
    getVisibleText(page, 'A bunker session is already running on this tank'),
  ).toBeVisible();
});

test('a delivery declared in tonnes is measured against its volume', async ({
  page,
  company,
  openApp,
}) => {
  const vessel = await addVesselWithLevel(company, 50);
  await openApp(`${vessel.path}/start-bunkering`);
  await page.getByRole('radio', { name: 'Tonnes' }).click();
  await fillFields(page, {
    Port: 'Singapore',
    'Declared tonnes': '157.85',
    'Density at 15 °C': '990.3',
    'Fuel temperature': '34',
  });
  await expect(getVisibleText(page, /That is 161\.6(7[5-9]|8[0-4])\sm³/)).toBeVisible();
  await getButton(page, 'Start session').click();
  await getButton(page, 'End session').click();

  // 159.4 m³ is the note's tonnes divided by its density, without the temperature correction.
  await postLevels(vessel, [209.4]);
  await getButton(page, 'Confirm and end').click();

  await expect(getVisibleText(page, /^157\.85\st \(/)).toBeVisible();
  await expect(getVisibleText(page, '(1.41%) less than declared')).toBeVisible();
});

test('a quantity corrected before the end changes the verdict', async ({
  page,
  company,
  openApp,
}) => {
  const vessel = await addVesselWithLevel(company, 50);
  const session = await startSession(company, vessel);
  await postLevels(vessel, [149]);
  await openApp(session.path);
  await getButton(page, 'End session').click();

  await fillFields(page, { 'Declared volume': '99,2' });
  await expect(getVisibleText(page, 'Within tolerance')).toBeVisible();
  await getButton(page, 'Confirm and end').click();

  await expect(getButton(page, 'Share statement')).toBeVisible();
  await expect(getVisibleText(page, '0.2 m³ (0.20%) less than declared')).toBeVisible();
});

test('a past bunkering is measured from stored readings', async ({ page, company, openApp }) => {
  const vessel = await company.addVessel();
  await postLevels(vessel, [50], getMinutesAgo(125));
  await postLevels(vessel, [148], getMinutesAgo(65));
  await openApp(`${vessel.path}?tab=bunkering`);
  await getButton(page, 'Record a past bunkering').click();

  await fillFields(page, { Port: 'Merak', 'Declared volume': '100' });
  await pickDateAndTime(page, 'Start', getMinutesAgo(120));
  await pickDateAndTime(page, 'End', getMinutesAgo(60));
  await getButton(page, 'Record bunkering').click();

  await expect(getVisibleText(page, '2.0 m³ (2.00%) less than declared')).toBeVisible();
});

test('the statement prints on one page with 12 tanks and long names', async ({
  page,
  company,
  openApp,
}) => {
  const session = await createLongestSession(company);
  await openApp(session.path);

  const statementPage = await openStatement(page);

  await expect(statementPage.getByRole('heading', { name: 'Short delivery' })).toBeVisible();
  const pdf = await statementPage.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
