import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';

import type { CryptoService } from '@/lib/services';

export const cryptoService: CryptoService = {
  createUuid: randomUUID,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async calculateSha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
