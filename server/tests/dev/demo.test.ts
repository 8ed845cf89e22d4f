// Seeding is slow, so these tests share one demo and the later groups continue it in time.
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createDemoCompany } from '../../dev/demo/company.js';
import { DEMO_USERS } from '../../dev/demo/logins.js';
import { prepareDemo } from '../../dev/demo/seed.js';
import { createDemoTables } from '../../dev/demo/tables.js';
import { createVessel } from '../../src/vessels/service.js';
import { clock, createClient, db, runQueuedJobs, smtpSink } from '../support/server.js';
import {
  client,
  fetchToken,
  getBody,
  getVessel,
  getVesselResource,
  listAlerts,
  listVesselNames,
  signInOwner,
  simulateUntil,
} from './demoClient.js';

const SEED_TIMEOUT_MS = 240_000;

beforeAll(async () => {
  await createDemoTables(db);
  const { company } = await createDemoCompany(db);
  await createVessel(db, company.id, { name: 'Interrupted', type: 'Tug', fuel_type: 'MGO' });

  await prepareDemo(db, clock.getTime());
  await signInOwner();
}, SEED_TIMEOUT_MS);

describe('the seeded demo', () => {
  it('replaces an interrupted seed', async () => {
    expect(await db.selectFrom('vessels').select('id').execute()).toHaveLength(6);
  });

  it.each(Object.entries(DEMO_USERS))('has a login with role %s', async (role, { email }) => {
    const response = await createClient(await fetchToken(email)).get('/me');

    expect(response.body).toMatchObject({ role, company: { name: 'Selat Marine' } });
  });

  it('has one stale and one offline vessel', async () => {
    expect(await listVesselNames(({ status }) => status === 'stale')).toEqual(['Java Pioneer']);
    expect(await listVesselNames(({ status }) => status === 'offline')).toEqual(['Sunda Star']);
  });

  it('has one vessel low on fuel', async () => {
    expect(await listVesselNames((vessel) => vessel.is_fuel_low)).toEqual(['Kestrel Bay']);
  });

  it('has one bunkering in progress', async () => {
    expect(await listVesselNames((vessel) => vessel.active_bunker_sessions.length > 0)).toEqual([
      'Banten Spirit',
    ]);
  });

  it('has a past bunkering with a level drop in each of its three tanks', async () => {
    const { items } = await getVesselResource('Sea Tern', 'bunker-sessions');

    expect((await getBody(`/bunker-sessions/${items[3].id}`)).warnings).toHaveLength(3);
  });

  it('has a delivery note in tonnes', async () => {
    const { items } = await getVesselResource('Java Pioneer', 'bunker-sessions');

    expect(items[0]).toMatchObject({ declared_t: expect.any(Number), is_short_delivery: false });
  });

  it('has transfers to a rig', async () => {
    const { items } = await getVesselResource('Sea Tern', 'transfers');

    expect(items[0].recipient).toBe('Rig Alpha');
  });

  it('has a balanced week before the outage of the offline vessel', async () => {
    const report = await getVesselResource('Sunda Star', 'report?period=weekly&date=2025-02-23');

    expect(report.stock_balance.status).toBe('balanced');
  });

  it('has five open alerts', async () => {
    expect(await listAlerts('open')).toEqual([
      'Kestrel Bay: low_fuel',
      'Osprey Point: fuel_loss',
      'Sea Tern: bunker_mismatch',
      'Sea Tern: service_due',
      'Sunda Star: offline',
    ]);
  });

  it('has acknowledged alerts, none of them a fuel loss', async () => {
    expect([...new Set(await listAlerts('acknowledged'))]).toEqual([
      'Java Pioneer: engine_temp',
      'Kestrel Bay: low_fuel',
      'Sea Tern: bunker_mismatch',
      'Sea Tern: service_due',
      'Sunda Star: flow_spike',
    ]);
  });

  it('sends no email for its history', async () => {
    await runQueuedJobs();

    expect(smtpSink.emails).toEqual([]);
  });
});

describe.each([
  ['Banten Spirit', [], 'balanced'],
  ['Java Pioneer', ['efficiency_drift', 'engine_temp'], 'balanced'],
  ['Kestrel Bay', [], 'balanced'],
  ['Osprey Point', [], 'loss'],
  ['Sea Tern', [], 'balanced'],
  ['Sunda Star', [], 'unknown'],
])('%s', (name, anomalyKinds, balanceStatus) => {
  it(`has the anomalies [${anomalyKinds}]`, async () => {
    const { anomalies } = await getVesselResource(name, 'maintenance');

    expect(anomalies.map((anomaly) => anomaly.kind).sort()).toEqual(anomalyKinds);
  });

  it(`has the weekly stock balance "${balanceStatus}"`, async () => {
    const report = await getVesselResource(name, 'report?period=weekly&date=2025-03-02');

    expect(report.stock_balance.status).toBe(balanceStatus);
  });

  it('has several speed bands', async () => {
    expect((await getVesselResource(name, 'speed-profile')).bands.length).toBeGreaterThan(3);
  });

  it('has notes', async () => {
    expect((await getVesselResource(name, 'notes')).items).not.toEqual([]);
  });
});

describe('the simulator', () => {
  it('posts a record every 5 seconds', async () => {
    await simulateUntil('2025-03-02T12:00:07Z');

    expect((await getVessel('Sea Tern')).last_seen).toBe('2025-03-02T12:00:05.000Z');
  });

  it('stops the delivery when a user ends the bunkering', async () => {
    const before = await getVessel('Banten Spirit');
    await client.post(`/bunker-sessions/${before.active_bunker_sessions[0].id}/end`).expect(200);

    await simulateUntil('2025-03-02T12:30:00Z');

    expect((await getVessel('Banten Spirit')).fuel_m3).toBeCloseTo(before.fuel_m3, 0);
  });

  it('continues after a user deletes a vessel', async () => {
    await client.delete(`/vessels/${(await getVessel('Kestrel Bay')).id}`).expect(204);

    await simulateUntil('2025-03-02T12:31:00Z');

    expect((await getVessel('Sea Tern')).last_seen).toBe('2025-03-02T12:31:00.000Z');
  });

  it('continues after a user revokes a device', async () => {
    const { devices } = await getVesselResource('Osprey Point', 'equipment');
    await client.post(`/devices/${devices[0].id}/revoke`).expect(200);

    await simulateUntil('2025-03-02T12:32:00Z');

    expect((await getVessel('Sea Tern')).last_seen).toBe('2025-03-02T12:32:00.000Z');
  });
});

describe('a restart two days later', () => {
  const RESTART_TIME = '2025-03-04T12:14:00Z';
  beforeAll(() => prepareDemo(db, new Date(RESTART_TIME)));
  beforeEach(() => clock.setTime(RESTART_TIME));

  it('fills the gap', async () => {
    const report = await getVesselResource('Sea Tern', 'report?period=daily&date=2025-03-03');

    expect(report).toMatchObject({
      summary: { coverage_pct: 100 },
      stock_balance: { status: 'balanced' },
    });
  });

  it.each([
    ['Java Pioneer', 'stale'],
    ['Sunda Star', 'offline'],
    ['Sea Tern', 'online'],
  ])('leaves %s %s', async (name, status) => {
    expect((await getVessel(name)).status).toBe(status);
  });

  it('has bunkered again', async () => {
    const { items } = await getVesselResource('Banten Spirit', 'bunker-sessions');

    expect(items[0].started_at).toMatch(/^2025-03-0[34]/);
  });
});
