import { buildHours } from './support/company';
import { expect, fillFields, getButton, getVisibleText, test } from './support/test';

test('recording a service starts the next interval', async ({ page, company, openApp }) => {
  const vessel = await company.addVessel({ engines: [{ hours_at_last_service: 12_000 }] });
  await vessel.postRecord([buildHours(vessel.engine, 12_482)]);
  await openApp(`${vessel.path}?tab=maintenance`);
  await expect(getVisibleText(page, 'Next service in 18 running hours')).toBeVisible();

  await getButton(page, 'Record service').click();
  await fillFields(page, { 'Work done (optional)': 'Changed the oil and filters' });
  await getButton(page, 'Save service').click();

  await expect(getVisibleText(page, 'Next service in 500 running hours')).toBeVisible();
  await getButton(page, 'History').click();
  await expect(page.getByRole('dialog')).toContainText(/12,482 h.*Changed the oil and filters/);
});

test('a note is added, edited, completed, reopened and deleted', async ({
  page,
  company,
  openApp,
}) => {
  const vessel = await company.addVessel();
  await openApp(`${vessel.path}?tab=maintenance`);
  await page.getByRole('radio', { name: 'Notes' }).click();

  await getButton(page, 'Add note').click();
  await fillFields(page, { Note: 'Check the injectors' });
  await page.getByRole('radio', { name: 'Main port' }).click();
  await getButton(page, 'Due date').click();
  await page.getByRole('dialog').getByLabel('Due date').fill('2024-01-15');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save note').click();

  await getButton(page, 'Check the injectors').click();
  await fillFields(page, { Note: 'Replace the injectors' });
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Replace the injectors')).toContainText(
    /Overdue.*15.*2024.*Main port/,
  );

  await page.getByRole('checkbox', { checked: false }).click();
  await expect(page.getByRole('heading', { name: 'Completed' })).toBeVisible();

  await page.getByRole('checkbox', { checked: true }).click();
  await expect(page.getByRole('heading', { name: 'To do' })).toBeVisible();

  await getButton(page, 'Replace the injectors').click();
  await getButton(page, 'Delete note').click();
  await getButton(page.getByRole('dialog'), 'Delete note').click();
  await expect(getVisibleText(page, 'No notes yet')).toBeVisible();
});
