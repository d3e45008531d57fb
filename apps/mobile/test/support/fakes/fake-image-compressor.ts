import { createPng } from '@portal/test-support/png';

/** A PNG is copied, and any other image becomes the result of `createPng`. */
export function createFakeImageCompressor({ files }) {
  return {
    compressImage: jest.fn(async (image) => {
      const uri = `${image.uri}-compressed`;
      const content = image.mimeType === 'image/png' ? files.get(image.uri) : createPng();
      files.set(uri, content);

      return { uri, name: image.name, mimeType: 'image/png', sizeBytes: content.length };
    }),
  };
}
