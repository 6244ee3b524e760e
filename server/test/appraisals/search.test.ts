import { describe, expect, it } from 'vitest';

import { createAuthenticatedClient, fixtures } from '../support/testServer';

const appraiser = await fixtures.createUser('appraiser');
const client = await createAuthenticatedClient(appraiser);

async function isFound(q: string, countryCode: string, columns: object) {
  const bank = await fixtures.createBank({ countryCode });
  await fixtures.createAppraisal({
    appraiser,
    bank,
    code: 'AV-2027-0142',
    address: 'Vía 1',
    ...columns,
  });
  const response = await client.get('/appraisals').query({ q, bankId: bank.id }).expect(200);
  return response.body.items.length === 1;
}

describe('GET /appraisals?q', () => {
  it.each([
    ['CO', 'KR 35 B 84 215', 'carrera 35b # 84-215'],
    ['CO', 'Carrera 35 # 72-05', 'kr 35 no. 72 5'],
    ['CO', 'Carrera 35 # 72-35', 'CRA35 Nº72'],
    ['CO', 'Carrera 35 # 72-35', 'cra 35 no'],
    ['CO', 'Calle 45 # 7-12', 'calle 4'],
    ['CO', 'Calle 10N # 5-20', 'cl 10N 5'],
    ['CO', 'AK 68 # 24-10', 'avenida carrera 68'],
    ['CO', 'Av. Cra. 68 # 24-10', 'ak 68'],
    ['CO', 'Tv 3 Bogotá', 'bogota transversal'],
    ['MX', 'Carr. Federal km 14.5', 'carretera federal kilómetro 14.5'],
    ['MX', 'Geranios MZ35 LT 09', 'manzana 35 lote 9'],
    ['MX', 'Geranios MZ 011', 'geranios mz 0'],
    ['MX', 'Unión S/N', 'union sn'],
    ['MX', 'Unión SN', 'union sin número'],
    ['PE', 'AA.HH. Los Pinos', 'asentamiento humano pinos'],
    ['PE', 'Asentamiento Humano Los Pinos', 'aahh pinos'],
    ['CL', 'O´Higgins 186', 'ohiggins 186'],
    ['CL', 'OHIGGINS 186', "o'higgins 186"],
    ['BR', 'Tv. São João, 1.250', 'travessa sao joao 1250'],
    ['BR', 'Praça da Sé', 'pç se'],
  ])('finds the %s address "%s" by "%s"', async (countryCode, address, q) => {
    expect(await isFound(q, countryCode, { address })).toBe(true);
  });

  it.each([
    ['CO', 'Calle 7 # 45-12', 'calle 45 # 7-12'],
    ['CO', 'Calle 450 # 7-12', 'calle 45 7'],
    ['CO', 'Calle 51A # 7-12 Barranquilla', 'calle 51B'],
    ['CO', 'Calle 7 # 45-12', 'calle 20'],
    ['CO', 'Calle 68 # 45-12', 'av 68'],
    ['CO', 'Calle Bolívar', 'av bolivar'],
    ['MX', 'Carr. Federal 4', 'carrera'],
    ['BR', 'Tv. São João', 'transversal'],
  ])('does not find the %s address "%s" by "%s"', async (countryCode, address, q) => {
    expect(await isFound(q, countryCode, { address })).toBe(false);
  });

  it.each([
    [{}, 'av20270142'],
    [{}, 'AV 2027 0142'],
    [{}, 'av-2027-142'],
    [{}, '142'],
    [{ clientName: 'Íñigo Núñez' }, 'NUNEZ inig'],
    [{ locality: '20 de Julio' }, '20 de julio via 1'],
    [{ locality: 'Itagüí' }, 'itagui'],
    [{ clientTaxId: '900.123.456-7' }, '9001234567'],
    [{ clientTaxId: '9001234567' }, 'marta 900.123.456'],
    [{ clientTaxId: '12345678K' }, '12.345.678-k'],
    [{ loanNumber: 'HIP-7710-2284' }, '77102284'],
  ])('finds %j by "%s"', async (columns, q) => {
    expect(await isFound(q, 'CO', columns)).toBe(true);
  });

  it.each(['%', '_', '*', 'm%rta', 'm_rta', '[a-z]arta', '\\', "'; --"])(
    'reads "%s" as text',
    async (q) => {
      expect(await isFound(q, 'CO', { clientName: 'Marta' })).toBe(false);
    },
  );
});
