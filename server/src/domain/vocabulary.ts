/**
 * Spanish terms that differ by country. Each key is an interpolation variable of every Spanish
 * string, and a capitalized key gives the capitalized term.
 */
const MASCULINE_APPRAISAL = {
  appraisal: 'avalúo',
  appraisals: 'avalúos',
  Appraisal: 'Avalúo',
  Appraisals: 'Avalúos',
  theAppraisal: 'el avalúo',
  TheAppraisal: 'El avalúo',
  theAppraisals: 'los avalúos',
  TheAppraisals: 'Los avalúos',
  anAppraisal: 'un avalúo',
  thisAppraisal: 'este avalúo',
  ThisAppraisal: 'Este avalúo',
  ofTheAppraisal: 'del avalúo',
  /** The ending of a word that agrees with the term: asignad{{o}}, tod{{o}}s, ábrel{{o}}. */
  o: 'o',
};

const FEMININE_APPRAISAL: typeof MASCULINE_APPRAISAL = {
  appraisal: 'tasación',
  appraisals: 'tasaciones',
  Appraisal: 'Tasación',
  Appraisals: 'Tasaciones',
  theAppraisal: 'la tasación',
  TheAppraisal: 'La tasación',
  theAppraisals: 'las tasaciones',
  TheAppraisals: 'Las tasaciones',
  anAppraisal: 'una tasación',
  thisAppraisal: 'esta tasación',
  ThisAppraisal: 'Esta tasación',
  ofTheAppraisal: 'de la tasación',
  o: 'a',
};

const GENERAL_VOCABULARY = {
  ...MASCULINE_APPRAISAL,
  appraiser: 'valuador',
  Appraiser: 'Valuador',
  Apartment: 'Apartamento',
  Land: 'Terreno',
  Warehouse: 'Bodega',
  Deed: 'Escritura',
  TaxRecord: 'Impuesto predial',
  IdDocument: 'Documento de identidad',
  RegistryNumber: 'Número de registro',
};

export type Vocabulary = typeof GENERAL_VOCABULARY;

const TASACION_TERMS = { ...FEMININE_APPRAISAL, appraiser: 'tasador', Appraiser: 'Tasador' };

const TERMS_BY_COUNTRY: Record<string, Partial<Vocabulary>> = {
  MX: {
    Apartment: 'Departamento',
    TaxRecord: 'Boleta predial',
    IdDocument: 'INE',
    RegistryNumber: 'Folio real',
  },
  CO: {
    appraiser: 'avaluador',
    Appraiser: 'Avaluador',
    Land: 'Lote',
    Deed: 'Escritura pública',
    IdDocument: 'Cédula',
    RegistryNumber: 'Matrícula inmobiliaria',
  },
  CL: {
    ...TASACION_TERMS,
    Apartment: 'Departamento',
    Land: 'Sitio',
    Warehouse: 'Galpón',
    TaxRecord: 'Certificado de avalúo fiscal',
    IdDocument: 'Cédula de identidad',
    RegistryNumber: 'Fojas, número y año',
  },
  PE: {
    ...FEMININE_APPRAISAL,
    appraiser: 'perito tasador',
    Appraiser: 'Perito tasador',
    Apartment: 'Departamento',
    Warehouse: 'Almacén',
    Deed: 'Testimonio',
    TaxRecord: 'HR y PU',
    IdDocument: 'DNI',
    RegistryNumber: 'Partida electrónica',
  },
  AR: {
    ...TASACION_TERMS,
    Apartment: 'Departamento',
    Land: 'Lote',
    Warehouse: 'Galpón',
    TaxRecord: 'Impuesto inmobiliario',
    IdDocument: 'DNI',
    RegistryNumber: 'Matrícula',
  },
};

/** Pass the result as the options of `t` to use an appraisal's country in place of the user's. */
export function getVocabulary(countryCode: string | null): Vocabulary {
  return { ...GENERAL_VOCABULARY, ...TERMS_BY_COUNTRY[countryCode ?? ''] };
}
