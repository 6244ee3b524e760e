import type { TokenStore } from '@/lib/services';

const TOKENS_KEY = 'tokens';

export const tokenStore: TokenStore = {
  read: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  write: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(TOKENS_KEY),
};
