import { randomUUID } from 'node:crypto';
import { buildRoutePath, parseErrorResponse } from '@portal/contract/api-client';
import {
  buildUploadFields,
  type DocumentDetails,
  type DocumentQuery,
  type FacilityDocumentImport,
  type PatientDocument,
} from '@portal/contract/documents';
import { routes } from '@portal/contract/route-table';
import { createPdf } from './pdf.ts';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

const DEFAULT_DETAILS: DocumentDetails = {
  title: '',
  category: 'lab',
  date: '2026-12-01',
  facility: 'Test Laboratory',
  note: '',
  rxNames: [],
};

interface FilePart {
  /** Each item of an array is sent as its own part. */
  content: Uint8Array | Uint8Array[];
  fileName?: string;
  declaredType?: string;
}

/** Encodes the body by hand, because React Native's `FormData` replaces Node's in the phone tests. */
export function buildUploadRequest(token: string, fields: Record<string, string>, file: FilePart) {
  const { content, fileName = 'document', declaredType = 'application/octet-stream' } = file;
  const boundary = randomUUID();
  const partStart = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${partStart}"${name}"\r\n\r\n${value}\r\n`,
  );
  const fileHeader = `${partStart}"file"; filename="${fileName}"\r\nContent-Type: ${declaredType}`;
  const fileParts = [content]
    .flat()
    .flatMap((bytes) => [Buffer.from(`${fileHeader}\r\n\r\n`), bytes, Buffer.from('\r\n')]);

  return {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': `multipart/form-data; boundary=${boundary}`,
    },
    body: Buffer.concat([
      Buffer.from(fieldParts.join('')),
      ...fileParts,
      Buffer.from(`--${boundary}--\r\n`),
    ]),
  };
}

export function getUploadUrl(server: { url: string }, { profileId }: TestProfile): string {
  return server.url + buildRoutePath(routes.uploadDocument, { params: { profileId } });
}

/** Uploads a small lab PDF by default. Rejects with the server's `ApiError`. */
export async function uploadDocument(
  server: { url: string },
  user: TestProfile,
  overrides: Partial<DocumentDetails & FilePart & { id: string }> = {},
): Promise<PatientDocument> {
  const {
    id = randomUUID(),
    content = createPdf(),
    fileName,
    declaredType,
    ...details
  } = overrides;
  const fields = buildUploadFields(id, { ...DEFAULT_DETAILS, ...details });

  const response = await fetch(
    getUploadUrl(server, user),
    buildUploadRequest(user.token, fields, { content, fileName, declaredType }),
  );
  const bodyText = await response.text();
  if (!response.ok) throw parseErrorResponse(response.status, bodyText);

  return JSON.parse(bodyText);
}

/** Publishes a small lab PDF by default, and returns the import item. */
export async function publishFacilityDocument(
  server: Pick<TestBackend, 'backOffice'>,
  { patientNumber }: { patientNumber: string },
  overrides: Partial<FacilityDocumentImport> = {},
): Promise<FacilityDocumentImport> {
  const item = {
    ...DEFAULT_DETAILS,
    code: randomUUID(),
    patientNumber,
    facility: 'Test Hospital',
    contentBase64: createPdf().toString('base64'),
    ...overrides,
  };
  await server.backOffice.callRoute(routes.importDocuments, { body: { items: [item] } });

  return item;
}

export async function listDocuments(
  { api, profileId }: TestProfile,
  query: Partial<DocumentQuery> = {},
): Promise<PatientDocument[]> {
  const page = await api.callRoute(routes.listDocuments, { params: { profileId }, query });
  return page.items;
}
