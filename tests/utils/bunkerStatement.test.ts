import { buildStatementHtml } from '@/components/bunkering/statement/statementHtml';
import { i18n } from '@/i18n';
import { createQuantityFormatter } from '@/utils/format/quantityFormat';
import { createTimeFormatter } from '@/utils/time/timeFormat';
import { buildBunkerSession, buildBunkerTank } from '../../dev/api/fixtures/bunkering';
import { FIXTURE_TIME } from '../../dev/api/fixtures/time';

const t = i18n.getFixedT('en');

function buildHtml(overrides, timeZone = 'Asia/Jakarta') {
  const formatter = {
    ...createQuantityFormatter('en-US', 'm3', t),
    ...createTimeFormatter('en-GB', timeZone, t),
  };
  return buildStatementHtml({
    session: buildBunkerSession(overrides),
    fetchedAtMs: Date.parse(FIXTURE_TIME),
    formatter,
    t,
  });
}

function extractText(markup) {
  return markup.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

describe('user text', () => {
  const USER_TEXT = '<i>A & "B"</i>';
  const drop = { tank_name: USER_TEXT, drop_m3: 1, ts: FIXTURE_TIME };

  it.each([
    ['vessel_name', USER_TEXT],
    ['port', USER_TEXT],
    ['supplier', USER_TEXT],
    ['note_number', USER_TEXT],
    ['sample_seal_number', USER_TEXT],
    ['ended_by_name', USER_TEXT],
    ['tanks', [buildBunkerTank({ name: USER_TEXT, is_level_stale: true })]],
    ['warning_summary', { drop_count: 1, largest_drop: drop }],
  ])('is escaped in %s', (field, value) => {
    const markup = buildHtml({ [field]: value });

    expect(markup).toContain('&lt;i&gt;A &amp; &quot;B&quot;&lt;/i&gt;');
    expect(markup).not.toContain('<i>');
  });
});

it.each([
  ['Asia/Jakarta', 'Started 2 Mar 2025, 08:15 UTC+07:00'],
  ['America/St_Johns', 'Started 1 Mar 2025, 21:45 UTC−03:30'],
])('gives a time in %s its date, year and offset', (timeZone, expected) => {
  expect(extractText(buildHtml({}, timeZone))).toContain(expected);
});

it('states the result in volume and tonnes', () => {
  expect(extractText(buildHtml({}))).toContain(
    '99.000 m³ 100.000 m³ −1.000 m³ 85.140 t 86.000 t −0.860 t',
  );
});

it("shows the note's figures as entered", () => {
  expect(extractText(buildHtml({ sulphur_pct: 0.0015 }))).toContain('Sulphur 0.0015%');
});

it.each([
  [null, 'estimate from the vessel’s fuel density, 0.86 t per m³'],
  [0.98700041, 'volume correction factor 0.9870004'],
])('names the conversion for a volume_correction_factor of %s', (factor, expected) => {
  expect(extractText(buildHtml({ volume_correction_factor: factor }))).toContain(expected);
});
