import { IDENTIFIER_DELIMITER, NUMBER_TERMINATOR } from './searchText';
import { followsApostrophe, joinTokens, removeLeadingZeros, splitTokens } from './tokens';
import type { Token } from './tokens';

export const MAX_SEARCH_QUERY_LENGTH = 200;

/**
 * Substrings that search_text must contain in this order. They hold only letters, digits, spaces,
 * "." and "|", so none of their characters is a wildcard in LIKE or GLOB.
 */
export type SearchPattern = string[];

/** A record matches when it has every pattern of at least one alternative. */
export interface SearchQuery {
  /** Empty when nothing can match. */
  alternatives: SearchPattern[][];
  /** Implied by every alternative, likely rarest first. A scan tests them before the patterns. */
  requiredSubstrings: string[];
}

export interface QueryTerms {
  /** Word prefixes that stand apart from any digit. */
  words: string[];
  /** Word prefixes typed against a digit, such as the "mz" of "MZ4". */
  attachedWords: string[];
  /** Term prefixes in the typed order: "51. b" for "51B", "7." for a complete 7. */
  numbers: string[];
  /** Everything typed with digits, without separators: a possible code, tax id or loan number. */
  identifier: string;
}

/** Spellings of "#", which an address may write in any of these ways or omit. */
const NUMBER_SIGN_WORDS = new Set(['n', 'no', 'nr', 'nro', 'num', 'numero']);

// A shorter run of digits occurs by chance in too many identifiers.
const MIN_IDENTIFIER_LENGTH = 3;
const MIN_IDENTIFIER_LENGTH_WITH_WORDS = 4;

function mergeApostrophes(tokens: Token[]): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const previousToken = mergedTokens.at(-1);
    if (previousToken && !previousToken.isNumber && followsApostrophe(token)) {
      previousToken.text += token.text;
    } else {
      mergedTokens.push({ ...token });
    }
  }
  return mergedTokens;
}

/** The tokens of each whitespace-delimited part of the query that has a digit. */
function listIdentifierTokens(tokens: Token[]): Token[] {
  const parts: Token[][] = [];
  for (const token of tokens) {
    if (parts.length === 0 || /\s/.test(token.separator)) parts.push([]);
    parts.at(-1)?.push(token);
  }
  return parts.filter((part) => part.some((token) => token.isNumber)).flat();
}

/** The "B" of "51B". */
function isNumberSuffix(token: Token, previousToken: Token | undefined): boolean {
  return previousToken?.isNumber === true && token.separator === '' && token.text.length === 1;
}

export function splitQueryTerms(queryText: string): QueryTerms {
  const tokens = mergeApostrophes(splitTokens(queryText));
  const identifierTokens = listIdentifierTokens(tokens);
  const terms: QueryTerms = {
    words: [],
    attachedWords: [],
    numbers: [],
    identifier: joinTokens(identifierTokens),
  };

  tokens.forEach((token, index) => {
    const nextToken = tokens[index + 1];
    const isNumberSign = identifierTokens.length > 0 && NUMBER_SIGN_WORDS.has(token.text);
    // The last "0" of "Mz 0" may be the padding of a number that is not typed yet.
    if (!nextToken && index > 0 && /^0+$/.test(token.text)) return;
    if (token.isNumber) {
      // The last token may be half typed, so it has no terminator.
      const terminator = nextToken ? NUMBER_TERMINATOR : '';
      const suffix = nextToken && isNumberSuffix(nextToken, token) ? ` ${nextToken.text}` : '';
      terms.numbers.push(removeLeadingZeros(token.text) + terminator + suffix);
    } else if (!isNumberSuffix(token, tokens[index - 1]) && !isNumberSign) {
      (identifierTokens.includes(token) ? terms.attachedWords : terms.words).push(token.text);
    }
  });
  return terms;
}

/** Whether terms.identifier is long enough to be searched anywhere inside an identifier. */
export function hasIdentifierFragment(terms: QueryTerms): boolean {
  const minimumLength =
    terms.words.length > 0 ? MIN_IDENTIFIER_LENGTH_WITH_WORDS : MIN_IDENTIFIER_LENGTH;
  return terms.identifier.length >= minimumLength;
}

/** The term that equals a code's serial number, when the query has exactly one number. */
export function getSerialNumberTerm(terms: QueryTerms): string | null {
  const isSingleNumber = terms.numbers.length === 1 && /^\d+$/.test(terms.identifier);
  return isSingleNumber ? removeLeadingZeros(terms.identifier) + NUMBER_TERMINATOR : null;
}

/** Longer terms are rarer, and both databases stop at the first condition that fails. */
function sortByLength(terms: string[]): string[] {
  return [...new Set(terms)].sort((first, second) => second.length - first.length);
}

function buildWordPatterns(words: string[]): SearchPattern[] {
  return sortByLength(words).map((word) => [` ${word}`]);
}

/** Matches the address, locality and client name only: "av 68" must not match "AV-" in a code. */
function buildTextPatterns({ words, attachedWords, numbers }: QueryTerms): SearchPattern[] {
  const numberPatterns = numbers.length > 0 ? [numbers.map((number) => ` ${number}`)] : [];
  return [...numberPatterns, ...buildWordPatterns([...words, ...attachedWords])].map((pattern) => [
    ...pattern,
    IDENTIFIER_DELIMITER,
  ]);
}

function buildIdentifierPattern(terms: QueryTerms): SearchPattern | null {
  if (hasIdentifierFragment(terms)) {
    // Joined numbers may be in the address too: "1.250" finds "Rua Augusta 1250".
    return terms.numbers.length > 1 ? [terms.identifier] : [IDENTIFIER_DELIMITER, terms.identifier];
  }
  const serialNumberTerm = getSerialNumberTerm(terms);
  return serialNumberTerm ? [IDENTIFIER_DELIMITER, ` ${serialNumberTerm}`] : null;
}

function listAlternatives(terms: QueryTerms): SearchPattern[][] {
  const wordPatterns = buildWordPatterns(terms.words);
  // A single word may be the start of an identifier as well.
  if (terms.identifier === '' && wordPatterns.length <= 1) {
    return wordPatterns.map((pattern) => [pattern]);
  }
  const alternatives = [buildTextPatterns(terms)].filter((patterns) => patterns.length > 0);
  const identifierPattern = buildIdentifierPattern(terms);
  if (identifierPattern) alternatives.push([identifierPattern, ...wordPatterns]);
  return alternatives;
}

/** Returns null for a blank queryText, which filters nothing. Punctuation alone matches nothing. */
export function parseSearchQuery(queryText: string): SearchQuery | null {
  if (queryText.trim() === '') return null;
  const terms = splitQueryTerms(queryText);
  const digitRuns = terms.numbers.map((number) => number.replace(/\D/g, ''));
  return {
    alternatives: listAlternatives(terms),
    requiredSubstrings: [...sortByLength(digitRuns), ...sortByLength(terms.words)],
  };
}
