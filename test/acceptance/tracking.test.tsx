import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

const DATE_PATTERN = '[A-Z][a-z]{2} \\d+';

async function createBankWork() {
  const scenario = await fixtures.createScenario({ status: 'in_review', address: 'Calle Uno' });
  const { appraiser, bank } = scenario;
  await fixtures.createAppraisals({ appraiser, bank }, [
    { address: 'Calle Dos', dueDate: '2020-01-01' },
    { address: 'Calle Tres', status: 'delivered', concludedValue: '834000000' },
  ]);
  await fixtures.createAppraisals({ appraiser, bank: await fixtures.createBank() }, [
    { address: 'Calle Ajena', status: 'in_review' },
  ]);
  return scenario;
}

async function expectListedAddresses(expectedAddresses: string[]) {
  await waitFor(() => {
    const texts = within(screen.getByTestId('appraisal-list')).getAllByText(/^Calle \w+$/);
    expect(texts).toHaveLength(expectedAddresses.length);
    expectedAddresses.forEach((address, index) => expect(texts[index]).toHaveTextContent(address));
  });
}

it("acceptance check 9: filtering by in review lists only the bank's own, with a dated timeline", async () => {
  const { bankUser } = await createBankWork();
  await renderApp({ user: bankUser, route: '/tracking' });
  await screen.findByText('Calle Dos');

  fireEvent.press(await screen.findByRole('radio', { name: /In review/ }));

  await expectListedAddresses(['Calle Uno']);
  expect(screen.getByLabelText('Stage 4 of 6')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Calle Uno'));
  for (const label of [
    `Assigned, Completed, ${DATE_PATTERN}`,
    `Visit scheduled, Completed, ${DATE_PATTERN}`,
    `Visit done, Completed, ${DATE_PATTERN}`,
    `In review, Current stage, ${DATE_PATTERN}`,
    'Approved, Pending$',
    'Delivered, Pending',
  ]) {
    expect(await screen.findByLabelText(new RegExp(`^${label}`))).toBeOnTheScreen();
  }
});

it.each([
  ['In review: 1', 'Calle Uno'],
  ['Overdue: 1', 'Calle Dos'],
  ['Delivered: 1', 'Calle Tres'],
])('opens the filtered list from "%s" on Home while offline', async (name, expectedAddress) => {
  const { bankUser } = await createBankWork();
  await renderApp({ user: bankUser, isOnline: false });

  fireEvent.press(await screen.findByRole('button', { name }));

  await expectListedAddresses([expectedAddress]);
});

it('shows the value and the report once delivered', async () => {
  const { bankUser, appraisal } = await fixtures.createScenario({ status: 'delivered' });

  await renderApp({ user: bankUser, route: `/tracking/${appraisal.id}` });

  expect(await screen.findByRole('button', { name: 'Open the PDF report' })).toBeOnTheScreen();
  expect(screen.getByText(/^\$\s[\d,]+$/)).toBeOnTheScreen();
});

it('shows the timeline offline, and no value before delivery', async () => {
  const { bankUser, appraisal } = await fixtures.createScenario({ status: 'approved' });

  await renderApp({ user: bankUser, route: `/tracking/${appraisal.id}`, isOnline: false });

  expect(await screen.findByLabelText(/^Approved, Current stage/)).toBeOnTheScreen();
  expect(screen.queryByText('Concluded value')).toBeNull();
});
