import { createCompany, createUniqueEmail, PASSWORD } from './support/company';
import { createInvite, waitForEmailMatch } from './support/team';
import { expect, fillFields, getButton, getVisibleText, test } from './support/test';

test('an owner invites a colleague, who joins with the emailed link', async ({
  page,
  request,
  apiUrl,
  company,
  openApp,
}) => {
  const email = createUniqueEmail();
  await company.addVessel();
  await openApp('/team');
  await getButton(page, 'Invite a colleague').click();
  await fillFields(page, { Email: email });
  await getButton(page, /^Invite$/).click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, email)).toContainText('Operator · expires');
  const link = await waitForEmailMatch(request, apiUrl, email, /http\S+/);

  await openApp('/', { token: 'expired' });
  await getButton(page, 'I have an invitation').click();
  await fillFields(page, { 'Invitation code or link': link });
  await getButton(page, 'Continue').click();
  await fillFields(page, { 'Choose a password': PASSWORD });
  await getButton(page, 'Join company').click();

  await expect(getButton(page, 'Sea Tern')).toBeVisible();
});

test('the whole shared message works as a code', async ({ page, company, openApp }) => {
  await page.addInitScript(() => {
    navigator.share = ({ text }) => navigator.clipboard.writeText(text);
  });
  const { email } = await createInvite(company);
  await openApp('/team');
  await getButton(page, email).click();
  await getButton(page, 'Resend with a new code').click();
  await getButton(page, 'Share invitation').click();
  const message = await page.evaluate(() => navigator.clipboard.readText());

  await page.goto('/accept-invite');
  await fillFields(page, { 'Invitation code or link': message });
  await getButton(page, 'Continue').click();

  await expect(getVisibleText(page, `For ${email}`)).toBeVisible();
});

test('someone who signed up by mistake joins through the deep link', async ({
  page,
  request,
  apiUrl,
  company,
  openApp,
}) => {
  await company.addVessel();
  const { owner: invitee } = await createCompany(request, apiUrl);
  const invite = await createInvite(company, { email: invitee.email });
  await openApp(`/accept-invite?code=${invite.invite_code}`, invitee);

  await fillFields(page, { Password: PASSWORD });
  await getButton(page, 'Join company').click();

  await expect(getButton(page, 'Sea Tern')).toBeVisible();
});

test('a revoked invitation says so', async ({ page, company, openApp }) => {
  const invite = await createInvite(company);
  await openApp('/team');
  await getButton(page, invite.email).click();
  await getButton(page, 'Revoke invitation').click();
  await getButton(page, /^Revoke$/).click();
  await expect(getButton(page, invite.email)).toBeHidden();

  await page.goto(`/accept-invite?code=${invite.invite_code}`);

  await expect(getVisibleText(page, 'This invitation was revoked')).toBeVisible();
});
