import { hashPassword } from '../../src/auth/passwords.js';
import { insertUser } from '../../src/auth/service.js';
import { createSession } from '../../src/auth/sessions.js';
import { jobs } from '../../src/jobs/registry.js';
import { createVesselWithLoss } from './accounting.js';
import { createUniqueEmail, PASSWORD } from './accounts.js';
import { listAlerts } from './alerts.js';
import { requestPastSession, toTimestamp } from './bunkering.js';
import { buildHistory, postRecords } from './consumption.js';
import { buildHours, buildLevel, buildTemperature } from './gateway.js';
import { clock, db, runScheduledJob } from './server.js';
import { createVessel } from './vessels.js';

const passwordHash = await hashPassword(PASSWORD);

/** Inserts a signed-in user, with `role` in `company` or without a company. Faster than sign-up. */
export async function createUser(company?, role?) {
  const email = createUniqueEmail();
  const userId = await insertUser(db, { email, password_hash: passwordHash });
  if (company) {
    const member = { user_id: userId, company_id: company.id, role };
    await db.insertInto('members').values(member).execute();
  }
  return { user_id: userId, email, ...(await createSession(db, userId, clock.getTime())) };
}

export async function createVesselResource(vessel, collection, body) {
  return (await vessel.client.post(`${vessel.path}/${collection}`).send(body).expect(201)).body;
}

export async function runAllScheduledJobs() {
  for (const job of jobs.filter(({ cronExpression }) => cronExpression)) await runScheduledJob(job);
}

/** Three hours under way with low fuel and an engine that is hot, overdue and above its flow limit. */
function postVoyage(vessel) {
  const period = { from: toTimestamp('09:00'), to: toTimestamp('12:00') };
  const records = buildHistory(vessel, { ...period, flowLph: 450, speedKn: 10 });
  for (const [index, { readings }] of records.entries()) {
    readings.push(
      ...vessel.tanks.map((tank) => buildLevel(tank, 50 - index / 25)),
      buildHours(vessel.engine, 600 + index / 6),
      buildTemperature(vessel.engine, 99),
    );
  }
  return postRecords(vessel, records);
}

/** Creates a company with readings and each kind of record. `fuelLoss` is on a second vessel. */
export async function createPopulatedCompany() {
  const loss = await createVesselWithLoss({ fromHour: 4, toHour: 14 });
  const { owner } = loss.vessel;
  const engines = [{ hours_at_last_service: 0 }];
  const vessel = await createVessel({ owner, tanks: [{}, {}], engines });
  await postVoyage(vessel);

  const bunkering = requestPastSession(vessel, '11:00', '11:30', { tank_ids: [vessel.tank.id] });
  return {
    id: owner.company.id,
    owner,
    vessel,
    completedSession: (await bunkering.expect(201)).body,
    alert: (await listAlerts(vessel, 'low_fuel'))[0],
    note: await createVesselResource(vessel, 'notes', { text: 'Replace the fuel filter' }),
    fuelLoss: { id: loss.alert.ref_id },
  };
}
