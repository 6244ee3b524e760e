import type { ExchangeRate, FormValues, JsonValue } from '@domain/appraisal';
import {
  findFieldViolation,
  isFieldRequired,
  type ValueViolation,
} from '@domain/forms/fieldValidation';
import type { TemplateDefinition, TemplateField } from '@domain/forms/template';
import type { ValuationSubject } from '@domain/valuation/exchangeRate';
import { calculateValuation, type Valuation } from '@domain/valuation/valuation';
import { replaceEqualDeep } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

export interface FieldState {
  value: JsonValue;
  isRequired: boolean;
  violation: ValueViolation | null;
}

/** Parts that an edit does not affect keep their identity, so their subscribers do not render. */
export interface FormState {
  values: FormValues;
  backOfficeRate: ExchangeRate | null;
  fields: Record<string, FieldState>;
  valuation: Valuation;
  /** The outcome of the latest write; null before the first. */
  lastSave: { fieldKeys: string[]; isSaved: boolean } | null;
  /** Until this is set, a field shows its error only after the user has left it. */
  areAllErrorsShown: boolean;
  /** A new object for each request to scroll to a field. */
  jumpRequest: { fieldKey: string; isHighlighted: boolean } | null;
}

export interface FormStore {
  getState: () => FormState;
  subscribe: (listener: () => void) => () => void;
  /** Shows the value at once and saves it. Null clears the field. */
  setValue: (fieldKey: string, value: JsonValue) => void;
  saveUnsavedValues: () => Promise<void>;
  /** Takes in changes that a sync brought. */
  receiveAppraisal: (appraisal: ValuationSubject) => Promise<void>;
  /** A highlighted jump points at a fault, so it also shows every error. */
  jumpToField: (fieldKey: string, options?: { isHighlighted: boolean }) => void;
}

interface FormStoreOptions {
  template: TemplateDefinition;
  appraisal: ValuationSubject;
  /** Resolves to false when nothing was saved. */
  writeValues: (values: FormValues) => Promise<boolean>;
  /** Resolves to null when the stored values cannot be read. */
  readValues: () => Promise<FormValues | null>;
}

function affectsValuation(field: TemplateField): boolean {
  return (
    field.semanticType !== undefined ||
    field.type === 'building_blocks' ||
    field.type === 'comparables'
  );
}

export function createFormStore({
  template,
  appraisal,
  writeValues,
  readValues,
}: FormStoreOptions): FormStore {
  const { countryCode } = appraisal;
  const listeners = new Set<() => void>();
  const unsavedValues = new Map<string, JsonValue>();
  // Orders reads and writes, so that a read never brings back an older keystroke.
  const storageMutex = new Mutex();

  function buildFieldStates(
    formData: FormValues,
    exchangeRate: ExchangeRate | null,
    fields: TemplateField[],
  ): Record<string, FieldState> {
    return Object.fromEntries(
      fields.map((field) => [
        field.key,
        {
          value: formData[field.key] ?? null,
          isRequired: isFieldRequired(template, field, formData, countryCode, exchangeRate),
          violation: findFieldViolation(template, field, formData, countryCode, exchangeRate),
        },
      ]),
    );
  }

  let state: FormState = {
    values: appraisal.formData,
    backOfficeRate: appraisal.exchangeRate,
    fields: buildFieldStates(appraisal.formData, appraisal.exchangeRate, template.fields),
    valuation: calculateValuation(template, appraisal),
    lastSave: null,
    areAllErrorsShown: false,
    jumpRequest: null,
  };

  function setState(changes: Partial<FormState>): void {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  function applyValues(
    formData: FormValues,
    exchangeRate: ExchangeRate | null,
    changedFields: TemplateField[],
  ): void {
    const isValuationChanged = changedFields.some(affectsValuation);
    // Only fields with a semanticType have rules that read other fields.
    const dependentFields = isValuationChanged
      ? template.fields.filter((field) => field.semanticType)
      : [];
    const fields = {
      ...state.fields,
      ...buildFieldStates(formData, exchangeRate, [...changedFields, ...dependentFields]),
    };
    const valuation = isValuationChanged
      ? calculateValuation(template, { countryCode, formData, exchangeRate })
      : state.valuation;
    setState({
      values: formData,
      backOfficeRate: exchangeRate,
      fields: replaceEqualDeep(state.fields, fields),
      valuation: replaceEqualDeep(state.valuation, valuation),
    });
  }

  /** Values typed during a write go out together in the next one. A failed write keeps them. */
  function saveUnsavedValues(): Promise<void> {
    return storageMutex.runExclusive(async () => {
      if (unsavedValues.size === 0) return;
      const values = Object.fromEntries(unsavedValues);
      const isSaved = await writeValues(values);
      for (const [fieldKey, value] of Object.entries(values)) {
        if (isSaved && unsavedValues.get(fieldKey) === value) unsavedValues.delete(fieldKey);
      }
      setState({ lastSave: { fieldKeys: Object.keys(values), isSaved } });
    });
  }

  function isShown({ formData, exchangeRate }: ValuationSubject): boolean {
    const isEqual = (shown: unknown, stored: unknown): boolean =>
      replaceEqualDeep(shown, stored) === shown;
    return (
      isEqual(state.backOfficeRate, exchangeRate) &&
      template.fields.every(
        ({ key }) =>
          unsavedValues.has(key) || isEqual(state.values[key] ?? null, formData[key] ?? null),
      )
    );
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    saveUnsavedValues,
    setValue(fieldKey, value) {
      unsavedValues.set(fieldKey, value);
      const changedFields = template.fields.filter((field) => field.key === fieldKey);
      applyValues({ ...state.values, [fieldKey]: value }, state.backOfficeRate, changedFields);
      void saveUnsavedValues();
    },
    async receiveAppraisal(storedAppraisal) {
      if (isShown(storedAppraisal)) return;
      // storedAppraisal can predate the latest write, so the values are read again.
      await storageMutex.runExclusive(async () => {
        const storedValues = await readValues();
        if (!storedValues) return;
        const values = { ...storedValues, ...Object.fromEntries(unsavedValues) };
        applyValues(values, storedAppraisal.exchangeRate, template.fields);
      });
    },
    jumpToField(fieldKey, { isHighlighted } = { isHighlighted: false }) {
      setState({
        jumpRequest: { fieldKey, isHighlighted },
        areAllErrorsShown: state.areAllErrorsShown || isHighlighted,
      });
    },
  };
}
