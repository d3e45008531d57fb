import { File } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import type { ImageCompressor } from '../ports/image-compressor';
import { decodeImage } from './decode-image';

// 2,500 px on the long side of an A4 page is about 210 dpi.
const MAX_SIDE_PX = 2500;
const JPEG_QUALITY = 0.8;

export const deviceImageCompressor: ImageCompressor = {
  compressImage: async ({ uri, name, mimeType }) => {
    // JPEG would turn a transparent background black, which hides black text.
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const image = await decodeImage(uri, MAX_SIDE_PX);

    try {
      // Only the pixels are written, so the file has no EXIF or GPS metadata.
      const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
      const file = new File(result.uri);
      return { uri: file.uri, name, mimeType: `image/${format}`, sizeBytes: file.size };
    } finally {
      image.release();
    }
  },
};
