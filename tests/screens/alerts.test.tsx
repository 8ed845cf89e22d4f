import { screen } from '@testing-library/react-native';
import { buildAlert, buildAlertPage } from '../../dev/api/fixtures/alerts';
import { buildAccount } from '../../dev/api/fixtures/account';
import { pressControl } from '../support/actions';
import { advanceTime, api, renderApp } from '../support/renderApp';

const TUG_ALERT = buildAlert({ id: 'alert-2', vessel_id: 'vessel-2', vessel_name: 'Kestrel Bay' });

function renderAlerts(alerts, path = '/alerts') {
  api.responses.listAlerts = buildAlertPage(alerts);
  renderApp(path);
}

describe('list', () => {
  it("groups alerts by day in the company's time zone", async () => {
    renderAlerts([
      buildAlert({ id: 'morning', occurred_at: '2025-03-02T09:00:00+07:00' }),
      buildAlert({ id: 'midnight', occurred_at: '2025-03-02T00:00:00+07:00' }),
      buildAlert({ id: 'evening', occurred_at: '2025-03-01T23:59:00+07:00' }),
    ]);
    await screen.findByText('Yesterday');

    const texts = screen
      .getAllByText(/Today|Yesterday|Sea Tern/)
      .map(({ props }) => props.children);

    expect(texts).toEqual([
      'Today',
      'Sea Tern · 09:00',
      'Sea Tern · 00:00',
      'Yesterday',
      'Sea Tern · 23:59',
    ]);
  });

  it('mounts only a few cards of 5,000 alerts', async () => {
    renderAlerts(Array.from({ length: 5000 }, (_, index) => buildAlert({ id: `alert-${index}` })));
    await screen.findByText('5,000 open on 1 vessel');

    await advanceTime(1000);

    expect(screen.getAllByText('Low fuel').length).toBeLessThan(25);
  });

  it('loads the next page at the end of the list', async () => {
    const firstPage = { ...buildAlertPage([buildAlert()]), next_cursor: 'page-2' };
    api.handlers.listAlerts = ({ query }, response) =>
      response.json(query.cursor === 'page-2' ? buildAlertPage([TUG_ALERT]) : firstPage);

    renderApp('/alerts');

    expect(await screen.findByText(/Kestrel Bay/)).toBeOnTheScreen();
  });

  it("shows only its own alerts on a vessel's tab", async () => {
    api.handlers.listAlerts = ({ query }, response) =>
      response.json(buildAlertPage(query.vessel_id === 'vessel-1' ? [buildAlert()] : [TUG_ALERT]));

    renderApp('/vessels/vessel-1?tab=alerts');

    expect(await screen.findByText('Sea Tern · 09:12')).toBeOnTheScreen();
  });

  it('shows the count and latest time of merged occurrences', async () => {
    renderAlerts([
      buildAlert({ occurrence_count: 14, last_occurred_at: '2025-03-02T09:30:00+07:00' }),
    ]);

    expect(await screen.findByText('14 times · latest 09:30')).toBeOnTheScreen();
  });

  it('opens the screen that explains an alert', async () => {
    const details = { engine_name: 'Main port', remaining_h: 24 };
    renderAlerts([buildAlert({ kind: 'service_due', details })]);

    await pressControl(/Service due/);

    expect(await screen.findByRole('tab', { name: 'Maintenance' })).toBeSelected();
  });

  it('shows a viewer no Acknowledge button', async () => {
    api.responses.getAccount = buildAccount({ role: 'viewer' });

    renderAlerts([buildAlert()]);

    await screen.findByText('Low fuel');
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).not.toBeOnTheScreen();
  });
});

describe('acknowledging', () => {
  it('updates the list, the counts and the badge before the server responds', async () => {
    const pendingResponse = new Promise((resolve) => {
      api.handlers.acknowledgeAlert = (_request, response) => resolve(response);
    });
    renderAlerts([TUG_ALERT, buildAlert()]);
    await screen.findByText(/Sea Tern/);

    await pressControl('Acknowledge');

    expect(await screen.findByText('1 open on 1 vessel')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Alerts, 1 open alert' })).toBeOnTheScreen();
    expect(screen.queryByText(/Sea Tern/)).not.toBeOnTheScreen();
    (await pendingResponse).json(api.responses.acknowledgeAlert);
  });

  it('does not reopen an alert that an outdated poll still lists', async () => {
    renderAlerts([buildAlert()]);
    await screen.findByText(/Sea Tern/);
    api.responses.listAlerts = buildAlertPage([buildAlert(), TUG_ALERT]);

    await pressControl('Acknowledge');

    await screen.findByText(/Kestrel Bay/);
    expect(screen.queryByText(/Sea Tern/)).not.toBeOnTheScreen();
  });

  it('rolls back with a toast when the server refuses', async () => {
    api.failOperation('acknowledgeAlert', { status: 403, code: 'forbidden' });
    renderAlerts([buildAlert()]);

    await pressControl('Acknowledge');

    await screen.findByText(/Not acknowledged. Your role doesn’t allow this/);
    expect(await screen.findByText('Low fuel')).toBeOnTheScreen();
  });

  it('does not apply the second tap of a double tap to another alert', async () => {
    renderAlerts([TUG_ALERT, buildAlert()]);
    await screen.findByText(/Sea Tern/);
    await pressControl('Acknowledge');
    await advanceTime(100);

    await pressControl('Acknowledge');

    await advanceTime(100);
    expect(screen.getByText(/Kestrel Bay/)).toBeOnTheScreen();
  });

  it('shows who acknowledged and when', async () => {
    renderAlerts([api.responses.acknowledgeAlert]);

    await pressControl('Acknowledged', 'radio');

    expect(await screen.findByText(/Acknowledged by Fleet manager.*Today 09:41/)).toBeOnTheScreen();
  });
});
