import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { countQueries, createFleet, getSummary, postHistory } from '../support/consumption.js';
import { createVessel } from '../support/vessels.js';

const TWO_HOURS = { from: '2025-03-02T08:00Z', to: '2025-03-02T10:00Z' };

async function getFleetReport({ client }) {
  return (await client.get('/fleet/report').query({ period: 'daily' }).expect(200)).body;
}

/** Creates two vessels that sailed today and one that never reported. */
async function createMixedFleet() {
  const owner = await createOwner();
  const tug = await createVessel({ owner, name: 'Kestrel Bay', fuel_type: 'MGO' });
  const tanker = await createVessel({ owner, name: 'Java Pioneer', fuel_type: 'VLSFO' });
  await createVessel({ owner, name: 'Sunda Star' });
  await postHistory(tug, { ...TWO_HOURS, flowLph: 100, speedKn: 10 });
  await postHistory(tanker, { ...TWO_HOURS, flowLph: 400, speedKn: 15 });
  return { owner, tanker };
}

describe('fleet report', () => {
  it('lists every vessel by name', async () => {
    const { owner } = await createMixedFleet();

    expect((await getFleetReport(owner)).items).toMatchObject([
      { name: 'Java Pioneer', summary: { fuel_l: 800 } },
      { name: 'Kestrel Bay', summary: { fuel_l: 200 } },
      { name: 'Sunda Star', summary: { fuel_l: null } },
    ]);
  });

  it("agrees with a vessel's own report", async () => {
    const { owner, tanker } = await createMixedFleet();

    const { items } = await getFleetReport(owner);

    expect(items[0].summary).toEqual(await getSummary(tanker, 'daily'));
  });

  it("totals tonnes and CO₂ with each vessel's own fuel", async () => {
    const { owner } = await createMixedFleet();

    const { totals } = await getFleetReport(owner);

    expect(totals).toMatchObject({ fuel_l: 1000, fuel_t: 0.927, co2_t: 2.903 });
  });

  it("divides total fuel by total distance instead of averaging the vessels' ratios", async () => {
    const { owner } = await createMixedFleet();

    expect((await getFleetReport(owner)).totals.l_per_nm).toBe(20);
  });

  it('leaves a vessel without positions out of the total litres per mile', async () => {
    const { owner } = await createMixedFleet();

    await postHistory(await createVessel({ owner }), { ...TWO_HOURS, flowLph: 300 });

    expect((await getFleetReport(owner)).totals.l_per_nm).toBe(20);
  });

  it("counts a moored vessel's fuel in the total litres per mile", async () => {
    const { owner } = await createMixedFleet();

    await postHistory(await createVessel({ owner }), { ...TWO_HOURS, flowLph: 25, speedKn: 0 });

    expect((await getFleetReport(owner)).totals.l_per_nm).toBe(21);
  });

  it("omits another company's vessels", async () => {
    await createMixedFleet();

    expect(await getFleetReport(await createOwner())).toMatchObject({
      items: [],
      totals: { fuel_l: null },
    });
  });

  it('takes as many queries for 10 vessels with new readings as for 1', async () => {
    const countReportQueries = async (vesselCount) => {
      const { owner } = await createFleet(vesselCount, { ...TWO_HOURS, flowLph: 100, speedKn: 10 });
      return countQueries(() => getFleetReport(owner));
    };

    expect(await countReportQueries(10)).toBe(await countReportQueries(1));
  });

  it('is exported with one row per vessel and one for the totals', async () => {
    const { owner } = await createMixedFleet();

    const { text } = await owner.client.get('/fleet/report.csv?period=monthly').expect(200);

    expect(parse(text, { bom: true, columns: true })).toMatchObject([
      { vessel_name: 'Java Pioneer', fuel_l: '800' },
      { vessel_name: 'Kestrel Bay', fuel_l: '200' },
      { vessel_name: 'Sunda Star', fuel_l: '' },
      { vessel_name: 'All vessels', fuel_l: '1000', vessel_id: '' },
    ]);
  });
});
