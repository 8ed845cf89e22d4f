import { defineJsonResponse, emptyResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { getVessel } from '../vessels/queries.js';
import { listDevices, registerDevice, revokeDevice } from './devices.js';
import { createEngine, listEngines, updateEngine } from './engines.js';
import {
  deviceSchema,
  engineSchema,
  equipmentSchema,
  newDeviceSchema,
  newEngineSchema,
  newTankSchema,
  registeredDeviceSchema,
  tankSchema,
} from './schemas.js';
import { createTank, listTanks, removeTank, updateTank } from './tanks.js';

export const equipmentRoutes: Route[] = [
  defineRoute({
    operationId: 'getEquipment',
    summary: "List a vessel's tanks, engines and devices",
    method: 'get',
    path: '/vessels/{id}/equipment',
    access: 'owner',
    params: idParamsSchema,
    response: defineJsonResponse(200, equipmentSchema),
    handle: async ({ db, session, params }) => {
      const vessel = await getVessel(db, session.company.id, params.id);
      const [tanks, engines, devices] = await Promise.all([
        listTanks(db, [vessel.id]),
        listEngines(db, [vessel.id]),
        listDevices(db, vessel.id),
      ]);
      return { tanks, engines, devices };
    },
  }),
  defineRoute({
    operationId: 'createTank',
    summary: 'Add a tank',
    method: 'post',
    path: '/vessels/{id}/tanks',
    access: 'owner',
    params: idParamsSchema,
    body: newTankSchema,
    response: defineJsonResponse(201, tankSchema),
    handle: ({ db, session, params, body }) => createTank(db, session.company.id, params.id, body),
  }),
  defineRoute({
    operationId: 'updateTank',
    summary: 'Change a tank',
    method: 'patch',
    path: '/tanks/{id}',
    access: 'owner',
    params: idParamsSchema,
    body: newTankSchema.partial(),
    response: defineJsonResponse(200, tankSchema),
    handle: ({ db, session, params, body }) => updateTank(db, session.company.id, params.id, body),
  }),
  defineRoute({
    operationId: 'removeTank',
    summary: 'Remove a tank and keep its history',
    method: 'delete',
    path: '/tanks/{id}',
    access: 'owner',
    params: idParamsSchema,
    response: emptyResponse,
    handle: ({ db, session, params, now }) => removeTank(db, session.company.id, params.id, now),
  }),
  defineRoute({
    operationId: 'createEngine',
    summary: 'Add an engine',
    method: 'post',
    path: '/vessels/{id}/engines',
    access: 'owner',
    params: idParamsSchema,
    body: newEngineSchema,
    response: defineJsonResponse(201, engineSchema),
    handle: ({ db, session, params, body }) =>
      createEngine(db, session.company.id, params.id, body),
  }),
  defineRoute({
    operationId: 'updateEngine',
    summary: 'Change an engine',
    method: 'patch',
    path: '/engines/{id}',
    access: 'owner',
    params: idParamsSchema,
    body: newEngineSchema.partial(),
    response: defineJsonResponse(200, engineSchema),
    handle: ({ db, session, params, body }) =>
      updateEngine(db, session.company.id, params.id, body),
  }),
  defineRoute({
    operationId: 'removeEngine',
    summary: 'Remove an engine and keep its history',
    method: 'delete',
    path: '/engines/{id}',
    access: 'owner',
    params: idParamsSchema,
    response: emptyResponse,
    handle: async ({ db, session, params, now }) => {
      await updateEngine(db, session.company.id, params.id, { removed_at: now });
    },
  }),
  defineRoute({
    operationId: 'registerDevice',
    summary: 'Register a gateway and create its key',
    method: 'post',
    path: '/vessels/{id}/devices',
    access: 'owner',
    params: idParamsSchema,
    body: newDeviceSchema,
    response: defineJsonResponse(201, registeredDeviceSchema),
    handle: ({ db, session, params, body }) =>
      registerDevice(db, session.company.id, params.id, body.serial),
  }),
  defineRoute({
    operationId: 'revokeDevice',
    summary: "Revoke a gateway's key",
    method: 'post',
    path: '/devices/{id}/revoke',
    access: 'owner',
    params: idParamsSchema,
    response: defineJsonResponse(200, deviceSchema),
    handle: ({ db, session, params }) => revokeDevice(db, session.company.id, params.id),
  }),
];
