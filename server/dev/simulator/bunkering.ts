import { endBunkerSession } from '../../src/bunkering/completion.js';
import { calculateConversion } from '../../src/bunkering/conversion.js';
import { getSessionRow } from '../../src/bunkering/queries.js';
import type { NewBunkerSession } from '../../src/bunkering/requestSchemas.js';
import { startBunkerSession } from '../../src/bunkering/start.js';
import type { Database } from '../../src/db/database.js';
import { MS_PER_HOUR } from '../../src/utils/time.js';
import { FUEL_PROPERTIES } from '../../src/vessels/fuelTypes.js';
import { createRandomSource, type RandomSource } from './random.js';
import { ignoreRefusal } from './refusals.js';
import { isStorageTank, roundValue } from './sensors.js';
import { convertPercentToM3, type SimulatedVessel } from './state.js';
import type { Phase } from './voyages.js';

const ORDER_STEP_M3 = 5;
const SHORT_DELIVERY_RATIO = 0.96;

/** Orders fuel up to the target level, unless the vessel is still above its reorder level. */
export async function startBunkering(
  db: Database,
  vessel: SimulatedVessel,
  phase: Phase,
): Promise<SimulatedVessel> {
  const { reorderPct, targetPct } = vessel.bunkering;
  if (vessel.fuelM3 > convertPercentToM3(vessel, reorderPct)) return vessel;

  const missingM3 = convertPercentToM3(vessel, targetPct) - vessel.fuelM3;
  const orderedM3 = Math.round(missingM3 / ORDER_STEP_M3) * ORDER_STEP_M3;
  const getRandom = createRandomSource(vessel.serial, 'delivery', phase.startMs - vessel.epochMs);
  const session = await startBunkerSession(
    { db, session: vessel.operator, now: new Date(phase.startMs) },
    vessel.id,
    buildDeliveryNote(vessel, orderedM3, getRandom),
  ).catch(ignoreRefusal);

  const deliveryRatio =
    phase.incident === 'short_delivery' ? SHORT_DELIVERY_RATIO : getRandom(0.999, 1.003);
  const pumpRateM3H = (orderedM3 * deliveryRatio) / (phase.durationMs / MS_PER_HOUR);
  return { ...vessel, pumpRateM3H, bunkerSessionId: session?.id ?? null };
}

export async function endBunkering(db: Database, vessel: SimulatedVessel): Promise<void> {
  if (!vessel.bunkerSessionId) return;
  const context = { db, session: vessel.operator, now: new Date(vessel.timestampMs) };
  await endBunkerSession(context, vessel.bunkerSessionId, {}).catch(ignoreRefusal);
}

/** Stops the pump when a user has ended or cancelled the simulator's session. */
export async function applySessionStatus(
  db: Database,
  vessel: SimulatedVessel,
): Promise<SimulatedVessel> {
  if (!vessel.bunkerSessionId) return vessel;
  const session = await getSessionRow(db, vessel.operator.company.id, vessel.bunkerSessionId).catch(
    ignoreRefusal,
  );
  return session?.status === 'active'
    ? vessel
    : { ...vessel, pumpRateM3H: 0, bunkerSessionId: null };
}

/** Gas oil is declared by volume and fuel oil by mass. */
function buildDeliveryNote(
  vessel: SimulatedVessel,
  orderedM3: number,
  getRandom: RandomSource,
): NewBunkerSession {
  const { fuel_type: fuelType } = vessel.settings;
  const isGasOil = fuelType === 'MGO';
  const density = FUEL_PROPERTIES[fuelType].defaultDensityKgM3;
  const sample = {
    density_15c_kg_m3: roundValue(density + getRandom(-5, 5), 1),
    fuel_temp_c: Math.round(isGasOil ? getRandom(28, 33) : getRandom(38, 45)),
    sulphur_pct: roundValue(isGasOil ? getRandom(0.05, 0.1) : getRandom(0.42, 0.49), 2),
  };
  const conversion = calculateConversion({
    ...sample,
    fuel_type: fuelType,
    vessel_density_kg_m3: density,
  });
  const quantity = isGasOil
    ? { declared_m3: orderedM3 }
    : { declared_t: roundValue(orderedM3 * conversion.tonnes_per_m3, 2) };
  return {
    ...sample,
    ...quantity,
    tank_ids: vessel.tanks.filter(isStorageTank).map((tank) => tank.id),
    port: vessel.bunkering.port,
    supplier: vessel.bunkering.supplier,
    note_number: `BDN-${Math.floor(getRandom(10_000, 100_000))}`,
    sample_seal_number: `S-${Math.floor(getRandom(100_000, 1_000_000))}`,
  };
}
