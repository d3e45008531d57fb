import type { Multipart } from '@fastify/multipart';
import {
  assertAcceptedFileSize,
  MAX_FILE_BYTES,
  MAX_PAGE_COUNT,
  sumFileSizes,
  uploadFieldsSchema,
  type DocumentDetails,
} from '@portal/contract/documents';
import { ApiError } from '@portal/contract/errors';
import type { FastifyRequest } from 'fastify';
import { createThumbnail } from '../../files/convert-images.ts';
import { storeFile, type FileDependencies, type StoredFile } from '../../files/stored-files.ts';
import { joinPages } from './join-pages.ts';

const MULTIPART_LIMITS = {
  // The parser truncates a file at this size. The extra byte makes storeFile refuse such a file.
  fileSize: MAX_FILE_BYTES + 1,
  fieldSize: 64 * 1024,
  parts: 20 + MAX_PAGE_COUNT,
};

interface UploadedFile extends StoredFile {
  /** Null, like `thumbnail`, unless the file was joined from several images. */
  pageCount: number | null;
  thumbnail: Buffer | null;
}

export type ReceivedUpload = DocumentDetails & UploadedFile & { id: string };

/** Reports a malformed or interrupted body as the client's error, unlike a failed disk write. */
async function* readBodyStream<Item>(stream: AsyncIterable<Item>): AsyncIterable<Item> {
  try {
    for await (const item of stream) yield item;
  } catch (error) {
    throw new ApiError('invalid_request', `The multipart body is unreadable: ${String(error)}`);
  }
}

function parseFields(fields: Map<string, string>): DocumentDetails & { id: string } {
  const result = uploadFieldsSchema.safeParse(Object.fromEntries(fields));
  if (result.success) return result.data;

  const errors = result.error.issues.map(({ path, message }) => ({
    field: path.join('.'),
    message,
  }));
  const fieldNames = errors.map((error) => error.field).join(', ');
  throw new ApiError('invalid_request', `Missing or invalid fields: ${fieldNames}`, errors);
}

async function deleteFiles({ fileStorage }: FileDependencies, files: StoredFile[]): Promise<void> {
  for (const { fileKey } of files) await fileStorage.deleteFile(fileKey);
}

/** Keeps a single file unchanged, and replaces several files with one PDF. */
async function combineFiles(
  dependencies: FileDependencies,
  files: StoredFile[],
): Promise<UploadedFile> {
  const [firstFile] = files;
  if (!firstFile) throw new ApiError('invalid_request', 'The body has no file part');
  if (files.length === 1) return { ...firstFile, pageCount: null, thumbnail: null };

  const pdf = await joinPages(dependencies, files);
  const thumbnail = await createThumbnail(dependencies, firstFile.fileKey);
  await deleteFiles(dependencies, files);

  return { ...pdf, pageCount: files.length, thumbnail };
}

/** Stores the file of a multipart request, whose parts can be in any order. An error leaves no file. */
export async function receiveUpload(
  dependencies: FileDependencies,
  request: FastifyRequest,
): Promise<ReceivedUpload> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'Expected Content-Type multipart/form-data');
  }

  const fields = new Map<string, string>();
  const files: StoredFile[] = [];

  try {
    const parts = readBodyStream<Multipart>(request.parts({ limits: MULTIPART_LIMITS }));
    for await (const part of parts) {
      if (part.type === 'file') {
        if (files.length === MAX_PAGE_COUNT) {
          throw new ApiError('invalid_request', `The body has more than ${MAX_PAGE_COUNT} files`);
        }
        files.push(await storeFile(dependencies, readBodyStream<Buffer>(part.file)));
        assertAcceptedFileSize(sumFileSizes(files));
      } else if (part.valueTruncated || fields.has(part.fieldname)) {
        throw new ApiError('invalid_request', `Field ${part.fieldname} is too long or repeated`);
      } else if (typeof part.value !== 'string') {
        throw new ApiError('invalid_request', `Field ${part.fieldname} is not text`);
      } else {
        // Multipart encoders send each line break as CRLF.
        fields.set(part.fieldname, part.value.replaceAll('\r\n', '\n'));
      }
    }

    return { ...parseFields(fields), ...(await combineFiles(dependencies, files)) };
  } catch (error) {
    // A phone reads the response only after it has sent the whole body, so discard the remainder.
    request.raw.unpipe().resume();
    await deleteFiles(dependencies, files);
    throw error;
  }
}
