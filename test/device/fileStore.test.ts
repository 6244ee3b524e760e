import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Paths } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { createFileStore } from '@/device/fileStore';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: jest.fn(async () => undefined) },
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('./expoFileSystemMock'));

const BYTES = Uint8Array.of(1, 2, 3);
let rootDirectory: string;

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'lindero-files-'));
  Object.assign(Paths, {
    document: { uri: `${rootDirectory}/documents` },
    cache: { uri: `${rootDirectory}/cache` },
  });
});
afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

it('excludes the document directory from backups on iOS', () => {
  createFileStore();

  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey).toHaveBeenLastCalledWith(Paths.document.uri);
});

it('moves an imported file into a directory that does not exist yet', async () => {
  fs.writeFileSync(`${rootDirectory}/picked`, BYTES);

  await createFileStore().importFile(`${rootDirectory}/picked`, 'user/photos/1.jpg');

  expect(await createFileStore().getSizeBytes('user/photos/1.jpg')).toBe(3);
});

it('rejects an import when the source was purged', async () => {
  await expect(
    createFileStore().importFile(`${rootDirectory}/purged`, 'user/1.jpg'),
  ).rejects.toThrow('ENOENT');
});

it('reads a range across appended parts', async () => {
  const fileStore = createFileStore();
  await fileStore.appendBytes('user/file', BYTES);
  await fileStore.appendBytes('user/file', BYTES);

  expect([...(await fileStore.readBytes('user/file', 2, 100))]).toEqual([3, 1, 2, 3]);
});

it('returns a null size when the file is missing', async () => {
  expect(await createFileStore().getSizeBytes('missing')).toBeNull();
});

it('resolves a deletion when the file is missing', async () => {
  await expect(createFileStore().deleteFile('missing')).resolves.toBeUndefined();
});

it('lists files recursively by relative path', async () => {
  const fileStore = createFileStore();
  await fileStore.writeBytes('user/photos/1.jpg', BYTES);
  await fileStore.writeBytes('other/2.jpg', BYTES);

  expect(await fileStore.listFiles('user')).toEqual(['user/photos/1.jpg']);
});

it('finds a file when the document directory has moved', async () => {
  const fileStore = createFileStore();
  await fileStore.writeBytes('user/1.jpg', BYTES);

  fs.renameSync(Paths.document.uri, `${rootDirectory}/moved`);
  Object.assign(Paths, { document: { uri: `${rootDirectory}/moved` } });

  expect(fs.existsSync(fileStore.getUri('user/1.jpg'))).toBe(true);
});

it('appends a multipart file as a URI that holds the bytes', async () => {
  const append = jest.fn();

  (await createFileStore().createMultipartFile(BYTES)).appendTo({ append }, 'file');

  expect([...fs.readFileSync(append.mock.calls[0][1].uri)]).toEqual([1, 2, 3]);
});

it('deletes a multipart file when it is released', async () => {
  await (await createFileStore().createMultipartFile(BYTES)).release();

  expect(fs.readdirSync(`${Paths.cache.uri}/upload-parts`)).toEqual([]);
});
