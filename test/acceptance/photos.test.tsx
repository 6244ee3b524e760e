import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../support/press';
import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

async function openPhotos(photoCount = 0) {
  const { appraiser, appraisal } = await fixtures.createScenario();
  const { photos } =
    photoCount > 0 ? await fixtures.addPhotos(appraiser, appraisal.id, photoCount) : appraisal;
  const app = await renderApp({ user: appraiser, route: `/appraisals/${appraisal.id}?tab=photos` });
  await screen.findByLabelText('Choose from gallery: Facade');
  return { ...app, appraiser, appraisal, photos };
}

function waitForServerPhotos(appraisalId: string, expectedFields: object) {
  return waitFor(async () => {
    const appraisal = await fixtures.getAppraisal(appraisalId);
    expect(appraisal).toMatchObject(expectedFields);
    return appraisal;
  });
}

it('acceptance check 4: the first of three photos is main, and the second after it is deleted', async () => {
  const { appraisal } = await openPhotos();
  for (const photoCount of [1, 2, 3]) {
    await pressControl('Take photo: Facade');
    await screen.findByText(`${photoCount} of 6 photos`);
  }
  const { photos } = await waitForServerPhotos(appraisal.id, { photos: [{}, {}, {}] });

  await pressControl(/^Facade, photo 1 of 3, Main photo/);
  await pressControl('Delete');
  await pressControl('Delete photo');

  await screen.findByText('1 of 2');
  expect(screen.getByText('Main photo')).toBeOnTheScreen();
  await waitForServerPhotos(appraisal.id, { mainPhotoId: photos[1].id, photos: [{}, {}] });
});

it('opens the gallery when the camera permission is denied', async () => {
  const { appraisal, services, createPickedImage } = await openPhotos();
  services.imagePicker.takePhoto.mockResolvedValue({ status: 'denied' });
  services.imagePicker.pickFromGallery.mockResolvedValue([createPickedImage()]);

  await pressControl('Take photo: Kitchen');

  expect(await screen.findByText('No permission to use the camera')).toBeOnTheScreen();
  await waitForServerPhotos(appraisal.id, { photos: [{ category: 'kitchen', origin: 'gallery' }] });
});

it('reorders a photo through its screen-reader action', async () => {
  const { appraisal, photos } = await openPhotos(2);

  fireEvent(await screen.findByLabelText(/^Facade, photo 1 of 2/), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveLater' },
  });

  await waitForServerPhotos(appraisal.id, { photos: [{ id: photos[1].id }, { id: photos[0].id }] });
});

it('saves a caption when its sheet is closed without Save', async () => {
  const { appraisal } = await openPhotos(1);
  await pressControl(/^Facade, photo 1 of 1/);
  await pressControl('Caption');

  fireEvent.changeText(await screen.findByLabelText('Caption text'), 'Crack over the door');
  await pressControl('Close');

  await waitForServerPhotos(appraisal.id, { photos: [{ caption: 'Crack over the door' }] });
});

it('asks for a retake when the app was killed behind the camera and Android kept no photo', async () => {
  const { services, phone, closeApp } = await openPhotos();
  services.imagePicker.takePhoto.mockReturnValue(new Promise(() => undefined));
  await pressControl('Take photo: Facade');
  await waitFor(() => expect(services.imagePicker.takePhoto).toHaveBeenCalled());

  await closeApp();
  await renderApp({ phone });

  expect(await screen.findByText(/Take it again/)).toBeOnTheScreen();
});

it('mounts only the photos near the viewport when there are 200', async () => {
  await openPhotos(200);
  const mountedCount = (await screen.findAllByLabelText(/^Facade, photo/)).length;

  fireEvent.scroll(screen.getByTestId('photo-list'), {
    nativeEvent: { contentOffset: { y: 6000 } },
  });

  expect(mountedCount).toBeLessThan(30);
  expect(screen.getByLabelText(/^Facade, photo 85 of/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Facade, photo 1 of/)).toBeNull();
});
