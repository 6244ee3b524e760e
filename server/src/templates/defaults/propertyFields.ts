import type { PropertyType } from '../../domain/appraisal';
import type { Vocabulary } from './countryProfile';
import {
  createCountField,
  createField,
  createLengthField,
  createOptions,
  createPhrase,
  type FieldDraft,
  type Phrase,
} from './fieldBuilders';

const FRONTAGE = createLengthField('frontage', createPhrase('Frente', 'Frente', 'Frontage'));
const BATHROOMS = createField(
  'bathroomCount',
  'number',
  createPhrase('Baños', 'Banheiros', 'Bathrooms'),
  { min: 0, max: 50 },
);
const FLOORS = createCountField(
  'floorCount',
  createPhrase('Número de pisos', 'Número de pavimentos', 'Number of floors'),
  120,
  { min: 1 },
);
const PERMITTED_USE = createField(
  'permittedUse',
  'text',
  createPhrase('Uso permitido', 'Uso permitido', 'Permitted use'),
);

const VACANT_LAND_FIELDS = [
  createField('shape', 'select', createPhrase('Forma', 'Formato', 'Shape'), {
    options: createOptions('Regular, Irregular', 'Regular, Irregular', 'Regular, Irregular'),
  }),
  createField('slope', 'select', createPhrase('Topografía', 'Topografia', 'Slope'), {
    required: true,
    options: createOptions(
      'Plana, Pendiente suave, Pendiente fuerte',
      'Plana, Inclinação suave, Inclinação forte',
      'Flat, Gentle slope, Steep slope',
    ),
  }),
  createField(
    'position',
    'select',
    createPhrase('Posición en la manzana', 'Posição na quadra', 'Position in the block'),
    {
      options: createOptions(
        'Medianero, Esquina, Interior, Manzana completa',
        'Meio de quadra, Esquina, Encravado, Quadra inteira',
        'Mid-block, Corner, Interior, Whole block',
      ),
    },
  ),
  createField('zoning', 'text', createPhrase('Zonificación', 'Zoneamento', 'Zoning')),
  createField('access', 'select', createPhrase('Acceso', 'Acesso', 'Access'), {
    required: true,
    options: createOptions(
      'Vía pavimentada, Vía sin pavimentar, Solo peatonal, Sin acceso',
      'Via pavimentada, Via sem pavimento, Só para pedestres, Sem acesso',
      'Paved road, Unpaved road, On foot only, No access',
    ),
  }),
  createField(
    'naturalRisk',
    'select',
    createPhrase(
      'Riesgo de inundación o deslizamiento',
      'Risco de enchente ou deslizamento',
      'Flood or landslide risk',
    ),
    {
      required: true,
      options: createOptions('Bajo, Medio, Alto', 'Baixo, Médio, Alto', 'Low, Medium, High'),
    },
  ),
];

export function listLandFields(propertyType: PropertyType, vocabulary: Vocabulary): FieldDraft[] {
  if (propertyType === 'apartment' || propertyType === 'commercial') {
    return [
      createField(
        'landArea',
        'area',
        createPhrase(
          'Terreno total del edificio',
          'Terreno total do edifício',
          'Land area of the whole building',
        ),
        { semanticType: 'landArea' },
      ),
      createField('commonShare', 'number', vocabulary.commonShare, {
        semanticType: 'landSharePercent',
        min: 0,
        max: 100,
        unit: '%',
      }),
    ];
  }
  return [
    createField('landArea', 'area', vocabulary.landArea, {
      required: true,
      semanticType: 'landArea',
    }),
    FRONTAGE,
    createLengthField('depth', createPhrase('Fondo', 'Profundidade', 'Depth')),
    createField('boundaries', 'long_text', vocabulary.boundaries),
    ...(propertyType === 'land' ? VACANT_LAND_FIELDS : []),
  ];
}

function createBuiltAreaField(label: Phrase): FieldDraft {
  return createField('builtArea', 'area', label, { required: true, semanticType: 'builtArea' });
}

function listRoomFields(vocabulary: Vocabulary): FieldDraft[] {
  return [
    createCountField('bedroomCount', vocabulary.bedrooms, 50, { required: true }),
    { ...BATHROOMS, required: true },
    createCountField('parkingCount', vocabulary.parkingSpaces, 50),
  ];
}

function listApartmentFields(vocabulary: Vocabulary): FieldDraft[] {
  return [
    createBuiltAreaField(vocabulary.privateArea),
    createField(
      'terraceArea',
      'area',
      createPhrase('Área de terraza o balcón', 'Área de varanda', 'Terrace or balcony area'),
    ),
    createField('commonArea', 'area', createPhrase('Área común', 'Área comum', 'Common area')),
    createCountField('floorNumber', createPhrase('Piso', 'Andar', 'Floor'), 120, {
      required: true,
      min: -5,
    }),
    FLOORS,
    createCountField('elevatorCount', createPhrase('Ascensores', 'Elevadores', 'Elevators'), 30),
    ...listRoomFields(vocabulary),
    createCountField('storageUnitCount', vocabulary.storageUnits, 20),
    createField('monthlyFees', 'money', vocabulary.monthlyFees),
  ];
}

function listCommercialFields(vocabulary: Vocabulary): FieldDraft[] {
  return [
    createBuiltAreaField(vocabulary.builtArea),
    { ...FRONTAGE, required: true },
    createField(
      'salesArea',
      'area',
      createPhrase('Área de ventas', 'Área de vendas', 'Sales area'),
    ),
    createField(
      'mezzanineArea',
      'area',
      createPhrase('Área de entrepiso', 'Área de mezanino', 'Mezzanine area'),
    ),
    createField(
      'storageArea',
      'area',
      createPhrase('Área de almacenamiento', 'Área de estoque', 'Storage area'),
    ),
    BATHROOMS,
    { ...PERMITTED_USE, required: true },
    createField('monthlyRent', 'money', vocabulary.monthlyRent),
  ];
}

function listWarehouseFields(vocabulary: Vocabulary): FieldDraft[] {
  return [
    createBuiltAreaField(vocabulary.builtArea),
    createLengthField('clearHeight', createPhrase('Altura libre', 'Pé-direito', 'Clear height'), {
      required: true,
      max: 60,
    }),
    createField(
      'floorLoad',
      'number',
      createPhrase('Capacidad de carga del piso', 'Capacidade de carga do piso', 'Floor load'),
      { min: 0, max: 50, unit: 't/m²' },
    ),
    createCountField('dockCount', createPhrase('Muelles de carga', 'Docas', 'Loading docks'), 200),
    createField(
      'yardArea',
      'area',
      createPhrase('Patio de maniobras', 'Pátio de manobras', 'Yard area'),
    ),
    createField(
      'officeArea',
      'area',
      createPhrase('Área de oficinas', 'Área de escritórios', 'Office area'),
    ),
    createField(
      'hasThreePhasePower',
      'boolean',
      createPhrase('Energía trifásica', 'Energia trifásica', 'Three-phase power'),
    ),
    createField(
      'fireProtection',
      'multi_select',
      createPhrase('Protección contra incendios', 'Proteção contra incêndio', 'Fire protection'),
      {
        options: createOptions(
          'Extintores, Hidrantes, Rociadores, Detectores de humo',
          'Extintores, Hidrantes, Chuveiros automáticos, Detectores de fumaça',
          'Extinguishers, Hydrants, Sprinklers, Smoke detectors',
        ),
      },
    ),
    PERMITTED_USE,
  ];
}

export function listBuildingFields(
  propertyType: PropertyType,
  vocabulary: Vocabulary,
): FieldDraft[] {
  switch (propertyType) {
    case 'house':
      return [createBuiltAreaField(vocabulary.builtArea), FLOORS, ...listRoomFields(vocabulary)];
    case 'apartment':
      return listApartmentFields(vocabulary);
    case 'commercial':
      return listCommercialFields(vocabulary);
    case 'warehouse':
      return listWarehouseFields(vocabulary);
    case 'land':
      return [];
  }
}

export function listConditionFields(propertyType: PropertyType): FieldDraft[] {
  if (propertyType === 'land') return [];
  return [
    createField('structure', 'select', createPhrase('Estructura', 'Estrutura', 'Structure'), {
      required: true,
      options: createOptions(
        'Concreto armado, Mampostería, Acero, Madera, Adobe, Mixta',
        'Concreto armado, Alvenaria, Aço, Madeira, Adobe, Mista',
        'Reinforced concrete, Masonry, Steel, Timber, Adobe, Mixed',
      ),
    }),
    createField(
      'finishes',
      'select',
      createPhrase('Estado de los acabados', 'Estado dos acabamentos', 'Condition of finishes'),
      {
        options: createOptions(
          'Muy bueno, Bueno, Aceptable, Malo',
          'Muito bom, Bom, Aceitável, Ruim',
          'Very good, Good, Fair, Poor',
        ),
      },
    ),
    createField(
      'damage',
      'multi_select',
      createPhrase('Daños visibles', 'Danos aparentes', 'Visible damage'),
      {
        options: createOptions(
          'Humedad, Fisuras, Grietas estructurales, Asentamiento, Corrosión',
          'Umidade, Fissuras, Trincas estruturais, Recalque, Corrosão',
          'Damp, Hairline cracks, Structural cracks, Settlement, Corrosion',
        ),
      },
    ),
    createField('occupancy', 'select', createPhrase('Ocupación', 'Ocupação', 'Occupancy'), {
      required: true,
      options: createOptions(
        'Por el propietario, Por un inquilino, Por terceros, Desocupado',
        'Pelo proprietário, Por inquilino, Por terceiros, Desocupado',
        'By the owner, By a tenant, By third parties, Vacant',
      ),
    }),
  ];
}
