import type { UserProfile } from '@domain/user';

import type { ApiClient } from '../api/apiClient';
import type { LocalDatabase } from '../database/localDatabase';
import type { CoreServices } from '../services';
import type { ServerClock } from '../sync/clock';

/** One signed-in user's store and API client. */
export interface UserContext {
  user: UserProfile;
  services: CoreServices;
  api: ApiClient;
  database: LocalDatabase;
  serverClock: ServerClock;
  /** Tells this phone's edits from those of the user's other devices. */
  deviceId: string;
  onChangesQueued: () => void;
}
