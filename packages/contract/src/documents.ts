import { z } from 'zod';
import { MAX_DRUG_NAME_LENGTH } from './drug-names.ts';
import { ApiError } from './errors.ts';
import {
  calendarDateSchema,
  codeSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  profileParamsSchema,
} from './fields.ts';
import { defineImportRoute } from './import-route.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { restrictionFields } from './record-restrictions.ts';
import { defineRoute } from './route.ts';
import { MAX_SEARCH_LENGTH, normalizeSearchText } from './search-text.ts';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_DOCUMENT_TITLE_LENGTH = 200;
export const MAX_DOCUMENT_NOTE_LENGTH = 2000;
export const MAX_RX_NAME_COUNT = 30;
export const MAX_PAGE_COUNT = 20;

const MAX_NOTE_SUMMARY_LENGTH = 80;

// Fits one file of MAX_FILE_BYTES in Base64.
export const MAX_DOCUMENT_IMPORT_BYTES = 30 * 1024 * 1024;

export function assertAcceptedFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new ApiError('empty_file', 'The file has 0 bytes');
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError('file_too_large', `The file exceeds 20 MB (${MAX_FILE_BYTES} bytes)`);
  }
}

export function sumFileSizes(files: { sizeBytes: number }[]): number {
  return files.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}

export const documentCategorySchema = z.enum(['lab', 'radiology', 'prescription', 'exam', 'other']);
export type DocumentCategory = z.infer<typeof documentCategorySchema>;

export const documentMimeTypeSchema = z.enum([
  'application/pdf',
  'application/rtf',
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
]);
export type DocumentMimeType = z.infer<typeof documentMimeTypeSchema>;

/** Only a hospital can publish RTF. */
export const UPLOAD_MIME_TYPES = documentMimeTypeSchema.exclude(['application/rtf']).options;

export const FILE_EXTENSION_BY_MIME_TYPE: Record<DocumentMimeType, string> = {
  'application/pdf': 'pdf',
  'application/rtf': 'rtf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'image/heif': 'heic',
};

export const documentSchema = z.object({
  id: idSchema,
  title: z.string().describe('Empty when the document has none.'),
  category: documentCategorySchema,
  source: z.enum(['user', 'facility']),
  date: calendarDateSchema,
  facility: z.string(),
  note: z.string(),
  rxNames: z.array(z.string()),
  fileKey: z.string().describe('Changes when the hospital replaces the file. It grants no access.'),
  mimeType: documentMimeTypeSchema,
  sizeBytes: z.int(),
  pageCount: z.int().nullable().describe('Set for a PDF that was joined from several images.'),
  visitId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type PatientDocument = z.infer<typeof documentSchema>;

function summarizeNote(note: string): string {
  const characters = [...note.replace(/[\r\n][^]*/, '')];
  const summary = characters.slice(0, MAX_NOTE_SUMMARY_LENGTH).join('');

  return characters.length > MAX_NOTE_SUMMARY_LENGTH ? `${summary}…` : summary;
}

/** Without a `title`: the start of `note`, then `rxNames`, then the translated `categoryName`. */
export function getDocumentTitle(
  { title, note, rxNames }: Pick<PatientDocument, 'title' | 'note' | 'rxNames'>,
  categoryName: string,
): string {
  return title || summarizeNote(note) || rxNames.join(', ') || categoryName;
}

/** True for the image types that the server decodes. HEIC would need a patented codec. */
export function isDecodableImage({ mimeType }: Pick<PatientDocument, 'mimeType'>): boolean {
  return mimeType === 'image/jpeg' || mimeType === 'image/png';
}

/** Contains no text that a user typed, so it is safe in a header and as a path segment. */
export function buildDocumentFileName({
  category,
  date,
  mimeType,
}: Pick<PatientDocument, 'category' | 'date' | 'mimeType'>): string {
  return `${category}-${date}.${FILE_EXTENSION_BY_MIME_TYPE[mimeType]}`;
}

const titleSchema = createTextSchema(MAX_DOCUMENT_TITLE_LENGTH);
const noteSchema = createTextSchema(MAX_DOCUMENT_NOTE_LENGTH);
const rxNamesSchema = z
  .array(createRequiredTextSchema(MAX_DRUG_NAME_LENGTH))
  .max(MAX_RX_NAME_COUNT);

export const documentDetailsSchema = z.object({
  title: titleSchema,
  category: documentCategorySchema,
  date: calendarDateSchema,
  facility: nameSchema,
  note: noteSchema,
  rxNames: rxNamesSchema,
});
export type DocumentDetails = z.infer<typeof documentDetailsSchema>;

export function buildDocumentSearchText({
  title,
  facility,
  note,
  rxNames,
}: DocumentDetails): string {
  return normalizeSearchText([title, facility, note, ...rxNames].join(' '));
}

/** The text fields of the multipart body of `uploadDocument`. `rxNames` has one name per line. */
export const uploadFieldsSchema = documentDetailsSchema.extend({
  id: idSchema,
  title: titleSchema.default(''),
  note: noteSchema.default(''),
  rxNames: z
    .string()
    .default('')
    .transform((text) => text.split('\n').filter((line) => line.trim() !== ''))
    .pipe(rxNamesSchema),
});

export function buildUploadFields(id: string, details: DocumentDetails): Record<string, string> {
  return { ...details, id, rxNames: details.rxNames.join('\n') };
}

const documentQuerySchema = pageQuerySchema.extend({
  category: documentCategorySchema.optional(),
  visitId: idSchema.optional(),
  search: createTextSchema(MAX_SEARCH_LENGTH)
    .optional()
    .describe('Words of the title, facility, note or drug names.'),
});
export type DocumentQuery = z.output<typeof documentQuerySchema>;

const downloadGrantSchema = z.object({
  documentId: idSchema,
  profileId: idSchema,
  sessionId: idSchema,
  expiresAt: instantSchema,
});
export type DownloadGrant = z.output<typeof downloadGrantSchema>;

const base64Schema = z
  .string()
  .overwrite((value) => value.replace(/\s+/g, ''))
  .regex(/^[A-Za-z0-9+/]*={0,2}$/, 'Expected Base64 text')
  .meta({ contentEncoding: 'base64' });

const facilityDocumentImportSchema = documentDetailsSchema.extend({
  code: codeSchema,
  patientNumber: codeSchema,
  visitCode: codeSchema.optional(),
  title: titleSchema.default(''),
  note: noteSchema.default(''),
  rxNames: rxNamesSchema.default([]),
  contentBase64: base64Schema.optional().describe('The file. Omit it to keep the published file.'),
  ...restrictionFields,
});
export type FacilityDocumentImport = z.output<typeof facilityDocumentImportSchema>;

const documentParamsSchema = profileParamsSchema.extend({ documentId: idSchema });

export const documentRoutes = {
  uploadDocument: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/documents',
    summary:
      'Upload a document as multipart/form-data: id, category, date, facility, file, and optionally title, note and rxNames. Several JPEG or PNG files become the pages of one PDF',
    access: 'profile',
    recordKind: 'documents',
    params: profileParamsSchema,
    response: documentSchema,
  }),
  listDocuments: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/documents',
    summary: 'List uploaded and facility documents, latest date first',
    access: 'profile',
    recordKind: 'documents',
    params: profileParamsSchema,
    query: documentQuerySchema,
    response: createPageSchema(documentSchema),
  }),
  getDocument: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/documents/:documentId',
    summary: "Read a document's metadata",
    access: 'profile',
    recordKind: 'documents',
    params: documentParamsSchema,
    response: documentSchema,
  }),
  updateDocument: defineRoute({
    method: 'PATCH',
    path: '/v1/profiles/:profileId/documents/:documentId',
    summary: 'Change the metadata of an uploaded document',
    access: 'profile',
    recordKind: 'documents',
    params: documentParamsSchema,
    body: documentDetailsSchema.partial(),
    response: documentSchema,
  }),
  deleteDocument: defineRoute({
    method: 'DELETE',
    path: '/v1/profiles/:profileId/documents/:documentId',
    summary: 'Delete an uploaded document and its file',
    access: 'profile',
    recordKind: 'documents',
    params: documentParamsSchema,
  }),
  getDocumentDownloadUrl: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/documents/:documentId/download-url',
    summary: "Issue a short-lived signed URL for a document's file",
    access: 'profile',
    recordKind: 'documents',
    params: documentParamsSchema,
    response: z.object({ url: z.string(), expiresAt: instantSchema }),
  }),
  getDocumentThumbnail: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/documents/:documentId/thumbnail',
    summary: 'Read a small JPEG of an image, or of the first page of joined images',
    access: 'profile',
    recordKind: 'documents',
    params: documentParamsSchema,
    response: z.object({
      contentBase64: z.string().nullable().describe('Null when the file has no thumbnail.'),
    }),
  }),
  downloadDocumentFile: defineRoute({
    method: 'GET',
    path: '/v1/document-files',
    summary: 'Download the file of a signed URL, while its session and consent are still valid',
    access: 'downloadUrl',
    recordKind: 'documents',
    query: downloadGrantSchema.extend({ signature: z.string().max(100) }),
  }),
  importDocuments: {
    ...defineImportRoute({
      collection: 'documents',
      recordKind: 'hospitalRecords',
      summary: 'Publish or correct facility documents by code',
      itemSchema: facilityDocumentImportSchema,
      keyFields: ['code'],
    }),
    maxBodyBytes: MAX_DOCUMENT_IMPORT_BYTES,
  },
  retractDocuments: defineImportRoute({
    collection: 'document-retractions',
    recordKind: 'hospitalRecords',
    summary: 'Remove facility documents with their files and notifications',
    itemSchema: z.object({ code: codeSchema }),
    keyFields: ['code'],
  }),
};
