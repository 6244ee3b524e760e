import { randomBytes } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are argon2id with OWASP's parameters. NFC makes `ñ` equal on all keyboards. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

let placeholderHash: Promise<string> | undefined;

/** Takes as long without a `passwordHash` as with one, so timing does not reveal which emails exist. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  placeholderHash ??= hashPassword(randomBytes(32).toString('hex'));
  return verify(passwordHash ?? (await placeholderHash), password.normalize('NFC'));
}
