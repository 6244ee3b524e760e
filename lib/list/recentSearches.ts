import { joinTokens, splitTokens } from '@domain/search/tokens';

import type { LocalDatabase, Reader, Transaction } from '../database/localDatabase';
import { readSetting, writeSetting } from '../database/settings';

const MAX_RECENT_SEARCH_COUNT = 5;

/** Newest first. They are in the user's own database because they can name clients. */
export async function readRecentSearches(reader: Reader): Promise<string[]> {
  return JSON.parse((await readSetting(reader, 'recentSearches')) ?? '[]');
}

async function writeRecentSearches(transaction: Transaction, searches: string[]): Promise<void> {
  await writeSetting(transaction, 'recentSearches', JSON.stringify(searches));
  transaction.markChanged('recentSearches');
}

/** Replaces an earlier search that differs only in case, accents or punctuation. */
export async function addRecentSearch(database: LocalDatabase, queryText: string): Promise<void> {
  const key = joinTokens(splitTokens(queryText));
  if (key === '') return;
  await database.transaction(async (transaction) => {
    const otherSearches = (await readRecentSearches(transaction)).filter(
      (search) => joinTokens(splitTokens(search)) !== key,
    );
    const searches = [queryText.trim(), ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
    await writeRecentSearches(transaction, searches);
  });
}

export function clearRecentSearches(database: LocalDatabase): Promise<void> {
  return database.transaction((transaction) => writeRecentSearches(transaction, []));
}
