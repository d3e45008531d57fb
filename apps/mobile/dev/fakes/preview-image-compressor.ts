import type { ImageCompressor } from '../../src/ports/image-compressor';
import { previewFiles, readPreviewFile } from './preview-local-files';

/** Copies the image unchanged. */
export const previewImageCompressor: ImageCompressor = {
  compressImage: async (image) => {
    const content = readPreviewFile(image.uri);
    const uri = URL.createObjectURL(content);
    previewFiles.set(uri, content);

    return { ...image, uri };
  },
};
