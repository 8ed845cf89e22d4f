import { buildFlow, buildLevel, buildPosition } from './company';

const INTERVAL_MINUTES = 12;
const TRANSIT_SPEEDS_KN = [10, 9, 11, 10, 8, 10, 12, 11, 10];

/** Each day has a stay in port, a passage at that day's speed, then manoeuvring. */
function getSpeedKn(ageMinutes) {
  const ageHours = (ageMinutes / 60) % 24;
  if (ageHours < 5) return 4;
  if (ageHours > 19) return 0;
  return TRANSIT_SPEEDS_KN[Math.floor(ageMinutes / 1440) % TRANSIT_SPEEDS_KN.length];
}

/** Adds a vessel with `dayCount` days of readings, except in `gapsHours` (pairs of ages in hours). */
export async function addVoyagingVessel(
  company,
  { dayCount, gapsHours = [], flowScale = 1, ...fields },
) {
  const vessel = await company.addVessel({
    tanks: [{ capacity_m3: 900 }],
    engines: [{}, { name: 'Main starboard' }],
    ...fields,
  });
  const endMs = Date.now();
  const history = [];
  let [lon, levelM3] = [100, 880];

  for (let ageMinutes = dayCount * 1440; ageMinutes >= 0; ageMinutes -= INTERVAL_MINUTES) {
    const speedKn = getSpeedKn(ageMinutes);
    const flowsLph = vessel.engines.map((_engine, index) => {
      const ripple =
        1 + 0.03 * Math.sin(ageMinutes / 40 + index) + 0.06 * Math.sin(ageMinutes / 7000);
      const meanLph = index < 2 ? (30 + 0.16 * speedKn ** 3) * (1 + index / 10) : 18 * index;
      return meanLph * ripple * flowScale;
    });
    const direction = Math.floor(ageMinutes / 1440) % 2 === 0 ? 1 : -1;
    lon += (direction * speedKn * INTERVAL_MINUTES) / 3600;
    levelM3 -= (flowsLph.reduce((total, flow) => total + flow) * INTERVAL_MINUTES) / 60_000;
    if (gapsHours.some(([min, max]) => min * 60 < ageMinutes && ageMinutes < max * 60)) continue;

    history.push({
      ts: new Date(endMs - ageMinutes * 60_000).toISOString(),
      readings: [
        buildPosition({ lat: -1, lon, sog_kn: speedKn }),
        buildLevel(vessel.tank, levelM3),
        ...vessel.engines.map((engine, index) => buildFlow(engine, flowsLph[index])),
      ],
    });
  }
  await vessel.postHistory(history);
  return vessel;
}
