import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildAccount } from '../../dev/api/fixtures/account';
import { buildInvitePreview } from '../../dev/api/fixtures/team';
import { fillFields, pressControl, waitForRequest } from '../support/actions';
import { api, renderApp, services } from '../support/renderApp';

const INVITE_PATH = '/accept-invite?code=7K2M-9QXD-4TVB-H8CN';

async function joinWithNewAccount() {
  await fillFields({ 'Your name (optional)': 'Accountant', 'Choose a password': 'correct horse' });
  await pressControl('Join company');
}

describe('signed out', () => {
  beforeEach(() => {
    services.storedToken = null;
  });

  it("creates an account with the link's code", async () => {
    renderApp(INVITE_PATH);

    await joinWithNewAccount();

    expect((await waitForRequest('acceptInvite')).body).toEqual({
      invite_code: '7K2M-9QXD-4TVB-H8CN',
      name: 'Accountant',
      password: 'correct horse',
    });
  });

  it.each([
    ['invalid_value', /Check all 16 characters/],
    ['invite_expired', /This invitation has expired/],
  ])('explains %s', async (code, expectedMessage) => {
    api.failOperation('previewInvite', { status: 422, code, errors: [{ path: 'invite_code' }] });

    renderApp(INVITE_PATH);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('closes to Sign in after a cold start', async () => {
    renderApp(INVITE_PATH);

    await pressControl('Close');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('returns to the invitation after a password reset', async () => {
    api.responses.previewInvite = buildInvitePreview({ has_account: true });
    renderApp(INVITE_PATH);
    await pressControl('Forgot password?');
    await pressControl('Send code');

    await fillFields({ 'Code from the email': '01234567', 'New password': 'correct horse' });
    await pressControl('Save and sign in');

    expect(await screen.findByRole('button', { name: 'Join company' })).toBeOnTheScreen();
  });
});

describe('signed in to another account', () => {
  beforeEach(async () => {
    renderApp('/team');
    await screen.findByText('Chief engineer');
    act(() => router.navigate(INVITE_PATH));
    await screen.findByText(/You’re signed in as owner@company.example/);
  });

  async function joinOtherCompany() {
    const company = { id: 'company-2', name: 'Sunda Towage', time_zone: 'UTC' };
    api.handlers.getAccount = (request, response) => {
      const isNewSession = request.headers.authorization === 'Bearer new-session-token';
      response.json(buildAccount(isNewSession ? { company } : {}));
    };
    await joinWithNewAccount();
    await screen.findByText(/^Sunda Towage ·/);
  }

  it('keeps no screen of the previous account', async () => {
    await joinOtherCompany();

    const options = { includeHiddenElements: true };
    expect(screen.queryAllByText(/Chief engineer|^Selat Marine/, options).length).toBe(0);
    expect(router.canGoBack()).toBe(false);
  });

  it('ends the previous session', async () => {
    const authorizations = [];
    api.handlers.signOut = (request, response) => {
      authorizations.push(request.headers.authorization);
      response.sendStatus(204);
    };

    await joinOtherCompany();

    expect(authorizations).toEqual(['Bearer session-token']);
  });
});

it('warns the invited account that its own company is deleted', async () => {
  api.responses.previewInvite = buildInvitePreview({
    company_name: 'Sunda Towage',
    email: 'owner@company.example',
    has_account: true,
  });

  renderApp(INVITE_PATH);

  expect(await screen.findByText(/already own Selat Marine.*deleted/)).toBeOnTheScreen();
});
