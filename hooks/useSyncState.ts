import { useSyncExternalStore } from 'react';

import { useSession } from '@/context/SessionContext';
import type { SyncState } from '@/lib/sync/syncState';

/** Re-renders only when the selected value changes; `selectValue` must not build a new object. */
export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  const { syncEngine } = useSession();
  return useSyncExternalStore(syncEngine.subscribe, () => selectValue(syncEngine.getState()));
}
