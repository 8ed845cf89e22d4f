import { pino } from 'pino';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.js';
import { createRateLimiters, DEFAULT_RATE_LIMITS } from '../../src/http/rateLimits.js';
import { createOwner, createUniqueEmail, PASSWORD } from '../support/accounts.js';
import { buildPosition, buildRecord } from '../support/gateway.js';
import { createClient, db, dependencies, runWithDatabaseDown } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

describe('health', () => {
  it('is 200 with the database', async () => {
    expect((await createClient().get('/health')).status).toBe(200);
  });

  it('is 503 without the database', async () => {
    const response = await runWithDatabaseDown(() => createClient().get('/health'));

    expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
  });
});

describe('errors', () => {
  it('sends a problem document for an unknown route', async () => {
    const response = await createClient().get('/unknown').expect(404);

    expect(response.type).toBe('application/problem+json');
  });

  it('answers an id that is not a UUID with 404', async () => {
    const { client } = await createOwner();

    expect((await client.get('/vessels/1/dashboard')).status).toBe(404);
  });

  it('answers a body over 100 kB with 413', async () => {
    const response = await createClient()
      .post('/auth/signin')
      .send({ email: 'x'.repeat(110_000) });

    expect(response.status).toBe(413);
  });
});

describe('rate limits', () => {
  const createLimitedClient = (limits) =>
    supertest(
      createApp({
        ...dependencies,
        rateLimiters: createRateLimiters(db, { ...DEFAULT_RATE_LIMITS, ...limits }),
      }),
    );

  it('limits the requests of a device', async () => {
    const vessel = await createVessel();
    const client = createLimitedClient({ deviceRequests: { points: 1, duration: 60 } });
    const postPosition = () =>
      client
        .post('/ingest')
        .set('X-Device-Key', vessel.device.device_key)
        .send(buildRecord(vessel, [buildPosition()]));
    await postPosition().expect(202);

    expect((await postPosition()).status).toBe(429);
  });

  it('limits the sign-ups from an address', async () => {
    await createOwner();
    const client = createLimitedClient({ signUps: { points: 1, duration: 3600 } });

    const response = await client
      .post('/auth/signup')
      .send({ email: createUniqueEmail(), password: PASSWORD });

    expect(response.status).toBe(429);
  });
});

it('forbids caching', async () => {
  expect((await createClient().get('/health')).headers['cache-control']).toBe('no-store');
});

it('logs a request without its headers or query string', async () => {
  const lines = [];
  const logger = pino({}, { write: (line) => lines.push(line) });

  await supertest(createApp({ ...dependencies, logger }))
    .get('/me?code=secret')
    .auth('secret', { type: 'bearer' })
    .set('X-Device-Key', 'secret');

  expect(JSON.parse(lines[0])).toMatchObject({ req: { path: '/me' }, res: { status: 401 } });
  expect(lines.join()).not.toContain('secret');
});
