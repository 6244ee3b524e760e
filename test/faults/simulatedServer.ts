import { openDatabase } from '../../server/src/database/connection';
import { listenOnLoopback, startTestServer } from '../../server/test/support/startTestServer';

/** The real app for the devices, restartable, beside a second instance that the fixtures use. */
export async function startSimulatedServer() {
  const testServer = await startTestServer();

  async function startInstance() {
    const database = openDatabase(testServer.databaseUrl);
    const { baseUrl, close } = await listenOnLoopback({ ...testServer.dependencies, database });
    return { baseUrl, stop: () => close().then(() => database.$client.end()) };
  }

  let instance = await startInstance();
  return {
    fixtures: testServer.fixtures,
    dependencies: testServer.dependencies,
    clock: testServer.clock,
    getBaseUrl: () => instance.baseUrl,
    async restart() {
      await instance.stop();
      instance = await startInstance();
    },
    async stop() {
      await instance.stop();
      await testServer.stop();
    },
  };
}

export type SimulatedServer = Awaited<ReturnType<typeof startSimulatedServer>>;
