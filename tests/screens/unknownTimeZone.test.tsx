import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../dev/api/fixtures/account';
import { api, renderApp, services } from '../support/renderApp';

beforeEach(() => {
  const { company } = buildAccount();
  api.responses.getAccount = buildAccount({
    company: { ...company, time_zone: 'Asia/New_Harbour' },
  });
});

it('shows times in UTC', async () => {
  renderApp();
  await screen.findByText('Sea Tern');

  services.isServerReachable = false;

  expect(await screen.findByText('Offline, last updated 02:41')).toBeOnTheScreen();
});

it('names UTC on a form that takes times', async () => {
  renderApp('/vessels/vessel-1/past-bunkering');

  expect(await screen.findByText(/for these times, in UTC/)).toBeOnTheScreen();
});

it('explains the fallback on the Company screen', async () => {
  renderApp('/company');

  expect(await screen.findByText(/New Harbour · This phone doesn’t know/)).toBeOnTheScreen();
});
