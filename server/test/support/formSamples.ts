export interface CountrySamples {
  /** Typical price of one built m², in the valuation currency. */
  builtUnitPrice: number;
  /** Units of the country's currency per US dollar, which scales fees and rents. */
  dollarValue: number;
  secondaryRate?: string;
  streets: string[];
  /** By semanticType or key. */
  texts: Record<string, string[]>;
}

export const SPANISH_TEXTS: Record<string, string[]> = {
  ownerName: [
    'María Fernanda Núñez',
    'Andrés Peña Ríos',
    'Lucía Ibáñez Soto',
    'Joaquín Muñoz Vera',
  ],
  ownerTaxId: ['1712345675'],
  registryNumber: ['48213', '90577', '126408'],
  cadastralNumber: ['01-042-118', '03-207-009'],
  deedNumber: ['2418', '1187', '5093'],
  neighborhood: ['Los Nogales', 'El Prado', 'San Isidro', 'Las Acacias'],
  encumbranceNotes: ['El certificado no registra hipotecas ni embargos vigentes.'],
  boundaries: [
    'Norte: con la vía pública. Sur: con el predio 14. Oriente: con el predio 8. Poniente: con zona verde.',
  ],
  zoning: ['Residencial de densidad media', 'Mixta, hasta cinco pisos'],
  permittedUse: ['Comercio y servicios', 'Comercio, almacenamiento e industria liviana'],
  buildingPermit: ['214/2009', '87/2015'],
  remarks: [
    'Inmueble bien mantenido, en un sector consolidado y con buena oferta de transporte. Las medidas tomadas en sitio coinciden con el título.',
    'Sector de demanda estable. Se estima un plazo de venta de cuatro a seis meses al valor concluido.',
  ],
  blockName: ['Construcción principal'],
  annexName: ['Ampliación posterior', 'Terraza cubierta'],
  source: ['Portal inmobiliario', 'Aviso en sitio', 'Corredor de la zona', 'Venta reciente'],
  other: ['Verificado en la visita'],
};

const PORTUGUESE_TEXTS: Record<string, string[]> = {
  ownerName: ['João Conceição Araújo', 'Márcia Gonçalves Simões', 'Antônio Brandão Luz'],
  ownerTaxId: ['529.982.247-25', '11.222.333/0001-81'],
  neighborhood: ['Vila Mariana', 'Jardim São Paulo', 'Aclimação'],
  registryOffice: ['4º Oficial de Registro de Imóveis'],
  encumbranceNotes: ['A certidão não registra hipotecas nem penhoras.'],
  boundaries: [
    'Frente para a via pública; à direita, lote 14; à esquerda, lote 12; fundos, área verde.',
  ],
  zoning: ['Zona mista de média densidade'],
  permittedUse: ['Comércio e serviços'],
  remarks: [
    'Imóvel bem conservado, em região consolidada e com boa oferta de transporte. As medidas da vistoria conferem com a matrícula.',
  ],
  blockName: ['Edificação principal'],
  annexName: ['Edícula', 'Varanda coberta'],
  source: ['Portal imobiliário', 'Placa no local', 'Corretor da região'],
  other: ['Verificado na vistoria'],
};

export const GENERAL_SAMPLES: CountrySamples = {
  builtUnitPrice: 1100,
  dollarValue: 1,
  streets: ['Avenida Central', 'Calle Los Pinos', 'Calle Sucre', 'Avenida del Parque'],
  texts: {},
};

export const COUNTRY_SAMPLES: Record<string, CountrySamples> = {
  MX: {
    builtUnitPrice: 26_000,
    dollarValue: 18,
    streets: ['Calle Fresno', 'Av. Coyoacán', 'Privada Encinos', 'Calz. del Hueso'],
    texts: { ownerTaxId: ['NUSM800315KL4'], ownerCurp: ['NUSM800315MDFXTR04'] },
  },
  CO: {
    builtUnitPrice: 4_200_000,
    dollarValue: 4000,
    streets: ['Carrera 43 # 76 -', 'Calle 84 # 51 -', 'Carrera 58 # 70 -', 'Calle 79 # 42 -'],
    texts: {
      ownerTaxId: ['52.418.907', '1.045.672.118', '900.123.456-8'],
      registryNumber: ['040-512873', '040-338120', '50N-20418877'],
      cadastralNumber: ['08001010203450012000', '08001010407180033000'],
    },
  },
  CL: {
    builtUnitPrice: 62,
    dollarValue: 950,
    secondaryRate: '39485.65',
    streets: ['Av. Irarrázaval', 'Los Leones', 'Pasaje El Roble', 'Simón Bolívar'],
    texts: {
      ownerTaxId: ['12.345.678-5'],
      registryNumber: ['Fojas 41.208, n.º 59.311, año 2014'],
      cadastralNumber: ['3920-14', '1174-208'],
    },
  },
  PE: {
    builtUnitPrice: 1450,
    dollarValue: 3.5,
    secondaryRate: '3.52',
    streets: ['Jr. Las Moras', 'Av. Benavides', 'Calle Los Cedros', 'Av. Aviación'],
    texts: {
      ownerTaxId: ['40718253'],
      registryNumber: ['11840275', '49022318'],
      registryAddress: ['Mz. F, lote 12, Urb. Los Nogales'],
      municipalAddress: ['Jr. Las Moras 248'],
      siteAddress: ['Jr. Las Moras 248'],
    },
  },
  AR: {
    builtUnitPrice: 1900,
    dollarValue: 1400,
    secondaryRate: '1425.5',
    streets: ['Av. Rivadavia', 'Güemes', 'Bv. San Juan', 'Thames'],
    texts: { ownerTaxId: ['20-12345678-6', '28.417.906'] },
  },
  BR: {
    builtUnitPrice: 7800,
    dollarValue: 5.5,
    streets: ['Rua São Joaquim,', 'Av. Conceição,', 'Rua Paraíso,', 'Alameda dos Ipês,'],
    texts: PORTUGUESE_TEXTS,
  },
};
