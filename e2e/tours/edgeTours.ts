import { submitSignIn } from '../support/preview';
import type { Tour } from './tour';

const API_REQUEST = /\/(sync|appraisals|notifications|visits|tracking)\b/;
const LONG_ADDRESS =
  'Avenida Circunvalar de la Prosperidad kilómetro 14 # 110-245, Conjunto Residencial Altos de San Sebastián, torre 12 apto 1804';

export async function tourSignIn(tour: Tour) {
  const { page } = tour;
  await tour.waitForText('auth:title');
  await tour.inspect('empty');
  await submitSignIn(page, { email: 'camila@example.com', password: 'wrong password' });
  await tour.waitForText('errors:invalid_credentials');
  await tour.inspect('wrong-password');
  await page.context().setOffline(true);
  await tour.press('auth:submit');
  await tour.waitForText('auth:offline');
  await tour.inspect('offline');
}

/** A new account's first download: stalled, then failing, then empty. */
export async function tourFirstLaunch(tour: Tour) {
  const { page, backend } = tour;
  const user = await backend.fixtures.createUser('appraiser', { name: 'Camila Restrepo' });
  let serverState: 'stalled' | 'failing' | 'working' = 'stalled';
  await page.route(API_REQUEST, async (route) => {
    if (route.request().isNavigationRequest() || serverState === 'working') return route.fallback();
    const json = { code: 'database_unavailable', message: '', details: {} };
    if (serverState === 'failing') await route.fulfill({ status: 503, json });
  });
  await submitSignIn(page, user);
  await page.getByRole('tab').first().waitFor();
  const routes = ['home', 'appraisals', 'schedule', 'notifications'];
  for (const route of routes) {
    await tour.open(`/${route}`);
    await tour.inspectNow(`${route}-loading`);
  }
  for (const [state, suffix] of [
    ['failing', 'error'],
    ['working', 'empty'],
  ] as const) {
    serverState = state;
    for (const route of routes) {
      await tour.open(`/${route}`);
      await tour.inspect(`${route}-${suffix}`);
    }
  }
}

export async function tourLongText(tour: Tour) {
  const { appraiser, appraisal } = await tour.backend.fixtures.createScenario({
    status: 'returned',
    address: LONG_ADDRESS,
    clientName: 'Inversiones y Construcciones Metropolitanas del Caribe Colombiano S.A.S.',
    dueDate: '2020-01-15',
  });
  await tour.signIn(appraiser);
  for (const [name, route] of Object.entries({
    home: '/home',
    list: '/appraisals',
    schedule: '/schedule',
    detail: `/appraisals/${appraisal.id}`,
  })) {
    await tour.open(route);
    await tour.inspect(name);
  }
}
