import { pino } from 'pino';
import { parseConfig } from './config.js';
import { migrateDatabase } from './db/migrations.js';

const config = parseConfig(process.env);
await migrateDatabase(config.DATABASE_URL, pino({ level: config.LOG_LEVEL }));
