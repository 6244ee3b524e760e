import { selectionAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';

import { cryptoService } from '@/device/crypto';
import { haptics } from '@/device/haptics';
import { linking } from '@/device/linking';
import { localization } from '@/device/localization';
import { network } from '@/device/network';
import { sharing } from '@/device/sharing';
import { sqlite } from '@/device/sqlite';
import { tokenStore } from '@/device/tokenStore';

jest.mock('react-native', () => ({
  Share: { share: async () => ({ action: 'dismissedAction' }) },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => require('node:crypto').subtle.digest(algorithm, bytes),
}));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('tokenStore', () => {
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };

  it('writes both tokens as one item that stays on this device', async () => {
    await tokenStore.write(tokens);

    expect(jest.mocked(SecureStore.setItemAsync).mock.calls).toEqual([
      ['tokens', JSON.stringify(tokens), { keychainAccessible: 1 }],
    ]);
  });

  it.each([tokens, null])('reads %j when that is stored', async (storedTokens) => {
    jest
      .mocked(SecureStore.getItemAsync)
      .mockResolvedValue(storedTokens && JSON.stringify(storedTokens));

    expect(await tokenStore.read()).toEqual(storedTokens);
  });

  it('rejects when the keychain is unavailable', async () => {
    jest
      .mocked(SecureStore.getItemAsync)
      .mockRejectedValue(new Error('Interaction is not allowed'));

    await expect(tokenStore.read()).rejects.toThrow('not allowed');
  });
});

describe('sqlite', () => {
  it('binds the parameters of a query', async () => {
    jest
      .mocked(openDatabaseAsync)
      .mockResolvedValue({ getAllAsync: async (_sql, [value]) => [{ value }] });

    expect(await (await sqlite.open('user.db')).getAll('select ? as value', [7])).toEqual([
      { value: 7 },
    ]);
  });

  it('rejects a write when the disk is full', async () => {
    jest
      .mocked(openDatabaseAsync)
      .mockResolvedValue({ runAsync: () => Promise.reject(new Error('database or disk is full')) });

    await expect((await sqlite.open('user.db')).run('insert', [])).rejects.toThrow('disk is full');
  });
});

describe('localization', () => {
  it('uses the Region setting when it differs from the language tag', () => {
    jest
      .mocked(getLocales)
      .mockReturnValue([{ languageTag: 'es-419', languageCode: 'es', regionCode: 'CL' }]);

    expect(localization.getLocaleTag()).toBe('es-CL');
  });

  it('uses UTC when the device reports no zone', () => {
    jest.mocked(getCalendars).mockReturnValue([{ timeZone: null }]);

    expect(localization.getTimeZone()).toBe('UTC');
  });
});

describe('sharing', () => {
  it('resolves when the user dismisses the share sheet', async () => {
    await expect(sharing.shareText('Hola')).resolves.toBeUndefined();
  });

  it('passes the MIME type of a file', async () => {
    await sharing.shareFile('file:///report.pdf', 'application/pdf');

    expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', { mimeType: 'application/pdf' });
  });
});

it('returns a SHA-256 digest as zero-padded hex', async () => {
  expect(await cryptoService.calculateSha256(Buffer.from('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('reports no connection when the network state omits isConnected', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ type: 'UNKNOWN' });

  expect(listener).toHaveBeenCalledWith(false);
});

it('reports a network state once when Android repeats it for each signal strength', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const emitState = jest.mocked(addNetworkStateListener).mock.lastCall[0];

  for (const type of ['CELLULAR', 'CELLULAR', 'CELLULAR', 'WIFI']) {
    emitState({ type, isConnected: true, isInternetReachable: true });
  }

  expect(listener.mock.calls).toEqual([[true], [true]]);
});

it('rejects a URL when no app handles it', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No Activity found'));

  await expect(linking.openUrl('tel:123')).rejects.toThrow('No Activity');
});

it('does not throw when the device has no vibrator', () => {
  jest.mocked(selectionAsync).mockRejectedValue(new Error('Unavailable'));

  expect(() => haptics.play('selection')).not.toThrow();
});
