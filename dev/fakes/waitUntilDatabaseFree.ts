// Only a worker can open an access handle. expo-sqlite keeps its files in this directory.
const PROBE_SOURCE = `(async () => {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('expo-sqlite', { create: true });
  for await (const file of directory.values()) (await file.createSyncAccessHandle()).close();
})().then(() => postMessage(true), () => postMessage(false));`;

const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 150;

function isDatabaseFree(workerUrl: string): Promise<boolean> {
  const worker = new Worker(workerUrl);
  return new Promise<boolean>((resolve) => {
    worker.onmessage = (event: MessageEvent<boolean>) => resolve(event.data);
  }).finally(() => worker.terminate());
}

/**
 * After a reload, the previous page's SQLite worker can hold the files for a few more seconds, and
 * expo-sqlite never recovers from a failed open. A second tab holds them until it is closed.
 */
export async function waitUntilDatabaseFree(): Promise<void> {
  const workerUrl = URL.createObjectURL(new Blob([PROBE_SOURCE], { type: 'text/javascript' }));
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    if (await isDatabaseFree(workerUrl)) return;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
}
