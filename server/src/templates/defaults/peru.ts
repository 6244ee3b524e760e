import { createField, createPhrase } from './fieldBuilders';
import { BUILT_TYPES, GENERAL_PROFILE, type CountryProfile } from './countryProfile';

export const PERU_PROFILE: CountryProfile = {
  ...GENERAL_PROFILE,
  vocabulary: {
    ...GENERAL_PROFILE.vocabulary,
    taxId: createPhrase(
      'DNI o RUC del propietario',
      'DNI ou RUC do proprietário',
      "Owner's DNI or RUC",
    ),
    registryNumber: createPhrase(
      'Partida electrónica',
      'Matrícula (partida electrónica)',
      'Registry number (partida)',
    ),
    cadastralNumber: createPhrase('Código de predio', 'Código do imóvel', 'Property code'),
    deedNumber: createPhrase('Número del testimonio', 'Número da escritura', 'Deed number'),
    neighborhood: createPhrase('Urbanización', 'Bairro', 'Neighborhood'),
    builtArea: createPhrase('Área techada', 'Área construída', 'Built area'),
    privateArea: createPhrase('Área ocupada', 'Área privativa', 'Private area'),
    commonShare: createPhrase(
      'Participación en bienes comunes',
      'Fração ideal',
      'Share of common property',
    ),
    valuationDate: createPhrase('Fecha de la tasación', 'Data da avaliação', 'Valuation date'),
  },
  valuation: { ...GENERAL_PROFILE.valuation, realizationFactor: 0.8 },
  fields: [
    {
      sectionKey: 'legal',
      field: createField(
        'registryAddress',
        'text',
        createPhrase(
          'Dirección según registros',
          'Endereço no registro',
          'Address in the registry',
        ),
      ),
    },
    {
      sectionKey: 'legal',
      field: createField(
        'municipalAddress',
        'text',
        createPhrase('Dirección municipal', 'Endereço municipal', 'Municipal address'),
      ),
    },
    {
      sectionKey: 'legal',
      field: createField(
        'siteAddress',
        'text',
        createPhrase('Dirección según inspección', 'Endereço na vistoria', 'Address on site'),
      ),
    },
    {
      sectionKey: 'legal',
      propertyTypes: BUILT_TYPES,
      field: createField(
        'hasBuildingDeclaration',
        'boolean',
        createPhrase(
          'Tiene declaratoria de fábrica',
          'Tem construção averbada',
          'Building is registered',
        ),
        { required: true },
      ),
    },
  ],
};
