import { expect, it } from 'vitest';
import { createVessel } from '../support/vessels.js';

it('states the UTF-8 byte count of a compressed CSV, byte order mark included', async () => {
  const vessel = await createVessel({ name: 'Sjö 海燕 🚢' });

  const response = await vessel.client
    .get(`${vessel.path}/report.csv`)
    .expect('Content-Encoding', 'gzip');

  const receivedByteCount = new TextEncoder().encode(response.text).length;
  expect(response.headers['x-uncompressed-length']).toBe(String(receivedByteCount));
});
