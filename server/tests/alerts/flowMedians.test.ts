import { expect, it } from 'vitest';
import { refreshFlowMedians } from '../../src/alerts/flowMedians.js';
import { postFlowsAtSpeed } from '../support/alerts.js';
import { clock, db } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const repeatFlow = (count, flowLph) => Array(count).fill(flowLph);

async function refreshAndGetMedians(vessel) {
  await refreshFlowMedians(db, clock.getTime());
  const engine = await db
    .selectFrom('engines')
    .select('flow_medians')
    .where('id', '=', vessel.engine.id)
    .executeTakeFirstOrThrow();
  return engine.flow_medians;
}

it('calculates one median per 2 kn band', async () => {
  const vessel = await createVessel();
  await postFlowsAtSpeed(vessel, 8, repeatFlow(15, 90));
  await postFlowsAtSpeed(vessel, 9.9, [...repeatFlow(14, 110), 390]);
  await postFlowsAtSpeed(vessel, 10, repeatFlow(30, 160));

  expect(await refreshAndGetMedians(vessel)).toEqual({ 4: 100, 5: 160 });
});

it('omits readings of a stopped engine', async () => {
  const vessel = await createVessel();
  await postFlowsAtSpeed(vessel, 0, [...repeatFlow(40, 0.5), ...repeatFlow(30, 20)]);

  expect(await refreshAndGetMedians(vessel)).toEqual({ 0: 20 });
});

it('has a median at the first refresh after the 30th running reading', async () => {
  const vessel = await createVessel();
  await postFlowsAtSpeed(vessel, 9, repeatFlow(29, 100));
  expect(await refreshAndGetMedians(vessel)).toEqual({});

  await postFlowsAtSpeed(vessel, 9, [100]);

  expect(await refreshAndGetMedians(vessel)).toEqual({ 4: 100 });
});

it('assigns a speed to the flow readings of the next 15 minutes only', async () => {
  const vessel = await createVessel();
  await postFlowsAtSpeed(vessel, 9, repeatFlow(15, 100));
  await postFlowsAtSpeed(vessel, null, repeatFlow(40, 120));

  expect(await refreshAndGetMedians(vessel)).toEqual({ 4: 110 });
});

it('drops the median once its readings are over 7 days old', async () => {
  const vessel = await createVessel();
  await postFlowsAtSpeed(vessel, 9, repeatFlow(30, 100));
  await refreshAndGetMedians(vessel);

  clock.advanceMinutes(7 * 24 * 60);

  expect(await refreshAndGetMedians(vessel)).toEqual({});
});

it.each([
  { elapsedMinutes: 33, expected: { 4: 100 } },
  { elapsedMinutes: 34, expected: { 4: 100, 6: 200 } },
])(
  'caches the median of 1,000 readings for 2,000 s: $elapsedMinutes minutes',
  async ({ elapsedMinutes, expected }) => {
    const vessel = await createVessel();
    await postFlowsAtSpeed(vessel, 9, repeatFlow(1000, 100));
    await refreshAndGetMedians(vessel);

    await postFlowsAtSpeed(vessel, 12, repeatFlow(elapsedMinutes, 200));

    expect(await refreshAndGetMedians(vessel)).toEqual(expected);
  },
);
