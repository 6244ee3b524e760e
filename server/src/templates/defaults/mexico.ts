import { createField, createOptions, createPhrase } from './fieldBuilders';
import { BUILT_TYPES, GENERAL_PROFILE, type CountryProfile } from './countryProfile';

export const MEXICO_PROFILE: CountryProfile = {
  ...GENERAL_PROFILE,
  vocabulary: {
    ...GENERAL_PROFILE.vocabulary,
    taxId: createPhrase('RFC del propietario', 'RFC do proprietário', "Owner's RFC"),
    registryNumber: createPhrase(
      'Folio real',
      'Matrícula (folio real)',
      'Registry number (folio real)',
    ),
    cadastralNumber: createPhrase(
      'Cuenta predial',
      'Inscrição (cuenta predial)',
      'Property tax account',
    ),
    neighborhood: createPhrase('Colonia', 'Bairro', 'Neighborhood'),
    landArea: createPhrase('Superficie del terreno', 'Área do terreno', 'Land area'),
    builtArea: createPhrase('Superficie construida', 'Área construída', 'Built area'),
    privateArea: createPhrase('Superficie privativa', 'Área privativa', 'Private area'),
    boundaries: createPhrase('Medidas y colindancias', 'Confrontações', 'Boundaries'),
    bedrooms: createPhrase('Recámaras', 'Quartos', 'Bedrooms'),
    parkingSpaces: createPhrase('Cajones de estacionamiento', 'Vagas de garagem', 'Parking spaces'),
    storageUnits: createPhrase('Bodegas', 'Depósitos', 'Storage units'),
    commonShare: createPhrase('Indiviso', 'Fração ideal', 'Share of common property'),
    monthlyRent: createPhrase('Renta mensual', 'Aluguel mensal', 'Monthly rent'),
  },
  minimumComparableCount: 4,
  valuation: { ...GENERAL_PROFILE.valuation, validityMonths: 6 },
  fields: [
    {
      sectionKey: 'legal',
      field: createField(
        'ownerCurp',
        'identifier',
        createPhrase('CURP del propietario', 'CURP do proprietário', "Owner's CURP"),
        { identifierType: 'curp' },
      ),
    },
    {
      sectionKey: 'zone',
      field: createField(
        'urbanProximity',
        'select',
        createPhrase('Proximidad urbana', 'Proximidade urbana', 'Urban proximity'),
        {
          options: createOptions(
            'Céntrica, Intermedia, Periférica, De expansión, Rural',
            'Central, Intermediária, Periférica, De expansão, Rural',
            'Central, Intermediate, Peripheral, Expansion area, Rural',
          ),
        },
      ),
    },
    {
      sectionKey: 'building',
      propertyTypes: BUILT_TYPES,
      field: createField(
        'buildingClass',
        'select',
        createPhrase('Clase del inmueble', 'Classe do imóvel', 'Building class'),
        {
          required: true,
          options: createOptions(
            'Mínima, Económica, Interés social, Media, Semilujo, Residencial, Residencial plus',
            'Mínima, Econômica, Interesse social, Média, Semiluxo, Residencial, Residencial plus',
            'Minimal, Economy, Social housing, Medium, Semi-luxury, Residential, Residential plus',
          ),
        },
      ),
    },
  ],
};
