import type { DocumentType, PropertyType } from '../../domain/appraisal';
import type { ValuationSettings } from '../../domain/forms/template';
import { createPhrase, type FieldDraft, type Phrase } from './fieldBuilders';

export const SECTION_LABELS = {
  legal: createPhrase('Propietario y título', 'Proprietário e título', 'Owner and title'),
  zone: createPhrase('Entorno y servicios', 'Região e serviços', 'Zone and services'),
  land: createPhrase('Terreno', 'Terreno', 'Land'),
  building: createPhrase('Construcción', 'Construção', 'Building'),
  condition: createPhrase('Estado y ocupación', 'Estado e ocupação', 'Condition and occupancy'),
  currency: createPhrase('Moneda', 'Moeda', 'Currency'),
  cost: createPhrase('Enfoque de costos', 'Método do custo', 'Cost approach'),
  market: createPhrase('Enfoque de mercado', 'Método comparativo', 'Market approach'),
  conclusion: createPhrase('Conclusión', 'Conclusão', 'Conclusion'),
};
export type SectionKey = keyof typeof SECTION_LABELS;

/** Field labels that change from country to country. */
export interface Vocabulary {
  taxId: Phrase;
  registryNumber: Phrase;
  cadastralNumber: Phrase;
  deedNumber: Phrase;
  neighborhood: Phrase;
  landArea: Phrase;
  builtArea: Phrase;
  privateArea: Phrase;
  boundaries: Phrase;
  bedrooms: Phrase;
  parkingSpaces: Phrase;
  storageUnits: Phrase;
  commonShare: Phrase;
  monthlyFees: Phrase;
  monthlyRent: Phrase;
  valuationDate: Phrase;
}

export interface CountryField {
  sectionKey: SectionKey;
  /** Omitted when every property type has the field. */
  propertyTypes?: PropertyType[];
  field: FieldDraft;
}

/** Everything in which one country's default templates differ from another's. */
export interface CountryProfile {
  vocabulary: Vocabulary;
  fields: CountryField[];
  minimumPhotoCount: number;
  minimumComparableCount: number;
  requiredDocumentTypes: DocumentType[];
  valuation: ValuationSettings;
}

export const BUILT_TYPES: PropertyType[] = ['house', 'apartment', 'commercial', 'warehouse'];
export const HOUSING_TYPES: PropertyType[] = ['house', 'apartment'];

export const GENERAL_PROFILE: CountryProfile = {
  vocabulary: {
    taxId: createPhrase(
      'Identificación del propietario',
      'Documento do proprietário',
      "Owner's ID or tax number",
    ),
    registryNumber: createPhrase('Número de registro', 'Número do registro', 'Registry number'),
    cadastralNumber: createPhrase('Número catastral', 'Número cadastral', 'Cadastral number'),
    deedNumber: createPhrase('Número de escritura', 'Número da escritura', 'Deed number'),
    neighborhood: createPhrase('Barrio', 'Bairro', 'Neighborhood'),
    landArea: createPhrase('Área del terreno', 'Área do terreno', 'Land area'),
    builtArea: createPhrase('Área construida', 'Área construída', 'Built area'),
    privateArea: createPhrase('Área privada', 'Área privativa', 'Private area'),
    boundaries: createPhrase('Linderos', 'Confrontações', 'Boundaries'),
    bedrooms: createPhrase('Dormitorios', 'Quartos', 'Bedrooms'),
    parkingSpaces: createPhrase('Estacionamientos', 'Vagas de garagem', 'Parking spaces'),
    storageUnits: createPhrase('Depósitos', 'Depósitos', 'Storage units'),
    commonShare: createPhrase('Alícuota', 'Fração ideal', 'Share of common property'),
    monthlyFees: createPhrase(
      'Cuota mensual de mantenimiento',
      'Condomínio mensal',
      'Monthly fees',
    ),
    monthlyRent: createPhrase('Alquiler mensual', 'Aluguel mensal', 'Monthly rent'),
    valuationDate: createPhrase('Fecha del avalúo', 'Data da avaliação', 'Valuation date'),
  },
  fields: [],
  minimumPhotoCount: 6,
  minimumComparableCount: 3,
  requiredDocumentTypes: [],
  valuation: {
    adjustmentFactors: ['locationFactor', 'sizeFactor', 'ageFactor', 'conditionFactor'],
    maxVariationPercent: 15,
    maxRuralVariationPercent: null,
    combinedFactorLimit: null,
    realizationFactor: null,
    validityMonths: 12,
  },
};
