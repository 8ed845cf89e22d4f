import { pino } from 'pino';
import { parseConfig } from './config.js';
import { migrateDatabase } from './db/migrations.js';
import { exitWithError } from './exit.js';

try {
  const config = parseConfig(process.env);
  await migrateDatabase(config.DATABASE_URL, pino({ level: config.LOG_LEVEL }));
} catch (error) {
  exitWithError(error);
}
