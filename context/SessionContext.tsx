import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

import { createAuthStore, type AuthState, type AuthStore } from '@/lib/session/authStore';
import type { UserSession } from '@/lib/session/userSession';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

type Auth = AuthState & Pick<AuthStore, 'signIn' | 'signOut'>;

const AuthContext = createContext<Auth | null>(null);

/** Restores the cached login without a request. Renders nothing until that has finished. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => createAuthStore(services));
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const auth = useMemo(
    () => ({ ...state, signIn: store.signIn, signOut: store.signOut }),
    [state, store],
  );

  useEffect(() => store.start(), [store]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void state.session?.syncEngine.requestSync('ordinary');
    });
    return () => subscription.remove();
  }, [state.session]);

  if (state.fatalError) throw state.fatalError;
  if (state.isRestoring) return null;
  return (
    <QueryClientProvider client={state.queryClient}>
      <AuthContext value={auth}>{children}</AuthContext>
    </QueryClientProvider>
  );
}

/** `user` is null while signed out. */
export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'SessionProvider');
}

/** For screens behind the sign-in guard. One that is still unmounting gets the ended session. */
export function useSession(): UserSession {
  const { session } = useAuth();
  if (!session) throw new Error('useSession was called before any user signed in');
  return session;
}
