import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  /** Selects the icon and the haptic feedback. Defaults to success. */
  kind?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
