import { buildLevel, getMinutesAgo } from './support/company';
import { expect, getButton, getVisibleText, test } from './support/test';

test('a level of 55 raises one low fuel alert, and 54 no second', async ({
  page,
  company,
  openApp,
}) => {
  const vessel = await company.addVessel();
  await vessel.postRecord([buildLevel(vessel.tank, 55)], getMinutesAgo(1));
  await vessel.postRecord([buildLevel(vessel.tank, 54)]);
  await openApp();

  await page.getByRole('tab', { name: 'Alerts, 1 open alert' }).click();

  await expect(getButton(page, /^Low fuel/)).toHaveText([
    /Fuel fell to 55\.0\sm³ \(18%\), below the 20% limit/,
  ]);
});

test('an operator acknowledges an alert, which keeps their name', async ({
  page,
  company,
  openApp,
}) => {
  const vessel = await company.addVessel();
  await vessel.postRecord([buildLevel(vessel.tank, 55)]);
  await openApp(`${vessel.path}?tab=alerts`, await company.addColleague('member', 'Duty operator'));

  await getButton(page, 'Acknowledge').click();

  await expect(getVisibleText(page, 'All clear')).toBeVisible();
  await page.getByRole('radio', { name: 'Acknowledged' }).click();
  await expect(getVisibleText(page, /Acknowledged by Duty operator.*\d\d:\d\d/)).toBeVisible();
});
