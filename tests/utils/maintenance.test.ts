import { describeAnomaly, listEvidenceFigures } from '@/utils/maintenance/anomalyEvidence';
import { getDueStatus, mergeNotes } from '@/utils/maintenance/maintenanceNotes';
import { describeServiceSchedule } from '@/utils/maintenance/serviceSchedule';
import { buildEngineMaintenance, buildNote } from '../../dev/api/fixtures/maintenance';
import { FIXTURE_TIME, getMinutesAgo } from '../../dev/api/fixtures/time';
import { createMessageContext, normalizeSpaces } from '../support/messageContext';

const context = createMessageContext();

describe('service schedule', () => {
  it.each([
    ['Next service in 218 running hours.\nExpected around 13 Mar', {}],
    ['Not enough data yet for a date.', { hours_per_day: null, expected_service_at: null }],
    ['It has run too little lately', { hours_per_day: 0, expected_service_at: null }],
    ['The service is due now.', { running_hours: 12_700.3 }],
    ['1,044 running hours overdue', { running_hours: 13_744 }],
    ['in 414 running hours', { running_hours: 18_904.4, hours_at_last_service: 18_817.6 }],
    ['The count starts with', { service_progress: null, running_hours: null }],
    ['The count starts with', { service_progress: null, hours_at_last_service: null }],
    ['reads 36 h, less than the 12,200 h', { service_progress: null, running_hours: 36 }],
  ])('says "%s" for %j', (expected, overrides) => {
    const text = describeServiceSchedule(buildEngineMaintenance(overrides), context);

    expect(normalizeSpaces(text)).toContain(expected);
  });
});

describe('anomalies', () => {
  it("measures a stale sensor against the vessel's newest reading", () => {
    const evidence = { sensor_kind: 'position', vessel_last_seen: getMinutesAgo(15) };

    const text = describeAnomaly(
      { kind: 'stale_sensor', occurred_at: getMinutesAgo(60), evidence },
      context,
    );

    expect(normalizeSpaces(text)).toContain('The GPS sent nothing for 45 min');
  });

  it('states how often an anomaly recurred', () => {
    const anomaly = { kind: 'level_drop_to_zero', equipment_name: '1 Port', occurrence_count: 3 };

    expect(describeAnomaly(anomaly, context)).toContain('It has happened 3 times.');
  });

  it("shows an unchanged level in the user's unit", () => {
    const anomaly = { kind: 'unchanged_level', evidence: { level_m3: 150, duration_h: 6.5 } };

    const figures = listEvidenceFigures(anomaly, 860, createMessageContext({ stockUnit: 't' }));

    expect(figures).toMatchObject([
      ['Level', { value: '129.0', unit: 't' }],
      ['Unchanged for', { value: '6.5', unit: 'h' }],
    ]);
  });
});

describe('notes', () => {
  it.each([
    [{ due_at: '2025-03-01T23:59:00+07:00' }, 'overdue'],
    [{ due_at: '2025-03-02T00:00:00+07:00' }, 'today'],
    [{ due_at: '2025-03-03T00:00:00+07:00' }, 'upcoming'],
    [{ due_at: '2025-03-01T12:00:00+07:00', done: true }, null],
  ])("gives %j the due status %s in the company's time zone", (overrides, expected) => {
    expect(getDueStatus(buildNote(overrides), Date.parse(FIXTURE_TIME), context)).toBe(expected);
  });

  it('orders notes by due date, then undated, then completed', () => {
    const openNotes = [
      buildNote({ id: 'undated' }),
      buildNote({ id: 'april', due_at: '2025-04-01T05:00:00Z' }),
      buildNote({ id: 'march', due_at: '2025-03-01T05:00:00Z' }),
    ];

    const notes = mergeNotes(openNotes, [buildNote({ id: 'completed', done: true })]);

    expect(notes.map(({ id }) => id)).toEqual(['march', 'april', 'undated', 'completed']);
  });

  it('lists a note once while both lists contain it', () => {
    expect(mergeNotes([buildNote()], [buildNote({ done: true })])).toHaveLength(1);
  });
});
