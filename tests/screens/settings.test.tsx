import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../dev/api/fixtures/account';
import { pressControl } from '../support/actions';
import { advanceTime, api, renderApp, services } from '../support/renderApp';
import { stallRequests } from '../support/stallRequests';

it('shows an operator neither Company nor Team', async () => {
  api.responses.getAccount = buildAccount({ role: 'member' });

  renderApp('/settings');

  await screen.findByText('Operator · Selat Marine');
  expect(screen.queryByRole('button', { name: /^(Company|Team)/ })).not.toBeOnTheScreen();
});

describe('preferences', () => {
  async function chooseOption(rowName, optionName) {
    renderApp('/settings');
    await pressControl(rowName);
    await pressControl(optionName, 'radio');
  }

  it('shows the fleet in tonnes', async () => {
    await chooseOption(/^Fuel unit/, /^Tonnes/);

    await pressControl('Fleet', 'tab');

    await screen.findByText('Sea Tern');
    expect(screen.queryByText(/m³/)).not.toBeOnTheScreen();
  });

  it('stores the theme', async () => {
    await chooseOption(/^Theme/, 'Dark');

    expect(await AsyncStorage.getItem('daytank.settings')).toContain('"theme":"dark"');
  });

  it('translates the open screen', async () => {
    await chooseOption(/^Language/, 'Bahasa Indonesia');

    expect(await screen.findByRole('heading', { name: 'Preferensi' })).toBeOnTheScreen();
  });
});

describe('sign out', () => {
  async function confirmSignOut() {
    await pressControl('Sign out');
    await screen.findByText('Sign out of Daytank?');
    await pressControl('Sign out');
  }

  it('ends the session on the server', async () => {
    renderApp('/settings');

    await confirmSignOut();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(api.listRequests('signOut')).toHaveLength(1);
  });

  it('erases the token offline', async () => {
    renderApp('/settings');
    await screen.findByText('Fleet manager');
    services.isServerReachable = false;

    await confirmSignOut();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(services.storedToken).toBeNull();
  });

  it('shows progress while the request is pending', async () => {
    stallRequests('/auth/signout');
    renderApp('/settings');

    await confirmSignOut();

    expect(screen.getByRole('button', { name: 'Sign out', busy: true })).toBeOnTheScreen();
  });

  it('stops waiting for the server after 2 s', async () => {
    stallRequests('/auth/signout');
    renderApp('/settings');
    await confirmSignOut();

    await advanceTime(2000);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
