import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { CoreServices, PushMessage, Tokens } from '@/lib/services';

import { createNodeFileStore } from './fakes/fileStore';
import { createFakeNetwork } from './fakes/network';
import { createNodeSqlite } from './fakes/sqlite';

/** One phone's storage and network. It outlives the app, so a test can restart the app on it. */
export function createTestPhone(baseUrl: string) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'lindero-phone-'));
  const directories = {
    documents: path.join(rootDirectory, 'documents'),
    cache: path.join(rootDirectory, 'cache'),
  };
  const { network, adapter, service } = createFakeNetwork();
  const { sqlite, connections } = createNodeSqlite(rootDirectory);
  const settings = new Map<string, string>();
  const pushHandlers = new Set<(message: PushMessage) => void>();
  let tokens: Tokens | null = null;

  const services: CoreServices = {
    http: { baseUrl, adapter },
    network: service,
    sqlite,
    fileStore: createNodeFileStore(() => directories.documents),
    tokenStore: {
      read: async () => tokens,
      write: async (nextTokens) => void (tokens = nextTokens),
      clear: async () => void (tokens = null),
    },
    settingsStore: {
      getItem: async (key) => settings.get(key) ?? null,
      setItem: async (key, value) => void settings.set(key, value),
      removeItem: async (key) => void settings.delete(key),
    },
    crypto: {
      createUuid: randomUUID,
      getRandomBytes: randomBytes,
      calculateSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    },
    pushGateway: {
      register: async () => undefined,
      onMessage(handler) {
        pushHandlers.add(handler);
        return () => pushHandlers.delete(handler);
      },
    },
  };

  return {
    services,
    network,
    directories,
    sqliteConnections: connections,
    emitPushMessage: (message: PushMessage) => pushHandlers.forEach((handler) => handler(message)),
    deleteStorage: () => rmSync(rootDirectory, { recursive: true, force: true }),
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;
