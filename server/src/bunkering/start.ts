import { getDisplayName } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import type { TankRow } from '../equipment/tanks.js';
import { ProblemError } from '../http/problems.js';
import { loadLatestSamples } from '../readings/queries.js';
import type { Sample } from '../readings/types.js';
import { getVessel, lockVessel } from '../vessels/queries.js';
import { calculateConversion } from './conversion.js';
import { getVesselTanks, insertSession, type OperatorContext } from './creation.js';
import { createDeclaration } from './declaration.js';
import { getBunkerSession } from './detail.js';
import { calculateFit } from './progress.js';
import type { BunkerPreviewRequest, NewBunkerSession } from './requestSchemas.js';
import type { BunkerPreview, BunkerSession } from './schemas.js';

type SelectedTank = TankRow & { startLevel: Sample | undefined };

export async function startBunkerSession(
  { db, now, session: { user, company } }: OperatorContext,
  vesselId: string,
  { tank_ids: tankIds, ...note }: NewBunkerSession,
): Promise<BunkerSession> {
  const { id } = await db.transaction().execute(async (transaction) => {
    const vessel = await lockVessel(transaction, company.id, vesselId);
    const values = {
      ...note,
      ...createDeclaration(vessel, note),
      vessel_id: vesselId,
      status: 'active' as const,
      started_at: now,
      started_by: user.id,
      started_by_name: getDisplayName(user),
    };
    const tanks = await loadSelectedTanks(transaction, vesselId, tankIds);
    if (!tanks.every(hasStartLevel)) {
      const unreportedIds = tanks.filter((tank) => !tank.startLevel).map((tank) => tank.id);
      const detail = `No level was ever reported for tank_ids ${unreportedIds.join(', ')}`;
      throw new ProblemError(409, 'tank_has_no_level', detail);
    }
    return insertSession(transaction, values, tanks);
  });
  return getBunkerSession(db, company.id, id, now);
}

/** Returns what a session would declare, and whether that fits, without storing anything. */
export async function previewBunkerSession(
  db: Database,
  companyId: string,
  vesselId: string,
  { tank_ids: tankIds = [], ...input }: BunkerPreviewRequest,
): Promise<BunkerPreview> {
  const declaration = createDeclaration(await getVessel(db, companyId, vesselId), input);
  const tanks = await loadSelectedTanks(db, vesselId, tankIds);
  const hasLevels = tanks.length > 0 && tanks.every(hasStartLevel);
  return {
    ...calculateConversion(declaration),
    declared_m3: declaration.declared_m3,
    fit: hasLevels ? calculateFit(tanks, declaration.declared_m3) : null,
  };
}

/** The start level is the newest reading, also when a leading gateway clock times it after now. */
async function loadSelectedTanks(
  db: Database,
  vesselId: string,
  tankIds: string[],
): Promise<SelectedTank[]> {
  const tanks = await getVesselTanks(db, vesselId, tankIds);
  const getLatestSample = await loadLatestSamples(db, [vesselId]);
  return tanks.map((tank) => ({ ...tank, startLevel: getLatestSample('tank_level', tank.id) }));
}

function hasStartLevel(tank: SelectedTank): tank is TankRow & { startLevel: Sample } {
  return tank.startLevel !== undefined;
}
