import type { DocumentType } from '@domain/appraisal';

// Order matters: "cédula catastral" is a tax record, and "plano de la escritura" is a plan.
const TYPE_PATTERNS: [DocumentType, RegExp][] = [
  ['plan', /\b(planos?|plantas?|plans?|croquis?)\b/],
  ['tax_record', /\b(predial|iptu|impuestos?|imposto|fiscal|catastral|hr|pu|tax)\b/],
  ['deed', /\b(escrituras?|testimonio|titulo|deed)\b/],
  ['id', /\b(cedula|cc|dni|ine|rg|cpf|cnh|identidade?|identificacion|pasaporte|id)\b/],
];

/** Suggests a type from the words in a file's name. */
export function guessDocumentType(fileName: string): DocumentType | null {
  const words = fileName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ');
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
