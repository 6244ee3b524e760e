import { createUser } from '../../server/src/auth/users';
import { createBank } from '../../server/src/backoffice/banks';
import type { DatabasePool } from '../../server/src/database/connection';
import type { UserRole } from '../../server/src/domain/appraisal';
import { setExchangeRate } from '../../server/src/exchangeRates/service';
import { publishTemplate } from '../../server/src/templates/service';
import { COUNTRY_SAMPLES } from '../../server/test/support/formSamples';
import { DEMO_BANKS, MAIN_BANK } from './assignments';
import { buildBankHouseTemplate } from './bankTemplate';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from './logins';

export type DemoUser = Awaited<ReturnType<typeof createUser>>;

export interface DemoUsers {
  testAppraiser: DemoUser;
  otherAppraiser: DemoUser;
  specialist: DemoUser;
}

const OTHER_APPRAISER: TestLogin = {
  name: 'Mateo Salcedo',
  email: 'mateo@avaluoscaribe.example',
  password: TEST_PASSWORD,
};

/** Creates the banks with their templates and exchange rates, and the users. */
export async function createAccounts(database: DatabasePool, now: Date): Promise<DemoUsers> {
  const mainBank = await createBank(database, MAIN_BANK);
  await publishTemplate(database, buildBankHouseTemplate(), { bankId: mainBank.id });
  for (const bank of DEMO_BANKS.filter((item) => item !== MAIN_BANK)) {
    await createBank(database, bank);
    const rate = COUNTRY_SAMPLES[bank.countryCode]?.secondaryRate;
    const rateDate = now.toISOString().slice(0, 10);
    if (rate)
      await setExchangeRate(database, { countryCode: bank.countryCode, rate, rateDate }, now);
  }

  const createDemoUser = (
    login: TestLogin,
    role: UserRole,
    licenseNumber: string | null,
  ): Promise<DemoUser> =>
    createUser(database, {
      ...login,
      role,
      licenseNumber,
      locale: 'es-CO',
      bankId: role === 'bank' ? mainBank.id : null,
    });
  const [testAppraiser, otherAppraiser, specialist] = await Promise.all([
    createDemoUser(TEST_LOGINS.appraiser, 'appraiser', 'AVAL-1045678213'),
    createDemoUser(OTHER_APPRAISER, 'appraiser', 'AVAL-72318846'),
    createDemoUser(TEST_LOGINS.specialist, 'specialist', 'AVAL-8726410'),
    createDemoUser(TEST_LOGINS.bank, 'bank', null),
  ]);
  return { testAppraiser, otherAppraiser, specialist };
}
