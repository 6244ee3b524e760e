import { useCallback, useState } from 'react';

import { useSession } from '@/context/SessionContext';

/** Sync now and pull to refresh. `isRefreshing` is true only for a sync that the user asked for. */
export function useManualSync(): { isRefreshing: boolean; syncNow: () => Promise<void> } {
  const { syncEngine } = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const syncNow = useCallback(async () => {
    setIsRefreshing(true);
    await syncEngine.requestSync('immediate');
    setIsRefreshing(false);
  }, [syncEngine]);
  return { isRefreshing, syncNow };
}
