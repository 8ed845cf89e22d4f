import { act, screen } from '@testing-library/react-native';
import { useSettingsStore } from '@/store/settingsStore';
import { buildAccount } from '../../dev/api/fixtures/account';
import { buildFuelLoss } from '../../dev/api/fixtures/accounting';
import { fillFields, pressControl, waitForRequest } from '../support/actions';
import { api, renderApp, services } from '../support/renderApp';

const FORM_PATH = '/vessels/vessel-1/transfer';

async function pickValues(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await pressControl(label);
    const [pickerProps] = services.DatePicker.mock.lastCall;
    await act(async () => pickerProps.onSelect(value));
    await act(async () => pickerProps.onClose());
  }
}

async function saveTransfer(quantity) {
  await fillFields({ 'Given to': 'Platform B', Quantity: quantity });
  await pressControl('Save transfer');
}

it("sends the times in the company's zone, ending on the start date by default", async () => {
  renderApp(FORM_PATH);
  await pickValues({ 'Start date': '2025-02-27', 'Start time': '09:00', 'End time': '10:30' });

  await saveTransfer('24,6');

  expect((await waitForRequest('recordTransfer')).body).toEqual({
    recipient: 'Platform B',
    volume_m3: 24.6,
    started_at: '2025-02-27T02:00:00.000Z',
    ended_at: '2025-02-27T03:30:00.000Z',
  });
});

it('starts with the times of a loss that crosses midnight', async () => {
  const times = { started_at: '2025-02-27T16:22:00.000Z', ended_at: '2025-02-27T18:07:00.000Z' };
  api.responses.getFuelLoss = buildFuelLoss(times);
  renderApp(`${FORM_PATH}?lossId=loss-1`);

  await saveTransfer('5');

  expect((await waitForRequest('recordTransfer')).body).toMatchObject(times);
});

it("converts tonnes with the vessel's density", async () => {
  useSettingsStore.setState({ stockUnit: 't' });
  renderApp(`${FORM_PATH}?lossId=loss-1`);

  await saveTransfer('43');

  expect((await waitForRequest('recordTransfer')).body.volume_m3).toBe(50);
});

it('asks for both times', async () => {
  renderApp(FORM_PATH);

  await saveTransfer('5');

  expect(await screen.findAllByText('Choose a time.')).toHaveLength(2);
});

it('shows a viewer the list without controls', async () => {
  api.responses.getAccount = buildAccount({ role: 'viewer' });

  renderApp('/vessels/vessel-1/transfers');

  expect(await screen.findByText('Yesterday 09:00 – 10:30')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /transfer/ })).not.toBeOnTheScreen();
});
