import { expect } from '@playwright/test';
import { range } from 'd3-array';
import { buildFlow, buildLevel, buildPosition } from './company';
import { getButton } from './test';

const MS_PER_HOUR = 3_600_000;
const FLOW_M3_H = 0.12;
/** The detection job runs once a minute. */
const DETECTION_TIMEOUT_MS = 80_000;

const today = new Date().toLocaleDateString('sv', { timeZone: 'Asia/Jakarta' });
const yesterdayStartMs = Date.parse(`${today}T00:00+07:00`) - 24 * MS_PER_HOUR;

/** Hours count from the start of yesterday in the company's time zone. */
export const toTimestamp = (hour) => new Date(yesterdayStartMs + hour * MS_PER_HOUR).toISOString();

/**
 * Adds an anchored vessel that has reported for nine days. Each of `changes` is
 * `[volumeM3, fromHour, toHour]` and moves the level in addition to the engine's consumption.
 */
export async function addAnchoredVessel(company, changes, fields = {}) {
  const vessel = await company.addVessel(fields);
  const currentHour = (Date.now() - yesterdayStartMs) / MS_PER_HOUR;
  const getLevelM3 = (hour) =>
    changes.reduce(
      (levelM3, [volumeM3, fromHour, toHour]) =>
        levelM3 + volumeM3 * Math.min(Math.max((hour - fromHour) / (toHour - fromHour), 0), 1),
      150 - FLOW_M3_H * hour,
    );
  await vessel.postHistory(
    range(-8 * 24, currentHour, 0.25).map((hour) => ({
      ts: toTimestamp(hour),
      readings: [
        buildLevel(vessel.tank, getLevelM3(hour)),
        buildFlow(vessel.engine, FLOW_M3_H * 1000),
        buildPosition({ sog_kn: 0 }),
      ],
    })),
  );
  return vessel;
}

export function recordTransfer(company, vessel, [volumeM3, fromHour, toHour], recipient) {
  return company.sendRequest('POST', `${vessel.path}/transfers`, {
    volume_m3: volumeM3,
    recipient,
    started_at: toTimestamp(fromHour),
    ended_at: toTimestamp(toHour),
  });
}

export async function waitForLossAlert(company, vessel) {
  async function findAlert() {
    const { items } = await company.sendRequest('GET', `/alerts?vessel_id=${vessel.id}`);
    return items.find((alert) => alert.kind === 'fuel_loss');
  }
  await expect.poll(findAlert, { timeout: DETECTION_TIMEOUT_MS }).toBeDefined();
  return findAlert();
}

export async function selectYesterday(page) {
  await page.getByRole('radio', { name: 'Daily' }).click();
  await getButton(page, 'Previous day').click();
}
