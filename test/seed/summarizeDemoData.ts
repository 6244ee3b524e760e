import { TEST_LOGINS } from '../../dev/seed/logins';
import { seedDemoData } from '../../dev/seed/seedDemoData';
import { createTemporaryDatabase } from '../../server/scripts/localDatabase';
import { openDatabase } from '../../server/src/database/connection';
import { exitWithError } from '../../server/src/exitWithError';

/** Seeds a temporary database and prints the test appraiser's assignments as JSON. */
async function printDemoAssignments() {
  const temporaryDatabase = await createTemporaryDatabase();
  const database = openDatabase(temporaryDatabase.url);
  try {
    await seedDemoData(database, new Date());
    const { rows } = await database.$client.query(
      `select status, country_code as "countryCode", status_changed_at < now() as "isInPast"
       from appraisals join users on users.id = appraiser_id join banks on banks.id = appraisals.bank_id
       where email = $1`,
      [TEST_LOGINS.appraiser.email],
    );
    console.log(JSON.stringify(rows));
  } finally {
    await database.$client.end();
    await temporaryDatabase.drop();
  }
}

printDemoAssignments().catch(exitWithError);
