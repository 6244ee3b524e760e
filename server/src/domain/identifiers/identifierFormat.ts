import type { IdentifierType } from '../forms/template';
import { formatWithSeparators } from '../numbers/numberFormat';
import { compactIdentifier, isColombianNit } from './identifierCheck';

/** Fills each # of `mask` and stops at the last character, so that backspace is never undone. */
function applyMask(compact: string, mask: string): string {
  let result = '';
  let index = 0;
  for (const maskCharacter of mask) {
    if (index >= compact.length) break;
    result += maskCharacter === '#' ? compact.charAt(index++) : maskCharacter;
  }
  return result + compact.slice(index);
}

function groupDigits(digits: string): string {
  return formatWithSeparators(digits, { group: '.', decimal: ',' });
}

function formatWithCheckDigit(compact: string): string {
  return `${groupDigits(compact.slice(0, -1))}-${compact.slice(-1)}`;
}

function formatTaxId(text: string, countryCode: string): string {
  const compact = compactIdentifier(text);
  const hasTrailingHyphen = /\d\s*-\s*$/.test(text);
  switch (countryCode) {
    case 'MX':
    case 'PE':
      return compact;
    case 'CO':
      if (hasTrailingHyphen) return `${groupDigits(compact)}-`;
      return isColombianNit(text) ? formatWithCheckDigit(compact) : groupDigits(compact);
    case 'CL':
      return compact.length > 7 ? formatWithCheckDigit(compact) : groupDigits(compact);
    case 'AR':
      return compact.length > 8 ? applyMask(compact, '##-########-#') : groupDigits(compact);
    case 'BR':
      return /^\d{0,11}$/.test(compact)
        ? applyMask(compact, '###.###.###-##')
        : applyMask(compact, '##.###.###/####-##');
    default:
      return text.toUpperCase();
  }
}

/** Adds the customary punctuation to a whole or half-typed identifier. */
export function formatIdentifier(
  text: string,
  identifierType: IdentifierType,
  countryCode: string,
): string {
  if (identifierType === 'tax_id') return formatTaxId(text, countryCode);
  return identifierType === 'curp' ? compactIdentifier(text) : text;
}
