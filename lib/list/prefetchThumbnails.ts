import { isRefusal } from '../api/apiError';
import { getMediaFile, type MediaReference } from '../files/download';
import type { UserContext } from '../session/userContext';

const MAX_APPRAISAL_COUNT = 200;

/** Downloads the missing main-photo thumbnails of the newest open appraisals, one at a time. */
export async function prefetchThumbnails(
  context: UserContext,
  signal?: AbortSignal,
): Promise<void> {
  const references = await context.database.getAll<MediaReference>(
    `select * from (
       select id as appraisalId,
         json_extract(summary_json, '$.mainPhotoId') as entityId,
         json_extract(summary_json, '$.mainPhotoRemoteKey') as remoteKey
       from appraisal_summaries where status <> 'delivered' order by created_at desc limit ?)
     where remoteKey is not null and entityId not in (select entity_id from local_files)`,
    [MAX_APPRAISAL_COUNT],
  );
  for (const reference of references) {
    try {
      await getMediaFile(context, reference, 'thumbnail', { signal });
    } catch (error) {
      // A refusal concerns one photo; any other failure would repeat for the rest.
      if (!isRefusal(error)) throw error;
    }
  }
}
