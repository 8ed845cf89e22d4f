import { sum } from 'd3-array';
import type { SelectQueryBuilder } from 'kysely';
import { getDisplayName, type MemberSession } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import { toAnyOperand } from '../db/expressions.js';
import type { DB } from '../db/tables.js';
import { fetchPage } from '../http/pagination.js';
import { createNotFoundError } from '../http/problems.js';
import { getVessel, selectVesselIds } from '../vessels/queries.js';
import type { Alert, AlertPage, AlertQuery } from './schemas.js';

function selectAlerts(
  db: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'alerts' | 'vessels', Alert> {
  return db
    .selectFrom('alerts')
    .innerJoin('vessels', 'vessels.id', 'alerts.vessel_id')
    .selectAll('alerts')
    .select(['vessels.name as vessel_name', 'vessels.density_kg_m3'])
    .where('alerts.company_id', '=', companyId)
    .$castTo<Alert>();
}

export async function listAlerts(
  db: Database,
  companyId: string,
  { status, vessel_id: vesselId, ...pageQuery }: AlertQuery,
): Promise<AlertPage> {
  const vessels = vesselId
    ? [await getVessel(db, companyId, vesselId)]
    : await selectVesselIds(db, companyId).execute();
  const vesselIds = vessels.map(({ id }) => id);

  let query = selectAlerts(db, companyId);
  if (vesselId) query = query.where('alerts.vessel_id', '=', vesselId);
  if (status) query = query.where('alerts.status', '=', status);

  const [page, openCounts] = await Promise.all([
    fetchPage(query, { table: 'alerts', timeColumn: 'occurred_at' }, pageQuery),
    countOpenAlerts(db, vesselIds),
  ]);
  return { ...page, open_count: sum(openCounts.values()), open_vessel_count: openCounts.size };
}

/** Returns the count by vessel id. A vessel without an open alert has no entry. */
export async function countOpenAlerts(
  db: Database,
  vesselIds: string[],
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('alerts')
    .select(['vessel_id', db.fn.countAll().as('alert_count')])
    .where('vessel_id', '=', toAnyOperand(vesselIds))
    .where('status', '=', 'open')
    .groupBy('vessel_id')
    .execute();
  return new Map(rows.map((row) => [row.vessel_id, Number(row.alert_count)]));
}

/** Returns the alerts about `refIds` whose latest episode was at or after `since`. */
export function listRecentAlerts(
  db: Database,
  companyId: string,
  refIds: string[],
  since: Date,
): Promise<Alert[]> {
  return selectAlerts(db, companyId)
    .where('ref_id', '=', toAnyOperand(refIds))
    .where('last_occurred_at', '>=', since)
    .execute();
}

export function getAlert(db: Database, companyId: string, alertId: string): Promise<Alert> {
  return selectAlerts(db, companyId)
    .where('alerts.id', '=', alertId)
    .executeTakeFirstOrThrow(() => createNotFoundError('alert', alertId));
}

/** A repeated acknowledgement keeps the first user and time. */
export async function acknowledgeAlert(
  db: Database,
  { company, user }: MemberSession,
  alertId: string,
  now: Date,
): Promise<Alert> {
  await db
    .updateTable('alerts')
    .set({
      status: 'acknowledged',
      ack_by: user.id,
      ack_by_name: getDisplayName(user),
      ack_at: now,
    })
    .where('id', '=', alertId)
    .where('company_id', '=', company.id)
    .where('status', '=', 'open')
    .execute();
  return getAlert(db, company.id, alertId);
}
