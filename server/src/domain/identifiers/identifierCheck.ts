import { stdnum } from 'stdnum';
import type { IdentifierType } from '../forms/template';

interface IdentifierCheck {
  /** `doubtful` warns and never blocks; `unchecked` means that no rule is known. */
  status: 'valid' | 'unchecked' | 'doubtful' | 'invalid';
  /** The document that the text was read as, such as NIT. */
  documentName?: string;
}

/** Upper case, without spaces or punctuation. */
export function compactIdentifier(text: string): string {
  return text.toUpperCase().replace(/[^0-9A-ZÑ&]/g, '');
}

function passesValidator(countryCode: string, validatorName: string, compact: string): boolean {
  return stdnum[countryCode]?.[validatorName]?.validate(compact).isValid ?? false;
}

function createCheck(documentName: string, isValid: boolean): IdentifierCheck {
  return { status: isValid ? 'valid' : 'invalid', documentName };
}

function checkMexicanTaxId(compact: string): IdentifierCheck {
  if (compact.length === 18) return createCheck('CURP', passesValidator('MX', 'curp', compact));
  const hasRfcShape = /^([A-ZÑ&]{3,4}\d{6}[0-9A-Z]{3}|[A-ZÑ&]{4}\d{6})$/.test(compact);
  if (!hasRfcShape) return createCheck('RFC', false);
  // The tax authority has issued RFCs whose check digit is wrong.
  return {
    status: passesValidator('MX', 'rfc', compact) ? 'valid' : 'doubtful',
    documentName: 'RFC',
  };
}

/** A cédula has no check digit; a NIT has one, written after a hyphen. */
export function isColombianNit(text: string): boolean {
  const compact = compactIdentifier(text);
  return /-\s*\d?\s*$/.test(text) || compact.length > 10 || /^[89]\d{9}$/.test(compact);
}

function checkColombianTaxId(compact: string, text: string): IdentifierCheck {
  if (isColombianNit(text)) return createCheck('NIT', passesValidator('CO', 'nit', compact));
  return /^\d{5,10}$/.test(compact) ? { status: 'unchecked' } : createCheck('NIT', false);
}

function checkPeruvianTaxId(compact: string): IdentifierCheck {
  if (compact.length > 9) return createCheck('RUC', passesValidator('PE', 'ruc', compact));
  // The ninth character of an older DNI is a letter, which stdnum refuses.
  if (/^\d{8}[A-K]?$/.test(compact)) return { status: 'unchecked', documentName: 'DNI' };
  return createCheck('DNI', passesValidator('PE', 'cui', compact));
}

function checkArgentineTaxId(compact: string): IdentifierCheck {
  if (/^\d{7,8}$/.test(compact)) return { status: 'unchecked', documentName: 'DNI' };
  return createCheck('CUIT', passesValidator('AR', 'cuit', compact));
}

function checkBrazilianTaxId(compact: string): IdentifierCheck {
  const documentName = compact.length > 11 ? 'CNPJ' : 'CPF';
  // Repeated digits satisfy the checksum but are never issued.
  const isRepeatedDigit = /^(\d)\1+$/.test(compact);
  const isValid = !isRepeatedDigit && passesValidator('BR', documentName.toLowerCase(), compact);
  return createCheck(documentName, isValid);
}

/** Checks the tax or national id of a person or a company. */
export function checkTaxId(text: string, countryCode: string): IdentifierCheck {
  const compact = compactIdentifier(text);
  switch (countryCode) {
    case 'MX':
      return checkMexicanTaxId(compact);
    case 'CO':
      return checkColombianTaxId(compact, text);
    case 'CL':
      return createCheck('RUT', passesValidator('CL', 'rut', compact));
    case 'PE':
      return checkPeruvianTaxId(compact);
    case 'AR':
      return checkArgentineTaxId(compact);
    case 'BR':
      return checkBrazilianTaxId(compact);
    default:
      return { status: 'unchecked' };
  }
}

const PROPERTY_NUMBER_PATTERNS: Record<string, RegExp> = {
  'CO registry_number': /^\d{2}[0-9A-Z]-\d{1,8}$/,
  'CO cadastral_number': /^((\d-?){20}|(\d-?){30})$/,
  'CL cadastral_number': /^\d{1,5}-\d{1,5}$/,
  'PE registry_number': /^P?\d{8}$/,
};

export function checkIdentifier(
  text: string,
  identifierType: IdentifierType,
  countryCode: string,
): IdentifierCheck {
  if (identifierType === 'tax_id') return checkTaxId(text, countryCode);
  if (identifierType === 'curp') {
    return createCheck('CURP', passesValidator('MX', 'curp', compactIdentifier(text)));
  }
  // Registries keep legacy formats, so an unusual property number only warns.
  const pattern = PROPERTY_NUMBER_PATTERNS[`${countryCode} ${identifierType}`];
  const hasUsualShape = pattern?.test(text.toUpperCase().replace(/[\s.]/g, '')) ?? true;
  return { status: hasUsualShape ? 'unchecked' : 'doubtful' };
}
