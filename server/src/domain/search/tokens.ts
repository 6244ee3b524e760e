export interface Token {
  /** Lower case, without accents. A number keeps its leading zeros. */
  text: string;
  isNumber: boolean;
  /** Offsets in the source text; endIndex is exclusive. */
  startIndex: number;
  endIndex: number;
  /** Source text between the previous token and this one. */
  separator: string;
}

// Unicode classifies these as letters, but they are punctuation in "Nº 7", "1ª" and "OʼHiggins".
const ORDINAL_INDICATOR_PATTERN = /[ºª]/g;
const APOSTROPHE_PATTERN = /[ʼ’‘´`]/g;
const TOKEN_PATTERN = /(\d+)|\p{L}[\p{L}\p{M}]*/gu;
const ASCII_WORD_PATTERN = /^[a-z]+$/i;

function normalizeWord(word: string): string {
  if (ASCII_WORD_PATTERN.test(word)) return word.toLowerCase();
  return word.normalize('NFKD').toLowerCase().replace(/\P{L}/gu, '');
}

/** Splits sourceText into runs of letters and runs of digits, so "MZ4" is two tokens. */
export function splitTokens(sourceText: string): Token[] {
  // Both replacements keep the length, so the offsets remain valid in sourceText.
  const text = sourceText.replace(ORDINAL_INDICATOR_PATTERN, '.').replace(APOSTROPHE_PATTERN, "'");
  const tokens: Token[] = [];
  let previousEndIndex = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const isNumber = match[1] !== undefined;
    const endIndex = match.index + match[0].length;
    tokens.push({
      text: isNumber ? match[0] : normalizeWord(match[0]),
      isNumber,
      startIndex: match.index,
      endIndex,
      separator: text.slice(previousEndIndex, match.index),
    });
    previousEndIndex = endIndex;
  }
  return tokens.filter((token) => token.text !== '');
}

export function removeLeadingZeros(digits: string): string {
  return digits.replace(/^0+(?=\d)/, '');
}

/** "900.123.456-7" becomes "9001234567". */
export function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.text).join('');
}

/** "AV-2027-0142" becomes "av2027142". */
export function joinUnpaddedTokens(tokens: Token[]): string {
  return tokens.map((token) => removeLeadingZeros(token.text)).join('');
}

export function followsApostrophe(token: Token): boolean {
  return !token.isNumber && token.separator === "'";
}
