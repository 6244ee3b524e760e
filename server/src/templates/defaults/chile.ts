import { createField, createPhrase } from './fieldBuilders';
import { BUILT_TYPES, GENERAL_PROFILE, type CountryProfile } from './countryProfile';

export const CHILE_PROFILE: CountryProfile = {
  ...GENERAL_PROFILE,
  vocabulary: {
    ...GENERAL_PROFILE.vocabulary,
    taxId: createPhrase('RUT del propietario', 'RUT do proprietário', "Owner's RUT"),
    registryNumber: createPhrase(
      'Inscripción: fojas, número y año',
      'Registro: folha, número e ano',
      'Registration: folio, number and year',
    ),
    cadastralNumber: createPhrase('Rol de avalúo', 'Inscrição (rol de avalúo)', 'Tax roll number'),
    deedNumber: createPhrase('Repertorio de la escritura', 'Número da escritura', 'Deed number'),
    neighborhood: createPhrase('Sector o población', 'Bairro', 'Neighborhood'),
    landArea: createPhrase('Superficie del sitio', 'Área do terreno', 'Land area'),
    builtArea: createPhrase('Superficie construida', 'Área construída', 'Built area'),
    privateArea: createPhrase('Superficie útil', 'Área privativa', 'Private area'),
    boundaries: createPhrase('Deslindes', 'Confrontações', 'Boundaries'),
    storageUnits: createPhrase('Bodegas', 'Depósitos', 'Storage units'),
    commonShare: createPhrase('Prorrateo', 'Fração ideal', 'Share of common property'),
    monthlyFees: createPhrase('Gastos comunes mensuales', 'Condomínio mensal', 'Monthly fees'),
    monthlyRent: createPhrase('Arriendo mensual', 'Aluguel mensal', 'Monthly rent'),
    valuationDate: createPhrase('Fecha de la tasación', 'Data da avaliação', 'Valuation date'),
  },

  fields: [
    {
      sectionKey: 'legal',
      field: createField(
        'taxValue',
        'money',
        createPhrase('Avalúo fiscal', 'Valor venal', 'Assessed tax value'),
      ),
    },
    {
      sectionKey: 'legal',
      propertyTypes: BUILT_TYPES,
      field: createField(
        'buildingPermit',
        'text',
        createPhrase('Permiso de edificación', 'Alvará de construção', 'Building permit'),
      ),
    },
    {
      sectionKey: 'legal',
      propertyTypes: BUILT_TYPES,
      field: createField(
        'hasFinalReception',
        'boolean',
        createPhrase('Tiene recepción final', 'Tem habite-se', 'Has final municipal reception'),
        { required: true },
      ),
    },
  ],
};
