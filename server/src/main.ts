import { parseConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { startServer, waitForShutdownSignal } from './server.js';

const dependencies = createDependencies(parseConfig(process.env));
if (!dependencies.emailSender) dependencies.logger.warn('SMTP_URL is unset; no email is sent');

const server = await startServer(dependencies);
await waitForShutdownSignal();
await server.stop();
