import { pairs, sum } from 'd3-array';
import type { TimeRange } from '../../src/readings/timeRanges.js';
import type { Coordinate } from '../../src/readings/types.js';
import { calculateDistanceNm } from '../../src/utils/geodesy.js';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/utils/time.js';
import type { Incident, VesselProfile } from './profile.js';
import { createRandomSource, type RandomSource } from './random.js';

/** The epoch and every phase boundary are multiples of this, so each boundary has a record. */
export const PHASE_RESOLUTION_MS = 10 * MS_PER_MINUTE;

const HARBOUR_SPEED_KN = 4.5;
const LEG_SPEED_SPREAD_KN = 0.1;
const TRANSFER_DURATION_H = 1.5;

type Activity = 'bunkering' | 'moored' | 'under_way' | 'transferring' | 'standing_by' | 'layover';

type PlannedPhase = {
  activity: Activity;
  from: Coordinate;
  to: Coordinate;
  speedKn: number;
  durationMs: number;
  incident?: Incident;
};

export type Phase = PlannedPhase & TimeRange;

/** An incident occurs in its voyage's first phase with this activity. */
const INCIDENT_ACTIVITIES: Record<Incident, Activity> = {
  short_delivery: 'bunkering',
  level_drop: 'bunkering',
  fuel_loss: 'layover',
  overheating: 'under_way',
  flow_spike: 'under_way',
};

/** Yields the vessel's phases without end, starting with the one in progress at `fromMs`. */
export function* iteratePhases(
  profile: VesselProfile,
  epochMs: number,
  fromMs: number,
): Generator<Phase, never> {
  let voyageIndex = 0;
  let startMs = epochMs - roundDuration(profile.voyageElapsedH);
  while (startMs > fromMs) {
    voyageIndex -= 1;
    startMs -= sum(planVoyage(profile, voyageIndex), (phase) => phase.durationMs);
  }

  for (; ; voyageIndex += 1) {
    for (const phase of planVoyage(profile, voyageIndex)) {
      const endMs = startMs + phase.durationMs;
      if (endMs > fromMs) yield { ...phase, startMs, endMs };
      startMs = endMs;
    }
  }
}

function planVoyage(profile: VesselProfile, voyageIndex: number): PlannedPhase[] {
  const getRandom = createRandomSource(profile.serial, 'voyage', voyageIndex);
  const route = profile.routes[Math.floor(getRandom(0, profile.routes.length))] ?? [];
  const [home, destination] = [route.at(0), route.at(-1)];
  if (!home || !destination) throw new Error(`Profile ${profile.serial} has an empty route`);

  const charterIndex = Math.floor(voyageIndex / profile.voyagesPerCharter);
  const layoverH = createRandomSource(profile.serial, 'charter', charterIndex)(...profile.layoverH);
  const phases = [
    planStay('bunkering', home, profile.bunkering.durationH),
    planStay('moored', home, getRandom(0.2, 0.6)),
    ...planPassage(profile, route, getRandom),
    ...(profile.transfer ? [planStay('transferring', destination, TRANSFER_DURATION_H)] : []),
    planStay('standing_by', destination, getRandom(...profile.destinationStayH)),
    ...planPassage(profile, route.toReversed(), getRandom),
    planStay('layover', home, layoverH),
  ];

  const incident = profile.incidents?.[voyageIndex];
  const incidentPhase =
    incident && phases.find((phase) => phase.activity === INCIDENT_ACTIVITIES[incident]);
  return phases.map((phase) => (phase === incidentPhase ? { ...phase, incident } : phase));
}

function planStay(activity: Activity, position: Coordinate, durationH: number): PlannedPhase {
  const durationMs = roundDuration(durationH);
  return { activity, from: position, to: position, speedKn: 0, durationMs };
}

/** The first and last legs of `route` are sailed at harbour speed. */
function planPassage(
  profile: VesselProfile,
  route: Coordinate[],
  getRandom: RandomSource,
): PlannedPhase[] {
  const passageSpeedKn = getRandom(...profile.speedKn);
  return pairs(route).map(([from, to], legIndex, legs) => {
    const isHarbourLeg = legIndex === 0 || legIndex === legs.length - 1;
    const targetSpeedKn =
      (isHarbourLeg ? HARBOUR_SPEED_KN : passageSpeedKn) +
      getRandom(-LEG_SPEED_SPREAD_KN, LEG_SPEED_SPREAD_KN);
    const distanceNm = calculateDistanceNm(from, to);
    const durationMs = roundDuration(distanceNm / targetSpeedKn);
    const speedKn = distanceNm / (durationMs / MS_PER_HOUR);
    return { activity: 'under_way', from, to, speedKn, durationMs };
  });
}

/** Rounds up, so that no leg exceeds its target speed. Returns milliseconds. */
function roundDuration(durationH: number): number {
  return Math.ceil((durationH * MS_PER_HOUR) / PHASE_RESOLUTION_MS) * PHASE_RESOLUTION_MS;
}
