import { createPng } from '@portal/test-support/png';

/** Every image becomes the result of `createPng`. */
export function createFakeImageCompressor({ files }) {
  return {
    compressImage: jest.fn(async (image) => {
      const uri = `${image.uri}-compressed`;
      const content = createPng();
      files.set(uri, content);

      return { uri, name: image.name, mimeType: 'image/png', sizeBytes: content.length };
    }),
  };
}
