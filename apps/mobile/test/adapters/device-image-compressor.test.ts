import { deviceImageCompressor } from '../../src/adapters/device-image-compressor';

jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../support/fakes/fake-image-manipulator').createFakeImageManipulator(),
);

const { images } = jest.requireMock('expo-image-manipulator');

function compressImage(mimeType = 'image/jpeg') {
  return deviceImageCompressor.compressImage({
    uri: 'file:///photo',
    name: null,
    mimeType,
    sizeBytes: 9_000_000,
  });
}

test('decodes at most 2,500 px on each side', async () => {
  await compressImage();

  expect(images.at(-1).bounds).toEqual({ maxWidth: 2500, maxHeight: 2500 });
});

test.each([
  ['image/jpeg', 'jpeg'],
  ['image/heic', 'jpeg'],
  ['image/png', 'png'],
])('saves %s as %s', async (mimeType, format) => {
  const file = await compressImage(mimeType);

  expect(images.at(-1).saveAsync).toHaveBeenCalledWith({ format, compress: 0.8 });
  expect(file).toMatchObject({
    uri: expect.stringContaining(`saved.${format}`),
    mimeType: `image/${format}`,
  });
});

test('releases the decoded image', async () => {
  await compressImage();

  expect(images.at(-1).release).toHaveBeenCalled();
});
