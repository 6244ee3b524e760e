import { openDatabase } from '../../server/src/database/connection';
import { exitWithError } from '../../server/src/exitWithError';
import { seedDemoData } from './seedDemoData';

async function seedDatabaseIfEmpty(databaseUrl: string | undefined): Promise<void> {
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the migrated database to seed.');
  const database = openDatabase(databaseUrl);
  try {
    const existingUser = await database.query.users.findFirst();
    if (!existingUser) await seedDemoData(database, new Date());
  } finally {
    await database.$client.end();
  }
}

seedDatabaseIfEmpty(process.env.DATABASE_URL).catch(exitWithError);
