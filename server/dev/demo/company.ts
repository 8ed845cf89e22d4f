import { sql } from 'kysely';
import { hashPassword } from '../../src/auth/passwords.js';
import { insertCompanyWithOwner, insertUser } from '../../src/auth/service.js';
import type { MemberSession } from '../../src/auth/sessions.js';
import type { Database } from '../../src/db/database.js';
import { listVessels } from '../../src/vessels/queries.js';
import { deleteVessel } from '../../src/vessels/service.js';
import { DEMO_PASSWORD, DEMO_USERS } from './logins.js';

const COMPANY = { name: 'Selat Marine', time_zone: 'Asia/Jakarta' };

type DemoCompany = { id: string; is_seeded: boolean };

export async function findDemoCompany(db: Database): Promise<DemoCompany | undefined> {
  const { rows } = await sql<DemoCompany>`SELECT * FROM dev.demo_company`.execute(db);
  return rows[0];
}

/** Replaces any users that have the demo emails. Returns a session for the operator's actions. */
export async function createDemoCompany(db: Database): Promise<MemberSession> {
  const credentials = { password_hash: await hashPassword(DEMO_PASSWORD) };
  const emails = Object.values(DEMO_USERS).map((user) => user.email);

  return db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('users').where('email', 'in', emails).execute();
    const ownerId = await insertUser(transaction, { ...DEMO_USERS.owner, ...credentials });
    const operatorId = await insertUser(transaction, { ...DEMO_USERS.member, ...credentials });
    const viewerId = await insertUser(transaction, { ...DEMO_USERS.viewer, ...credentials });
    const company = await insertCompanyWithOwner(transaction, COMPANY, ownerId);
    await transaction
      .insertInto('members')
      .values([
        { company_id: company.id, user_id: operatorId, role: 'member' },
        { company_id: company.id, user_id: viewerId, role: 'viewer' },
      ])
      .execute();
    await sql`INSERT INTO dev.demo_company (id) VALUES (${company.id})`.execute(transaction);
    return {
      tokenHash: '',
      user: { id: operatorId, ...DEMO_USERS.member },
      role: 'member',
      company,
    };
  });
}

export async function markDemoCompanySeeded(db: Database): Promise<void> {
  await sql`UPDATE dev.demo_company SET is_seeded = true`.execute(db);
}

export function deleteDemoCompany(db: Database, companyId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    for (const vessel of await listVessels(transaction, companyId)) {
      await deleteVessel(transaction, companyId, vessel.id);
    }
    await transaction.deleteFrom('companies').where('id', '=', companyId).execute();
  });
}
