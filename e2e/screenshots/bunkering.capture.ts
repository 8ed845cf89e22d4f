import {
  createLongestSession,
  openStatement,
  pickDateAndTime,
  postLevels,
  recordPastSession,
  startSession,
} from '../support/bunkering';
import { captureScreen } from '../support/captureScreen';
import { buildLevel, getMinutesAgo } from '../support/company';
import { failRequests, stallRequests } from '../support/states';
import { fillFields, getButton, getVisibleText, test } from '../support/test';

const NOTE_IN_TONNES = {
  declared_t: 157.85,
  density_15c_kg_m3: 990.3,
  fuel_temp_c: 34,
  port: 'Singapore',
  supplier: 'Selat Fuels',
  note_number: 'BDN-204871',
  sulphur_pct: 0.53,
  sample_seal_number: 'S-778120',
};

/** Posts a level per minute for 80 minutes, rising from 50 m³ by `rates` with a drop halfway. */
function postDelivery(vessel, startMinutesAgo, rates) {
  const history = Array.from({ length: 81 }, (_, minute) => {
    const pumpedMinutes = minute - 1.6 * Math.min(5, Math.max(0, minute - 35));
    return {
      ts: getMinutesAgo(startMinutesAgo - minute),
      readings: rates.map((rate, index) =>
        buildLevel(vessel.tanks[index], Number((50 + rate * pumpedMinutes).toFixed(1))),
      ),
    };
  });
  return vessel.postHistory(history);
}

async function recordDelivery(company, vessel, { daysAgo, rates, ...fields }) {
  const startMinutesAgo = daysAgo * 1440;
  await postDelivery(vessel, startMinutesAgo, rates);
  return recordPastSession(company, vessel, {
    tank_ids: rates.map((_rate, index) => vessel.tanks[index].id),
    started_at: getMinutesAgo(startMinutesAgo),
    ended_at: getMinutesAgo(startMinutesAgo - 80),
    ...fields,
  });
}

async function createStaleSession(company) {
  const vessel = await company.addVessel({
    imo: '9074729',
    tanks: [{ capacity_m3: 250 }, { name: '1 Stbd' }, { name: 'Service' }],
  });
  await postLevels(vessel, [50, 140], getMinutesAgo(83));
  const session = await startSession(company, vessel, { tank_ids: [vessel.tank.id] });
  return { vessel, session };
}

async function captureWithText(page, text, name) {
  await getVisibleText(page, text).scrollIntoViewIfNeeded();
  await captureScreen(page, `bunkering-${name}`);
}

async function printStatement(page, name) {
  const statementPage = await openStatement(page);
  await statementPage.pdf({ path: `screenshots/bunkering-${name}.pdf`, preferCSSPageSize: true });
  await statementPage.close();
}

test('live view', async ({ page, context, company, openApp }) => {
  const vessel = await company.addVessel({ tanks: [{ capacity_m3: 100 }] });
  await postLevels(vessel, [50], getMinutesAgo(9.5));
  const session = await startSession(company, vessel, { declared_m3: 20 });
  const levels = [50, 52, 54, 56, 55.2, 57.2, 59.2, 61.2, 63.2, 65.2];
  await vessel.postHistory(
    levels.map((level, minute) => ({
      ts: getMinutesAgo(9 - minute),
      readings: [buildLevel(vessel.tank, level)],
    })),
  );
  await openApp(session.path);
  await captureWithText(page, 'Delivered so far', 'live');
  await captureWithText(page, 'Edit delivery note', 'live-bottom');
  await getButton(page, 'End session').click();
  await captureWithText(page, 'Short delivery', 'end');
  await getButton(page, 'Keep measuring').click();

  await postLevels(vessel, [91.4]);
  await captureWithText(page, 'over 90% full', 'live-nearly-full');
  await context.setOffline(true);
  await captureWithText(page, 'Offline, last updated', 'live-offline');
});

test('stale session and cancellation', async ({ page, company, openApp }) => {
  const { session } = await createStaleSession(company);
  await openApp(session.path);
  await captureWithText(page, 'Not updating', 'live-stale');
  await getButton(page, 'Session menu').click();
  await captureScreen(page, 'bunkering-menu');
  await getButton(page, 'Cancel session').click();
  await captureScreen(page, 'bunkering-cancel');
  await getButton(page, 'Cancel session').click();
  await captureWithText(page, /^Cancelled$/, 'cancelled');
  await openApp(`${session.path}/end`);
  await captureWithText(page, 'No longer running', 'end-finished');
});

test('start form', async ({ page, company, openApp }) => {
  const { vessel } = await createStaleSession(company);
  await postLevels(vessel, [122.4]);
  await openApp(`${vessel.path}/start-bunkering`);
  await getButton(page, 'Start session').click();
  await captureWithText(page, 'Choose at least one tank', 'start-errors');

  await page.getByRole('checkbox', { name: '1 Port' }).click();
  await page.getByRole('radio', { name: 'Tanjung Priok' }).click();
  await fillFields(page, { 'Declared volume': '140' });
  await captureWithText(page, 'It won’t fit', 'start-overfill');

  await page.getByRole('checkbox', { name: '1 Stbd' }).click();
  await page.getByRole('radio', { name: 'Tonnes' }).click();
  await fillFields(page, {
    'Declared tonnes': '157.85',
    'Density at 15 °C': '990.3',
    'Fuel temperature': '34',
  });
  await captureWithText(page, 'It fits', 'start-tonnes');
  await getButton(page, 'Add delivery note details').click();
  await getButton(page, 'Start session').click();
  await captureWithText(page, 'already running', 'start-refused');
});

test('past bunkering form', async ({ page, company, openApp }) => {
  const vessel = await company.addVessel();
  await postLevels(vessel, [50]);
  await openApp(`${vessel.path}?tab=bunkering`);
  await captureWithText(page, 'No bunkering yet', 'empty');
  await getButton(page, 'Record a past bunkering').click();
  await fillFields(page, { Port: 'Merak', 'Declared volume': '100' });
  await pickDateAndTime(page, 'Start', getMinutesAgo(120));
  await pickDateAndTime(page, 'End', getMinutesAgo(60));
  await getButton(page, 'Record bunkering').click();
  await captureWithText(page, 'has no reading', 'past-refused');
  await stallRequests(page, '**/past');
  await getButton(page, 'Record bunkering').click();
  await captureWithText(page, 'Record bunkering', 'past-saving');
});

test('list and result', async ({ page, company, openApp }) => {
  const { vessel } = await createStaleSession(company);
  await postLevels(vessel, [122.4, 140]);
  const session = await recordDelivery(company, vessel, {
    daysAgo: 9,
    rates: [1.2, 1.01],
    ...NOTE_IN_TONNES,
  });
  await recordDelivery(company, vessel, {
    daysAgo: 21,
    rates: [1.109],
    declared_m3: 80,
    port: 'Merak',
  });
  await recordDelivery(company, vessel, {
    daysAgo: 40,
    rates: [0.85],
    declared_m3: 60,
    port: 'Balikpapan',
  });
  await openApp(`${vessel.path}?tab=bunkering`);
  await captureWithText(page, 'Earlier sessions', 'list');
  await getButton(page, 'Merak').click();
  await captureWithText(page, 'less than declared', 'result-within-tolerance');
  await getButton(page, 'Back').click();

  await getButton(page, 'Singapore').click();
  await captureWithText(page, 'less than declared', 'result-short');
  await printStatement(page, 'statement');
  await getButton(page, 'Level dropped').click();
  await captureScreen(page, 'bunkering-drops');
  await getButton(page, 'Done').click();
  await captureWithText(page, 'Edit delivery note', 'result-bottom');
  await getButton(page, 'Edit delivery note').click();
  await fillFields(page, { 'Declared tonnes': '154.2' });
  await captureWithText(page, 'That is', 'note');
  await getButton(page, 'Save changes').click();
  await getVisibleText(page, 'Over-delivery').waitFor();

  const viewer = await company.addColleague('viewer');
  await openApp(session.path, viewer);
  await captureWithText(page, 'Over-delivery', 'result-revised-viewer');
  await openApp(`${vessel.path}?tab=bunkering`, viewer);
  await captureWithText(page, 'Balikpapan', 'list-viewer');
});

test('longest session', async ({ page, company, openApp }) => {
  const session = await createLongestSession(company, { tankCount: 12, tankNameLength: 100 });
  await openApp(session.path);
  await captureWithText(page, 'Short delivery', 'result-longest');
  await printStatement(page, 'statement-longest');
});

test('loading, error and deleted states', async ({ page, openApp }) => {
  const path = '/bunker-sessions/00000000-0000-4000-8000-000000000000';
  await openApp(path);
  await captureWithText(page, 'no longer exists', 'deleted');
  await stallRequests(page, '**/bunker-sessions/*');
  await openApp(path);
  await captureWithText(page, 'Bunkering', 'loading');
  await failRequests(page, '**/bunker-sessions/*');
  await openApp(path);
  await captureWithText(page, 'Retry', 'error');
});
