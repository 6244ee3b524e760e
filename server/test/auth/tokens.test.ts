import { describe, expect, it } from 'vitest';

import { createClient, fixtures, server } from '../support/testServer';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

async function createSession() {
  const user = await fixtures.createUser('appraiser');
  return { user, ...(await fixtures.createTokens(user)) };
}

function refreshTokens(refreshToken: string) {
  return createClient().post('/auth/refresh').send({ refreshToken });
}

async function getAccessStatus(accessToken: string) {
  return (await createClient(accessToken).get('/sync/manifest')).status;
}

describe('access tokens', () => {
  it('expire after 15 minutes', async () => {
    const { accessToken } = await createSession();
    expect(await getAccessStatus(accessToken)).toBe(200);

    server.clock.offsetMs = 15 * MINUTE_MS + 1000;

    expect(await getAccessStatus(accessToken)).toBe(401);
  });

  it('are refused when the signature is altered', async () => {
    const { accessToken } = await createSession();

    expect(await getAccessStatus(`${accessToken.slice(0, -8)}AAAAAAAA`)).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('returns a working access token', async () => {
    const response = await refreshTokens((await createSession()).refreshToken);

    expect(await getAccessStatus(response.body.accessToken)).toBe(200);
  });

  it('accepts the previous token when the response was lost three days ago', async () => {
    const { refreshToken } = await createSession();
    await refreshTokens(refreshToken);
    server.clock.offsetMs = 3 * DAY_MS;

    expect((await refreshTokens(refreshToken)).status).toBe(200);
  });

  it('keeps the successor valid when a duplicate request arrives late', async () => {
    const { refreshToken } = await createSession();
    const successor = (await refreshTokens(refreshToken)).body.refreshToken;
    await refreshTokens(refreshToken);

    expect((await refreshTokens(successor)).status).toBe(200);
  });

  it('refuses the previous token once its successor has been used', async () => {
    const { refreshToken } = await createSession();
    await refreshTokens((await refreshTokens(refreshToken)).body.refreshToken);

    expect((await refreshTokens(refreshToken)).status).toBe(401);
  });

  it('refuses a token that was unused for 60 days', async () => {
    const { refreshToken } = await createSession();
    server.clock.offsetMs = 61 * DAY_MS;

    expect((await refreshTokens(refreshToken)).status).toBe(401);
  });

  it('extends the 60 days on each use', async () => {
    const { refreshToken } = await createSession();
    server.clock.offsetMs = 50 * DAY_MS;
    const successor = (await refreshTokens(refreshToken)).body.refreshToken;
    server.clock.offsetMs = 100 * DAY_MS;

    expect((await refreshTokens(successor)).status).toBe(200);
  });
});

describe('revocation', () => {
  type Session = Awaited<ReturnType<typeof createSession>>;

  function changePassword({ user, accessToken }: Session, overrides = {}) {
    const body = { currentPassword: user.password, newPassword: 'another long password' };
    return createClient(accessToken)
      .post('/auth/password')
      .send({ ...body, ...overrides });
  }

  it.each([
    [
      'logout',
      ({ refreshToken }: Session) => createClient().post('/auth/logout').send({ refreshToken }),
    ],
    ['deactivation', ({ user }: Session) => fixtures.deactivateUser(user.id)],
    ['a password change', changePassword],
  ])('refuses both tokens after %s', async (_name, revokeTokens) => {
    const session = await createSession();

    await revokeTokens(session);

    expect(await getAccessStatus(session.accessToken)).toBe(401);
    expect((await refreshTokens(session.refreshToken)).status).toBe(401);
  });

  it('returns working tokens to the user who changed the password', async () => {
    const response = await changePassword(await createSession());

    expect(await getAccessStatus(response.body.accessToken)).toBe(200);
  });

  it('returns 403 for a password change when currentPassword is wrong', async () => {
    const response = await changePassword(await createSession(), { currentPassword: 'wrong' });

    expect([response.status, response.body.code]).toEqual([403, 'incorrect_password']);
  });

  it('returns 400 for a password change when newPassword is too short', async () => {
    const response = await changePassword(await createSession(), { newPassword: 'short' });

    expect(response.body.details.issues[0].path).toBe('body.newPassword');
  });
});
