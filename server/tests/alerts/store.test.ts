import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { raiseAlert, reviseAlert } from '../../src/alerts/store.js';
import { listAlerts } from '../support/alerts.js';
import { clock, db, runQueuedJobs, smtpSink } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const kind = 'bunker_mismatch';
const shortDelivery = {
  port: 'Tanjung Priok',
  declared_m3: 100,
  delivered_m3: 99,
  mismatch_pct: 1,
  is_short_delivery: true,
  tonnes_per_m3: 0.86,
};
const revisedDelivery = { ...shortDelivery, delivered_m3: 98, mismatch_pct: 2 };

async function raiseMismatchAlert(vessel) {
  const now = clock.getTime();
  const alert = { kind, ref_id: randomUUID(), details: shortDelivery };
  await raiseAlert(db, { ...alert, vessel_id: vessel.id, occurred_at: now }, now);
  return alert;
}

it('replaces the details and message of a revised alert', async () => {
  const vessel = await createVessel();
  const alert = await raiseMismatchAlert(vessel);

  const wasRevised = await reviseAlert(db, { ...alert, details: revisedDelivery });

  expect(wasRevised).toBe(true);
  expect(await listAlerts(vessel)).toMatchObject([
    {
      details: revisedDelivery,
      message: '98 m³ received of 100 m³ declared at Tanjung Priok (2% short).',
    },
  ]);
});

it('returns false when no alert has the ref_id of a revision', async () => {
  await raiseMismatchAlert(await createVessel());

  const wasRevised = await reviseAlert(db, {
    kind,
    ref_id: randomUUID(),
    details: revisedDelivery,
  });

  expect(wasRevised).toBe(false);
});

it('sends no second email for a revision', async () => {
  const vessel = await createVessel();
  const alert = await raiseMismatchAlert(vessel);
  await runQueuedJobs();

  await reviseAlert(db, { ...alert, details: revisedDelivery });
  await runQueuedJobs();

  expect(smtpSink.emails.filter(({ to }) => to === vessel.owner.email)).toHaveLength(1);
});
