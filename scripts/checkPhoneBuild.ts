/**
 * Checks what can be checked of a phone build without Xcode or the Android SDK: both production
 * bundles and the config plugins.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { TEST_LOGINS } from '../dev/seed/logins';

const MAX_BUNDLE_BYTES = 8_000_000;
const HERMES_SIGNATURE = 'c61fbc03c103191f';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|server(?!\/src\/domain\/))\/|node_modules\/(pdfjs-dist|react-native-web)\//;
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets'];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function runExpo(commandArguments: string[], workingDirectory: string): void {
  execFileSync(path.resolve('node_modules/.bin/expo'), commandArguments, {
    cwd: workingDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      API_URL: 'https://api.lindero.example',
    },
  });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  assert(fileName, `${bundleDirectory} has no .hbc file`);
  const bundlePath = path.join(bundleDirectory, fileName);
  const bundle = readFileSync(bundlePath);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  assert.equal(bundle.toString('hex', 0, 8), HERMES_SIGNATURE, `${platform}: not Hermes bytecode`);
  assert(
    bundle.length <= MAX_BUNDLE_BYTES,
    `${platform}: over MAX_BUNDLE_BYTES ${MAX_BUNDLE_BYTES}`,
  );
  // Proves that paths are relative to the project root, as FORBIDDEN_SOURCE_PATTERN assumes.
  assert(sources.includes('/AppRoot.tsx'), `${platform}: the source map lacks /AppRoot.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.deepEqual(forbiddenSources, [], `${platform}: bundles ${forbiddenSources.join(', ')}`);
  for (const text of Object.values(TEST_LOGINS).flatMap(({ email, password }) => [
    email,
    password,
  ])) {
    assert(!bundle.includes(text), `${platform}: contains the test login value ${text}`);
  }
}

/** Runs in a copy, because prebuild writes ios/ and android/ and edits package.json. */
function checkPrebuild(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS)
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);

  const readOutput = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, filePath), 'utf8');
  assert.match(readOutput('android/app/src/main/AndroidManifest.xml'), /allowBackup="false"/);
  // The development client adds the local network prompt, and removes it from a release build.
  const promptKeys = readOutput('ios/Lindero/Info.plist').match(
    /NS(?!LocalNetwork)\w+UsageDescription/g,
  );
  assert(promptKeys, 'Info.plist has no permission prompt');
  for (const language of ['es', 'pt', 'en']) {
    const translations = readOutput(`ios/Lindero/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of promptKeys)
      assert(translations.includes(key), `${key} has no ${language} text`);
  }
  console.log('prebuild: the config plugins ran for both platforms');
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'lindero-phone-build-'));
try {
  const outputDirectory = path.join(temporaryDirectory, 'export');
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory], process.cwd());
  checkBundle(outputDirectory, 'ios');
  checkBundle(outputDirectory, 'android');
  checkPrebuild(path.join(temporaryDirectory, 'project'));
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
