import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import {
  buildLevel,
  buildPosition,
  buildRecord,
  postAsGateway,
  postBatch,
  postRecord,
} from '../support/gateway.js';
import { clock } from '../support/server.js';
import { createVessel, getDashboard } from '../support/vessels.js';

const buildLevelRecord = (vessel, level, minutesAgo) =>
  buildRecord(vessel, [buildLevel(vessel.tank, level)], clock.getMinutesAgo(minutesAgo));

const postGzip = (vessel, body) =>
  postAsGateway(vessel, '/ingest/batch')
    .set('Content-Encoding', 'gzip')
    .send(gzipSync(JSON.stringify(body)));

it('takes the current level from the newest record, not the last', async () => {
  const vessel = await createVessel();

  await postBatch(vessel, [buildLevelRecord(vessel, 148, 1), buildLevelRecord(vessel, 150, 3)]);

  expect((await getDashboard(vessel)).fuel_m3).toBe(148);
});

it('stores the valid records and lists the others by their index in the request', async () => {
  const vessel = await createVessel();

  const response = await postBatch(vessel, [
    buildLevelRecord(vessel, 320, 1),
    'not a record',
    buildRecord(vessel, [buildPosition(), buildLevel(vessel.tank, null)], clock.getMinutesAgo(2)),
  ]);

  expect(response.body).toEqual({
    stored_count: 1,
    duplicate_count: 0,
    rejected_records: [
      { record_index: 0, code: 'level_out_of_range' },
      { record_index: 1, code: 'invalid_value' },
    ],
    skipped_readings: [{ record_index: 2, reading_index: 1, code: 'null_value' }],
  });
});

it('accepts a gzip body', async () => {
  const vessel = await createVessel();

  const response = await postGzip(vessel, { records: [buildLevelRecord(vessel, 150, 0)] });

  expect(response.body.stored_count).toBe(1);
});

it('rejects a gzip body that inflates past 5 MB', async () => {
  const response = await postGzip(await createVessel(), { records: [], padding: 'x'.repeat(6e6) });

  expect(response.body).toMatchObject({ status: 413, code: 'body_too_large' });
});

it.each([
  [1000, 202],
  [1001, 422],
])('answers %i records with %i', async (recordCount, expectedStatus) => {
  const vessel = await createVessel();
  const records = Array.from({ length: recordCount }, (_, index) =>
    buildLevelRecord(vessel, 150, index),
  );

  expect((await postBatch(vessel, records)).status).toBe(expectedStatus);
});

it.each([
  [200, 202],
  [201, 422],
])('answers %i readings with %i', async (readingCount, expectedStatus) => {
  const response = await postRecord(
    await createVessel(),
    Array(readingCount).fill(buildPosition()),
  );

  expect(response.status).toBe(expectedStatus);
});
