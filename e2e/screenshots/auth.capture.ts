import { captureScreen } from '../support/captureScreen';
import { createCompany, PASSWORD } from '../support/company';
import { failRequests, stallRequests } from '../support/states';
import { createInvite, removeMember, submitSignIn } from '../support/team';
import { fillFields, getButton, getVisibleText, test } from '../support/test';

test('sign in', async ({ page, context, company }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'sign-in');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-invalid');

  await submitSignIn(page, company.owner, 'wrong password');
  await getVisibleText(page, 'Wrong email or password').waitFor();
  await captureScreen(page, 'sign-in-refused');

  await context.setOffline(true);
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-offline');

  await context.setOffline(false);
  await stallRequests(page, '**/auth/signin');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-saving');
  await getVisibleText(page, 'took too long').waitFor();
  await captureScreen(page, 'sign-in-timeout');
});

test('sign up', async ({ page, context, company }) => {
  await page.goto('/');
  await getButton(page, 'Create a company').click();
  await captureScreen(page, 'sign-up');
  await fillFields(page, { Email: 'manager', Password: 'short' });
  await getButton(page, 'Create company').click();
  await captureScreen(page, 'sign-up-invalid');

  await fillFields(page, {
    'Company name': 'Selat Marine',
    Email: company.owner.email,
    Password: PASSWORD,
  });
  await getButton(page, 'Create company').click();
  await getVisibleText(page, 'already has an account').waitFor();
  await captureScreen(page, 'sign-up-refused');

  await context.setOffline(true);
  await getButton(page, 'Create company').click();
  await captureScreen(page, 'sign-up-offline');

  await context.setOffline(false);
  await stallRequests(page, '**/auth/signup');
  await getButton(page, 'Create company').click();
  await captureScreen(page, 'sign-up-saving');
});

test('password reset', async ({ page, company }) => {
  await page.goto('/');
  await fillFields(page, { Email: company.owner.email });
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'reset-request');

  await failRequests(page, '**/auth/forgot-password', { status: 409, code: 'email_unavailable' });
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'reset-no-email');

  await page.unrouteAll();
  await getButton(page, 'Send code').click();
  await getButton(page, 'Save and sign in').waitFor();
  await captureScreen(page, 'reset-code');

  await fillFields(page, { 'Code from the email': '1234 5678', 'New password': PASSWORD });
  await getButton(page, 'Save and sign in').click();
  await getVisibleText(page, 'This code is wrong').waitFor();
  await captureScreen(page, 'reset-wrong-code');
});

test('invitation while signed out', async ({ page, company }) => {
  const invite = await createInvite(company);
  await page.goto('/');
  await getButton(page, 'I have an invitation').click();
  await captureScreen(page, 'accept-code');

  // Real unknown codes would count towards the rate limit that all tests share.
  await failRequests(page, '**/auth/preview-invite', {
    status: 422,
    code: 'invalid_invite_code',
    errors: [{ path: 'invite_code' }],
  });
  await fillFields(page, { 'Invitation code or link': invite.invite_code });
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'accept-wrong-code');

  await page.unrouteAll();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Join company').waitFor();
  await captureScreen(page, 'accept-new-account');

  await stallRequests(page, '**/auth/preview-invite');
  await page.goto(`/accept-invite?code=${invite.invite_code}`);
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'accept-loading');
});

test('invitation while signed in', async ({ page, request, apiUrl, company, openApp }) => {
  const otherCompany = await createCompany(request, apiUrl);
  await otherCompany.sendRequest('PATCH', '/company', { name: 'Sunda Towage' });
  const invite = await createInvite(company, { email: otherCompany.owner.email });
  await openApp(`/accept-invite?code=${invite.invite_code}`);
  await getButton(page, 'Join company').waitFor();
  await captureScreen(page, 'accept-other-account');

  await openApp(`/accept-invite?code=${invite.invite_code}`, otherCompany.owner);
  await getButton(page, 'Join company').waitFor();
  await captureScreen(page, 'accept-own-company');

  await otherCompany.addVessel();
  await fillFields(page, { Password: PASSWORD });
  await getButton(page, 'Join company').click();
  await captureScreen(page, 'accept-refused');
});

test('no company', async ({ page, company }) => {
  const user = await company.addColleague('member');
  await removeMember(company, user);
  await page.goto('/');
  await submitSignIn(page, user);
  await getButton(page, 'Sign out').waitFor();
  await captureScreen(page, 'no-company');

  await getButton(page, 'Create a company').click();
  await captureScreen(page, 'no-company-create');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'no-company-delete');
});
