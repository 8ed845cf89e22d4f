import { captureScreen } from '../support/captureScreen';
import {
  buildFlow,
  buildHours,
  buildLevel,
  buildPosition,
  buildTemperature,
  getMinutesAgo,
} from '../support/company';
import { failRequests, stallRequests } from '../support/states';
import { fillFields, getButton, getVisibleText, test } from '../support/test';

const MINUTES_PER_DAY = 1440;
const MAINTENANCE_URL = /\/maintenance$/;

const getDaysAgo = (days) => getMinutesAgo(days * MINUTES_PER_DAY);
const selectSection = (page, name) => page.getByRole('radio', { name }).click();
const scrollToText = (page, text) =>
  getVisibleText(page, text).evaluate((element) => element.scrollIntoView());

/** Seven hours at 10 kn that end `endMinutesAgo` ago, with `readings` in every record. */
function buildPassage(endMinutesAgo, readings) {
  return Array.from({ length: 43 }, (_, index) => ({
    ts: getMinutesAgo(endMinutesAgo + index * 10),
    readings: [buildPosition({ lat: -4 - index / 36, sog_kn: 10 }), ...readings],
  }));
}

async function addServicedVessel(company) {
  const vessel = await company.addVessel({
    engines: [
      { name: 'Main port' },
      { name: 'Main starboard', hours_at_last_service: 12_100 },
      { name: 'Generator 1', hours_at_last_service: 18_360 },
      { name: 'Generator 2', hours_at_last_service: 17_900 },
      { name: 'Bow thruster and emergency fire pump set' },
    ],
  });
  const buildCounters = (values) =>
    values.map((hours, index) => buildHours(vessel.engines[index], hours));
  await vessel.postHistory([
    { ts: getDaysAgo(5), readings: buildCounters([12_400, 12_231]) },
    { ts: getDaysAgo(0), readings: buildCounters([12_482, 12_310, 18_904, 36]) },
  ]);
  for (const service of [
    { performed_at: getDaysAgo(61), running_hours: 11_510 },
    { performed_at: getDaysAgo(30), running_hours: 12_000, description: 'Changed oil and filters' },
  ]) {
    await company.sendRequest('POST', `/engines/${vessel.engine.id}/service-records`, service);
  }
  return vessel;
}

async function addNotes(company, vessel) {
  const addNote = (note) => company.sendRequest('POST', `${vessel.path}/notes`, note);
  const completedNote = await addNote({ text: 'Calibrate the level sensor of 1 Port' });
  await company.sendRequest('PATCH', `/notes/${completedNote.id}`, { done: true });
  await addNote({
    text: 'Slight weep at the transfer pump gland. Watch it at the next bunkering.',
  });
  await addNote({
    text: 'Clean the sea strainer',
    due_at: getDaysAgo(3),
    engine_id: vessel.engine.id,
  });
  await addNote({ text: 'Order fuel filters', due_at: getDaysAgo(-9) });
}

test('service', async ({ page, context, company, openApp }) => {
  const vessel = await addServicedVessel(company);
  await addNotes(company, vessel);
  await openApp(`${vessel.path}?tab=maintenance`);
  await getButton(page, 'History').waitFor();
  await captureScreen(page, 'maintenance');
  await scrollToText(page, 'Generator 1');
  await captureScreen(page, 'maintenance-partial');

  await getButton(page, 'History').click();
  await captureScreen(page, 'maintenance-history');
  await getButton(page, 'Done').click();
  await getButton(page, 'How this is calculated').first().click();
  await captureScreen(page, 'maintenance-method');
  await getButton(page, 'Done').click();

  await context.setOffline(true);
  await captureScreen(page, 'maintenance-offline');
  await context.setOffline(false);

  await getButton(page, 'Record service').first().click();
  await captureScreen(page, 'service-form');
  await fillFields(page, { 'Running hours (optional)': '124820' });
  await getButton(page, 'Save service').click();
  await captureScreen(page, 'service-form-refused');

  await openApp(`${vessel.path}?tab=maintenance`, await company.addColleague('viewer'));
  await getButton(page, 'History').waitFor();
  await captureScreen(page, 'maintenance-viewer');
  await selectSection(page, 'Notes');
  await captureScreen(page, 'notes-viewer');
});

test('anomalies', async ({ page, company, openApp }) => {
  const vessel = await company.addVessel({ tanks: [{ capacity_m3: 120 }] });
  const { tank, engine } = vessel;
  await vessel.postHistory([
    ...buildPassage(30 * MINUTES_PER_DAY, [buildFlow(engine, 200)]),
    ...[1502, 1501, 1500, 902, 901, 900].map((minutes) => ({
      ts: getMinutesAgo(minutes),
      readings: [buildFlow(engine, 452), buildTemperature(engine, 98.5)],
    })),
    { ts: getMinutesAgo(610), readings: [buildLevel(tank, 86.4), buildHours(engine, 12_482)] },
    { ts: getMinutesAgo(600), readings: [buildLevel(tank, 0), buildHours(engine, 12_470)] },
    ...buildPassage(0, [
      buildFlow(engine, 226),
      buildLevel(tank, 86),
      buildTemperature(engine, 84),
    ]),
  ]);
  await openApp(`${vessel.path}?tab=maintenance`);
  await getButton(page, 'anomalies to check').waitFor();
  await captureScreen(page, 'maintenance-stale');

  await getButton(page, 'anomalies to check').click();
  await captureScreen(page, 'anomalies');
  await scrollToText(page, 'Level fell to zero');
  await captureScreen(page, 'anomalies-sensors');
});

test('notes', async ({ page, company, openApp }) => {
  const vessel = await company.addVessel({ engines: [{}, { name: 'Main starboard' }] });
  await addNotes(company, vessel);
  await openApp(`${vessel.path}?tab=maintenance`);
  await selectSection(page, 'Notes');
  await captureScreen(page, 'notes');

  await getButton(page, 'Clean the sea strainer').click();
  await captureScreen(page, 'note-form');
  await getButton(page, 'Delete note').click();
  await captureScreen(page, 'note-delete');
  await getButton(page, 'Cancel').click();

  await stallRequests(page, /\/notes\//);
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'note-form-saving');
});

test('maintenance without data', async ({ page, company, openApp }) => {
  const path = `${(await company.addVessel({ engines: [] })).path}?tab=maintenance`;
  await openApp(path);
  await getVisibleText(page, 'No engines yet').waitFor();
  await captureScreen(page, 'maintenance-empty');
  await selectSection(page, 'Anomalies');
  await captureScreen(page, 'anomalies-empty');
  await selectSection(page, 'Notes');
  await captureScreen(page, 'notes-empty');

  await failRequests(page, MAINTENANCE_URL);
  await openApp(path);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'maintenance-error');

  await stallRequests(page, MAINTENANCE_URL);
  await openApp(path);
  await getVisibleText(page, 'Anomalies').waitFor();
  await captureScreen(page, 'maintenance-loading');
});
