import { CommanderError } from 'commander';

import { readDatabaseUrl } from '../config';
import { openDatabase, type DatabasePool } from '../database/connection';
import { getErrorCode } from '../database/errors';
import { exitWithError } from '../exitWithError';
import { InvalidRowsError } from './assignments/assignment';
import { createProgram } from './program';
import { readPassword } from './readPassword';

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;
const UNDEFINED_TABLE_SQL_STATE = '42P01';

let database: DatabasePool | undefined;

const program = createProgram({
  getDatabase: () => (database ??= openDatabase(readDatabaseUrl(process.env))),
  getCurrentTime: () => new Date(),
  // `npm run` changes to the package's directory and keeps the caller's in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  readPassword,
  printResult: console.log,
  printDiagnostic: console.error,
});

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode === 0 ? 0 : USAGE_EXIT_CODE;
  } else if (error instanceof InvalidRowsError) {
    // The report can be long, and process.exit would truncate it when standard error is a pipe.
    console.error(error.message);
    process.exitCode = FAILURE_EXIT_CODE;
  } else if (getErrorCode(error) === UNDEFINED_TABLE_SQL_STATE) {
    exitWithError('The database at DATABASE_URL has no tables. Run `npm run db:migrate` first.');
  } else {
    exitWithError(error);
  }
} finally {
  await database?.$client.end();
}
