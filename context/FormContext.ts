import type { FormTemplate } from '@domain/forms/template';
import { createContext, useSyncExternalStore } from 'react';
import type { View } from 'react-native';

import type { FormState, FormStore } from '@/lib/form/formStore';

import { useRequiredContext } from './useRequiredContext';

/** Constant while the Form tab is open; values are read through useFormState. */
export interface OpenForm {
  store: FormStore;
  template: FormTemplate;
  countryCode: string;
  isEditable: boolean;
  /** From the assignment; offered as the owner's details. */
  client: { name: string; taxId: string | null };
}

export const FormContext = createContext<OpenForm | null>(null);

/** Scrolls the form until the view is at its top. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

export function useOpenForm(): OpenForm {
  return useRequiredContext(FormContext, 'FormContext');
}

/** Renders again only when the selected value changes, so `select` must not build an object. */
export function useFormState<Value>(select: (state: FormState) => Value): Value {
  const { store } = useOpenForm();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
