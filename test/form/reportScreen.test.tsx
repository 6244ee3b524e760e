import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

it('lets bank staff share the report of a delivered appraisal', async () => {
  const { bankUser, appraisal } = await fixtures.createScenario({ status: 'delivered' });
  const { services } = await renderApp({ user: bankUser, route: `/report/${appraisal.id}` });

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  const [uri] = services.sharing.shareFile.mock.calls[0]!;
  expect(uri).toContain(`/${appraisal.code}.pdf`);
  expect(readFileSync(fileURLToPath(uri), 'latin1')).toMatch(/^%PDF-/);
});

it('opens the report on Retry after the connection returns', async () => {
  const { appraiser, appraisal } = await fixtures.createScenario();
  const { phone } = await renderApp({
    user: appraiser,
    route: `/report/${appraisal.id}`,
    isOnline: false,
  });
  await screen.findByText('The report needs a connection');
  phone.network.isOnline = true;

  fireEvent.press(screen.getByRole('button', { name: /Retry|Try again/ }));

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});
