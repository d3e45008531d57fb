import { assertAcceptedFileSize, MAX_FILE_BYTES, sumFileSizes } from '@portal/contract/documents';
import { ApiError } from '@portal/contract/errors';
import type { PickedFile } from '../../ports/file-picker';
import type { PortalDependencies } from '../../ports/portal-dependencies';

type PreparationDependencies = Pick<PortalDependencies, 'imageCompressor' | 'localFiles'>;

export class UnreadableImageError extends Error {}

export class PageLimitError extends Error {}

/** Some files of one pick were skipped. `reason` is the error of the first of them. */
export class SkippedFilesError extends Error {
  readonly skippedCount: number;
  readonly reason: unknown;

  constructor(errors: unknown[]) {
    super(`skippedCount=${errors.length} picked files were not accepted`);
    this.skippedCount = errors.length;
    this.reason = errors[0];
  }
}

/** Returns a PDF unchanged, or the compressed copy of an image. Deletes `file` unless it is returned. */
export async function preparePickedFile(
  { imageCompressor, localFiles }: PreparationDependencies,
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

/** Prepares the `pickedFiles` that fit in one document after `selectedFiles`, and deletes the others. */
export async function preparePickedFiles(
  dependencies: PreparationDependencies,
  pickedFiles: PickedFile[],
  selectedFiles: PickedFile[],
  maxFileCount: number,
): Promise<{ preparedFiles: PickedFile[]; skipError: Error | undefined }> {
  const preparedFiles: PickedFile[] = [];
  const errors: Error[] = [];

  // One at a time, because a decoded photo takes about 20 MB of memory.
  for (const pickedFile of pickedFiles) {
    try {
      const file = await preparePickedFile(dependencies, pickedFile);
      const pages = [...selectedFiles, ...preparedFiles, file];

      if (pages.length <= maxFileCount && sumFileSizes(pages) <= MAX_FILE_BYTES) {
        preparedFiles.push(file);
      } else {
        dependencies.localFiles.deleteFile(file.uri);
        errors.push(new PageLimitError(`The pages exceed maxFileCount=${maxFileCount} or 20 MB`));
      }
    } catch (error) {
      errors.push(error as Error);
    }
  }

  const needsSkippedCount = pickedFiles.length > 1 && errors.length > 0;
  return {
    preparedFiles,
    skipError: needsSkippedCount ? new SkippedFilesError(errors) : errors[0],
  };
}
