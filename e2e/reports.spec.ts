import { readFile } from 'node:fs/promises';
import { buildFlow, buildPosition } from './support/company';
import { expect, getButton, getVisibleText, test } from './support/test';

const PASSAGE_START_MS = Date.parse('2025-02-19T08:00:00Z');
const DEGREES_PER_NM = 180 / Math.PI / 3440.065;

/** Adds a vessel that sailed 24 nm in 2 hours on 19 February 2025. */
async function addVesselWithPassage(company, name, flowLph) {
  const vessel = await company.addVessel({ name });
  await vessel.postHistory(
    Array.from({ length: 13 }, (_, index) => ({
      ts: new Date(PASSAGE_START_MS + index * 600_000).toISOString(),
      readings: [
        buildFlow(vessel.engine, flowLph),
        buildPosition({ lat: 1 + index * 2 * DEGREES_PER_NM, sog_kn: 12 }),
      ],
    })),
  );
}

async function selectPassageWeek(page) {
  await getButton(page, 'Date:').click();
  await page.getByRole('textbox', { name: 'Choose a date' }).fill('2025-02-19');
  await getButton(page, 'Done').click();
}

async function exportCsv(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export CSV').click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

function parseRows(csv) {
  const [columns, ...rows] = csv
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return rows.map((cells) =>
    Object.fromEntries(columns.map((name, index) => [name, cells[index]])),
  );
}

test("a weekly report exports the chosen vessel's figures", async ({ page, company, openApp }) => {
  await addVesselWithPassage(company, 'Sea Tern', 150);
  await company.addVessel({ name: 'Kestrel Bay' });
  await openApp();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await selectPassageWeek(page);
  await getButton(page, 'Vessel:').click();
  await page.getByRole('radio', { name: 'Sea Tern' }).click();
  await getVisibleText(page, '4-week trend').waitFor();

  const [firstRow] = parseRows(await exportCsv(page));

  expect(firstRow).toMatchObject({
    vessel_name: 'Sea Tern',
    period: 'weekly',
    start: '2025-02-17',
    fuel_l: '300',
    distance_nm: '24',
    l_per_nm: '12.5',
    co2_t: '0.827',
  });
});

test('the fleet report exports every vessel and the totals', async ({ page, company, openApp }) => {
  await addVesselWithPassage(company, 'Sjötärna', 150);
  await addVesselWithPassage(company, 'Kestrel Bay', 60);
  await openApp('/reports', await company.addColleague('viewer'));
  await selectPassageWeek(page);

  expect(parseRows(await exportCsv(page))).toMatchObject([
    { vessel_name: 'Kestrel Bay', fuel_l: '120' },
    { vessel_name: 'Sjötärna', fuel_l: '300' },
    { vessel_name: 'All vessels', fuel_l: '420' },
  ]);
});

test('the date stays visible while the filters scroll away', async ({ page, company, openApp }) => {
  await addVesselWithPassage(company, 'Sea Tern', 150);
  await openApp('/reports');
  await selectPassageWeek(page);
  await getVisibleText(page, '4-week trend').waitFor();

  await getButton(page, 'How this is calculated').scrollIntoViewIfNeeded();

  await expect(getButton(page, 'Vessel:')).not.toBeInViewport();
  await expect(getButton(page, 'Date:')).toBeInViewport();
});

test.describe('on a phone with a decimal comma', () => {
  test.use({ locale: 'de-DE' });

  test('the file starts with one byte order mark and a semicolon header', async ({
    page,
    company,
    openApp,
  }) => {
    await company.addVessel();
    await openApp('/reports');

    expect(await exportCsv(page)).toMatch(/^\uFEFFvessel_id;vessel_name;/);
  });
});
