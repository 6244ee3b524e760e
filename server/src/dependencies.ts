import type { Logger } from 'pino';

import type { DatabasePool } from './database/connection';
import type { MediaStore } from './media/mediaStore';
import { postgresMediaStore } from './media/postgresMediaStore';

/** Built by the entry point and passed to every route handler and job. */
export interface Dependencies {
  database: DatabasePool;
  mediaStore: MediaStore;
  logger: Logger;
  jwtSecret: string;
  getCurrentTime: () => Date;
}

type DependencyOptions = Pick<Dependencies, 'database' | 'logger' | 'jwtSecret'> &
  Partial<Dependencies>;

export function createDependencies(options: DependencyOptions): Dependencies {
  return { mediaStore: postgresMediaStore, getCurrentTime: () => new Date(), ...options };
}
