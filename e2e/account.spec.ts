import { createCompany, PASSWORD } from './support/company';
import { getSheetButton, submitSignIn, waitForEmailMatch } from './support/team';
import { expect, fillFields, getButton, getVisibleText, test } from './support/test';

test('a forgotten password is reset with the emailed code', async ({
  page,
  request,
  apiUrl,
  company,
}) => {
  const { email } = company.owner;
  await page.goto('/');
  await fillFields(page, { Email: email });
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();

  const code = await waitForEmailMatch(request, apiUrl, email, /\d{8}/);
  await fillFields(page, { 'Code from the email': code, 'New password': 'another long password' });
  await getButton(page, 'Save and sign in').click();

  await expect(getVisibleText(page, 'Add your first vessel')).toBeVisible();
});

test('the next user of the phone sees nothing of the previous one', async ({
  page,
  request,
  apiUrl,
  company,
  openApp,
}) => {
  const { owner: nextUser } = await createCompany(request, apiUrl);
  await company.addVessel();
  await openApp();
  await getButton(page, 'Sea Tern').waitFor();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await getButton(page, 'Sign out').click();
  await getSheetButton(page, 'Sign out').click();
  await submitSignIn(page, nextUser);

  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect(getVisibleText(page, 'Add your first vessel')).toBeVisible();
  await expect.poll(readStorage).toContain(nextUser.email);
  expect(await readStorage()).not.toMatch(new RegExp(`Sea Tern|${company.owner.email}`));
});

test('an owner changes the time zone', async ({ page, openApp }) => {
  await openApp('/company');
  await getButton(page, 'Time zone Jakarta').click();

  await page.getByRole('searchbox').fill('indonesia');
  await page.getByRole('radio', { name: 'Makassar' }).click();
  await getButton(page, 'Change time zone').click();

  await expect(getButton(page, 'Time zone Makassar · UTC+08:00')).toBeVisible();
});

test('the sole member deletes their account with the company', async ({
  page,
  company,
  openApp,
}) => {
  await company.addVessel();
  await openApp('/account/delete');
  await fillFields(page, { Password: PASSWORD });

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();

  await submitSignIn(page, company.owner);
  await expect(getVisibleText(page, 'Wrong email or password')).toBeVisible();
});
