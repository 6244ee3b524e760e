import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApp } from './app';
import { readConfig } from './config';
import { openDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createDependencies } from './dependencies';
import { exitWithError } from './exitWithError';
import { startJobs } from './jobs';
import { createLogger } from './logger';

const SHUTDOWN_TIMEOUT_MS = 20_000;
// Longer than the 60 s idle timeout of common load balancers, so that they close first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await migrateDatabase(config.DATABASE_URL);
  const database = openDatabase(config.DATABASE_URL, (error) =>
    logger.warn({ error }, 'database connection lost'),
  );
  const dependencies = createDependencies({ database, logger, jwtSecret: config.JWT_SECRET });
  const app = createApp(dependencies, {
    corsOrigins: config.CORS_ORIGINS,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(config.PORT, config.HOST), 'listening');
  const stopJobs = startJobs(dependencies);
  logger.info({ address: server.address() }, 'listening');

  const signal = await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ signal: String(signal[0]) }, 'shutting down');
  stopJobs();
  // close() ends only the connections that are idle at that moment.
  setInterval(() => server.closeIdleConnections(), 100).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server.close(), 'close');
  await database.$client.end();
}

await startServer().catch(exitWithError);
