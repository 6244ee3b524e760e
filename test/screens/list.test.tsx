import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { AppraisalThumbnail } from '@/components/media/AppraisalThumbnail';

import { respondWith } from '../support/fakes/network';
import {
  createAssignments,
  listLoadedIds,
  scrollToEnd,
  typeSearch,
  waitForLoadedIds,
} from '../support/listScreen';
import { renderApp } from '../support/renderApp';
import { createPhone, fixtures } from '../support/testBackend';

// Every render of a card renders its thumbnail, so the mock's calls count card renders.
jest.mock('@/components/media/AppraisalThumbnail', () => ({
  AppraisalThumbnail: jest.fn(() => null),
}));

const TWO_ADDRESSES = [
  { address: 'Carrera 35 # 72-35' },
  { address: 'Diagonal 9', status: 'visited' },
];
const createRows = (rowCount: number) => Array.from({ length: rowCount }, () => ({}));

async function openList(rows: object[], options = {}) {
  const assignments = await createAssignments(rows);
  const app = await renderApp({ user: assignments.appraiser, route: '/appraisals', ...options });
  await waitForLoadedIds(assignments.ids.slice(0, 20));
  return { ...assignments, ...app };
}

it('re-renders no unchanged card when the query changes', async () => {
  const { ids } = await openList([{ address: 'Carrera 35' }, { address: 'Calle 9' }, {}]);
  await typeSearch('marta ca');
  await screen.findAllByText('Carrera');
  jest.mocked(AppraisalThumbnail).mockClear();

  await typeSearch('marta car');
  await waitForLoadedIds(ids.slice(-1));

  expect(AppraisalThumbnail).not.toHaveBeenCalled();
});

it('ignores a late response to an earlier query', async () => {
  const { ids, phone } = await openList(TWO_ADDRESSES);
  let releaseResponse: (() => void) | undefined;
  phone.network.interceptor = async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.params?.q === 'carrera')
      await new Promise<void>((resolve) => (releaseResponse = resolve));
    return response;
  };
  await typeSearch('carrera');
  await waitFor(() => expect(releaseResponse).toBeDefined());
  await typeSearch('diagonal');
  await waitForLoadedIds(ids.slice(0, 1));

  await act(async () => releaseResponse?.());

  expect(listLoadedIds()).toEqual(ids.slice(0, 1));
});

it('labels results local when the search request fails', async () => {
  const { phone } = await openList(TWO_ADDRESSES);
  phone.network.interceptor = (request) => respondWith(request, 502, 'Bad Gateway');

  await typeSearch('cra 35');

  expect(await screen.findAllByText('local')).toHaveLength(1);
});

it('loads a failed page with Retry when the phone does not hold it', async () => {
  const phone = createPhone();
  let isPageFailing = true;
  phone.network.interceptor = (request, forwardRequest) => {
    const isFailing = request.url === '/sync/records' || (isPageFailing && request.params?.cursor);
    const body = { code: 'internal_error', message: '', details: {} };
    return isFailing ? respondWith(request, 500, body) : forwardRequest();
  };
  const { ids } = await openList(createRows(25), { phone, isSynced: false });
  scrollToEnd();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  isPageFailing = false;
  fireEvent.press(retryButton);

  await waitForLoadedIds(ids);
});

it('neither skips nor repeats a row when assignments arrive between pages', async () => {
  const { appraiser, bank, ids, setOnline } = await openList(createRows(25));
  const createdAt = new Date().toISOString();
  const [newId] = await fixtures.createAppraisals({ appraiser, bank }, [{ createdAt }]);
  setOnline(true);

  scrollToEnd();

  await waitForLoadedIds([newId, ...ids]);
});

it('drops a reassigned appraisal at the next sync', async () => {
  const { ids, setOnline } = await openList(TWO_ADDRESSES);
  await fixtures.reassignAppraisal(ids[0], (await fixtures.createUser('appraiser')).id);

  setOnline(true);

  await waitForLoadedIds(ids.slice(1));
});

it('applies a suggested spelling', async () => {
  const { ids } = await openList(TWO_ADDRESSES, { isOnline: false });
  await typeSearch('diagnoal');

  fireEvent.press(await screen.findByRole('button', { name: 'Did you mean “diagonal”?' }));

  await waitForLoadedIds(ids.slice(0, 1));
});

it('keeps the query and the status chip after returning from a detail', async () => {
  const { ids } = await openList(TWO_ADDRESSES, { isOnline: false });
  await typeSearch('marta');
  await screen.findAllByText('local');
  fireEvent.press(await screen.findByRole('radio', { name: 'Visited 1' }));
  fireEvent.press(screen.getByRole('button', { name: /Diagonal 9/ }));
  await screen.findByRole('tab', { name: /History/ });

  act(() => router.back());

  expect(await screen.findByDisplayValue('marta')).toBeOnTheScreen();
  expect(listLoadedIds()).toEqual(ids.slice(0, 1));
});

it('filters by the parameters of a link', async () => {
  const { ids } = await openList([{ dueDate: '2020-01-01' }, { dueDate: '2999-01-01' }], {
    isOnline: false,
  });

  act(() => router.navigate('/appraisals?overdue=true'));

  await waitForLoadedIds(ids.slice(1));
});

it('says that no appraisals are assigned', async () => {
  await renderApp({ user: await fixtures.createUser('appraiser'), route: '/appraisals' });

  expect(await screen.findByText('No appraisals assigned')).toBeOnTheScreen();
});
