import { range, sum } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getCalendarRange } from '../../src/consumption/calendar.js';
import { MS_PER_MINUTE } from '../../src/utils/time.js';
import { createOwner } from '../support/accounts.js';
import {
  buildPositionAt,
  createVesselInZone,
  getReport,
  getSummary,
  postRecords,
} from '../support/consumption.js';
import { buildFlow, buildRecord } from '../support/gateway.js';
import { createVessel } from '../support/vessels.js';

const TWO_ENGINES = { tanks: [], engines: [{}, {}] };

const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

/** Most delays are around the 15-minute gap limit, and a few are up to 10 hours. */
const stepArbitrary = fc.record({
  delaySeconds: fc.oneof(
    { arbitrary: fc.integer({ min: 1, max: 1000 }), weight: 5 },
    { arbitrary: fc.integer({ min: 1000, max: 36_000 }), weight: 1 },
  ),
  flowsLph: fc.tuple(fc.integer({ min: -1, max: 400 }), fc.option(fc.nat(40))),
  position: fc.option(fc.record({ distanceNm: fc.nat(4), speedKn: fc.option(fc.nat(12)) }), {
    freq: 3,
  }),
});

function buildRecords(vessel, startTime, steps) {
  let timestampMs = Date.parse(startTime);
  return steps.map(({ delaySeconds, flowsLph, position }) => {
    timestampMs += delaySeconds * 1000;
    const readings = flowsLph.map((flowLph, index) => buildFlow(vessel.engines[index], flowLph));
    if (position) readings.push(buildPositionAt(position.distanceNm, position.speedKn));
    return buildRecord(vessel, readings, new Date(timestampMs).toISOString());
  });
}

describe('totals', () => {
  it('do not depend on arrival order, duplicates or reads in between', async () => {
    const startTime = '2025-02-24T23:00Z';
    const stepIndexes = range(10);
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 10 });
    const arrivalsArbitrary = fc.shuffledSubarray([...stepIndexes, 2, 9], { minLength: 12 });
    const owner = await createOwner();

    const property = fc.asyncProperty(
      stepsArbitrary,
      arrivalsArbitrary,
      async (steps, arrivals) => {
        const ordered = await createVessel({ owner, ...TWO_ENGINES });
        await postRecords(ordered, buildRecords(ordered, startTime, steps));
        const expected = await getReport(ordered, 'weekly');

        const shuffled = await createVessel({ owner, ...TWO_ENGINES });
        const records = buildRecords(shuffled, startTime, steps);
        let actual;
        for (const index of arrivals) {
          await postRecords(shuffled, [records[index]]);
          actual = await getReport(shuffled, 'weekly');
        }

        expect(actual.summary).toEqual({ ...expected.summary, vessel_id: shuffled.id });
        expect(actual.operating_modes).toEqual(expected.operating_modes);
      },
    );
    await fc.assert(property, { numRuns: 10 });
  });

  // Europe's clocks change on 31 March 2024, which is also the last day of a week and a month.
  it.each([
    ['weekly', '2024-03-25', '2024-03-31'],
    ['weekly', '2024-04-01', '2024-04-07'],
    ['monthly', '2024-03-01', '2024-03-31'],
  ])('of days add up to the %s one from %s in any time zone', async (period, start, end) => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 80, maxLength: 80 });

    const property = fc.asyncProperty(
      timeZoneArbitrary,
      stepsArbitrary,
      async (timeZone, steps) => {
        const vessel = await createVesselInZone(timeZone, TWO_ENGINES);
        await postRecords(vessel, buildRecords(vessel, '2024-03-30T06:00Z', steps));

        const summary = await getSummary(vessel, period, start);
        const { trend } = await getReport(vessel, 'daily', end);
        const days = trend.filter((day) => day.start >= start);

        for (const figure of ['fuel_l', 'distance_nm', 'running_h', 'under_way_h']) {
          expect(sum(days, (day) => day[figure])).toBeCloseTo(summary[figure] ?? 0, 2);
        }
      },
    );
    await fc.assert(property, { numRuns: 6 });
  });
});

describe('a calendar day', () => {
  const formatLocalDate = (timestampMs, timeZone) =>
    new Intl.DateTimeFormat('en-CA', { timeZone }).format(timestampMs);

  it('starts on a bucket boundary at the first instant of its date in any time zone', () => {
    const dateArbitrary = fc
      .date({ min: new Date('2015-01-01'), max: new Date('2035-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
    const midnightClockChanges = [
      ['America/Havana', '2024-03-10'],
      ['America/Havana', '2024-11-03'],
      ['America/Santiago', '2024-09-08'],
    ];

    const property = fc.property(timeZoneArbitrary, dateArbitrary, (timeZone, date) => {
      const { startMs } = getCalendarRange(date, 'day', timeZone);

      expect(formatLocalDate(startMs, timeZone)).toBe(date);
      expect(formatLocalDate(startMs - 1, timeZone)).not.toBe(date);
      expect(startMs % (15 * MS_PER_MINUTE)).toBe(0);
    });
    fc.assert(property, { examples: midnightClockChanges });
  });
});
