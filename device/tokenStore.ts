import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';

import type { TokenStore } from '@/lib/services';

// One item holds both tokens, so a crash cannot leave half of a pair.
const TOKENS_KEY = 'tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export const tokenStore: TokenStore = {
  async read() {
    const text = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return text === null ? null : tokensSchema.parse(JSON.parse(text));
  },
  write: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
