import { createField, createName, createPhrase } from './fieldBuilders';
import { GENERAL_PROFILE, HOUSING_TYPES, type CountryProfile } from './countryProfile';

export const COLOMBIA_PROFILE: CountryProfile = {
  ...GENERAL_PROFILE,
  vocabulary: {
    ...GENERAL_PROFILE.vocabulary,
    taxId: createPhrase(
      'Cédula o NIT del propietario',
      'Cédula ou NIT do proprietário',
      "Owner's cédula or NIT",
    ),
    registryNumber: createPhrase(
      'Matrícula inmobiliaria',
      'Matrícula do imóvel',
      'Registry number (matrícula)',
    ),
    cadastralNumber: createPhrase('Código catastral', 'Código cadastral', 'Cadastral code'),
    deedNumber: createPhrase('Número de escritura pública', 'Número da escritura', 'Deed number'),
    landArea: createPhrase('Área del lote', 'Área do terreno', 'Land area'),
    bedrooms: createPhrase('Alcobas', 'Quartos', 'Bedrooms'),
    parkingSpaces: createPhrase('Parqueaderos', 'Vagas de garagem', 'Parking spaces'),
    commonShare: createPhrase(
      'Coeficiente de copropiedad',
      'Fração ideal',
      'Share of common property',
    ),
    monthlyFees: createPhrase('Administración mensual', 'Condomínio mensal', 'Monthly fees'),
    monthlyRent: createPhrase('Canon de arrendamiento mensual', 'Aluguel mensal', 'Monthly rent'),
  },
  valuation: {
    ...GENERAL_PROFILE.valuation,
    adjustmentFactors: [],
    maxVariationPercent: 7.5,
    maxRuralVariationPercent: 10,
  },
  fields: [
    {
      sectionKey: 'zone',
      propertyTypes: HOUSING_TYPES,
      field: createField(
        'stratum',
        'select',
        createPhrase('Estrato', 'Estrato socioeconômico', 'Socioeconomic stratum'),
        { required: true, options: ['1', '2', '3', '4', '5', '6'].map(createName) },
      ),
    },
    {
      sectionKey: 'building',
      propertyTypes: HOUSING_TYPES,
      field: createField(
        'isSocialHousing',
        'boolean',
        createPhrase(
          'Vivienda de interés social (VIS)',
          'Habitação de interesse social (VIS)',
          'Social housing (VIS)',
        ),
      ),
    },
  ],
};
