import type { DocumentMimeType } from '@portal/contract/documents';
import { ApiError } from '@portal/contract/errors';
import { fileTypeFromBuffer } from 'file-type';

export const FILE_HEADER_BYTES = 1024;

const PDF_SIGNATURE_PATTERN = /%PDF-\d\.\d/;

const ACCEPTED_TYPE_BY_DETECTED_TYPE: Record<string, DocumentMimeType> = {
  'application/pdf': 'application/pdf',
  'application/rtf': 'application/rtf',
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/apng': 'image/png',
  'image/heic': 'image/heic',
  'image/heic-sequence': 'image/heic',
  'image/heif': 'image/heif',
  'image/heif-sequence': 'image/heif',
};

/** AVIF can have the same major brand as HEIC, `mif1`. The compatible brands differ. */
function hasAvifBrand(header: Buffer): boolean {
  const fileTypeBox = header.subarray(0, header.readUInt32BE(0));
  return fileTypeBox.includes('avif') || fileTypeBox.includes('avis');
}

/** `header` is the first `FILE_HEADER_BYTES` of a file. */
export async function findMimeType(header: Buffer): Promise<DocumentMimeType | undefined> {
  // file-type can throw for a container, such as ZIP or TIFF, that continues after `header`.
  const detectedType = await fileTypeFromBuffer(header).catch(() => undefined);

  // PDF readers accept a signature anywhere in the first 1,024 bytes; file-type only at offset 0.
  if (!detectedType && PDF_SIGNATURE_PATTERN.test(header.toString('latin1'))) {
    return 'application/pdf';
  }

  const mimeType = detectedType && ACCEPTED_TYPE_BY_DETECTED_TYPE[detectedType.mime];
  return mimeType === 'image/heif' && hasAvifBrand(header) ? undefined : mimeType;
}

/** Throws for a type outside `acceptedTypes`. */
export async function detectMimeType(
  header: Buffer,
  acceptedTypes: DocumentMimeType[],
): Promise<DocumentMimeType> {
  const mimeType = await findMimeType(header);
  if (mimeType && acceptedTypes.includes(mimeType)) return mimeType;

  const documentTypes = acceptedTypes.includes('application/rtf') ? 'PDF, RTF' : 'PDF';
  throw new ApiError(
    'unsupported_file_type',
    `The file content is not ${documentTypes}, JPEG, PNG or HEIC`,
  );
}
