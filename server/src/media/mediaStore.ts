import type { Database } from '../database/connection';

/**
 * Holds the bytes of the files that `media_files` lists. `database` is the caller's pool or
 * transaction, so that bytes and upload progress commit together.
 */
export interface MediaStore {
  /** `bytes` is at most FILE_PART_BYTES long and starts where the stored bytes end. */
  appendBytes(
    database: Database,
    remoteKey: string,
    byteOffset: number,
    bytes: Buffer,
  ): Promise<void>;
  /** Returns fewer than `byteLength` bytes when the stored bytes end earlier. */
  readBytes(
    database: Database,
    remoteKey: string,
    byteOffset: number,
    byteLength: number,
  ): Promise<Buffer>;
  writeThumbnail(database: Database, remoteKey: string, bytes: Buffer): Promise<void>;
  readThumbnail(database: Database, remoteKey: string): Promise<Buffer | null>;
}
