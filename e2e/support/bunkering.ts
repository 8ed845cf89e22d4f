import { readFile } from 'node:fs/promises';
import { buildLevel, getMinutesAgo } from './company';
import { getButton } from './test';

export function postLevels(vessel, levels, ts = getMinutesAgo(0)) {
  return vessel.postRecord(
    levels.map((level, index) => buildLevel(vessel.tanks[index], level)),
    ts,
  );
}

/** Declares 100 m³ into all of the vessel's tanks unless `fields` says otherwise. */
async function createSession(company, vessel, route, fields) {
  const session = await company.sendRequest('POST', vessel.path + route, {
    tank_ids: vessel.tanks.map((tank) => tank.id),
    declared_m3: fields.declared_t ? undefined : 100,
    port: 'Tanjung Priok',
    ...fields,
  });
  return { ...session, path: `/bunker-sessions/${session.id}` };
}

export function startSession(company, vessel, fields = {}) {
  return createSession(company, vessel, '/bunker-sessions', fields);
}

export function recordPastSession(company, vessel, fields) {
  return createSession(company, vessel, '/bunker-sessions/past', fields);
}

/** Sets the past bunkering form's `Start` or `End` to `timestamp` in the company's time zone. */
export async function pickDateAndTime(page, boundary, timestamp) {
  const [date, time] = new Date(timestamp)
    .toLocaleString('sv', { timeZone: 'Asia/Jakarta' })
    .split(' ');
  for (const [mode, value] of Object.entries({ date, time: time.slice(0, 5) })) {
    await getButton(page, `${boundary} ${mode}`).click();
    await page.locator(`input[type=${mode}]`).fill(value);
    await getButton(page, 'Done').click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
}

/** Shares the open session's statement and returns a new page that shows it. */
export async function openStatement(page) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share statement').click();
  const download = await downloadPromise;

  const statementPage = await page.context().newPage();
  await statementPage.setContent(await readFile(await download.path(), 'utf8'));
  return statementPage;
}

/** A completed session of 12 tanks, with every text at its maximum length and five warnings. */
export async function createLongestSession(company) {
  const tankCount = 12;
  const longText = 'DOUBLE BOTTOM FUEL OIL STORAGE FRAMES 40 TO 52 '.repeat(3).slice(0, 100);
  await company.sendRequest('PATCH', '/me', { name: longText });
  const vessel = await company.addVessel({
    name: longText,
    imo: '9074729',
    tanks: Array(tankCount).fill({ name: longText, capacity_m3: 3000 }),
  });
  // The last tank stops reporting, so its levels are stale.
  const createLevels = (level) => Array(tankCount - 1).fill(level);
  await postLevels(vessel, Array(tankCount).fill(1000.123), getMinutesAgo(40));
  await postLevels(vessel, createLevels(1000.123));

  const session = await startSession(company, vessel, {
    declared_t: 18_785.125,
    density_15c_kg_m3: 990.3,
    fuel_temp_c: 34,
    sulphur_pct: 0.62,
    port: longText,
    supplier: longText,
    note_number: longText,
    sample_seal_number: longText,
  });
  await postLevels(vessel, createLevels(2600));
  await postLevels(vessel, createLevels(2590.456));
  await company.sendRequest('POST', `${session.path}/end`, {});
  await company.sendRequest('PATCH', session.path, { declared_t: 18_785.25 });
  return session;
}
