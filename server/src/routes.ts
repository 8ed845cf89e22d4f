import { accountRoutes } from './account/routes.js';
import { accountingRoutes } from './accounting/routes.js';
import { alertRoutes } from './alerts/routes.js';
import { authRoutes } from './auth/routes.js';
import { bunkeringRoutes } from './bunkering/routes.js';
import { consumptionRoutes } from './consumption/routes.js';
import { equipmentRoutes } from './equipment/routes.js';
import { fleetRoutes } from './fleet/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { ingestRoutes } from './ingest/routes.js';
import { maintenanceRoutes } from './maintenance/routes.js';
import { reportRoutes } from './reports/routes.js';
import { teamRoutes } from './team/routes.js';
import { trackRoutes } from './tracks/routes.js';
import { vesselRoutes } from './vessels/routes.js';

/** Express matches in order, so the most frequent requests come first. */
export const routes: Route[] = [
  ...ingestRoutes,
  ...fleetRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...vesselRoutes,
  ...equipmentRoutes,
  ...alertRoutes,
  ...maintenanceRoutes,
  ...bunkeringRoutes,
  ...consumptionRoutes,
  ...reportRoutes,
  ...accountingRoutes,
  ...teamRoutes,
  ...trackRoutes,
];
