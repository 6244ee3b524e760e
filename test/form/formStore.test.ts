import type { FormValues } from '@domain/appraisal';

import { createFormStore } from '@/lib/form/formStore';

import { buildDefaultTemplate } from '../../server/src/templates/defaults/defaultTemplates';

function createStore() {
  const storage = { values: {} as FormValues, isFull: false };
  const buildAppraisal = (formData: FormValues) => ({
    countryCode: 'CL',
    formData,
    exchangeRate: null,
  });
  const writeValues = jest.fn(async (values: FormValues) => {
    if (!storage.isFull) storage.values = { ...storage.values, ...values };
    return !storage.isFull;
  });
  const store = createFormStore({
    template: buildDefaultTemplate('house', 'CL'),
    appraisal: buildAppraisal({}),
    writeValues,
    readValues: async () => storage.values,
  });
  const receiveValues = (formData: FormValues) => store.receiveAppraisal(buildAppraisal(formData));
  return { store, storage, writeValues, receiveValues };
}

it('writes a burst of keystrokes once, with the latest text', async () => {
  const { store, writeValues } = createStore();

  ['M', 'Ma', 'Mar'].forEach((text) => store.setValue('ownerName', text));
  await store.saveUnsavedValues();

  expect(writeValues.mock.calls).toEqual([[{ ownerName: 'Mar' }]]);
});

it('keeps the latest text when an older read arrives', async () => {
  const { store, receiveValues } = createStore();
  store.setValue('ownerName', 'Marta');
  await store.saveUnsavedValues();

  await receiveValues({ ownerName: 'Mar' });

  expect(store.getState().values.ownerName).toBe('Marta');
});

it('shows a value that a sync brought and keeps an unsaved one', async () => {
  const { store, storage, receiveValues } = createStore();
  storage.isFull = true;
  store.setValue('ownerName', 'Marta');
  storage.values = { ownerName: 'Rosa', deedNumber: '2418' };

  await receiveValues(storage.values);

  expect(store.getState().values).toEqual({ ownerName: 'Marta', deedNumber: '2418' });
});

it('saves the value of a failed write with the next one', async () => {
  const { store, storage } = createStore();
  storage.isFull = true;
  store.setValue('ownerName', 'Marta');
  await store.saveUnsavedValues();
  storage.isFull = false;

  store.setValue('deedNumber', '2418');
  await store.saveUnsavedValues();

  expect(storage.values).toEqual({ ownerName: 'Marta', deedNumber: '2418' });
});

it('makes the rate required when the currency changes to UF', () => {
  const { store } = createStore();

  store.setValue('valuationCurrency', 'UF');

  expect(store.getState().fields.exchangeRate).toMatchObject({
    isRequired: true,
    violation: { code: 'required' },
  });
});
