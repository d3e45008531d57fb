import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

/**
 * Decodes `uri` upright, with no side longer than `maxSidePx`. The caller releases the result.
 * Unlike `Image.loadAsync` of expo-image, it leaves no cached copy that would outlive sign-out.
 */
export async function decodeImage(uri: string, maxSidePx: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });

  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}
