import { act, screen, waitFor } from '@testing-library/react-native';
import { selectReportVessel, useReportStore } from '@/store/reportStore';
import { buildAccount } from '../../dev/api/fixtures/account';
import { fillFields, pressControl } from '../support/actions';
import { advanceTime, api, renderApp, services } from '../support/renderApp';

const EXPLANATION = 'You were signed out. Sign in again.';
const REJECTION = { status: 401, code: 'invalid_session' };

const findSignInButton = () => screen.findByRole('button', { name: 'Sign in' });

async function openSignOutSheet() {
  renderApp('/settings');
  await pressControl('Sign out');
}

async function confirmSignOut() {
  await pressControl('Sign out');
  await findSignInButton();
}

describe('the explanation on Sign in', () => {
  it('is shown when the server rejects the session', async () => {
    api.failOperation('getAccount', REJECTION);

    renderApp();

    expect(await screen.findByText(EXPLANATION)).toBeOnTheScreen();
  });

  it('is absent after signing out of a session that had expired', async () => {
    api.failOperation('signOut', REJECTION);
    await openSignOutSheet();

    await confirmSignOut();

    expect(screen.queryByText(EXPLANATION)).not.toBeOnTheScreen();
  });

  it('is absent after deleting the account', async () => {
    api.responses.getAccount = buildAccount({ role: 'viewer' });
    api.handlers.deleteAccount = (_request, response) => {
      api.failOperation('getAccount', REJECTION);
      response.sendStatus(204);
    };
    renderApp('/account/delete');
    await fillFields({ Password: 'correct horse' });

    await pressControl('Delete account');
    await findSignInButton();
    await advanceTime(1000);

    expect(screen.queryByText(EXPLANATION)).not.toBeOnTheScreen();
  });
});

describe('signing out', () => {
  beforeEach(openSignOutSheet);

  it('dismisses delivered notifications', async () => {
    await confirmSignOut();

    expect(services.notifications.dismissDelivered).toHaveBeenCalledTimes(1);
  });

  it('deletes shared files', async () => {
    await confirmSignOut();

    expect(services.fileSharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  it('resets the vessel selected in Reports', async () => {
    selectReportVessel('vessel-1');

    await confirmSignOut();

    expect(useReportStore.getState().vesselId).toBeNull();
  });
});

describe('push unregistration', () => {
  it('does not run at the launch of a signed-in app', async () => {
    renderApp();

    await screen.findByText('Sea Tern');

    expect(services.notifications.unregisterDevice).not.toHaveBeenCalled();
  });

  it('is repeated on reconnection after an offline sign-out', async () => {
    const { unregisterDevice } = services.notifications;
    unregisterDevice.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    const subscribeToNetwork = jest.spyOn(services, 'subscribeToNetwork');
    await openSignOutSheet();
    services.isServerReachable = false;
    await confirmSignOut();

    const [notifyNetworkChange] = subscribeToNetwork.mock.lastCall;
    await act(async () => notifyNetworkChange(true));

    await waitFor(() => expect(unregisterDevice).toHaveBeenCalledTimes(2));
  });
});
