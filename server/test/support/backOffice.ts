import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

import { createProgram } from '../../src/backoffice/program';
import { database } from './testServer';

export const workingDirectory = await mkdtemp(join(tmpdir(), 'lindero-backoffice-'));
afterAll(() => rm(workingDirectory, { recursive: true }));

/** Returns the file's absolute path. */
export async function writeTemporaryFile(extension: string, content: string | Buffer) {
  const filePath = join(workingDirectory, `${randomUUID()}.${extension}`);
  await writeFile(filePath, content);
  return filePath;
}

/** Runs one back-office command in this process and returns what it printed. */
export async function runCommand(commandArguments: string[], password = '') {
  const lines: string[] = [];
  const program = createProgram({
    getDatabase: () => database,
    getCurrentTime: () => new Date(),
    workingDirectory,
    readPassword: () => Promise.resolve(password),
    printResult: (line) => lines.push(line),
    printDiagnostic: (line) => lines.push(line),
  });
  await program.parseAsync(commandArguments, { from: 'user' });
  return lines.join('\n');
}
