import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import type { UserProfile } from '@domain/user';

import type { Credentials } from '../api/authRequests';
import type { CoreServices } from '../services';
import { createQueryClient, invalidateOnCommit } from './queryClient';
import { clearStoredLogin, readStoredLogin, signIn, signOut } from './storedLogin';
import { closeUserSession, openUserSession, type Login, type UserSession } from './userSession';

export interface AuthState {
  isRestoring: boolean;
  /** A failure to open or close the local store; the root error boundary shows it. */
  fatalError: unknown;
  user: UserProfile | null;
  /** The open session, or after a sign-out the one that ended. */
  session: UserSession | null;
  /** One per session, so that no cached read reaches the next user. */
  queryClient: QueryClient;
  /** The email of a user whose session the server ended, until the next sign-in. */
  expiredEmail: string | null;
}

export interface AuthStore {
  getState: () => AuthState;
  subscribe: (listener: () => void) => () => void;
  /** Restores the cached login. Returns a function that closes the open session. */
  start: () => () => void;
  /** Rejects with ApiError. */
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: () => Promise<void>;
}

export function createAuthStore(services: CoreServices): AuthStore {
  let state: AuthState = {
    isRestoring: true,
    fatalError: null,
    user: null,
    session: null,
    queryClient: createQueryClient(),
    expiredEmail: null,
  };
  const listeners = new Set<() => void>();
  // A sign-in must not open a database that the previous sign-out is still purging.
  const mutex = new Mutex();

  function updateState(values: Partial<AuthState>): void {
    state = { ...state, ...values };
    listeners.forEach((listener) => listener());
  }

  function endSession(
    closeSession: (session: UserSession) => Promise<void>,
    values = {},
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      const { user, session, queryClient } = state;
      if (!user || !session) return;
      updateState({ ...values, user: null });
      try {
        await closeSession(session);
      } finally {
        queryClient.clear();
      }
    });
  }

  /** The queue and the cache stay, and are there again when the same user signs in. */
  function expireSession(expiredEmail: string): void {
    const closeSession = async (session: UserSession): Promise<void> => {
      await closeUserSession(session);
      await clearStoredLogin(services);
    };
    endSession(closeSession, { expiredEmail }).catch(reportFatalError);
  }

  function reportFatalError(fatalError: unknown): void {
    updateState({ fatalError });
  }

  async function openSession(login: Login): Promise<void> {
    const onSessionExpired = (): void => expireSession(login.user.email);
    const session = await openUserSession(services, login, { onSessionExpired });
    const queryClient = createQueryClient();
    invalidateOnCommit(queryClient, session.database);
    updateState({ isRestoring: false, user: login.user, session, queryClient, expiredEmail: null });
    session.syncEngine.start();
  }

  async function restoreSession(): Promise<void> {
    const login = await readStoredLogin(services);
    if (login) await openSession(login);
    else updateState({ isRestoring: false });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      mutex.runExclusive(restoreSession).catch(reportFatalError);
      return () => void endSession(closeUserSession).catch(reportFatalError);
    },
    signIn: (credentials) =>
      mutex.runExclusive(async () => openSession(await signIn(services, credentials))),
    signOut: () => endSession(signOut),
  };
}
