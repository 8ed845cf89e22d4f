import { screen } from '@testing-library/react-native';
import { updateSettings } from '@/store/settingsStore';
import { buildAlert, buildAlertPage } from '../../dev/api/fixtures/alerts';
import { buildActiveBunkerSession, buildBunkerSession } from '../../dev/api/fixtures/bunkering';
import { api, renderApp } from '../support/renderApp';

const TONNES_PATTERN = /\d\st\b/;
const VOLUME_PATTERN = /\d\sm³/;

beforeEach(() => {
  updateSettings({ stockUnit: 't' });
  api.responses.listAlerts = buildAlertPage([buildAlert()]);
  api.responses.getBunkerSession = buildActiveBunkerSession();
});

it.each([
  '/',
  '/alerts',
  '/reports',
  '/vessels/vessel-1',
  '/vessels/vessel-1?tab=bunkering',
  '/vessels/vessel-1/start-bunkering',
  '/vessels/vessel-1/transfers',
  '/bunker-sessions/session-1/end',
  '/fuel-losses/loss-1',
])('shows tonnes and no volume at %s', async (path) => {
  renderApp(path);

  await screen.findAllByText(TONNES_PATTERN);

  expect(screen.queryByText(VOLUME_PATTERN)).not.toBeOnTheScreen();
});

it.each([
  ['active', buildActiveBunkerSession()],
  ['completed', buildBunkerSession()],
])(
  "shows only the delivery note's own quantity as a volume when a session is %s",
  async (_status, session) => {
    api.responses.getBunkerSession = session;
    renderApp('/bunker-sessions/session-1');

    await screen.findAllByText(TONNES_PATTERN);

    expect(screen.getByText(VOLUME_PATTERN)).toHaveTextContent('100 m³');
  },
);
