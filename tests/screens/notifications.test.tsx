import { act, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { buildAccount } from '../../dev/api/fixtures/account';
import { buildAlert, buildAlertPage } from '../../dev/api/fixtures/alerts';
import { pressControl, waitForRequest } from '../support/actions';
import { api, renderApp, services } from '../support/renderApp';

function setPermission(permission) {
  services.notifications.getPermission.mockResolvedValue(permission);
}

function returnToForeground() {
  const registrations = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return act(async () => registrations.forEach(([, listener]) => listener('active')));
}

describe('permission prompt', () => {
  beforeEach(() => {
    api.responses.listAlerts = buildAlertPage([buildAlert()]);
  });

  it('does not request permission before the user accepts', async () => {
    renderApp('/alerts');

    await screen.findByRole('button', { name: 'Notify me' });

    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('registers the device token once permission is granted', async () => {
    services.notifications.requestPermission.mockImplementation(async () => {
      setPermission('granted');
      return 'granted';
    });
    renderApp('/alerts');

    await pressControl('Notify me');

    expect((await waitForRequest('registerPushToken')).body).toEqual({
      push_token: 'device-token',
    });
  });

  it('disappears when declined', async () => {
    renderApp('/alerts');

    await pressControl('Not now');

    expect(screen.queryByText('Notify me')).not.toBeOnTheScreen();
  });

  it('is absent when the server has no push sender', async () => {
    api.responses.getAccount = buildAccount({ is_push_available: false });

    renderApp('/alerts');

    await screen.findByText('Low fuel');
    expect(screen.queryByText('Notify me')).not.toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('deletes the token when push is switched off', async () => {
    setPermission('granted');
    renderApp('/settings');
    await waitForRequest('registerPushToken');

    await pressControl('Push notifications', 'switch');

    await waitForRequest('deletePushToken');
    expect(screen.getByRole('switch', { name: 'Push notifications' })).not.toBeChecked();
  });

  it('opens the system settings when permission is blocked', async () => {
    setPermission('blocked');
    renderApp('/settings');

    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('reads the permission again in the foreground', async () => {
    setPermission('blocked');
    renderApp('/settings');
    await screen.findByText(/turned off in your phone’s settings/);
    setPermission('granted');

    await returnToForeground();

    expect(
      await screen.findByRole('switch', { name: 'Push notifications', checked: true }),
    ).toBeOnTheScreen();
  });

  it('distinguishes an unavailable token from a denied permission', async () => {
    setPermission('granted');
    services.notifications.getDeviceToken.mockResolvedValue(null);

    renderApp('/settings');

    await screen.findByText(/this phone couldn’t register/);
    expect(screen.queryByText('Open settings')).not.toBeOnTheScreen();
  });

  it.each([
    ['is_push_available', /isn’t set up to send push notifications/],
    ['is_email_available', /isn’t set up to send email/],
  ])('says so when %s is false', async (fieldName, expectedText) => {
    api.responses.getAccount = buildAccount({ [fieldName]: false });

    renderApp('/settings');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('switches alert emails off', async () => {
    renderApp('/settings');

    await pressControl('Alert emails', 'switch');

    expect((await waitForRequest('updateAccount')).body).toEqual({ alert_emails_enabled: false });
  });

  it('rolls the email switch back when the change fails', async () => {
    api.failOperation('updateAccount', { status: 500, code: 'internal_error' });
    renderApp('/settings');

    await pressControl('Alert emails', 'switch');

    await screen.findByText(/The server had a problem/);
    expect(
      await screen.findByRole('switch', { name: 'Alert emails', checked: true }),
    ).toBeOnTheScreen();
  });
});
