import { once } from 'node:events';
import { afterAll } from 'vitest';
import { createApp } from '../../src/app.js';
import { dependencies } from '../support/server.js';

const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
await once(httpServer, 'listening');
afterAll(() => void httpServer.close());

/** The test file's server, for code that calls `fetch`. */
export const apiUrl = `http://127.0.0.1:${httpServer.address().port}`;
