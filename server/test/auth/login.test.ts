import { describe, expect, it } from 'vitest';

import { createClient, fixtures } from '../support/testServer';

function signIn(email: string, password: string) {
  return createClient().post('/auth/login').send({ email, password });
}

async function failSignIn(email: string, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await signIn(email, 'wrong password');
}

describe('POST /auth/login', () => {
  it('returns both tokens and the profile', async () => {
    const bank = await fixtures.createBank();
    const { id, name, email, password } = await fixtures.createUser('bank', { bankId: bank.id });

    const response = await signIn(email, password);

    expect(response.body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: { id, name, email, role: 'bank', bankId: bank.id, bankName: bank.name, locale: 'en' },
    });
  });

  it('accepts the email in any case and with surrounding spaces', async () => {
    const user = await fixtures.createUser('appraiser');

    const response = await signIn(` ${user.email.toUpperCase()} `, user.password);

    expect(response.status).toBe(200);
  });

  it('answers a wrong password and an unknown email identically', async () => {
    const user = await fixtures.createUser('appraiser');

    const wrongPassword = await signIn(user.email, 'wrong password');
    const unknownEmail = await signIn('nobody@lindero.test', 'wrong password');

    expect([wrongPassword.status, wrongPassword.body.code]).toEqual([401, 'invalid_credentials']);
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  it('returns 401 when the user is deactivated', async () => {
    const user = await fixtures.createUser('appraiser');
    await fixtures.deactivateUser(user.id);

    expect((await signIn(user.email, user.password)).status).toBe(401);
  });

  it('returns 429 with Retry-After after ten failures, even for the right password', async () => {
    const user = await fixtures.createUser('appraiser');
    await failSignIn(user.email, 10);

    const response = await signIn(user.email, user.password);

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('rate limits an unknown email like a known one', async () => {
    await failSignIn('unknown@lindero.test', 10);

    expect((await signIn('unknown@lindero.test', 'wrong password')).status).toBe(429);
  });

  it('does not count successful sign-ins', async () => {
    const user = await fixtures.createUser('appraiser');
    for (let attempt = 0; attempt < 10; attempt++) await signIn(user.email, user.password);

    expect((await signIn(user.email, user.password)).status).toBe(200);
  });

  it('stores the password as an argon2id hash', async () => {
    const user = await fixtures.createUser('appraiser');

    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });
});
