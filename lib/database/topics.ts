/**
 * What a commit changed. A local query names the topics that it reads and runs again after any
 * commit that marks one of them.
 */
export type Topic =
  | 'summaries'
  | 'visits'
  | 'queue'
  | 'files'
  | 'scans'
  | 'notifications'
  | 'bankFigures'
  | 'recentSearches'
  /** One appraisal's record, queued changes or template. */
  | `appraisal:${string}`;
