const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

/** Starts the process behind backend.ts and publishes its URL. Returns a function that stops it. */
async function startBackendProcess() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/support/backendProcess.ts'], {
    cwd: 'server',
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines = createInterface({ input: child.stdout });
  const url = await Promise.race([
    once(lines, 'line').then(([line]) => line),
    exited.then(() => null),
  ]);
  // The child has printed the reason, such as an unreachable PostgreSQL.
  if (url === null) process.exit(1);
  lines.on('line', (line) => console.error(line));
  process.env.TEST_BACKEND_URL = url;
  return async () => {
    child.stdin.end();
    await exited;
  };
}

module.exports = { startBackendProcess };
