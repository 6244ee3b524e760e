import type { Reader, Transaction } from './localDatabase';

type SettingKey =
  | 'deviceId'
  | 'serverClock'
  | 'lastSyncedAt'
  | 'inboxState'
  | 'bankFigures'
  | `returnDraft:${string}`
  | 'recentSearches'
  | `pinDraft:${string}`;

export async function readSetting(reader: Reader, key: SettingKey): Promise<string | null> {
  const row = await reader.getFirst<{ value: string }>('select value from settings where key = ?', [
    key,
  ]);
  return row?.value ?? null;
}

export function writeSetting(
  transaction: Transaction,
  key: SettingKey,
  value: string,
): Promise<void> {
  return transaction.run('insert or replace into settings (key, value) values (?, ?)', [
    key,
    value,
  ]);
}
