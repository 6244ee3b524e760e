import { act, configure, render } from '@testing-library/react-native';
import { ExpoRoot, type ExpoRootProps } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { ServicesContext } from '@/context/ServicesContext';
import { signIn } from '@/lib/session/storedLogin';
import { closeUserSession } from '@/lib/session/userSession';

import { createFakeDeviceServices } from './fakes/deviceServices';
import { createPhone, openTestSession, registerCleanUp } from './testBackend';
import type { TestPhone } from './testPhone';

// expo-router/testing-library installs Reanimated's mock, which lacks what sortable grids call.
jest.dontMock('react-native-reanimated');

// Waits end as soon as their condition holds; the limit only has to outlast a busy machine.
configure({ asyncUtilTimeout: 20_000 });

interface RenderOptions {
  /** Starts signed in, with the working set downloaded unless `isSynced` is false. */
  user?: { email: string; password: string };
  isSynced?: boolean;
  isOnline?: boolean;
  route?: string;
  localeTag?: string;
  /** Restarts the app on a phone that an earlier call used. */
  phone?: TestPhone;
}

/** Renders the real routes on real SQLite, against this test file's real server. */
export async function renderApp(options: RenderOptions = {}) {
  const { user, isSynced = true, isOnline = true, route = '/', phone = createPhone() } = options;
  if (user && isSynced) await closeUserSession((await openTestSession(user, phone)).session);
  if (user && !isSynced) await signIn(phone.services, user);
  phone.network.isOnline = isOnline;

  const device = createFakeDeviceServices(phone.directories.cache, options.localeTag);
  const services = { ...phone.services, ...device.services };
  // Real SQLite and HTTP resolve outside act(), so the tests wait for what appears instead.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const view = render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('./app') as ExpoRootProps['context']} location={route} />
    </ServicesContext>,
  );

  /** Ends the app as the OS would; the phone's storage stays. */
  async function closeApp() {
    view.unmount();
    while ([...phone.sqliteConnections.values()].some((connection) => connection.open)) {
      await new Promise((resolve) => setTimeout(resolve, 5));
    }
  }
  registerCleanUp(closeApp);

  return {
    ...device,
    services,
    phone,
    closeApp,
    setOnline: (isConnected: boolean) => act(() => phone.network.setOnline(isConnected)),
  };
}
