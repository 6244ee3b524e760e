import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { TEST_LOGINS } from '../seed/logins';
import { copyPdfAssets } from './copyPdfAssets';

const { values: flags } = parseArgs({
  options: { lan: { type: 'boolean' }, 'preview-only': { type: 'boolean' } },
});
const {
  API_PORT = '3000',
  PREVIEW_PORT = '8081',
  METRO_PORT = '8082',
  DEV_DATABASE_NAME = 'lindero_dev',
} = process.env;

const API_URL = `http://127.0.0.1:${API_PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return (
    lanAddress?.address ?? exitWithMessage('--lan needs a network interface with an IPv4 address.')
  );
}

async function assertPortFree(variableName: string, port: string): Promise<void> {
  const server = createServer().listen(Number(port), '127.0.0.1');
  await once(server, 'listening').catch(() =>
    exitWithMessage(`Port ${port} is in use. Free it, or set ${variableName} to another port.`),
  );
  await once(server.close(), 'close');
}

/** Creates, migrates and seeds the database as needed, and returns its URL. */
async function prepareDatabase(): Promise<string> {
  if (!existsSync('server/node_modules')) exitWithMessage('Run `npm ci --prefix server` first.');
  const { createDatabaseIfMissing } = await import('../../server/scripts/localDatabase');
  const { migrateDatabase } = await import('../../server/src/database/migrate');
  const { exitWithError } = await import('../../server/src/exitWithError');

  const databaseUrl = await createDatabaseIfMissing(DEV_DATABASE_NAME).catch(exitWithError);
  await migrateDatabase(databaseUrl).catch(exitWithError);
  const seed = spawnSync(process.execPath, ['--import', 'tsx', 'dev/seed/index.ts'], {
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  if (seed.status !== 0) exitWithMessage(`Seeding ${DEV_DATABASE_NAME} failed.`);
  return databaseUrl;
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await delay(500);
}

function printInstructions(phoneHost: string): void {
  const phoneHint = flags.lan ? '' : ' (for a phone on Wi-Fi: npm run dev -- --lan)';
  const lines = [
    `Browser preview    ${PREVIEW_URL}`,
    `API                http://${phoneHost}:${API_PORT}`,
    ...(flags['preview-only']
      ? []
      : [`Development build  http://${phoneHost}:${METRO_PORT}${phoneHint}`]),
    '',
    ...Object.entries(TEST_LOGINS).map(
      ([role, login]) => `${role.padEnd(19)}${login.email}  ${login.password}`,
    ),
    '',
    'Ctrl-C stops everything.',
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function startDevelopment(): Promise<void> {
  await assertPortFree('API_PORT', API_PORT);
  await assertPortFree('PREVIEW_PORT', PREVIEW_PORT);
  if (!flags['preview-only']) await assertPortFree('METRO_PORT', METRO_PORT);
  const phoneHost = flags.lan ? findLanAddress() : '127.0.0.1';
  const databaseUrl = await prepareDatabase();
  copyPdfAssets();

  // These keep the Expo CLI from contacting expo.dev and from opening its desktop debugger.
  const expoEnvironment = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const api = {
    name: 'api',
    command: 'tsx watch --clear-screen=false src/main.ts',
    cwd: 'server',
    env: {
      DATABASE_URL: databaseUrl,
      JWT_SECRET: randomBytes(32).toString('hex'),
      HOST: flags.lan ? '0.0.0.0' : '127.0.0.1',
      PORT: API_PORT,
      CORS_ORIGINS: `${PREVIEW_URL},http://127.0.0.1:${PREVIEW_PORT}`,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
  };
  const preview = {
    name: 'preview',
    command: `expo start dev --localhost --port ${PREVIEW_PORT}`,
    env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: API_URL },
  };
  const phone = {
    name: 'phone',
    command: `expo start --dev-client ${flags.lan ? '--lan' : '--localhost'} --port ${METRO_PORT}`,
    env: { ...expoEnvironment, API_URL: `http://${phoneHost}:${API_PORT}` },
  };
  const commands = flags['preview-only'] ? [api, preview] : [api, preview, phone];
  const { result } = concurrently(commands, { killOthersOn: ['success', 'failure'] });

  const readinessUrls = [`${API_URL}/health`, `${PREVIEW_URL}/status`];
  if (!flags['preview-only']) readinessUrls.push(`http://localhost:${METRO_PORT}/status`);
  void Promise.all(readinessUrls.map(waitUntilReachable)).then(() => printInstructions(phoneHost));
  process.exit(
    await result.then(
      () => 0,
      () => 1,
    ),
  );
}

void startDevelopment();
