import { createField, createOptions, createPhrase } from './fieldBuilders';
import { BUILT_TYPES, GENERAL_PROFILE, type CountryProfile } from './countryProfile';

export const BRAZIL_PROFILE: CountryProfile = {
  ...GENERAL_PROFILE,
  vocabulary: {
    ...GENERAL_PROFILE.vocabulary,
    taxId: createPhrase(
      'CPF o CNPJ del propietario',
      'CPF ou CNPJ do proprietário',
      "Owner's CPF or CNPJ",
    ),
    registryNumber: createPhrase('Matrícula', 'Matrícula', 'Registry number (matrícula)'),
    cadastralNumber: createPhrase(
      'Inscripción inmobiliaria',
      'Inscrição imobiliária',
      'Municipal property number',
    ),
  },
  valuation: {
    ...GENERAL_PROFILE.valuation,
    adjustmentFactors: ['locationFactor', 'sizeFactor', 'ageFactor', 'finishFactor'],
    combinedFactorLimit: { min: 0.8, max: 1.25, belowComparableCount: 5 },
  },
  fields: [
    {
      sectionKey: 'legal',
      field: createField(
        'registryOffice',
        'text',
        createPhrase('Oficina de registro', 'Cartório de registro de imóveis', 'Registry office'),
      ),
    },
    {
      sectionKey: 'building',
      propertyTypes: BUILT_TYPES,
      field: createField(
        'registeredArea',
        'area',
        createPhrase('Área registrada', 'Área averbada', 'Registered area'),
      ),
    },
    {
      sectionKey: 'building',
      propertyTypes: BUILT_TYPES,
      field: createField(
        'unregisteredArea',
        'area',
        createPhrase('Área no registrada', 'Área não averbada', 'Unregistered area'),
      ),
    },
    {
      sectionKey: 'building',
      propertyTypes: BUILT_TYPES,
      field: createField(
        'finishStandard',
        'select',
        createPhrase('Estándar de acabados', 'Padrão de acabamento', 'Finish standard'),
        {
          required: true,
          options: createOptions(
            'Mínimo, Bajo, Normal, Alto',
            'Mínimo, Baixo, Normal, Alto',
            'Minimal, Low, Normal, High',
          ),
        },
      ),
    },
  ],
};
