import { countQueue, type QueueCounts } from '@/lib/database/queue';

import { useLocalQuery } from './useLocalQuery';

const EMPTY_COUNTS: QueueCounts = { pending: 0, failed: 0, rejected: 0 };

export function useQueueCounts(): QueueCounts {
  return (
    useLocalQuery({ key: ['queueCounts'], topics: ['queue'], read: countQueue }).data ??
    EMPTY_COUNTS
  );
}
