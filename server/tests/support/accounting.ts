import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { detectFuelLossesJob } from '../../src/accounting/jobs.js';
import { listAlerts } from './alerts.js';
import { buildPositionAt, getReport, postRecords } from './consumption.js';
import { buildFlow, buildLevel, buildRecord } from './gateway.js';
import { clock, runScheduledJob } from './server.js';
import { createVessel } from './vessels.js';

// Times are hours since the start of this UTC day. The test clock starts at hour 300.
const FIRST_DAY_MS = Date.parse('2025-02-18T00:00Z');

export const toTimestamp = (hour) =>
  new Date(FIRST_DAY_MS + Math.round(hour * 3_600_000)).toISOString();

export const setClockHour = (hour) => clock.setTime(toTimestamp(hour));

/** Returns how much of `volumeM3` an even pump between two hours has moved by `hour`. */
export function getPumpedM3(hour, volumeM3, fromHour, toHour) {
  return volumeM3 * Math.min(Math.max((hour - fromHour) / (toHour - fromHour), 0), 1);
}

export function createNoise(standardDeviation, seed = 1) {
  return randomNormal.source(randomLcg(seed))(0, standardDeviation);
}

/** Creates a vessel whose `tankCount` equal tanks hold 120 m³ together. */
export function createTug({ tankCount = 1, ...fields } = {}) {
  const tanks = range(tankCount).map(() => ({ capacity_m3: 120 / tankCount }));
  return createVessel({ tanks, ...fields });
}

/**
 * Builds a record every `intervalMinutes` from `fromHour` to `toHour`, both included. `getLevels`
 * and `getFlows` return one value per tank or engine for an hour, or null for no reading. By
 * default the vessel is at anchor and its first engine burns 100 L/h.
 */
function buildTimeline(vessel, options) {
  const { fromHour = 0, toHour = 24, intervalMinutes = 5 } = options;
  const { getLevels, getFlows = () => [100], getSpeedKn = () => 0 } = options;
  let distanceNm = 0;
  return range(fromHour * 60, toHour * 60 + 0.001, intervalMinutes).map((minute) => {
    const hour = minute / 60;
    distanceNm += (getSpeedKn(hour) * intervalMinutes) / 60;
    const readings = [
      ...getLevels(hour).map((level, index) => buildLevel(vessel.tanks[index], level)),
      ...getFlows(hour).map((flow, index) => buildFlow(vessel.engines[index], flow)),
      buildPositionAt(distanceNm, getSpeedKn(hour)),
    ];
    return buildRecord(
      vessel,
      readings.filter(({ value }) => value !== null),
      toTimestamp(hour),
    );
  });
}

export const postTimeline = (vessel, options) =>
  postRecords(vessel, buildTimeline(vessel, options));

export function requestTransfer(vessel, volumeM3, fromHour, toHour, fields = {}) {
  return vessel.client.post(`${vessel.path}/transfers`).send({
    volume_m3: volumeM3,
    recipient: 'Platform B',
    started_at: toTimestamp(fromHour),
    ended_at: toTimestamp(toHour),
    ...fields,
  });
}

export async function recordTransfer(vessel, volumeM3, fromHour, toHour) {
  return (await requestTransfer(vessel, volumeM3, fromHour, toHour).expect(201)).body;
}

export async function recordBunkering(vessel, fromHour, toHour, tank = vessel.tank) {
  const response = await vessel.client
    .post(`${vessel.path}/bunker-sessions/past`)
    .send({
      tank_ids: [tank.id],
      declared_m3: 1,
      port: 'Tanjung Priok',
      started_at: toTimestamp(fromHour),
      ended_at: toTimestamp(toHour),
    })
    .expect(201);
  return response.body;
}

export async function getDailyBalance(vessel, dayIndex = 0) {
  const date = toTimestamp(dayIndex * 24).slice(0, 10);
  return (await getReport(vessel, 'daily', date)).stock_balance;
}

export async function getBalanceOf(timeline) {
  const vessel = await createTug();
  await postTimeline(vessel, timeline);
  return getDailyBalance(vessel);
}

/** Runs the detection job and returns the vessel's fuel_loss alerts, newest first. */
export async function detectLosses(vessel) {
  await runScheduledJob(detectFuelLossesJob);
  return listAlerts(vessel, 'fuel_loss');
}

/** The level of a tank that feeds 100 L/h and loses 5 m³ from hour 10 to 11. */
export const getLevelsWithLoss = (hour) => [80 - hour / 10 - getPumpedM3(hour, 5, 10, 11)];

export async function createVesselWithLoss(timelineOptions = {}) {
  const vessel = await createTug();
  await postTimeline(vessel, { getLevels: getLevelsWithLoss, ...timelineOptions });
  const [alert] = await detectLosses(vessel);
  return { vessel, alert };
}

export async function getLoss(vessel, alert) {
  return (await vessel.client.get(`/fuel-losses/${alert.ref_id}`).expect(200)).body;
}
