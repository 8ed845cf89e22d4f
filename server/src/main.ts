import { parseConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { exitWithError } from './exit.js';
import { startServer, waitForShutdownSignal } from './server.js';

try {
  const dependencies = createDependencies(parseConfig(process.env));
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer(dependencies);
  if (!dependencies.emailSender) dependencies.logger.warn('SMTP_URL is unset; no email is sent');

  await shutdownSignal;
  await server.stop();
} catch (error) {
  exitWithError(error);
}
