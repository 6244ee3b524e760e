import { createEmptyDatabase } from '../../scripts/localDatabase';
import { exitWithError } from '../../src/exitWithError';

/** Ends the run with one message when PostgreSQL is unreachable, before any test can fail on it. */
export default async function checkDatabaseAccess() {
  const database = await createEmptyDatabase().catch(exitWithError);
  await database.drop();
}
