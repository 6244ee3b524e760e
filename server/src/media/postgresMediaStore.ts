import { and, eq, gt, lt, sql, type AnyColumn, type SQL } from 'drizzle-orm';

import { definePreparedQuery } from '../database/connection';
import { mediaChunks, mediaThumbnails } from '../database/schema';
import { FILE_PART_BYTES } from '../domain/limits';
import type { MediaStore } from './mediaStore';

// node-postgres reads bytea as hex text, which is half as long again and slower to decode.
function encodeBase64(column: AnyColumn): SQL<string> {
  return sql<string>`encode(${column}, 'base64')`;
}

const getChunkInsert = definePreparedQuery((database) =>
  database
    .insert(mediaChunks)
    .values({
      remoteKey: sql.placeholder('remoteKey'),
      byteOffset: sql.placeholder('byteOffset'),
      data: sql.placeholder('data'),
    })
    .prepare('insert_media_chunk'),
);

const getChunksQuery = definePreparedQuery((database) =>
  database
    .select({ byteOffset: mediaChunks.byteOffset, base64: encodeBase64(mediaChunks.data) })
    .from(mediaChunks)
    .where(
      and(
        eq(mediaChunks.remoteKey, sql.placeholder('remoteKey')),
        gt(mediaChunks.byteOffset, sql.placeholder('excludedChunkOffset')),
        lt(mediaChunks.byteOffset, sql.placeholder('endOffset')),
      ),
    )
    .orderBy(mediaChunks.byteOffset)
    .prepare('select_media_chunks'),
);

/** Stores a file as rows of at most FILE_PART_BYTES, which are deleted with its `media_files` row. */
export const postgresMediaStore: MediaStore = {
  async appendBytes(database, remoteKey, byteOffset, bytes) {
    await getChunkInsert(database).execute({ remoteKey, byteOffset, data: bytes });
  },

  async readBytes(database, remoteKey, byteOffset, byteLength) {
    const chunks = await getChunksQuery(database).execute({
      remoteKey,
      excludedChunkOffset: byteOffset - FILE_PART_BYTES,
      endOffset: byteOffset + byteLength,
    });
    const startIndex = byteOffset - (chunks[0]?.byteOffset ?? byteOffset);
    const bytes = Buffer.concat(chunks.map((chunk) => Buffer.from(chunk.base64, 'base64')));
    return bytes.subarray(startIndex, startIndex + byteLength);
  },

  async writeThumbnail(database, remoteKey, bytes) {
    await database.insert(mediaThumbnails).values({ remoteKey, data: bytes }).onConflictDoNothing();
  },

  async readThumbnail(database, remoteKey) {
    const [thumbnail] = await database
      .select({ base64: encodeBase64(mediaThumbnails.data) })
      .from(mediaThumbnails)
      .where(eq(mediaThumbnails.remoteKey, remoteKey));
    return thumbnail ? Buffer.from(thumbnail.base64, 'base64') : null;
  },
};
