import type { Logger } from 'pino';

import type { DatabasePool } from './database/connection';

/** Built by the entry point and passed to every route handler and job. */
export interface Dependencies {
  database: DatabasePool;
  logger: Logger;
  jwtSecret: string;
  getCurrentTime: () => Date;
}

type DependencyOptions = Pick<Dependencies, 'database' | 'logger' | 'jwtSecret'> &
  Partial<Dependencies>;

export function createDependencies(options: DependencyOptions): Dependencies {
  return { getCurrentTime: () => new Date(), ...options };
}
