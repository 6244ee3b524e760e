/** What the sample documents state about a property. */
export interface PropertyFacts {
  countryCode: string;
  address: string;
  locality: string;
  ownerName: string;
  ownerTaxId: string;
  registryNumber: string;
  deedNumber: string;
  /** Formatted, with its unit. */
  area: string;
  /** Formatted, with its currency. */
  taxValue: string;
  year: number;
}

export interface DocumentWording {
  sampleNotice: string;
  notary: string;
  deedTitle: string;
  taxRecordTitle: string;
  planTitle: string;
  idTitle: string;
  labels: Record<
    'ownerName' | 'ownerTaxId' | 'address' | 'registryNumber' | 'area' | 'taxValue',
    string
  >;
  paidStamp: string;
  roomNames: string[];
  signatories: string[];
  /** One list of paragraphs per page. */
  deedPages: string[][];
}

const SPANISH_REGISTRY_LABELS: Record<string, string> = {
  CO: 'Matrícula inmobiliaria',
  MX: 'Folio real',
  CL: 'Fojas, número y año',
  PE: 'Partida electrónica',
};

function getSpanishWording(facts: PropertyFacts): DocumentWording {
  const registryLabel = SPANISH_REGISTRY_LABELS[facts.countryCode] ?? 'Matrícula';
  return {
    sampleNotice: 'Documento ficticio de demostración, sin valor legal',
    notary: `Notaría Tercera de ${facts.locality}`,
    deedTitle: `ESCRITURA PÚBLICA N.º ${facts.deedNumber}`,
    taxRecordTitle: `Impuesto predial ${facts.year}`,
    planTitle: 'Planta arquitectónica',
    idTitle: 'Documento de identidad',
    labels: {
      ownerName: 'Propietario',
      ownerTaxId: 'Identificación',
      address: 'Dirección',
      registryNumber: registryLabel,
      area: 'Área',
      taxValue: 'Valor fiscal',
    },
    paidStamp: 'PAGADO',
    roomNames: ['Sala y comedor', 'Cocina', 'Habitación 1', 'Baño', 'Habitación 2'],
    signatories: ['Parte vendedora', facts.ownerName, 'Notario'],
    deedPages: [
      [
        `En ${facts.locality}, ante el notario que suscribe, comparecieron Promotora Altamira, como parte vendedora, y ${facts.ownerName}, como parte compradora, y declararon:`,
        `PRIMERO. Objeto. La parte vendedora transfiere a título de venta el dominio y la posesión del inmueble situado en ${facts.address}, con sus mejoras, usos y servidumbres.`,
        `SEGUNDO. Cabida. El inmueble tiene un área de ${facts.area} y figura en el registro bajo el número ${facts.registryNumber}. No obstante la mención de su cabida, la venta se hace como cuerpo cierto.`,
      ],
      [
        'TERCERO. Linderos. Por el norte, con la vía pública que le da acceso; por el sur, con el lote doce de la misma manzana; por el oriente, con el lote nueve; y por el occidente, con zona verde de uso común.',
        'CUARTO. Tradición. La parte vendedora adquirió el inmueble por compra, mediante escritura otorgada en esta misma notaría y debidamente inscrita.',
        'QUINTO. Saneamiento. El inmueble se encuentra libre de embargos, hipotecas, pleitos pendientes y condiciones resolutorias, y está al día en impuestos y servicios públicos.',
        'SEXTO. Precio. La parte vendedora declara haber recibido el precio convenido a su entera satisfacción.',
      ],
      [
        'SÉPTIMO. Entrega. La parte compradora declara que ha recibido el inmueble, que conoce su estado y que acepta esta escritura y la venta que contiene.',
        'OTORGAMIENTO. Leído este instrumento, los comparecientes lo aprueban y lo firman ante el notario, quien lo autoriza.',
      ],
    ],
  };
}

function getPortugueseWording(facts: PropertyFacts): DocumentWording {
  return {
    sampleNotice: 'Documento fictício de demonstração, sem valor legal',
    notary: `3º Tabelionato de Notas de ${facts.locality}`,
    deedTitle: `ESCRITURA PÚBLICA Nº ${facts.deedNumber}`,
    taxRecordTitle: `IPTU ${facts.year}`,
    planTitle: 'Planta baixa',
    idTitle: 'Carteira de identidade',
    labels: {
      ownerName: 'Proprietário',
      ownerTaxId: 'CPF',
      address: 'Endereço',
      registryNumber: 'Matrícula',
      area: 'Área',
      taxValue: 'Valor venal',
    },
    paidStamp: 'PAGO',
    roomNames: ['Sala', 'Cozinha', 'Quarto 1', 'Banheiro', 'Quarto 2'],
    signatories: ['Vendedora', facts.ownerName, 'Tabelião'],
    deedPages: [
      [
        `Em ${facts.locality}, perante o tabelião, compareceram Incorporadora Altamira, como vendedora, e ${facts.ownerName}, como parte compradora, e declararam:`,
        `PRIMEIRO. A vendedora transfere o domínio e a posse do imóvel situado em ${facts.address}, com área de ${facts.area}, objeto da matrícula ${facts.registryNumber}.`,
      ],
      [
        'SEGUNDO. O imóvel confronta pela frente com a via pública, pelos fundos com o lote doze e pelos lados com os lotes nove e onze, e está livre de ônus.',
        'Lida esta escritura, as partes a aceitam e assinam perante o tabelião.',
      ],
    ],
  };
}

export function getDocumentWording(facts: PropertyFacts): DocumentWording {
  return facts.countryCode === 'BR' ? getPortugueseWording(facts) : getSpanishWording(facts);
}
