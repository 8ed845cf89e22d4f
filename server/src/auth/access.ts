import type { Request } from 'express';
import type { Database } from '../db/database.js';
import type { Context } from '../dependencies.js';
import { createDeviceKeyError, ProblemError } from '../http/problems.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { mayHaveLargeBody } from '../http/requestBody.js';
import { hashSecret } from '../utils/secrets.js';
import type { Role } from './schemas.js';
import { resumeSession, type MemberSession, type Session } from './sessions.js';

/** What a handler receives at each access level. A role also admits the roles above it. */
export type Credentials = {
  public: object;
  /** May be unverified: ingestion looks the key up in the statement that locks the vessel. */
  device: { deviceKeyHash: string };
  /** Signed in, with or without a company. */
  user: { session: Session };
  viewer: { session: MemberSession };
  member: { session: MemberSession };
  owner: { session: MemberSession };
};

export type Access = keyof Credentials;

const ROLE_RANKS: Record<Role, number> = { viewer: 0, member: 1, owner: 2 };

const authorizers: {
  [Level in Access]: (request: Request, context: Context) => Promise<Credentials[Level]>;
} = {
  public: () => Promise.resolve({}),
  device: requireDeviceKey,
  user: requireSession,
  viewer: (request, context) => requireRole('viewer', request, context),
  member: (request, context) => requireRole('member', request, context),
  owner: (request, context) => requireRole('owner', request, context),
};

export function authorizeRequest<Level extends Access>(
  access: Level,
  request: Request,
  context: Context,
): Promise<Credentials[Level]> {
  return authorizers[access](request, context);
}

async function requireDeviceKey(
  request: Request,
  { db, rateLimiters }: Context,
): Promise<Credentials['device']> {
  const deviceKey = request.get('X-Device-Key');
  if (!deviceKey) {
    throw new ProblemError(401, 'invalid_device_key', 'The X-Device-Key header is missing');
  }
  const deviceKeyHash = hashSecret(deviceKey);
  await consumeRateLimit(rateLimiters.deviceRequests, deviceKeyHash);
  // Parsing a large body can take a second, so it needs a valid key. A small one saves the query.
  if (mayHaveLargeBody(request)) await assertActiveDeviceKey(db, deviceKeyHash);
  return { deviceKeyHash };
}

async function assertActiveDeviceKey(db: Database, deviceKeyHash: string): Promise<void> {
  await db
    .selectFrom('devices')
    .select('id')
    .where('key_hash', '=', deviceKeyHash)
    .where('revoked', '=', false)
    .executeTakeFirstOrThrow(createDeviceKeyError);
}

async function requireSession(request: Request, context: Context): Promise<Credentials['user']> {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const session = token ? await resumeSession(context.db, token, context.now) : null;
  if (!session) {
    const detail = 'The bearer token is missing, unknown or expired';
    throw new ProblemError(401, 'invalid_session', detail);
  }
  return { session };
}

async function requireRole(
  minimumRole: Role,
  request: Request,
  context: Context,
): Promise<Credentials[Role]> {
  const { session } = await requireSession(request, context);
  const { role, company } = session;
  if (!role || !company) {
    throw new ProblemError(403, 'no_company', 'The user is not a member of a company');
  }
  if (ROLE_RANKS[role] < ROLE_RANKS[minimumRole]) {
    throw new ProblemError(403, 'forbidden', `Requires role ${minimumRole}; the user has ${role}`);
  }
  return { session: { ...session, role, company } };
}
