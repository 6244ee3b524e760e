import type { DatabasePool } from '../database/connection';

/** Built by the entry point and passed to every command. */
export interface CommandContext {
  /** Opens the pool on first use, so that --help needs no DATABASE_URL. */
  getDatabase: () => DatabasePool;
  getCurrentTime: () => Date;
  /** The directory against which relative file paths resolve. */
  workingDirectory: string;
  readPassword: () => Promise<string>;
  /** Writes one line of the result to standard output. */
  printResult: (line: string) => void;
  /** Writes one line of progress or a warning to standard error. */
  printDiagnostic: (line: string) => void;
}
