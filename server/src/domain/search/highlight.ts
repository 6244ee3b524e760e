import { getSerialNumberTerm, hasIdentifierFragment } from './searchQuery';
import type { QueryTerms } from './searchQuery';
import { NUMBER_TERMINATOR, listTermsByToken } from './searchText';
import { joinTokens, joinUnpaddedTokens, removeLeadingZeros, splitTokens } from './tokens';
import type { Token } from './tokens';

/** Offsets in the displayed text; endIndex is exclusive. */
export interface TextRange {
  startIndex: number;
  endIndex: number;
}

/** Neighboring matches become one range, which includes the punctuation between them. */
function mergeMatchedTokens(tokens: Token[], matchedIndexes: Set<number>): TextRange[] {
  const ranges: TextRange[] = [];
  tokens.forEach(({ startIndex, endIndex }, index) => {
    if (!matchedIndexes.has(index)) return;
    const lastRange = ranges.at(-1);
    if (lastRange && matchedIndexes.has(index - 1)) lastRange.endIndex = endIndex;
    else ranges.push({ startIndex, endIndex });
  });
  return ranges;
}

/** Indexes of the tokens that hold numbers in order, or none when a number is missing. */
function findNumberIndexes(termsByToken: string[][], numbers: string[]): number[] {
  const indexes: number[] = [];
  for (const number of numbers) {
    const [prefix = '', suffix = ''] = number.split(' ');
    const previousIndex = indexes.at(-1) ?? -1;
    const matchIndex = termsByToken.findIndex(
      (terms, index) =>
        index > previousIndex &&
        terms.some((term) => term.startsWith(prefix)) &&
        (termsByToken[index + 1]?.[0] ?? '').startsWith(suffix),
    );
    if (matchIndex === -1) return [];
    indexes.push(matchIndex);
    if (suffix !== '') indexes.push(matchIndex + 1);
  }
  return indexes;
}

/** The parts of an address, locality or client name that the query matches. */
export function listTextHighlights(
  text: string,
  queryTerms: QueryTerms,
  countryCode: string,
): TextRange[] {
  const tokens = splitTokens(text);
  const termsByToken = listTermsByToken(tokens, countryCode);
  const matchedIndexes = new Set(findNumberIndexes(termsByToken, queryTerms.numbers));
  const words = [...queryTerms.words, ...queryTerms.attachedWords];

  termsByToken.forEach((terms, index) => {
    if (words.some((word) => terms.some((term) => term.startsWith(word)))) {
      matchedIndexes.add(index);
    }
  });
  return mergeMatchedTokens(tokens, matchedIndexes);
}

/** Indexes of the tokens that overlap fragment once their separators are removed. */
function findFragmentIndexes(tokens: Token[], fragment: string): number[] {
  const fragmentOffset = joinTokens(tokens).indexOf(fragment);
  if (fragmentOffset === -1) return [];
  let tokenEndOffset = 0;
  return tokens.flatMap((token, index) => {
    const tokenOffset = tokenEndOffset;
    tokenEndOffset += token.text.length;
    const isOverlapping =
      tokenEndOffset > fragmentOffset && tokenOffset < fragmentOffset + fragment.length;
    return isOverlapping ? [index] : [];
  });
}

/** The parts of a code, tax id or loan number that the query matches. */
export function listIdentifierHighlights(text: string, queryTerms: QueryTerms): TextRange[] {
  const tokens = splitTokens(text);
  if (joinUnpaddedTokens(tokens) === queryTerms.identifier) {
    return mergeMatchedTokens(tokens, new Set(tokens.keys()));
  }
  if (hasIdentifierFragment(queryTerms)) {
    return mergeMatchedTokens(tokens, new Set(findFragmentIndexes(tokens, queryTerms.identifier)));
  }
  const lastTerm = removeLeadingZeros(tokens.at(-1)?.text ?? '') + NUMBER_TERMINATOR;
  const isSerialNumber = lastTerm === getSerialNumberTerm(queryTerms);
  return mergeMatchedTokens(tokens, new Set(isSerialNumber ? [tokens.length - 1] : []));
}
