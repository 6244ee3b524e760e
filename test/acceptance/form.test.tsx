import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

/** Only the field properties and types of the specification. */
function buildBankFields(label: string) {
  const rules = { required: true, options: null, min: null, max: null };
  return [
    { ...rules, key: 'roof', label, type: 'text' },
    { ...rules, key: 'floors', label: 'Floors', type: 'number', min: 1, max: 3 },
    { ...rules, key: 'use', label: 'Use', type: 'select', options: ['Home', 'Office'] },
    { ...rules, key: 'inspectedOn', label: 'Inspected on', type: 'date' },
    { ...rules, key: 'hasPool', label: 'Has a pool', type: 'boolean' },
    { ...rules, key: 'garden', label: 'Garden', type: 'area' },
  ];
}

async function assignHouses() {
  const appraiser = await fixtures.createUser('appraiser');
  const [bank, otherBank] = [await fixtures.createBank(), await fixtures.createBank()];
  await fixtures.createTemplate(bank, 'house', { fields: buildBankFields('Roof material') });
  const ownId = await fixtures.importAssignment(bank, appraiser, 'house');
  const otherId = await fixtures.importAssignment(otherBank, appraiser, 'house');
  return { appraiser, bank, ownId, otherId };
}

it("acceptance check 3: a bank with its own template shows that bank's house fields", async () => {
  const { appraiser, ownId } = await assignHouses();

  await renderApp({ user: appraiser, route: `/appraisals/${ownId}` });

  for (const { label } of buildBankFields('Roof material')) {
    expect(await screen.findByText(`${label} *`)).toBeOnTheScreen();
  }
  expect(screen.queryByLabelText('Bedrooms')).toBeNull();
});

it('acceptance check 3: another bank without a template shows the default house fields', async () => {
  const { appraiser, otherId } = await assignHouses();

  await renderApp({ user: appraiser, route: `/appraisals/${otherId}` });

  expect(await screen.findByLabelText('Bedrooms')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Roof material')).toBeNull();
});

it('keeps the assigned template when the bank publishes a new version', async () => {
  const { appraiser, bank, ownId } = await assignHouses();
  await fixtures.createTemplate(bank, 'house', { fields: buildBankFields('Roof condition') });

  await renderApp({ user: appraiser, route: `/appraisals/${ownId}` });

  expect(await screen.findByLabelText('Roof material')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Roof condition')).toBeNull();
});
