export interface UploadProgress {
  /** The photo or document id. */
  entityId: string;
  sentBytes: number;
  totalBytes: number;
}

export interface DownloadProgress {
  receivedCount: number;
  totalCount: number;
}

export interface SyncState {
  /** False after a request got no answer from the server, or the OS reported no connection. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Null until this phone has downloaded the whole working set once. */
  lastSyncedAt: string | null;
  /** Why the last cycle stopped early; null when it finished. */
  errorCode: string | null;
  upload: UploadProgress | null;
  /** Set while the phone holds fewer appraisals than the working set. */
  download: DownloadProgress | null;
}
