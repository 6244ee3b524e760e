import { readdirSync, rmSync } from 'node:fs';

import { readWorkspace } from '@/lib/database/appraisals';
import { capturePhotos, resumeInterruptedCapture } from '@/lib/photos/capturePhotos';

import { createFakeDeviceServices } from '../support/fakes/deviceServices';
import { fixtures, openTestSession } from '../support/testBackend';

jest.mock('react-native', () => ({}));

async function setUpCapture() {
  const { appraiser, appraisal } = await fixtures.createScenario();
  const { session, phone, syncNow } = await openTestSession(appraiser);
  const { services, createPickedImage } = createFakeDeviceServices(phone.directories.cache);
  const context = { ...session, ...services };
  return {
    ...services,
    context,
    phone,
    syncNow,
    appraisal,
    createPickedImage,
    capture: (origin: string) =>
      capturePhotos(
        context,
        { appraisalId: appraisal.id, category: 'kitchen', origin },
        { maxCount: 10, onProgress: jest.fn() },
      ),
    readPhotos: async () =>
      (await readWorkspace(session.database, session.user, appraisal.id)).appraisal.photos,
  };
}

/** Leaves a capture open forever, as a killed process does. */
function interruptCapture({ imagePicker, capture }) {
  return new Promise<void>((resolve) => {
    imagePicker.takePhoto.mockImplementation(() => new Promise(() => resolve()));
    void capture('camera');
  });
}

it('encodes a photo at 2048 px and JPEG quality 0.8', async () => {
  const { capture, imageProcessor } = await setUpCapture();

  await capture('camera');

  expect(imageProcessor.encodeJpeg.mock.calls[0][1]).toEqual({ maxEdgePx: 2048, quality: 0.8 });
});

it("records the phone's position when the photo comes from the camera", async () => {
  const { capture, location, readPhotos } = await setUpCapture();
  location.getRecentPosition.mockResolvedValue({ lat: 10.9, lng: -74.8 });

  await capture('camera');

  expect(await readPhotos()).toMatchObject([{ origin: 'camera', lat: 10.9, lng: -74.8 }]);
});

it('saves the photo without a position when the GPS never answers', async () => {
  const { capture, location, readPhotos } = await setUpCapture();
  location.getRecentPosition.mockReturnValue(new Promise(() => undefined));

  await capture('camera');

  expect(await readPhotos()).toMatchObject([{ lat: null }]);
});

it("records the image's own time and position when it comes from the gallery", async () => {
  const { capture, imagePicker, location, createPickedImage, readPhotos } = await setUpCapture();
  const takenAt = '2026-05-04T15:00:00.000Z';
  location.getRecentPosition.mockResolvedValue({ lat: 10.9, lng: -74.8 });
  imagePicker.pickFromGallery.mockResolvedValue([{ ...createPickedImage(), takenAt }]);

  await capture('gallery');

  expect(await readPhotos()).toMatchObject([{ origin: 'gallery', takenAt, lat: null }]);
});

it('adds the other images when one cannot be decoded', async () => {
  const { capture, imagePicker, createPickedImage } = await setUpCapture();
  imagePicker.pickFromGallery.mockResolvedValue([
    createPickedImage(),
    createPickedImage(Buffer.from('text')),
    createPickedImage(),
  ]);

  expect(await capture('gallery')).toEqual({ addedCount: 2, unreadableCount: 1 });
});

it('leaves no photo and no file when the disk fills during the save', async () => {
  const { capture, phone, readPhotos } = await setUpCapture();
  const { fileStore } = phone.services;
  const { importFile } = fileStore;
  jest
    .spyOn(fileStore, 'importFile')
    .mockImplementationOnce(importFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(capture('camera')).rejects.toThrow('ENOSPC');

  expect([await readPhotos(), await fileStore.listFiles('users')]).toEqual([[], []]);
});

it('leaves nothing in the cache directory after a save', async () => {
  const { capture, phone } = await setUpCapture();

  await capture('camera');

  expect(readdirSync(phone.directories.cache)).toEqual([]);
});

it('uploads the photo when the cache directory was purged first', async () => {
  const { capture, phone, syncNow, appraisal } = await setUpCapture();
  await capture('camera');

  rmSync(phone.directories.cache, { recursive: true });
  await syncNow();

  expect((await fixtures.getAppraisal(appraisal.id)).photos).toMatchObject([
    { remoteKey: expect.any(String) },
  ]);
});

describe('after the app was killed behind the camera', () => {
  it('adds the photo once, to the category that was being photographed', async () => {
    const setUp = await setUpCapture();
    await interruptCapture(setUp);
    setUp.imagePicker.getInterruptedResult.mockImplementation(async () => [
      setUp.createPickedImage(),
    ]);

    await resumeInterruptedCapture(setUp.context);
    await resumeInterruptedCapture(setUp.context);

    expect(await setUp.readPhotos()).toMatchObject([{ category: 'kitchen', origin: 'camera' }]);
  });

  it('leaves the photo alone when another user has signed in', async () => {
    const setUp = await setUpCapture();
    await interruptCapture(setUp);

    expect(
      await resumeInterruptedCapture({ ...setUp.context, user: { id: 'another' } }),
    ).toBeNull();
  });
});
