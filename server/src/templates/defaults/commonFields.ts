import type { PropertyType } from '../../domain/appraisal';
import type { Country } from '../../domain/countries';
import { getCurrencyLabel } from '../../domain/currencies';
import type { Vocabulary } from './countryProfile';
import {
  createField,
  createName,
  createOptions,
  createPhrase,
  type FieldDraft,
} from './fieldBuilders';

export function listLegalFields(vocabulary: Vocabulary): FieldDraft[] {
  return [
    createField('ownerName', 'text', createPhrase('Propietario', 'Proprietário', 'Owner'), {
      required: true,
      semanticType: 'ownerName',
    }),
    createField('ownerTaxId', 'identifier', vocabulary.taxId, {
      semanticType: 'ownerTaxId',
      identifierType: 'tax_id',
    }),
    createField('registryNumber', 'identifier', vocabulary.registryNumber, {
      required: true,
      semanticType: 'registryNumber',
      identifierType: 'registry_number',
    }),
    createField('cadastralNumber', 'identifier', vocabulary.cadastralNumber, {
      semanticType: 'cadastralNumber',
      identifierType: 'cadastral_number',
    }),
    createField('deedNumber', 'text', vocabulary.deedNumber, { semanticType: 'deedNumber' }),
    createField(
      'deedArea',
      'area',
      createPhrase('Área según título', 'Área conforme o título', 'Area in the deed'),
      { semanticType: 'deedArea' },
    ),
    createField(
      'hasEncumbrances',
      'boolean',
      createPhrase(
        'Tiene gravámenes o limitaciones',
        'Tem ônus ou restrições',
        'Has liens or restrictions',
      ),
      { required: true },
    ),
    createField(
      'encumbranceNotes',
      'long_text',
      createPhrase('Detalle de gravámenes', 'Detalhes dos ônus', 'Details of liens'),
    ),
  ];
}

export function listZoneFields(vocabulary: Vocabulary): FieldDraft[] {
  return [
    createField('neighborhood', 'text', vocabulary.neighborhood),
    createField(
      'isRural',
      'boolean',
      createPhrase('Está en zona rural', 'Fica em zona rural', 'Is in a rural zone'),
      { semanticType: 'isRural' },
    ),
    createField(
      'zoneUse',
      'select',
      createPhrase('Uso predominante', 'Uso predominante', 'Main use of the zone'),
      {
        required: true,
        options: createOptions(
          'Residencial, Comercial, Industrial, Mixto, Agrícola',
          'Residencial, Comercial, Industrial, Misto, Agrícola',
          'Residential, Commercial, Industrial, Mixed, Agricultural',
        ),
      },
    ),
    createField(
      'services',
      'multi_select',
      createPhrase('Servicios disponibles', 'Serviços disponíveis', 'Available services'),
      {
        options: createOptions(
          'Agua potable, Alcantarillado, Electricidad, Gas, Internet, Alumbrado, Pavimento, Transporte público',
          'Água, Esgoto, Energia elétrica, Gás, Internet, Iluminação, Pavimentação, Transporte público',
          'Water, Sewer, Electricity, Gas, Internet, Street lighting, Paved streets, Public transport',
        ),
      },
    ),
    createField(
      'demand',
      'select',
      createPhrase('Demanda en la zona', 'Demanda na região', 'Demand in the zone'),
      { options: createOptions('Alta, Media, Baja', 'Alta, Média, Baixa', 'High, Medium, Low') },
    ),
  ];
}

/** Empty for a country without a second unit. */
export function listCurrencyFields(country: Country | null): FieldDraft[] {
  if (!country?.secondaryCurrencyCode) return [];
  const local = country.currencyCode;
  const secondary = getCurrencyLabel(country.secondaryCurrencyCode);
  return [
    createField(
      'valuationCurrency',
      'select',
      createPhrase('Moneda de trabajo', 'Moeda de trabalho', 'Working currency'),
      {
        semanticType: 'valuationCurrency',
        options: [local, secondary].map(createName),
        hint: createPhrase(
          `Costos, comparables y valor concluido se escriben en esta moneda. Si no eliges, es ${local}. Al cambiarla, las cifras no se convierten.`,
          `Custos, comparáveis e valor adotado são digitados nesta moeda. Sem escolha, é ${local}. Ao trocar, os valores não são convertidos.`,
          `Costs, comparables and the concluded value are typed in this currency. It is ${local} unless you choose. Changing it does not convert the figures.`,
        ),
      },
    ),
    createField(
      'exchangeRate',
      'number',
      createPhrase(`Valor de 1 ${secondary}`, `Valor de 1 ${secondary}`, `Value of 1 ${secondary}`),
      { semanticType: 'exchangeRate', unit: local },
    ),
    createField(
      'exchangeRateDate',
      'date',
      createPhrase('Fecha de la cotización', 'Data da cotação', 'Date of the rate'),
      { semanticType: 'exchangeRateDate' },
    ),
  ];
}

export function listCostFields(propertyType: PropertyType): FieldDraft[] {
  // A unit in a larger building often has no land figures, so its cost approach is optional.
  const required = propertyType !== 'apartment' && propertyType !== 'commercial';
  const blocks = createField(
    'buildingBlocks',
    'building_blocks',
    createPhrase('Construcciones', 'Edificações', 'Building blocks'),
    {
      required,
      hint: createPhrase(
        'Un bloque por cada parte con distinto costo, edad o estado.',
        'Um bloco para cada parte com custo, idade ou estado diferente.',
        'One block for each part with its own cost, age or condition.',
      ),
    },
  );
  return [
    createField(
      'landUnitValue',
      'money',
      createPhrase('Valor del terreno por m²', 'Valor do terreno por m²', 'Land value per m²'),
      { required, semanticType: 'landUnitValue' },
    ),
    ...(propertyType === 'land' ? [] : [blocks]),
    createField(
      'improvementsValue',
      'money',
      createPhrase('Obras complementarias', 'Benfeitorias', 'Site improvements'),
      { semanticType: 'improvementsValue' },
    ),
  ];
}

export function listMarketFields(minimumComparableCount: number): FieldDraft[] {
  return [
    createField(
      'comparables',
      'comparables',
      createPhrase('Comparables', 'Comparáveis', 'Comparables'),
      { required: true, min: minimumComparableCount },
    ),
  ];
}

export function listConclusionFields(vocabulary: Vocabulary): FieldDraft[] {
  return [
    createField(
      'concludedValue',
      'money',
      createPhrase('Valor concluido', 'Valor adotado', 'Concluded value'),
      { required: true, semanticType: 'concludedValue' },
    ),
    createField(
      'collateralOpinion',
      'select',
      createPhrase('Concepto como garantía', 'Parecer como garantia', 'Opinion as collateral'),
      {
        required: true,
        semanticType: 'collateralOpinion',
        options: createOptions(
          'Favorable, Con reservas, Desfavorable',
          'Favorável, Com ressalvas, Desfavorável',
          'Favorable, With reservations, Unfavorable',
        ),
      },
    ),
    createField('valuationDate', 'date', vocabulary.valuationDate, {
      required: true,
      semanticType: 'valuationDate',
    }),
    createField('remarks', 'long_text', createPhrase('Observaciones', 'Observações', 'Remarks')),
  ];
}
