import { readScanDraft, type ScanDraft } from '@/lib/documents/scanDraft';

import { useLocalQuery } from './useLocalQuery';

/** Undefined until it has been read. */
export function useScanDraft(appraisalId: string): ScanDraft | undefined {
  return useLocalQuery({
    key: ['scanDraft', appraisalId],
    topics: ['scans'],
    read: (reader) => readScanDraft(reader, appraisalId),
  }).data;
}
