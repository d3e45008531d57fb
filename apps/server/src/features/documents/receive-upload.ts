import type { Multipart } from '@fastify/multipart';
import {
  MAX_FILE_BYTES,
  uploadFieldsSchema,
  type DocumentDetails,
} from '@portal/contract/documents';
import { ApiError } from '@portal/contract/errors';
import type { FastifyRequest } from 'fastify';
import { storeFile, type FileDependencies, type StoredFile } from '../../files/stored-files.ts';

const MULTIPART_LIMITS = {
  // The parser truncates a file at this size. The extra byte makes storeFile refuse such a file.
  fileSize: MAX_FILE_BYTES + 1,
  fieldSize: 64 * 1024,
  parts: 20,
};

export type ReceivedUpload = DocumentDetails & StoredFile & { id: string };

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

/** Stores the file of a multipart request, whose parts can be in any order. An error leaves no file. */
export async function receiveUpload(
  dependencies: FileDependencies,
  request: FastifyRequest,
): Promise<ReceivedUpload> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'Expected Content-Type multipart/form-data');
  }

  const fields = new Map<string, string>();
  let file: StoredFile | undefined;

  try {
    const parts = readBodyStream<Multipart>(request.parts({ limits: MULTIPART_LIMITS }));
    for await (const part of parts) {
      if (part.type === 'file') {
        if (file) throw new ApiError('invalid_request', 'The body has more than one file part');
        file = await storeFile(dependencies, readBodyStream<Buffer>(part.file));
      } else if (part.valueTruncated || fields.has(part.fieldname)) {
        throw new ApiError('invalid_request', `Field ${part.fieldname} is too long or repeated`);
      } else if (typeof part.value !== 'string') {
        throw new ApiError('invalid_request', `Field ${part.fieldname} is not text`);
      } else {
        // Multipart encoders send each line break as CRLF.
        fields.set(part.fieldname, part.value.replaceAll('\r\n', '\n'));
      }
    }
    if (!file) throw new ApiError('invalid_request', 'The body has no file part');

    return { ...parseFields(fields), ...file };
  } catch (error) {
    // A phone reads the response only after it has sent the whole body, so discard the remainder.
    request.raw.unpipe().resume();
    if (file) await dependencies.fileStorage.deleteFile(file.fileKey);
    throw error;
  }
}
