import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';

import { MAX_NOTE_LENGTH } from '../../domain/limits';

const { resolve } = createRequire(import.meta.url);

function readFont(variant: string): Buffer {
  return readFileSync(resolve(`@expo-google-fonts/outfit/${variant}/Outfit_${variant}.ttf`));
}

export const FONT_FILES = { regular: readFont('400Regular'), bold: readFont('700Bold') };
export type FontName = keyof typeof FONT_FILES;

const regularFont = parseFont(FONT_FILES.regular);
const SUPPORTED_CODE_POINTS = new Set(
  'characterSet' in regularFont ? regularFont.characterSet : [],
);

const SUBSTITUTES: Record<string, string> = { '≤': '<=', '≥': '>=', '₡': 'CRC ', '₲': 'Gs. ' };
const EMOJI_OR_CONTROL =
  /\p{Extended_Pictographic}|\p{Emoji_Component}|\p{C}|\p{Variation_Selector}/u;

// pdfkit wraps an unbroken word in quadratic time: 4,000 letters held the event loop for 750 ms.
const LONG_WORD = /[^ \n]{80}(?=[^ \n])/g;

function isSupported(text: string): boolean {
  return [...text].every((character) => SUPPORTED_CODE_POINTS.has(character.codePointAt(0) ?? 0));
}

function replaceCharacter(character: string): string {
  if (isSupported(character)) return character;
  if (/\s/.test(character)) return ' ';
  if (EMOJI_OR_CONTROL.test(character)) return '';
  // The font composes ẽ from e and a combining tilde, and writes № as No.
  const decomposed = character.normalize('NFKD');
  return isSupported(decomposed) ? decomposed : (SUBSTITUTES[character] ?? '?');
}

export function joinLines(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Replaces what the font would draw as an empty box, and cuts a draft past the longest valid text. */
export function convertToPrintableText(text: string): string {
  const boundedText = text.length > MAX_NOTE_LENGTH ? `${text.slice(0, MAX_NOTE_LENGTH)}…` : text;
  return boundedText
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\n -~]/gu, replaceCharacter)
    .replace(/\n\s*\n/g, '\n\n')
    .replace(LONG_WORD, '$& ');
}
