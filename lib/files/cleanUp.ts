import { listScanDrafts } from '../documents/scanDraft';
import type { UserContext } from '../session/userContext';
import { evictCachedFiles } from './cache';
import { deleteFiles, getUserDirectory } from './localFiles';

// Not `cache`: it can hold thousands of thumbnails, and a download writes its row first.
const SWEPT_DIRECTORIES = ['photos', 'documents', 'scans', 'share'];

async function deleteUnreferencedFiles(
  { user, database, services: { fileStore } }: UserContext,
  directories: string[],
): Promise<void> {
  const rows = await database.getAll<{ relativePath: string }>(
    'select relative_path as relativePath from local_files',
  );
  const pages = (await listScanDrafts(database)).flatMap((draft) => draft.pages);
  const referencedPaths = new Set([...rows, ...pages].map((file) => file.relativePath));
  for (const directory of directories) {
    const paths = await fileStore.listFiles(`${getUserDirectory(user.id)}/${directory}`);
    await deleteFiles(
      fileStore,
      paths.filter((path) => !referencedPaths.has(path)),
    );
  }
}

/**
 * Applies the cache limit, and deletes shared copies and what an interrupted attachment left behind.
 * Call it only while no screen is open: a file that is being attached has no row yet.
 */
export async function cleanUpFiles(context: UserContext): Promise<void> {
  await deleteUnreferencedFiles(context, SWEPT_DIRECTORIES);
  await evictCachedFiles(context);
}

/** For sign-out. Includes `cache`, where a file outlives its row if the process ends between the two. */
export function deleteAllUnreferencedFiles(context: UserContext): Promise<void> {
  return deleteUnreferencedFiles(context, [...SWEPT_DIRECTORIES, 'cache']);
}
