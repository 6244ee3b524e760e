import { PROPERTY_TYPES } from '../../domain/appraisal';
import type { PropertyType } from '../../domain/appraisal';
import { splitTokens } from '../../domain/search/tokens';

export const REQUIRED_COLUMNS = [
  'code',
  'bank_code',
  'appraiser_email',
  'property_type',
  'address',
  'client_name',
] as const;

export const OPTIONAL_COLUMNS = [
  'locality',
  'region',
  'client_phone',
  'client_tax_id',
  'loan_number',
  'due_date',
  'specialist_email',
] as const;

const COLUMNS = [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS];
export type ColumnName = (typeof COLUMNS)[number];

// Each string lists labels, separated by commas. They are compared after normalizeLabel.
const LABELS_BY_COLUMN: Record<ColumnName, string> = {
  code: `appraisal code, codigo, folio, codigo avaluo, codigo tasacion, codigo avaliacao,
    codigo laudo, numero avaluo, numero tasacion, numero avaliacao, numero laudo`,
  bank_code: 'bank, banco, codigo banco',
  appraiser_email: `appraiser, avaluador, valuador, tasador, perito, avaliador, email avaluador,
    email valuador, email tasador, email perito, email avaliador`,
  property_type: `type, tipo, tipo inmueble, tipo propiedad, tipo bien, tipo predio, tipo imovel,
    tipo propriedade`,
  address: `property address, direccion, domicilio, direccion inmueble, direccion propiedad,
    endereco, endereco imovel`,
  client_name: `client, customer, customer name, cliente, solicitante, nombre cliente,
    nome cliente, nombre solicitante, nome solicitante`,
  locality: `city, town, neighborhood, localidad, ciudad, municipio, comuna, distrito, barrio,
    colonia, localidade, cidade, bairro`,
  region: 'state, province, estado, departamento, provincia, regiao, uf',
  client_phone: `phone, telephone, customer phone, telefono, celular, telefono cliente,
    celular cliente, telefone, telefone cliente`,
  client_tax_id: `tax id, identificacion, identificacion cliente, identificacion fiscal,
    identificacion tributaria, documento, documento cliente, cedula, cedula cliente, nit,
    nit cliente, cedula nit, nit cedula, rfc, rfc cliente, rut, rut cliente, ruc, ruc cliente, dni,
    dni cliente, cuit, cuit cliente, cpf, cpf cliente, cnpj, cnpj cliente, cpf cnpj, cpf cnpj cliente`,
  loan_number: `loan, loan numero, credito, prestamo, contrato, numero credito, numero prestamo,
    numero operacion, numero contrato, emprestimo, numero emprestimo, numero financiamento`,
  due_date: `due, deadline, vencimiento, fecha limite, fecha vencimiento, fecha entrega, prazo,
    vencimento, data limite, data vencimento, data entrega`,
  specialist_email: `specialist, reviewer, reviewer email, especialista, revisor,
    email especialista, email revisor`,
};

const LABELS_BY_PROPERTY_TYPE: Record<PropertyType, string> = {
  house: 'home, casa, casa habitacion, vivienda unifamiliar, residencia, sobrado',
  apartment: 'flat, apartamento, apto, departamento, depto, dpto',
  land: 'lot, plot, terreno, lote, sitio, solar',
  commercial: `office, shop, store, comercial, local, local comercial, oficina, loja, escritorio,
    sala comercial, imovel comercial`,
  warehouse: 'bodega, galpon, almacen, nave industrial, deposito, galpao, armazem',
};

const IGNORED_WORDS = new Set([
  'de',
  'del',
  'do',
  'da',
  'la',
  'el',
  'of',
  'o',
  'ou',
  'electronico',
]);

const CANONICAL_WORDS = new Map([
  ['correo', 'email'],
  ['mail', 'email'],
  ['cod', 'codigo'],
  ['tel', 'telefono'],
  ['n', 'numero'],
  ['no', 'numero'],
  ['nro', 'numero'],
  ['num', 'numero'],
]);

/** "E-mail do Avaliador" becomes "emailavaliador", and "bankCode" and "bank_code" "bankcode". */
function normalizeLabel(label: string): string {
  return splitTokens(label.replace(/\be-mail/i, 'email'))
    .filter((token) => !IGNORED_WORDS.has(token.text))
    .map((token) => CANONICAL_WORDS.get(token.text) ?? token.text)
    .join('');
}

function buildLabelIndex<Name extends string>(
  names: readonly Name[],
  labelsByName: Record<Name, string>,
): Map<string, Name> {
  return new Map(
    names.flatMap((name) =>
      [name, ...labelsByName[name].split(',')].map(
        (label) => [normalizeLabel(label), name] as const,
      ),
    ),
  );
}

const columnsByLabel = buildLabelIndex(COLUMNS, LABELS_BY_COLUMN);
const propertyTypesByLabel = buildLabelIndex(PROPERTY_TYPES, LABELS_BY_PROPERTY_TYPE);

export function findColumnName(label: string): ColumnName | undefined {
  return columnsByLabel.get(normalizeLabel(label));
}

export function findPropertyType(label: string): PropertyType | undefined {
  return propertyTypesByLabel.get(normalizeLabel(label));
}
