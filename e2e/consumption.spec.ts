import { buildFlow } from './support/company';
import { expect, getVisibleText, test } from './support/test';

test('100 L/h for 2 hours at 10-minute intervals totals 200 L', async ({
  page,
  company,
  openApp,
}) => {
  const vessel = await company.addVessel();
  const endMs = Date.now();
  await vessel.postHistory(
    Array.from({ length: 13 }, (_, index) => ({
      ts: new Date(endMs - index * 600_000).toISOString(),
      readings: [buildFlow(vessel.engine, 100)],
    })),
  );
  await openApp(vessel.path);

  await page.getByRole('tab', { name: 'Consumption' }).click();

  await expect(getVisibleText(page, /^Fuel used\s*200 L$/)).toBeVisible();
});
