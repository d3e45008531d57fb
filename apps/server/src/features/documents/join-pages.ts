import { assertAcceptedFileSize, isDecodableImage } from '@portal/contract/documents';
import { ApiError } from '@portal/contract/errors';
import { Mutex } from 'async-mutex';
import {
  createPageImage,
  MAX_IMAGE_PIXEL_COUNT,
  type PageImage,
} from '../../files/convert-images.ts';
import { storeFile, type FileDependencies, type StoredFile } from '../../files/stored-files.ts';

const A4_LONG_SIDE_POINTS = 842;

// A PDF is built in memory, so one at a time bounds it.
const joiningMutex = new Mutex();

async function readPageImage(
  dependencies: FileDependencies,
  file: StoredFile,
  pageNumber: number,
): Promise<PageImage> {
  const image = isDecodableImage(file) && (await createPageImage(dependencies, file.fileKey));
  if (image) return image;

  throw new ApiError(
    'unsupported_file_type',
    `Page ${pageNumber} is not a readable JPEG or PNG of at most ${MAX_IMAGE_PIXEL_COUNT} pixels`,
  );
}

/** Stores a PDF with one page for each of `files`, in their order. */
export function joinPages(
  dependencies: FileDependencies,
  files: StoredFile[],
): Promise<StoredFile> {
  return joiningMutex.runExclusive(async () => {
    const { default: PdfDocument } = await import('pdfkit');
    const pdf = new PdfDocument({ autoFirstPage: false });
    let sizeBytes = 0;

    for (const [index, file] of files.entries()) {
      const { jpeg, width, height } = await readPageImage(dependencies, file, index + 1);
      sizeBytes += jpeg.length;
      assertAcceptedFileSize(sizeBytes);

      const scale = A4_LONG_SIDE_POINTS / Math.max(width, height);
      pdf
        .addPage({ size: [width * scale, height * scale], margin: 0 })
        .image(jpeg, 0, 0, { scale });
    }
    pdf.end();

    return storeFile(dependencies, pdf as AsyncIterable<Buffer>);
  });
}
