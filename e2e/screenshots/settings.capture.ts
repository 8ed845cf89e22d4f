import { captureScreen } from '../support/captureScreen';
import { PASSWORD } from '../support/company';
import { failRequests, stallRequests } from '../support/states';
import { fillFields, getButton, getVisibleText, test } from '../support/test';

test('settings', async ({ page, openApp }) => {
  await openApp('/settings');
  await getButton(page, 'Sign out').waitFor();
  await captureScreen(page, 'settings');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Cancel').click();
  await getVisibleText(page, 'Daytank version').hover();
  await captureScreen(page, 'settings-preferences');

  for (const [rowName, optionName, screenName] of [
    ['Fuel unit', 'Tonnes', 'settings-unit'],
    ['Theme', 'System', 'settings-theme'],
    ['Language', 'Bahasa Indonesia', 'settings-language'],
  ]) {
    await getButton(page, rowName).click();
    await captureScreen(page, screenName);
    await page.getByRole('radio', { name: optionName }).click();
  }
  await captureScreen(page, 'settings-indonesian');
  await getButton(page, 'Anggota dan undangan').click();
  await getButton(page, 'Undang rekan kerja').click();
  await captureScreen(page, 'invite-form-indonesian');
});

test('settings of an offline viewer', async ({ page, context, company, openApp }) => {
  await openApp('/settings', await company.addColleague('viewer'));
  await getButton(page, 'Sign out').waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'settings-viewer-offline');
  await getButton(page, /^Account/).click();
  await captureScreen(page, 'account-offline');
});

test('account', async ({ page, openApp }) => {
  await openApp('/account');
  await getButton(page, 'Change password').waitFor();
  await captureScreen(page, 'account');
  await getButton(page, /^Name/).click();
  await captureScreen(page, 'account-name');
  await getButton(page, 'Back').click();

  await getButton(page, 'Change password').click();
  await captureScreen(page, 'account-password');
  await fillFields(page, { 'Current password': 'wrong password', 'New password': PASSWORD });
  await getButton(page, 'Change password').click();
  await getVisibleText(page, 'Wrong password').waitFor();
  await captureScreen(page, 'account-password-refused');
});

test('account deletion', async ({ page, company, openApp }) => {
  await openApp('/account/delete');
  await fillFields(page, { Password: PASSWORD });
  await captureScreen(page, 'account-delete');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').waitFor();
  await captureScreen(page, 'account-delete-company');

  await company.addColleague('member');
  await openApp('/account/delete');
  await getButton(page, 'Open Team').waitFor();
  await captureScreen(page, 'account-delete-last-owner');
});

test('company', async ({ page, openApp }) => {
  await openApp('/company');
  await getButton(page, 'Time zone').waitFor();
  await captureScreen(page, 'company');
  await getButton(page, 'Company name').click();
  await captureScreen(page, 'company-name');
  await getButton(page, 'Back').click();

  await getButton(page, 'Time zone').click();
  await page.getByRole('radio', { name: 'Jakarta' }).waitFor();
  await captureScreen(page, 'time-zones');
  await page.getByRole('searchbox').fill('Surabaya');
  await captureScreen(page, 'time-zones-no-match');
  await page.getByRole('searchbox').fill('Indonesia');
  await page.getByRole('radio', { name: 'Makassar' }).click();
  await captureScreen(page, 'time-zones-confirm');
});

test('loading and error states', async ({ page, openApp }) => {
  await stallRequests(page, '**/time-zones');
  await openApp('/company/time-zone');
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'time-zones-loading');

  await failRequests(page, '**/time-zones');
  await openApp('/company/time-zone');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'time-zones-error');

  await failRequests(page, '**/me');
  await openApp();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'account-error');
});
