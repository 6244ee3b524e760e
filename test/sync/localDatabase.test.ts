import { openLocalDatabase } from '@/lib/database/localDatabase';
import { MIGRATIONS } from '@/lib/database/migrations';
import { readSetting, writeSetting } from '@/lib/database/settings';

import { createTestPhone } from '../support/testPhone';

let phone: ReturnType<typeof createTestPhone>;
beforeEach(() => {
  phone = createTestPhone('');
});
afterEach(() => phone.deleteStorage());

function openDatabase() {
  return openLocalDatabase(phone.services.sqlite, 'test.db');
}

it('keeps its rows when it is opened again', async () => {
  const database = await openDatabase();
  await database.transaction((transaction) => writeSetting(transaction, 'deviceId', 'phone'));
  await database.close();

  expect(await readSetting(await openDatabase(), 'deviceId')).toBe('phone');
});

it('refuses a file that a newer release wrote', async () => {
  const connection = await phone.services.sqlite.open('test.db');
  await connection.execute(`pragma user_version = ${MIGRATIONS.length + 1}`);

  await expect(openDatabase()).rejects.toThrow('user_version');
});

it('shows no concurrent reader a write that is rolled back', async () => {
  const database = await openDatabase();
  const failingTransaction = database.transaction(async (transaction) => {
    await writeSetting(transaction, 'deviceId', 'phone');
    throw new Error('rolled back');
  });

  const [, read] = await Promise.allSettled([
    failingTransaction,
    readSetting(database, 'deviceId'),
  ]);

  expect(read).toEqual({ status: 'fulfilled', value: null });
});
