import { assertAcceptedFileSize } from '@portal/contract/documents';
import { ApiError } from '@portal/contract/errors';
import type { PickedFile } from '../../ports/file-picker';
import type { PortalDependencies } from '../../ports/portal-dependencies';

export class UnreadableImageError extends Error {}

/** Returns a PDF unchanged, or the compressed copy of an image. Deletes `file` unless it is returned. */
export async function preparePickedFile(
  { imageCompressor, localFiles }: Pick<PortalDependencies, 'imageCompressor' | 'localFiles'>,
  file: PickedFile,
): Promise<PickedFile> {
  const isPdf = file.mimeType === 'application/pdf';

  try {
    assertAcceptedFileSize(file.sizeBytes);
    if (!isPdf && !file.mimeType.startsWith('image/')) {
      throw new ApiError('unsupported_file_type', `mimeType=${file.mimeType} is not accepted`);
    }
  } catch (error) {
    localFiles.deleteFile(file.uri);
    throw error;
  }
  if (isPdf) return file;

  try {
    return await imageCompressor.compressImage(file);
  } catch (cause) {
    // The original is never uploaded instead, because it can contain a GPS position.
    throw new UnreadableImageError(`Compression failed for mimeType=${file.mimeType}`, { cause });
  } finally {
    localFiles.deleteFile(file.uri);
  }
}
