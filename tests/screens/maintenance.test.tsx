import { act, screen } from '@testing-library/react-native';
import { buildAccount } from '../../dev/api/fixtures/account';
import { buildNote } from '../../dev/api/fixtures/maintenance';
import { fillFields, pressControl, waitForRequest } from '../support/actions';
import { advanceTime, api, renderApp, services } from '../support/renderApp';

const MAINTENANCE_PATH = '/vessels/vessel-1?tab=maintenance';
const SERVICE_FORM_PATH = '/vessels/vessel-1/service?engineId=engine-1';

async function selectDate(label, date) {
  await pressControl(label);
  const [pickerProps] = services.DatePicker.mock.lastCall;
  await act(async () => pickerProps.onSelect(date));
}

function serveOpenNote(note) {
  api.handlers.listNotes = ({ query }, response) =>
    response.json({ items: query.done === 'false' ? [note] : [], next_cursor: null });
}

async function renderNoteList() {
  serveOpenNote(buildNote());
  renderApp(MAINTENANCE_PATH);
  await pressControl('Notes', 'radio');
}

describe('service', () => {
  it("sends a backdated service at the end of that day in the company's time zone", async () => {
    renderApp(SERVICE_FORM_PATH);
    await selectDate('Service date', '2025-02-27');

    await pressControl('Save service');

    expect((await waitForRequest('recordService')).body).toEqual({
      performed_at: '2025-02-27T16:59:00.000Z',
    });
  });

  it('explains hours that the counter cannot have reached', async () => {
    api.failOperation('recordService', {
      status: 422,
      code: 'running_hours_above_counter',
      errors: [{ path: 'running_hours', message: '124820 exceeds the hour counter' }],
    });
    renderApp(SERVICE_FORM_PATH);
    await fillFields({ 'Running hours (optional)': '124820' });

    await pressControl('Save service');

    expect(await screen.findByText(/more than the engine’s hour counter/)).toBeOnTheScreen();
  });

  it('cannot be recorded by a viewer', async () => {
    api.responses.getAccount = buildAccount({ role: 'viewer' });

    renderApp(MAINTENANCE_PATH);

    await screen.findByText('History');
    expect(screen.queryByText('Record service')).not.toBeOnTheScreen();
  });
});

describe('notes', () => {
  it('rolls a completion back when the server refuses', async () => {
    api.failOperation('updateNote', { status: 403, code: 'forbidden' });
    await renderNoteList();

    await pressControl('Check the injectors', 'checkbox');

    await screen.findByText(/Your role doesn’t allow this/);
    expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  });

  it('edits the listed text, not the copy cached by an earlier edit', async () => {
    await renderNoteList();
    await pressControl(/Check the injectors/);
    await pressControl('Back');
    serveOpenNote(buildNote({ text: 'Replace the injectors' }));
    await advanceTime(15_000);

    await pressControl(/Replace the injectors/);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Replace the injectors');
  });

  it('keeps the link to a removed engine', async () => {
    api.responses.getNote = buildNote({ engine_id: 'engine-9', engine_name: 'Old generator' });

    renderApp('/vessels/vessel-1/note?noteId=note-1');

    expect(await screen.findByRole('radio', { name: 'Old generator' })).toBeChecked();
  });

  it('sends a cleared engine and due date as null', async () => {
    api.responses.getNote = buildNote({ engine_id: 'engine-1', due_at: '2025-03-10T05:00:00Z' });
    renderApp('/vessels/vessel-1/note?noteId=note-1');
    await pressControl('Whole vessel', 'radio');
    await pressControl('Clear');

    await pressControl('Save changes');

    expect((await waitForRequest('updateNote')).body).toMatchObject({
      engine_id: null,
      due_at: null,
    });
  });

  it('gives a viewer no control', async () => {
    api.responses.getAccount = buildAccount({ role: 'viewer' });

    await renderNoteList();

    await screen.findByText('Check the injectors');
    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add note|injectors/ })).not.toBeOnTheScreen();
  });
});

it('opens the section that the route names', async () => {
  renderApp('/vessels/vessel-1?tab=maintenance&section=anomalies');

  expect(await screen.findByText('No anomalies in the last 7 days')).toBeOnTheScreen();
});
