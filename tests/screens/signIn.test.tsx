import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fillFields, pressControl, waitForRequest } from '../support/actions';
import { advanceTime, api, renderApp, services } from '../support/renderApp';
import { stallRequests } from '../support/stallRequests';

beforeEach(() => {
  services.storedToken = null;
});

async function submitSignIn() {
  renderApp();
  await fillFields({ Email: ' owner@company.example ', Password: 'correct horse' });
  await pressControl('Sign in');
}

describe('sign in', () => {
  it('stores the token and opens Fleet', async () => {
    await submitSignIn();

    await screen.findByText('Sea Tern');
    expect(services.storedToken).toBe('new-session-token');
  });

  it('keeps the input after a wrong password', async () => {
    api.failOperation('signIn', { status: 401, code: 'invalid_credentials' });

    await submitSignIn();

    await screen.findByText('Wrong email or password');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  it('announces a refusal to a screen reader', async () => {
    api.failOperation('signIn', { status: 429, code: 'rate_limited' });

    await submitSignIn();

    await screen.findByText(/Too many attempts/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Too many attempts. Wait a while and try again.',
    );
  });

  it('creates no session when the server is unreachable', async () => {
    services.isServerReachable = false;

    await submitSignIn();

    await screen.findByText(/Can’t reach the server/);
    expect(services.storedToken).toBeNull();
  });

  it('ignores a second press while the request is in progress', async () => {
    const stalledFetch = stallRequests('/auth/signin');
    await submitSignIn();
    await screen.findByRole('button', { name: 'Sign in', busy: true });

    await pressControl('Sign in');

    expect(stalledFetch).toHaveBeenCalledTimes(1);
  });

  it('times out after 15 s', async () => {
    stallRequests('/auth/signin');
    await submitSignIn();

    await advanceTime(15_000);

    expect(screen.getByText(/took too long to answer. Try again/)).toBeOnTheScreen();
  });
});

describe('sign up', () => {
  async function submitSignUp(password) {
    renderApp('/sign-up');
    await fillFields({
      'Company name': 'Selat Marine',
      Email: 'owner@company.example',
      Password: password,
    });
    await pressControl('Create company');
  }

  it("sends the phone's time zone", async () => {
    await submitSignUp('correct horse');

    expect((await waitForRequest('signUp')).body.time_zone).toBe('Asia/Jakarta');
  });

  it('names the minimum password length', async () => {
    await submitSignUp('short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('says when the email has an account', async () => {
    api.failOperation('signUp', { status: 409, code: 'email_taken' });

    await submitSignUp('correct horse');

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestResetCode() {
    renderApp();
    await fillFields({ Email: 'owner+fleet@company.example' });
    await pressControl('Forgot password?');
    await pressControl('Send code');
  }

  async function submitResetCode(code) {
    await requestResetCode();
    await fillFields({ 'Code from the email': code, 'New password': 'correct horse' });
    await pressControl('Save and sign in');
  }

  it('sends the email from Sign in with the digits of the code', async () => {
    await submitResetCode(' 0123-4567 ');

    expect((await waitForRequest('resetPassword')).body).toEqual({
      email: 'owner+fleet@company.example',
      reset_code: '01234567',
      new_password: 'correct horse',
    });
  });

  it('names the length of an incomplete code', async () => {
    await submitResetCode('0123456');

    expect(await screen.findByText('Enter the 8 digits from the email.')).toBeOnTheScreen();
  });

  it('requests a new code', async () => {
    await requestResetCode();

    await pressControl('Send a new code');

    await screen.findByText(/New code sent/);
    expect(api.listRequests('requestPasswordReset')).toHaveLength(2);
  });

  it('says when the server has no email sender', async () => {
    api.failOperation('requestPasswordReset', { status: 409, code: 'email_unavailable' });

    await requestResetCode();

    expect(await screen.findByRole('alert', { name: /can’t send email/ })).toBeOnTheScreen();
  });
});
