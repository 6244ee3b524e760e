import { signIn } from '@/lib/session/storedLogin';
import { closeUserSession, openUserSession } from '@/lib/session/userSession';

import { createBackend } from './backend';
import { createFakeClock } from './fakes/clock';
import { createTestPhone, type TestPhone } from './testPhone';

// Importing this module gives the test file its own server and database.
const backend = createBackend();
export const { fixtures } = backend;

const cleanUpFunctions: (() => unknown)[] = [];

/** Runs after the test, latest first. */
export function registerCleanUp(cleanUp: () => unknown) {
  cleanUpFunctions.unshift(cleanUp);
}

beforeAll(backend.start);
afterEach(async () => {
  for (const cleanUp of cleanUpFunctions.splice(0)) await cleanUp();
  await fixtures.setClockOffset(0);
});
afterAll(backend.stop);

export function createPhone() {
  const phone = createTestPhone(backend.baseUrl);
  registerCleanUp(phone.deleteStorage);
  return phone;
}

/**
 * Signs in and syncs once, with no screens. No timer runs by itself: call `sync` or `clock.advance`.
 */
export async function openTestSession(
  { email, password }: { email: string; password: string },
  phone: TestPhone = createPhone(),
) {
  const clock = createFakeClock();
  const onSessionExpired = jest.fn();
  const login = await signIn(phone.services, { email, password });
  const session = await openUserSession(phone.services, login, { onSessionExpired, clock });
  registerCleanUp(() => closeUserSession(session));
  const syncNow = () => session.syncEngine.requestSync('immediate');
  await syncNow();
  return { session, phone, clock, syncNow, onSessionExpired };
}
