import { listEquivalentWords } from './abbreviations';
import {
  followsApostrophe,
  joinTokens,
  joinUnpaddedTokens,
  removeLeadingZeros,
  splitTokens,
} from './tokens';
import type { Token } from './tokens';

export interface SearchableFields {
  code: string;
  address: string;
  locality: string | null;
  clientName: string;
  clientTaxId: string | null;
  loanNumber: string | null;
  countryCode: string;
}

/** Ends a number, so that a query can tell 4 from 45. */
export const NUMBER_TERMINATOR = '.';

/** Separates the address, locality and client name from the identifiers. */
export const IDENTIFIER_DELIMITER = ' |';

function formatNumberTerm(digits: string): string {
  return removeLeadingZeros(digits) + NUMBER_TERMINATOR;
}

function listNumberTerms(token: Token, previousToken: Token | undefined): string[] {
  // "1.250" is also written "1250", and the postal code "69010-070" also "69010070".
  const isDigitGroup =
    previousToken?.isNumber && token.text.length === 3 && ['.', '-'].includes(token.separator);
  const numbers = isDigitGroup ? [token.text, previousToken.text + token.text] : [token.text];
  return numbers.map(formatNumberTerm);
}

function listWordTerms(
  token: Token,
  previousToken: Token | undefined,
  countryCode: string,
): string[] {
  const alternatives = [...listEquivalentWords(token.text, countryCode)];
  if (previousToken && !previousToken.isNumber) {
    alternatives.push(...listEquivalentWords(`${previousToken.text} ${token.text}`, countryCode));
    if (followsApostrophe(token)) alternatives.push(previousToken.text + token.text);
  }
  if (alternatives.length === 0) return [token.text];

  // Queries match by prefix, so "cr" adds nothing beside "cra".
  const terms = [...new Set([token.text, ...alternatives])];
  return terms.filter(
    (term, index) =>
      index === 0 || !terms.some((other) => other !== term && other.startsWith(term)),
  );
}

/** For each token, the terms that find it: its own text first, then its other spellings. */
export function listTermsByToken(tokens: Token[], countryCode: string): string[][] {
  return tokens.map((token, index) =>
    token.isNumber
      ? listNumberTerms(token, tokens[index - 1])
      : listWordTerms(token, tokens[index - 1], countryCode),
  );
}

/** "AV-2027-0142" is also found as "AV-2027-142" and by its number alone. */
function listCodeTerms(code: string): string[] {
  const tokens = splitTokens(code);
  const serialNumbers = tokens.filter((token) => token.isNumber).slice(-1);
  return [
    ...new Set([joinTokens(tokens), joinUnpaddedTokens(tokens)]),
    ...serialNumbers.map((token) => formatNumberTerm(token.text)),
  ];
}

/**
 * The value of the search_text column in PostgreSQL and in SQLite. Every term follows a space.
 * "Cra. 35 # 7-12" with code "A-01" gives " cra carrera kra 35. 7. 12. | a01 a1 1.".
 * Stored values must be rebuilt when this format or the abbreviations change.
 */
export function buildSearchText(fields: SearchableFields): string {
  const listTerms = (text: string | null): string[] =>
    listTermsByToken(splitTokens(text ?? ''), fields.countryCode).flat();
  const localityTerms = listTerms(fields.locality);
  const textTerms = [
    // Numbers match in order, and a locality such as "20 de Julio" may be typed first or last.
    ...localityTerms.filter((term) => term.endsWith(NUMBER_TERMINATOR)),
    ...listTerms(fields.address),
    ...localityTerms,
    ...listTerms(fields.clientName),
  ];
  const identifierTerms = [
    ...listCodeTerms(fields.code),
    ...[fields.clientTaxId, fields.loanNumber].map((text) => joinTokens(splitTokens(text ?? ''))),
  ].filter((term) => term !== '');
  return ` ${textTerms.join(' ')}${IDENTIFIER_DELIMITER} ${identifierTerms.join(' ')}`;
}
