import { useCallback } from 'react';

import { useShowToast } from '@/context/ToastContext';

import { useErrorText } from './useErrorText';

/** Returns a function that awaits `action`, shows its failure as a toast and tells whether it succeeded. */
export function useReportedAction(): (action: Promise<unknown>) => Promise<boolean> {
  const showToast = useShowToast();
  const { describeError } = useErrorText();
  return useCallback(
    async (action) => {
      try {
        await action;
        return true;
      } catch (error) {
        showToast({ kind: 'error', message: describeError(error) });
        return false;
      }
    },
    [showToast, describeError],
  );
}
