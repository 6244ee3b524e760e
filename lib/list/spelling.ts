import type { ListCriteria } from '@domain/appraisalList';
import { buildVocabulary, suggestSpelling } from '@domain/search/suggestion';

import { listSummaries, readSearchTexts } from '../database/appraisalList';
import type { Reader } from '../database/localDatabase';

/** Respells the query from the words on the phone. Returns null unless that finds something. */
export async function findSpellingSuggestion(
  reader: Reader,
  criteria: ListCriteria,
): Promise<string | null> {
  const vocabulary = buildVocabulary(await readSearchTexts(reader));
  const queryText = suggestSpelling(criteria.queryText, vocabulary);
  if (queryText === null) return null;
  const matches = await listSummaries(
    reader,
    { ...criteria, queryText },
    { after: null, limit: 1 },
  );
  return matches.length > 0 ? queryText : null;
}
