import { useCallback, useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

/** Returns the stored text (undefined while it loads, null when unset) and its setter. */
export function useStoredSetting(
  key: string,
): [string | null | undefined, (value: string) => void] {
  const { settingsStore } = useServices();
  const [value, setValue] = useState<string | null>();

  useEffect(() => {
    settingsStore.getItem(key).then(setValue, () => setValue(null));
  }, [settingsStore, key]);

  const storeValue = useCallback(
    (nextValue: string) => {
      setValue(nextValue);
      settingsStore.setItem(key, nextValue).catch((error: unknown) => {
        console.warn(`Setting ${key} applies until restart because it could not be stored`, error);
      });
    },
    [settingsStore, key],
  );

  return [value, storeValue];
}
