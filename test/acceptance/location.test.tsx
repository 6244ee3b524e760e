import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../support/press';
import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

const BARRANQUILLA = { lat: 10.99, lng: -74.8 };

async function openLocation(serviceOverrides = {}) {
  const { appraiser, appraisal } = await fixtures.createScenario();
  const route = `/appraisals/${appraisal.id}?tab=location`;
  const app = await renderApp({ user: appraiser, route });
  Object.assign(app.services, serviceOverrides);

  async function confirmLocation(expectedFields: object) {
    await pressControl('Confirm location');
    await waitFor(async () =>
      expect(await fixtures.getAppraisal(appraisal.id)).toMatchObject(expectedFields),
    );
  }
  return { ...app, route, confirmLocation };
}

it('acceptance check 5: a denied permission shows Settings, and a manual pin is saved as manual', async () => {
  const { services, confirmLocation } = await openLocation();
  services.location.requestAccess.mockResolvedValue('denied');

  await pressControl('Capture location');
  expect(await screen.findByText(/The bank needs the property’s coordinates/)).toBeOnTheScreen();
  await pressControl('Open Settings');
  expect(services.linking.openSettings).toHaveBeenCalled();

  await pressControl('Place pin manually');
  fireEvent(screen.getByTestId('pin-map'), 'pinChange', BARRANQUILLA);
  await confirmLocation({ ...BARRANQUILLA, locationSource: 'manual', gpsAccuracyM: null });
  expect(await screen.findByText('Manual')).toBeOnTheScreen();
});

it('warns and still saves when the accuracy is over 50 m', async () => {
  const { services, confirmLocation } = await openLocation();
  services.location.watchPosition.mockImplementation(async (listener) => {
    listener({ ...BARRANQUILLA, accuracyM: 51, timestampMs: Date.now(), isMocked: false });
    return () => undefined;
  });

  await pressControl('Capture location');
  await pressControl('Use this reading');

  expect(await screen.findByText(/^Low accuracy/)).toBeOnTheScreen();
  await confirmLocation({ gpsAccuracyM: 51, locationSource: 'gps' });
});

it('shows the coordinates and adjusts the pin when there is no Maps key', async () => {
  const { confirmLocation } = await openLocation({ PinMap: null });

  await pressControl('Capture location');
  await pressControl('Move north');

  expect(screen.getByText('10.987855, -74.813540')).toBeOnTheScreen();
  await confirmLocation({ gpsAccuracyM: 5, locationSource: 'adjusted' });
});

it("warns when typed coordinates are outside the bank's country", async () => {
  await openLocation({ PinMap: null });
  await pressControl('Place pin manually');

  fireEvent.changeText(await screen.findByLabelText('Latitude'), '10.99, 74.80');
  await pressControl('Place pin');

  expect(await screen.findByText('The pin is outside the bank’s country.')).toBeOnTheScreen();
});

it.each([
  ['services_off', 'The phone’s location is turned off'],
  ['approximate', 'Only approximate location is allowed'],
])('has its own message when access is %s', async (access, expectedTitle) => {
  const { services } = await openLocation();
  services.location.requestAccess.mockResolvedValue(access);

  await pressControl('Capture location');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('keeps an unconfirmed reading when the user visits another tab', async () => {
  await openLocation();
  await pressControl('Capture location');
  await screen.findByText(/Not confirmed/);

  await pressControl('History', 'tab');
  await waitFor(() => expect(screen.queryByText(/Not confirmed/)).toBeNull());
  await pressControl('Location', 'tab');

  expect(await screen.findByText('Accuracy ±5 m · Not confirmed')).toBeOnTheScreen();
});
