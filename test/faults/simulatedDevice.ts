import type { SqliteService } from '@/lib/services';
import { readStoredLogin, signIn } from '@/lib/session/storedLogin';
import { disconnectSession, openUserSession, type UserSession } from '@/lib/session/userSession';

import type { TestUser } from '../../server/test/support/fixtures';
import { createTestPhone } from '../support/testPhone';

export class ProcessKilledError extends Error {}

/** A phone whose app can be killed before any SQLite statement and then started again. */
export class SimulatedDevice {
  readonly phone = createTestPhone('');
  wallClockOffsetMs = 0;
  session!: UserSession;
  isSyncing = false;
  isKilled = false;
  /** When this reaches 0, the next statement does not run and the open transaction is lost. */
  statementsUntilKill = Infinity;
  private isSessionExpired = true;

  constructor(
    readonly name: string,
    readonly user: TestUser,
  ) {}

  get needsRestart() {
    return this.isKilled || this.isSessionExpired;
  }

  /** Closes the database without a commit, as the end of the process would. */
  kill() {
    this.isKilled = true;
    this.phone.sqliteConnections.forEach((connection) => connection.close());
  }

  private createKillableSqlite(): SqliteService {
    const runUnlessKilled = async <Result>(runStatement: () => Promise<Result>) => {
      if (this.statementsUntilKill-- <= 0) this.kill();
      if (this.isKilled) throw new ProcessKilledError();
      return runStatement();
    };
    return {
      open: async (databaseName) => {
        const connection = await this.phone.services.sqlite.open(databaseName);
        return {
          execute: (sql) => runUnlessKilled(() => connection.execute(sql)),
          run: (sql, parameters) => runUnlessKilled(() => connection.run(sql, parameters)),
          getAll: (sql, parameters) => runUnlessKilled(() => connection.getAll(sql, parameters)),
          close: connection.close,
        };
      },
    };
  }

  async stopApp() {
    this.kill();
    if (this.session) await disconnectSession(this.session);
  }

  /** Starts from what is on disk, and signs in again if the server ended the session. */
  async restartApp(baseUrl: string) {
    await this.stopApp();
    this.isKilled = false;
    this.statementsUntilKill = Infinity;
    const services = { ...this.phone.services, sqlite: this.createKillableSqlite() };
    // Signing in bypasses the faulty network: the user would repeat it until it worked.
    if (this.isSessionExpired) await signIn({ ...services, http: { baseUrl } }, this.user);
    this.isSessionExpired = false;
    this.session = await openUserSession(services, (await readStoredLogin(services))!, {
      // Only actions start a cycle, so that a seed always gives the same interleaving.
      clock: {
        getTimeMs: () => Date.now() + this.wallClockOffsetMs,
        schedule: () => () => undefined,
      },
      onSessionExpired: () => void (this.isSessionExpired = true),
    });
  }
}
