import extenso from 'extenso';
import type { Language } from '../countries';
import { spellEnglishInteger } from './englishNumbers';
import { spellSpanishInteger } from './spanishNumbers';

const MINUS_WORDS: Record<Language, string> = { es: 'menos', pt: 'menos', en: 'minus' };
const SEPARATOR_WORDS: Record<Language, Record<string, string>> = {
  es: { ',': 'coma', '.': 'punto' },
  pt: { ',': 'vírgula', '.': 'ponto' },
  en: { ',': 'point', '.': 'point' },
};

function spellInteger(digits: string, language: Language): string {
  const value = Number(digits);
  if (language === 'pt') return extenso(String(value));
  return language === 'es' ? spellSpanishInteger(value, 'standalone') : spellEnglishInteger(value);
}

/** Reads a decimal string aloud, which no separator convention can make ambiguous. */
export function formatNumberInWords(
  value: string,
  language: Language,
  decimalSeparator: '.' | ',',
): string {
  const [integerPart = '0', fractionPart] = value.replace('-', '').split('.');
  const words = [spellInteger(integerPart, language)];
  if (value.startsWith('-')) words.unshift(MINUS_WORDS[language]);
  if (fractionPart) {
    // Each leading zero is read alone, then the remaining digits as one number.
    const groups = fractionPart.match(/0|[1-9]\d*/g) ?? [];
    words.push(SEPARATOR_WORDS[language][decimalSeparator] ?? '');
    words.push(...groups.map((group) => spellInteger(group, language)));
  }
  return words.join(' ');
}
