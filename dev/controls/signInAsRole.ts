import AsyncStorage from '@react-native-async-storage/async-storage';

import { signIn } from '@/lib/session/storedLogin';
import type { UserRole } from '@domain/appraisal';

import { http } from '../fakes/network';
import { tokenStore } from '../fakes/tokenStore';
import { TEST_LOGINS } from '../seed/logins';

/** Stores the role's login, which the app restores when it restarts. */
export async function signInAsRole(role: UserRole): Promise<void> {
  const { email, password } = TEST_LOGINS[role];
  await signIn({ http, tokenStore, settingsStore: AsyncStorage }, { email, password });
}
