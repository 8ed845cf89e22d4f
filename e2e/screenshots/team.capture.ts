import { captureScreen } from '../support/captureScreen';
import { failRequests, stallRequests } from '../support/states';
import { createInvite } from '../support/team';
import { fillFields, getButton, getVisibleText, test } from '../support/test';

/** Replaces the body of each response from `url` with the result of `transformBody`. */
function transformResponses(page, url, transformBody) {
  return page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformBody(await response.json()) });
  });
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('members and invitations', async ({ page, context, apiUrl, company, openApp }) => {
  await company.addColleague('owner', 'Technical and marine superintendent, East');
  await company.addColleague('member', 'Chief engineer');
  await company.addColleague('member', 'Bunker surveyor');
  await company.addColleague('viewer');
  await createInvite(company, { email: 'accounts@company.example', role: 'viewer' });
  await createInvite(company, { email: 'port.captain@company.example' });
  await transformResponses(page, `${apiUrl}/team`, ({ members, invites: [newest, oldest] }) => ({
    members,
    invites: [newest, { ...oldest, is_expired: true, expires_at: oldest.sent_at }],
  }));
  await openApp('/team');
  await getButton(page, 'Chief engineer').waitFor();
  await captureScreen(page, 'team');

  await getButton(page, 'port.captain').click();
  await captureScreen(page, 'team-invite');
  await getButton(page, 'Revoke invitation').click();
  await captureScreen(page, 'team-revoke');
  await getButton(page, 'Cancel').click();

  await getButton(page, '(you)').click();
  await page.getByRole('radio', { name: 'Viewer' }).click();
  await captureScreen(page, 'team-own-role');
  await failRequests(page, '**/team/members/*', { status: 409, code: 'last_owner' });
  await getButton(page, 'Change role').click();
  await captureScreen(page, 'team-role-refused');
  await getButton(page, 'Leave the company').click();
  await captureScreen(page, 'team-leave');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Chief engineer').click();
  await captureScreen(page, 'team-member');
  await getButton(page, 'Remove from team').click();
  await captureScreen(page, 'team-remove');
  await getButton(page, 'Cancel').click();

  await page.unrouteAll({ behavior: 'wait' });
  await context.setOffline(true);
  await captureScreen(page, 'team-offline');
});

test('first invitation', async ({ page, company, openApp }) => {
  await openApp('/team');
  await getButton(page, '(you)').waitFor();
  await captureScreen(page, 'team-empty');
  await getButton(page, '(you)').click();
  await captureScreen(page, 'team-only-owner');
  await getButton(page, 'Done').click();

  await getButton(page, 'Invite a colleague').click();
  await captureScreen(page, 'invite-form');
  await fillFields(page, { Email: company.owner.email });
  await getButton(page, /^Invite$/).click();
  await getVisibleText(page, 'already in your team').waitFor();
  await captureScreen(page, 'invite-form-refused');

  await fillFields(page, { Email: 'port.captain@company.example' });
  await getButton(page, /^Invite$/).click();
  await getButton(page, 'Copy code').waitFor();
  await captureScreen(page, 'invite-code');
});

test('server without email', async ({ page, apiUrl, openApp }) => {
  await transformResponses(page, `${apiUrl}/me`, (account) => ({
    ...account,
    is_email_available: false,
  }));
  await openApp('/team/invite');
  await fillFields(page, { Email: 'port.captain@company.example' });
  await getButton(page, /^Invite$/).click();
  await getButton(page, 'Copy code').waitFor();
  await captureScreen(page, 'invite-code-no-email');
});

test('loading, error and viewer states', async ({ page, company, openApp }) => {
  await stallRequests(page, '**/team');
  await openApp('/team');
  await page.getByRole('heading', { name: 'Team' }).waitFor();
  await captureScreen(page, 'team-loading');

  await failRequests(page, '**/team');
  await openApp('/team');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'team-error');

  await openApp('/team', await company.addColleague('viewer'));
  await getButton(page, 'Back to Fleet').waitFor();
  await captureScreen(page, 'team-viewer');
});
