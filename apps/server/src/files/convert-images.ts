import { buffer } from 'node:stream/consumers';
import { Mutex } from 'async-mutex';
import type { Sharp } from 'sharp';
import { openStoredFile, type FileDependencies } from './stored-files.ts';

// A progressive JPEG or an interlaced PNG is decoded whole, at up to 8 bytes per pixel.
export const MAX_IMAGE_PIXEL_COUNT = 25_000_000;

// Three times the size at which the app draws it.
const THUMBNAIL_SIZE = { width: 156, height: 192 };

// One image at a time bounds memory, and leaves the thread pool to file reads and writes.
const decodingMutex = new Mutex();

export interface PageImage {
  jpeg: Buffer;
  width: number;
  height: number;
}

/** Resolves to null when the file is damaged or exceeds `MAX_IMAGE_PIXEL_COUNT`. */
function convertStoredImage<Result>(
  dependencies: FileDependencies,
  fileKey: string,
  convertImage: (uprightImage: Sharp, content: Buffer) => Promise<Result>,
): Promise<Result | null> {
  return decodingMutex.runExclusive(async () => {
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    const content = await buffer(await openStoredFile(dependencies, fileKey));

    const image = sharp(content, { limitInputPixels: MAX_IMAGE_PIXEL_COUNT, failOn: 'error' })
      .autoOrient()
      .flatten({ background: 'white' });
    return convertImage(image, content).catch((err: unknown) => {
      dependencies.logger.warn({ err, fileKey }, 'Image decoding failed');
      return null;
    });
  });
}

export function createThumbnail(
  dependencies: FileDependencies,
  fileKey: string,
): Promise<Buffer | null> {
  return convertStoredImage(dependencies, fileKey, (image) =>
    image.resize(THUMBNAIL_SIZE).jpeg().toBuffer(),
  );
}

/** An upright JPEG keeps its bytes, so that it loses no quality. */
export function createPageImage(
  dependencies: FileDependencies,
  fileKey: string,
): Promise<PageImage | null> {
  return convertStoredImage(dependencies, fileKey, async (image, content) => {
    const { format, orientation = 1, autoOrient: uprightSize } = await image.metadata();
    const isUprightJpeg = format === 'jpeg' && orientation === 1;

    return { ...uprightSize, jpeg: isUprightJpeg ? content : await image.jpeg().toBuffer() };
  });
}
