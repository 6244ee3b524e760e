import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from '@/device/imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxEdgePx: 2048, quality: 0.8 };

/** Like the library, resize keeps the aspect ratio and also enlarges. */
function mockImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/output.jpg', width, height }));
  const context = {
    saveAsync,
    release: jest.fn(),
    rotate: () => ([width, height] = [height, width]),
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [width * scale, height * scale];
    },
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: jest.fn() })),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

it.each([
  [4096, 3072, 2048, 1536],
  [3072, 4096, 1536, 2048],
  [800, 600, 800, 600],
])('encodes %d x %d as %d x %d', async (sourceWidth, sourceHeight, width, height) => {
  mockImage(sourceWidth, sourceHeight);

  expect(await imageProcessor.encodeJpeg('source', OPTIONS)).toMatchObject({ width, height });
});

it('measures the long edge after rotating', async () => {
  mockImage(4096, 3072);

  expect(
    await imageProcessor.encodeJpeg('source', { ...OPTIONS, rotationDegrees: 90 }),
  ).toMatchObject({ width: 1536, height: 2048 });
});

it('saves a JPEG at the requested quality', async () => {
  const { saveAsync } = mockImage(800, 600);

  await imageProcessor.encodeJpeg('source', OPTIONS);

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('releases the native context when the image cannot be decoded', async () => {
  const context = mockImage(0, 0);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(imageProcessor.encodeJpeg('source', OPTIONS)).rejects.toThrow('Could not load');

  expect(context.release).toHaveBeenCalled();
});
