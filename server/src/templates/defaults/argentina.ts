import { createCountField, createField, createPhrase } from './fieldBuilders';
import { BUILT_TYPES, GENERAL_PROFILE, HOUSING_TYPES, type CountryProfile } from './countryProfile';

export const ARGENTINA_PROFILE: CountryProfile = {
  ...GENERAL_PROFILE,
  vocabulary: {
    ...GENERAL_PROFILE.vocabulary,
    taxId: createPhrase(
      'CUIT o DNI del propietario',
      'CUIT ou DNI do proprietário',
      "Owner's CUIT or DNI",
    ),
    registryNumber: createPhrase('Matrícula', 'Matrícula do imóvel', 'Registry number (matrícula)'),
    cadastralNumber: createPhrase(
      'Nomenclatura catastral',
      'Nomenclatura cadastral',
      'Cadastral designation',
    ),
    landArea: createPhrase('Superficie del lote', 'Área do terreno', 'Land area'),
    builtArea: createPhrase('Superficie cubierta', 'Área coberta', 'Covered area'),
    privateArea: createPhrase(
      'Superficie cubierta propia',
      'Área privativa coberta',
      'Private covered area',
    ),
    parkingSpaces: createPhrase('Cocheras', 'Vagas de garagem', 'Parking spaces'),
    storageUnits: createPhrase('Bauleras', 'Depósitos', 'Storage units'),
    commonShare: createPhrase('Porcentual de dominio', 'Fração ideal', 'Share of common property'),
    monthlyFees: createPhrase('Expensas mensuales', 'Condomínio mensal', 'Monthly fees'),
    valuationDate: createPhrase('Fecha de la tasación', 'Data da avaliação', 'Valuation date'),
  },

  fields: [
    {
      sectionKey: 'building',
      propertyTypes: BUILT_TYPES,
      field: createField(
        'semiCoveredArea',
        'area',
        createPhrase('Superficie semicubierta', 'Área semicoberta', 'Semi-covered area'),
      ),
    },
    {
      sectionKey: 'building',
      propertyTypes: BUILT_TYPES,
      field: createField(
        'openArea',
        'area',
        createPhrase('Superficie descubierta', 'Área descoberta', 'Open area'),
      ),
    },
    {
      sectionKey: 'building',
      propertyTypes: HOUSING_TYPES,
      field: createCountField('roomCount', createPhrase('Ambientes', 'Cômodos', 'Rooms'), 50, {
        required: true,
        min: 1,
      }),
    },
  ],
};
