import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { advanceTime, api, renderApp, services } from '../support/renderApp';

const CACHE_WRITE_DELAY_MS = 2000;

async function loadFleetThenDisconnect() {
  renderApp();
  await screen.findByText('Sea Tern');
  services.isServerReachable = false;
  await screen.findByText('Offline, last updated 09:41');
}

it('shows the cached fleet after a cold start days later', async () => {
  await loadFleetThenDisconnect();
  await advanceTime(CACHE_WRITE_DELAY_MS);
  screen.unmount();
  jest.setSystemTime(Date.parse('2025-03-12T00:00:00Z'));

  renderApp();

  await screen.findByText('Offline, last updated 2 Mar, 09:41');
  expect(screen.getByText('Sea Tern')).toBeOnTheScreen();
});

it('explains why an edit control is disabled', async () => {
  await loadFleetThenDisconnect();

  fireEvent.press(screen.getByRole('button', { name: 'Add vessel', disabled: true }));

  expect(await screen.findByText('You’re offline. Connect to make changes.')).toBeOnTheScreen();
});

it('recovers without a restart', async () => {
  await loadFleetThenDisconnect();

  services.isServerReachable = true;

  await waitFor(() => expect(screen.queryByText(/last updated/)).not.toBeOnTheScreen());
});

it('offers Retry when nothing is cached', async () => {
  services.isServerReachable = false;

  renderApp();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('erases the token and the cache when the session is rejected', async () => {
  renderApp();
  await screen.findByText('Sea Tern');

  api.failOperation('getFleet', { status: 401, code: 'invalid_session' });
  await screen.findByRole('button', { name: 'Sign in' });
  await advanceTime(CACHE_WRITE_DELAY_MS);

  expect(services.storedToken).toBeNull();
  expect(String(await AsyncStorage.getItem('daytank.cache'))).not.toMatch(/Sea Tern|Selat Marine/);
});
