import type { Database } from '../db/database.js';
import { createNotFoundError } from '../http/problems.js';
import { calculatePercentage, roundQuantity } from '../utils/quantities.js';
import { buildLevelCurve } from './levelCurve.js';
import { findDropWarnings } from './levelDrops.js';
import { calculateDeliveredM3, isLevelStale, sumLevels } from './levels.js';
import { calculateProgress } from './progress.js';
import { getSessionRow, type BunkerSessionRow } from './queries.js';
import type { BunkerSession, BunkerTank } from './schemas.js';
import { attachLevels, listSessionTanks, type SessionTank } from './sessionTanks.js';
import { summarizeSession } from './summaries.js';

const NEARLY_FULL_PCT = 90;

export async function getBunkerSession(
  db: Database,
  companyId: string,
  sessionId: string,
  now: Date,
): Promise<BunkerSession> {
  const session = await getSessionRow(db, companyId, sessionId);
  const tanks = await attachLevels(db, await listSessionTanks(db, sessionId));
  // The vessel was deleted between the two queries.
  if (tanks.length === 0) throw createNotFoundError('bunker session', sessionId);

  const isActive = session.status === 'active';
  const startLevelM3 = sumLevels(tanks.map((tank) => tank.startLevel));
  const lastLevelM3 = sumLevels(tanks.map((tank) => tank.lastLevel));
  const dropWarnings = findDropWarnings(tanks);
  return {
    ...session,
    ...summarizeSession({ ...session, tanks }),
    ...dropWarnings,
    start_level_m3: startLevelM3,
    level_m3: lastLevelM3,
    end_level_m3: isActive ? null : lastLevelM3,
    declared_level_m3: roundQuantity(startLevelM3 + session.declared_m3),
    tanks: tanks.map((tank) => describeTank(tank, session, now)),
    progress: isActive ? calculateProgress(tanks, session.declared_m3, now) : null,
    level_curve: buildLevelCurve(
      { timestampMs: session.started_at.getTime(), value: startLevelM3 },
      tanks.map((tank) => tank.levels),
      dropWarnings.warnings,
    ),
  };
}

function describeTank(tank: SessionTank, session: BunkerSessionRow, now: Date): BunkerTank {
  const { startLevel, lastLevel } = tank;
  const levelPct = calculatePercentage(lastLevel.value, tank.capacity_m3);
  return {
    ...tank,
    start_level_m3: roundQuantity(startLevel.value),
    start_level_ts: new Date(startLevel.timestampMs),
    is_start_level_stale: isLevelStale(startLevel, session.started_at),
    level_m3: roundQuantity(lastLevel.value),
    level_pct: levelPct,
    level_ts: new Date(lastLevel.timestampMs),
    is_level_stale: isLevelStale(lastLevel, session.ended_at ?? now),
    is_nearly_full: levelPct > NEARLY_FULL_PCT,
    delivered_m3: calculateDeliveredM3([tank]),
  };
}
