import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { copyPdfAssets } from '../../dev/scripts/copyPdfAssets';
import { startBackendProcess } from '../../test/support/backendProcess';

/** Exports the browser preview once; each test then serves it beside a server of its own. */
export default async function setUpBrowserTests() {
  const stopBackendProcess = await startBackendProcess();
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lindero-preview-'));
  copyPdfAssets();
  execFileSync(
    path.resolve('node_modules/.bin/expo'),
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: 'dev',
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
    },
  );
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  return async () => {
    await stopBackendProcess();
    rmSync(outputDirectory, { recursive: true, force: true });
  };
}
