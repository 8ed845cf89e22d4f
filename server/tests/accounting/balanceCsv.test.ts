import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { createTug, getPumpedM3, postTimeline } from '../support/accounting.js';

async function exportSurplus(delimiter) {
  const vessel = await createTug();
  await postTimeline(vessel, {
    getLevels: (hour) => [80 - hour / 10 + getPumpedM3(hour, 7.5, 2, 3)],
  });
  const query = { period: 'daily', date: '2025-02-19', delimiter };
  return (await vessel.client.get(`${vessel.path}/report.csv`).query(query).expect(200)).text;
}

describe('stock balance in the CSV', () => {
  it("is in each period's row", async () => {
    const [, previousDay] = parse(await exportSurplus('comma'), { bom: true, columns: true });

    expect(previousDay).toMatchObject({
      opening_m3: '80',
      received_m3: '0',
      consumed_m3: '2.4',
      transferred_m3: '0',
      closing_m3: '85.1',
      unexplained_m3: '-7.5',
      balance_status: 'surplus',
      balance_reason: '',
    });
  });

  it('has an empty cell and a reason where data is missing', async () => {
    const [selectedDay] = parse(await exportSurplus('comma'), { bom: true, columns: true });

    expect(selectedDay).toMatchObject({
      unexplained_m3: '',
      balance_reason: 'missing_closing_level',
    });
  });

  it('does not escape a negative number with a decimal comma as a formula', async () => {
    expect(await exportSurplus('semicolon')).toContain(';85,1;-7,5;');
  });
});
