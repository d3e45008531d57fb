import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native-compressor';
import type { ImageCompressor } from '../ports/image-compressor';

// 2,500 px on the long side of an A4 page is about 210 dpi.
const MAX_DIMENSIONS = { maxWidth: 2500, maxHeight: 2500 };
const JPEG_QUALITY = 0.8;

/** Writes the upright pixels to a new file, which therefore has no EXIF or GPS metadata. */
async function copyPixels(uri: string, format: SaveFormat): Promise<File> {
  const context = ImageManipulator.manipulate(uri, MAX_DIMENSIONS);

  try {
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format, compress: 1 }).finally(() => image.release());
    return new File(result.uri);
  } finally {
    context.release();
  }
}

async function compressToJpeg(uri: string): Promise<File> {
  // react-native-compressor copies the metadata of its input, so it must not read the original.
  const input = await copyPixels(uri, SaveFormat.JPEG);
  const output = new File(
    await Image.compress(input.uri, {
      ...MAX_DIMENSIONS,
      // The manual method enlarges a small image.
      compressionMethod: 'auto',
      quality: JPEG_QUALITY,
      output: 'jpg',
    }),
  );

  // The compressor returns its input when the result would be larger.
  if (output.name === input.name) return input;

  // Sign-out empties the directory of `input`, but not the shared one that the compressor writes to.
  await output.move(input, { overwrite: true });
  return input;
}

export const deviceImageCompressor: ImageCompressor = {
  compressImage: async ({ uri, name, mimeType }) => {
    // JPEG would turn a transparent background black, which hides black text.
    const isPng = mimeType === 'image/png';
    const file = isPng ? await copyPixels(uri, SaveFormat.PNG) : await compressToJpeg(uri);

    return { uri: file.uri, name, mimeType: isPng ? mimeType : 'image/jpeg', sizeBytes: file.size };
  },
};
