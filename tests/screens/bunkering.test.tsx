import { screen, waitFor } from '@testing-library/react-native';
import { updateSettings } from '@/store/settingsStore';
import { buildAccount } from '../../dev/api/fixtures/account';
import {
  buildActiveBunkerSession,
  buildBunkerSession,
  buildBunkerTank,
} from '../../dev/api/fixtures/bunkering';
import { buildTank, buildVessel } from '../../dev/api/fixtures/vessels';
import { fillFields, pressControl, waitForRequest } from '../support/actions';
import { api, renderApp, services } from '../support/renderApp';

const START_PATH = '/vessels/vessel-1/start-bunkering';
const SESSION_PATH = '/bunker-sessions/session-1';

describe('start form', () => {
  it('starts one session on several tanks', async () => {
    api.responses.getDashboard = buildVessel({
      tanks: [buildTank(), buildTank({ id: 'tank-2', name: '1 Stbd' })],
    });
    renderApp(START_PATH);
    await pressControl(/1 Port/, 'checkbox');
    await pressControl(/1 Stbd/, 'checkbox');
    await fillFields({ Port: 'Merak', 'Declared volume': '100' });

    await pressControl('Start session');

    expect((await waitForRequest('startBunkerSession')).body.tank_ids).toEqual([
      'tank-1',
      'tank-2',
    ]);
  });

  it('shows a refusal once', async () => {
    api.failOperation('startBunkerSession', { status: 409, code: 'tank_has_active_session' });
    renderApp(START_PATH);
    await fillFields({ Port: 'Merak', 'Declared volume': '100' });

    await pressControl('Start session');

    expect(await screen.findAllByText(/session is already running/)).toHaveLength(1);
  });

  it('warns when the quantity will not fit', async () => {
    const fit = { free_capacity_m3: 150, excess_m3: 30, expected_fill_pct: 110 };
    api.responses.previewBunkerSession = { ...api.responses.previewBunkerSession, fit };
    renderApp(START_PATH);

    await fillFields({ 'Declared volume': '180' });

    expect(
      await screen.findByText(/won’t fit: 30.0 m³ more than the free space/),
    ).toBeOnTheScreen();
  });

  it('reads a density in kg/L', async () => {
    renderApp(START_PATH);
    await pressControl('Tonnes', 'radio');

    await fillFields({
      'Declared tonnes': '157.85',
      'Density at 15 °C': '0,9903',
      'Fuel temperature': '34',
    });

    expect((await waitForRequest('previewBunkerSession')).body.density_15c_kg_m3).toBe(990.3);
  });

  it('keeps a typed density in view after a change back to volume', async () => {
    renderApp(START_PATH);
    await pressControl('Tonnes', 'radio');
    await fillFields({ 'Density at 15 °C': '99' });

    await pressControl('Volume', 'radio');

    expect(await screen.findByLabelText('Density at 15 °C')).toHaveDisplayValue('99');
  });

  it('does not offer tonnes for LNG', async () => {
    api.responses.getDashboard = buildVessel({ fuel_type: 'LNG' });

    renderApp(START_PATH);

    await screen.findByLabelText('Declared volume');
    expect(screen.queryByRole('radio', { name: 'Tonnes' })).not.toBeOnTheScreen();
  });
});

describe('active session', () => {
  beforeEach(() => {
    api.responses.getBunkerSession = buildActiveBunkerSession();
  });

  it('warns when a poll finds a tank over 90%', async () => {
    renderApp(SESSION_PATH);
    await screen.findByText('Delivered so far');

    api.responses.getBunkerSession = buildActiveBunkerSession({
      tanks: [buildBunkerTank({ is_nearly_full: true })],
    });

    expect(await screen.findByText(/1 Port is over 90% full/)).toBeOnTheScreen();
  });

  it('is not labelled live while offline', async () => {
    renderApp(SESSION_PATH);
    await screen.findByText('Live');

    services.isServerReachable = false;

    expect(await screen.findByText('Not updating')).toBeOnTheScreen();
  });

  it('ends without a correction when the quantity is unchanged', async () => {
    renderApp(`${SESSION_PATH}/end`);

    await pressControl('Confirm and end');

    expect((await waitForRequest('endBunkerSession')).body).toEqual({});
  });

  it('is cancelled after a confirmation', async () => {
    renderApp(SESSION_PATH);
    await pressControl('Session menu');
    await pressControl('Cancel session');
    await screen.findByText('Cancel this session?');

    await pressControl('Cancel session');

    expect((await waitForRequest('cancelBunkerSession')).params.id).toBe('session-1');
  });

  it('has no edit control for a viewer', async () => {
    api.responses.getAccount = buildAccount({ role: 'viewer' });

    renderApp(SESSION_PATH);

    await screen.findByText('Delivered so far');
    expect(
      screen.queryByRole('button', { name: /End session|Session menu|Edit/ }),
    ).not.toBeOnTheScreen();
  });

  it('explains why its tank cannot be removed', async () => {
    api.failOperation('removeTank', { status: 409, code: 'tank_has_active_session' });
    renderApp('/vessels/vessel-1/tank?tankId=tank-1');
    await pressControl('Remove tank');

    await pressControl('Remove tank');

    expect(await screen.findByText(/session is already running on this tank/)).toBeOnTheScreen();
  });
});

describe('completed session', () => {
  it('clears a note field that the user emptied', async () => {
    api.responses.getBunkerSession = buildBunkerSession({ supplier: 'Selat Fuels' });
    renderApp(`${SESSION_PATH}/note`);
    await fillFields({ Supplier: '' });

    await pressControl('Save changes');

    expect((await waitForRequest('updateDeliveryNote')).body.supplier).toBeNull();
  });

  it('shares a statement named after its date and vessel', async () => {
    renderApp(SESSION_PATH);

    await pressControl('Share statement');

    await waitFor(() =>
      expect(services.fileSharing.sharePdf).toHaveBeenCalledWith(
        'Bunker statement 2025-03-02 Sea Tern',
        expect.stringContaining('Short delivery'),
      ),
    );
  });

  it('says so when the statement cannot be created', async () => {
    services.fileSharing.sharePdf.mockRejectedValue(new Error('No space left on device'));
    renderApp(SESSION_PATH);

    await pressControl('Share statement');

    expect(await screen.findByText(/Couldn’t create the statement/)).toBeOnTheScreen();
  });
});

it("names the delivery note's factor under a session's tonnes", async () => {
  updateSettings({ stockUnit: 't' });
  api.responses.getBunkerSession = buildBunkerSession({
    volume_correction_factor: 0.98,
    tonnes_per_m3: 0.93,
  });

  renderApp(SESSION_PATH);

  expect(await screen.findByText(/Tonnes at the delivery note’s 0.9300/)).toBeOnTheScreen();
});

it.each([
  ['Add tank', []],
  ['Check equipment', [buildTank({ level_m3: null })]],
])('offers an owner "%s" until a tank level exists', async (expectedLabel, tanks) => {
  api.responses.getDashboard = buildVessel({ tanks });
  api.responses.listBunkerSessions = { items: [], next_cursor: null };

  renderApp('/vessels/vessel-1?tab=bunkering');

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});
