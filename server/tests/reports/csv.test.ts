import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { postHistory } from '../support/consumption.js';
import { createVessel } from '../support/vessels.js';

const PASSAGE = { from: '2025-02-19T08:00Z', to: '2025-02-19T10:00Z', flowLph: 125, speedKn: 10 };

function exportWeek(vessel, query = {}) {
  return vessel.client
    .get(`${vessel.path}/report.csv`)
    .query({ period: 'weekly', date: '2025-02-19', ...query })
    .expect(200);
}

async function getExportedRows(vessel) {
  return parse((await exportWeek(vessel)).text, { bom: true, columns: true });
}

describe('report CSV', () => {
  it('has the figures of the selected week in its first row', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, PASSAGE);

    const [firstRow] = await getExportedRows(vessel);

    expect(firstRow).toMatchObject({
      vessel_id: vessel.id,
      period: 'weekly',
      start: '2025-02-17',
      fuel_l: '250',
      distance_nm: '20',
      l_per_nm: '12.5',
      avg_sog: '10',
      running_h: '2',
      co2_t: '0.689',
      coverage_pct: '1.19',
      is_in_progress: 'false',
    });
  });

  it('continues with the earlier periods of the trend, newest first', async () => {
    const rows = await getExportedRows(await createVessel());

    expect([rows.length, rows[1].start, rows[7].start]).toEqual([8, '2025-02-10', '2024-12-30']);
  });

  it('has an empty cell, not 0, where there is no data', async () => {
    const [firstRow] = await getExportedRows(await createVessel());

    expect(firstRow).toMatchObject({ fuel_l: '', distance_nm: '', l_per_nm: '', co2_t: '' });
  });

  it('is UTF-8 with a byte order mark and CRLF line ends', async () => {
    const response = await exportWeek(await createVessel());

    expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(response.text).toMatch(/^\uFEFF([^\r\n]+\r\n){9}$/);
  });

  it('has decimal commas when the delimiter is a semicolon', async () => {
    const vessel = await createVessel({ name: 'St. Olaf' });
    await postHistory(vessel, PASSAGE);

    const { text } = await exportWeek(vessel, { delimiter: 'semicolon' });

    expect(text).toContain(';St. Olaf;weekly;2025-02-17;2025-02-23;250;20;12,5;10;2;0,689;');
  });

  it('quotes a name with quotes and a comma', async () => {
    const { text } = await exportWeek(await createVessel({ name: 'Sjö "Tärna", II' }));

    expect(text).toContain(',"Sjö ""Tärna"", II",');
  });

  it.each(['=1+1', '+1', '-1', '@A1'])('escapes the name %s as a formula', async (name) => {
    const [firstRow] = await getExportedRows(await createVessel({ name }));

    expect(firstRow.vessel_name).toBe(`'${name}`);
  });

  it("is named after the vessel, without the name's punctuation", async () => {
    const response = await exportWeek(await createVessel({ name: 'M/V "Sea Tern"' }));

    expect(response.headers['content-disposition']).toMatch(
      /^attachment; filename="?m-v-sea-tern-weekly-2025-02-17\.csv"?$/,
    );
  });

  it('can be exported for a name outside Latin-1', async () => {
    const [firstRow] = await getExportedRows(await createVessel({ name: '海燕 🚢' }));

    expect(firstRow.vessel_name).toBe('海燕 🚢');
  });
});
