import { splitTokens } from './tokens';

/** Maps each normalized word to its number of occurrences. */
type Vocabulary = Map<string, number>;

const WORD_PATTERN = /^[a-z]+$/;
const MIN_CORRECTED_WORD_LENGTH = 4;
const MIN_TWO_EDIT_WORD_LENGTH = 7;
const MAX_CORRECTED_WORD_LENGTH = 40;

/** Counts the words of searchTexts: values of the search_text column, concatenated. */
export function buildVocabulary(searchTexts: string): Vocabulary {
  const vocabulary: Vocabulary = new Map();
  for (const term of searchTexts.split(' ')) {
    if (WORD_PATTERN.test(term)) vocabulary.set(term, (vocabulary.get(term) ?? 0) + 1);
  }
  return vocabulary;
}

/** Counts insertions, deletions, substitutions and swaps of neighboring letters. */
function calculateEditDistance(source: string, target: string): number {
  const rows = [Array.from({ length: target.length + 1 }, (_, index) => index)];
  const getDistance = (row: number, column: number): number => rows[row]?.[column] ?? Infinity;
  for (let row = 1; row <= source.length; row++) {
    const distances = [row];
    rows.push(distances);
    for (let column = 1; column <= target.length; column++) {
      const isSwap =
        source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1];
      distances.push(
        Math.min(
          getDistance(row - 1, column) + 1,
          getDistance(row, column - 1) + 1,
          getDistance(row - 1, column - 1) + (source[row - 1] === target[column - 1] ? 0 : 1),
          isSwap ? getDistance(row - 2, column - 2) + 1 : Infinity,
        ),
      );
    }
  }
  return getDistance(source.length, target.length);
}

/** The nearest word, the most frequent among equals; null when word is known or none is near. */
function findClosestWord(word: string, vocabulary: Vocabulary): string | null {
  const maxDistance = word.length >= MIN_TWO_EDIT_WORD_LENGTH ? 2 : 1;
  let closest: { word: string | null; distance: number; count: number } = {
    word: null,
    distance: maxDistance,
    count: 0,
  };
  for (const [candidate, count] of vocabulary) {
    if (candidate.startsWith(word)) return null;
    if (Math.abs(candidate.length - word.length) > maxDistance) continue;
    const distance = calculateEditDistance(word, candidate);
    if (distance < closest.distance || (distance === closest.distance && count > closest.count)) {
      closest = { word: candidate, distance, count };
    }
  }
  return closest.word;
}

/** Returns queryText with its unknown words respelled, or null when no word changes. */
export function suggestSpelling(queryText: string, vocabulary: Vocabulary): string | null {
  let suggestion = queryText;
  // Replacing from the end keeps the offsets of the earlier tokens valid.
  for (const { text, isNumber, startIndex, endIndex } of splitTokens(queryText).reverse()) {
    const isCorrectable =
      !isNumber &&
      text.length >= MIN_CORRECTED_WORD_LENGTH &&
      text.length <= MAX_CORRECTED_WORD_LENGTH;
    const closestWord = isCorrectable ? findClosestWord(text, vocabulary) : null;
    if (closestWord) {
      suggestion = suggestion.slice(0, startIndex) + closestWord + suggestion.slice(endIndex);
    }
  }
  return suggestion === queryText ? null : suggestion.trim();
}
