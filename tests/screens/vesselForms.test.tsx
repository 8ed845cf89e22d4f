import { screen } from '@testing-library/react-native';
import { FIXTURE_TIME } from '../../dev/api/fixtures/time';
import { buildDevice } from '../../dev/api/fixtures/vessels';
import { fillFields, pressControl, waitForRequest } from '../support/actions';
import { api, renderApp } from '../support/renderApp';

describe('vessel form', () => {
  async function fillNewVessel(textsByLabel = {}) {
    renderApp();
    await pressControl('Add vessel');
    await fillFields({ 'Vessel name': 'Kestrel Bay', 'Vessel type': 'Tug', ...textsByLabel });
  }

  it('warns about a wrong IMO check digit and still saves', async () => {
    await fillNewVessel({ 'IMO number (optional)': 'IMO 907 4720' });
    await screen.findByText(/check digit doesn’t match/);

    await pressControl('Save vessel');

    expect((await waitForRequest('createVessel')).body.imo).toBe('9074720');
  });

  it("takes the chosen fuel's default density", async () => {
    await fillNewVessel();

    await pressControl('VLSFO', 'radio');

    expect(screen.getByLabelText('Fuel density')).toHaveDisplayValue('944');
  });

  it('asks before discarding typed input', async () => {
    await fillNewVessel();

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the input when the server refuses', async () => {
    api.failOperation('createVessel', { status: 403, code: 'forbidden' });
    await fillNewVessel();

    await pressControl('Save vessel');

    await screen.findAllByText(/Your role doesn’t allow this/);
    expect(screen.getByLabelText('Vessel name')).toHaveDisplayValue('Kestrel Bay');
  });

  it('does not delete before the confirmation', async () => {
    renderApp('/vessels/vessel-1/edit');

    await pressControl('Delete vessel');

    await screen.findByText('Delete Sea Tern?');
    expect(api.listRequests('deleteVessel')).toEqual([]);
  });
});

describe('equipment', () => {
  it('reads a capacity with a decimal comma', async () => {
    renderApp('/vessels/vessel-1/tank');
    await fillFields({ 'Tank name': 'Service', Capacity: '99,5' });

    await pressControl('Save tank');

    expect((await waitForRequest('createTank')).body).toEqual({
      name: 'Service',
      capacity_m3: 99.5,
      low_pct: 20,
    });
  });

  it("states the server's range for a value outside it", async () => {
    renderApp('/vessels/vessel-1/tank?tankId=tank-1');
    await fillFields({ 'Low level': '120' });

    await pressControl('Save changes');

    expect(await screen.findByText('Enter a value from 0 to 90.')).toBeOnTheScreen();
  });

  it('sends empty hours at last service as null', async () => {
    renderApp('/vessels/vessel-1/engine');
    await fillFields({ 'Engine name': 'Main', 'Rated power': '1,650', 'Maximum fuel flow': '400' });

    await pressControl('Save engine');

    expect((await waitForRequest('createEngine')).body.hours_at_last_service).toBeNull();
  });

  it("describes a device's last error", async () => {
    const lastError = {
      code: 'level_out_of_range',
      equipment_name: '1 Port',
      detail: 'readings[0].value',
      occurred_at: FIXTURE_TIME,
    };
    api.responses.getEquipment = {
      tanks: [],
      engines: [],
      devices: [buildDevice({ last_error: lastError })],
    };

    renderApp('/vessels/vessel-1/equipment');

    expect(await screen.findByText(/1 Port reported a level it can’t hold/)).toBeOnTheScreen();
  });
});
