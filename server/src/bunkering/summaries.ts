import { rollup } from 'd3-array';
import { evaluateBunkerMismatch } from '../alerts/rules/bunkerMismatch.js';
import type { Database } from '../db/database.js';
import { toAnyOperand } from '../db/expressions.js';
import { fetchPage, type Page, type PageQuery } from '../http/pagination.js';
import { getVessel } from '../vessels/queries.js';
import { calculateConversion } from './conversion.js';
import { calculateDeliveredM3 } from './levels.js';
import type { BunkerSessionRow } from './queries.js';
import {
  activeBunkerSessionSchema,
  type ActiveBunkerSession,
  type BunkerSessionSummary,
} from './schemas.js';
import { attachTanks, type SessionTank } from './sessionTanks.js';

const MAX_SULPHUR_PCT = 0.5;

const CANCELLED_MISMATCH = { shortfall_m3: null, mismatch_pct: null, is_short_delivery: false };

export function summarizeSession(
  session: BunkerSessionRow & { tanks: SessionTank[] },
): BunkerSessionSummary {
  const deliveredM3 = calculateDeliveredM3(session.tanks);
  const mismatch =
    session.status === 'cancelled'
      ? CANCELLED_MISMATCH
      : evaluateBunkerMismatch(session.declared_m3, deliveredM3);
  return {
    ...session,
    ...mismatch,
    ...calculateConversion(session),
    tank_ids: session.tanks.map((tank) => tank.id),
    tank_names: session.tanks.map((tank) => tank.name),
    delivered_m3: deliveredM3,
    is_revised: session.revised_at !== null,
    is_sulphur_over_limit: (session.sulphur_pct ?? 0) > MAX_SULPHUR_PCT,
  };
}

export async function listBunkerSessions(
  db: Database,
  companyId: string,
  vesselId: string,
  pageQuery: PageQuery,
): Promise<Page<BunkerSessionSummary>> {
  await getVessel(db, companyId, vesselId);
  const page = await fetchPage(
    db.selectFrom('bunker_sessions').selectAll().where('vessel_id', '=', vesselId),
    { table: 'bunker_sessions', timeColumn: 'started_at' },
    pageQuery,
  );
  const sessions = await attachTanks(db, page.items);
  return { ...page, items: sessions.map(summarizeSession) };
}

/** Maps each vessel that is bunkering to its active sessions, oldest first, in two queries. */
export async function loadActiveBunkerSessions(
  db: Database,
  vesselIds: string[],
): Promise<Map<string, ActiveBunkerSession[]>> {
  const rows = await db
    .selectFrom('bunker_sessions')
    .selectAll()
    .where('vessel_id', '=', toAnyOperand(vesselIds))
    .where('status', '=', 'active')
    .orderBy('started_at')
    .execute();
  const summaries = (await attachTanks(db, rows)).map(summarizeSession);
  return rollup(
    summaries,
    (vesselSummaries) => vesselSummaries.map((summary) => activeBunkerSessionSchema.parse(summary)),
    (summary) => summary.vessel_id,
  );
}
