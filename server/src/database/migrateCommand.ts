import { readDatabaseUrl } from '../config';
import { exitWithError } from '../exitWithError';
import { migrateDatabase } from './migrate';

try {
  await migrateDatabase(readDatabaseUrl(process.env));
  console.log('The database is up to date.');
} catch (error) {
  exitWithError(error);
}
