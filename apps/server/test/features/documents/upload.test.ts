import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import http from 'node:http';
import { MAX_FILE_BYTES } from '@portal/contract/documents';
import { routes } from '@portal/contract/route-table';
import {
  buildUploadRequest,
  getUploadUrl,
  listDocuments,
  uploadDocument,
} from '@portal/test-support/documents';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createPdf } from '@portal/test-support/pdf';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  callDocumentRoute,
  downloadDocument,
  listStoredFiles,
} from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
let initialFileCount;
beforeEach(async () => {
  user = await createSignedInUser(server);
  initialFileCount = (await listStoredFiles(server)).length;
});

async function countStoredData() {
  return {
    rowCount: (await listDocuments(user)).length,
    fileCount: (await listStoredFiles(server)).length - initialFileCount,
  };
}

function createFields() {
  return { id: randomUUID(), category: 'lab', date: '2027-01-10', facility: 'City Lab' };
}

function createFileTypeBox(majorBrand, compatibleBrands) {
  const box = Buffer.from(`....ftyp${majorBrand}\0\0\0\0${compatibleBrands.join('')}`);
  box.writeUInt32BE(box.length);
  return box;
}

async function postBody(body, headers = {}) {
  const response = await fetch(getUploadUrl(server, user), {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, ...headers },
    body,
  });
  return response.json();
}

function postParts(parts) {
  const formData = new FormData();
  for (const [name, value] of parts) formData.append(name, value);
  return postBody(formData);
}

/** Sends half of an upload, and resolves when the server has started to write its file. */
async function startUpload(profile) {
  const content = createPdf({ sizeBytes: 200_000 });
  const { body, ...options } = buildUploadRequest(profile.token, createFields(), { content });
  const request = http.request(getUploadUrl(server, profile), options);

  request.write(body.subarray(0, 100_000));
  await expect.poll(countStoredData).toEqual({ rowCount: 0, fileCount: 1 });

  return { request, remainingBody: body.subarray(100_000) };
}

test('returns the details of an uploaded document', async () => {
  const details = {
    title: 'Taburcu reçetesi',
    category: 'prescription',
    date: '2027-01-10',
    facility: 'Şişli "Özel" Kliniği',
    note: 'Line 1\nLine 2',
    rxNames: ['ibuprofen 400 MG Oral Tablet', 'Parol, 500 mg'],
  };

  const document = await uploadDocument(server, user, details);

  expect(document).toMatchObject({ ...details, source: 'user', mimeType: 'application/pdf' });
});

test('serves a file of exactly 20 MB byte for byte', async () => {
  const content = createPdf({ sizeBytes: MAX_FILE_BYTES });
  const document = await uploadDocument(server, user, { content });

  const download = await downloadDocument(user, document);

  expect(download.content.equals(content)).toBe(true);
});

test('stores and serves HEIC bytes named scan.jpg and declared image/jpeg as HEIC', async () => {
  const content = createFileTypeBox('heic', ['mif1', 'heic']);

  const document = await uploadDocument(server, user, {
    content,
    fileName: 'scan.jpg',
    declaredType: 'image/jpeg',
  });

  expect(document.mimeType).toBe('image/heic');
  expect(await downloadDocument(user, document)).toEqual({ mimeType: 'image/heic', content });
});

test('accepts a PDF whose signature is not at the start', async () => {
  const content = Buffer.concat([Buffer.alloc(600, 'x'), createPdf()]);

  expect(await uploadDocument(server, user, { content })).toMatchObject({
    mimeType: 'application/pdf',
  });
});

test('accepts the file part before the fields', async () => {
  const document = await postParts([
    ['file', new Blob([createPdf()])],
    ...Object.entries(createFields()),
  ]);

  expect(document).toMatchObject({ facility: 'City Lab' });
});

test.each([
  [
    'a file 1 byte over the limit',
    { content: createPdf({ sizeBytes: MAX_FILE_BYTES + 1 }) },
    'file_too_large',
  ],
  ['a 25 MB file', { content: createPdf({ sizeBytes: 25 * 1024 * 1024 }) }, 'file_too_large'],
  ['an empty file', { content: Buffer.alloc(0) }, 'empty_file'],
  [
    'HTML declared as PDF',
    { content: Buffer.from('<html></html>'), declaredType: 'application/pdf' },
    'unsupported_file_type',
  ],
  [
    'AVIF with the major brand of HEIF',
    { content: createFileTypeBox('mif1', ['mif1', 'avif']) },
    'unsupported_file_type',
  ],
  ['an impossible date', { date: '2027-02-30' }, 'invalid_request'],
  ['a blank facility', { facility: ' ' }, 'invalid_request'],
  ['a note with U+0000', { note: 'a\0b' }, 'invalid_request'],
  ['a note of 100,000 characters', { note: 'a'.repeat(100_000) }, 'invalid_request'],
])('refuses %s and leaves no row and no file', async (_description, overrides, code) => {
  await expect(uploadDocument(server, user, overrides)).rejects.toMatchObject({ code });

  expect(await countStoredData()).toEqual({ rowCount: 0, fileCount: 0 });
});

test.each([0, 21])(
  'refuses a body with %i files and leaves no row and no file',
  async (fileCount) => {
    const fileParts = Array(fileCount).fill(['file', new Blob([createPdf()])]);

    const response = await postParts([...Object.entries(createFields()), ...fileParts]);

    expect(response.code).toBe('invalid_request');
    expect(await countStoredData()).toEqual({ rowCount: 0, fileCount: 0 });
  },
);

test.each([
  ['application/json', 'unsupported_media_type'],
  ['multipart/form-data', 'invalid_request'],
  ['multipart/form-data; boundary=absent', 'invalid_request'],
])('refuses a JSON body sent as %s', async (contentType, code) => {
  expect(await postBody('{}', { 'content-type': contentType })).toMatchObject({ code });
});

test('refuses a body that ends inside the file and leaves no row and no file', async () => {
  const { body, headers } = buildUploadRequest(user.token, createFields(), {
    content: createPdf(),
  });

  const response = await postBody(body.subarray(0, -200), headers);

  expect(response.code).toBe('invalid_request');
  expect(await countStoredData()).toEqual({ rowCount: 0, fileCount: 0 });
});

test('an interrupted upload leaves no row and no file', async () => {
  const { request } = await startUpload(user);

  request.destroy();
  await once(request, 'error');

  await expect.poll(countStoredData).toEqual({ rowCount: 0, fileCount: 0 });
});

test('refuses an upload whose consent ends during the transfer', async () => {
  const relative = await createRelative(server, user);
  const { request, remainingBody } = await startUpload(relative);

  await revokeRelative(relative);
  const [response] = await once(request.end(remainingBody), 'response');

  expect(response.resume().statusCode).toBe(404);
  expect(await countStoredData()).toMatchObject({ fileCount: 0 });
});

test('reports a failed disk write and commits no row', async () => {
  const { STORAGE_DIRECTORY } = server.configuration;
  await rename(STORAGE_DIRECTORY, `${STORAGE_DIRECTORY}-unmounted`);
  onTestFinished(() => rename(`${STORAGE_DIRECTORY}-unmounted`, STORAGE_DIRECTORY));

  const upload = uploadDocument(server, user, { content: createPdf({ sizeBytes: 3_000_000 }) });

  await expect(upload).rejects.toMatchObject({ code: 'storage_unavailable' });
  expect(await listDocuments(user)).toEqual([]);
});

test('concurrent uploads of one id store one row and one file', async () => {
  const id = randomUUID();

  await Promise.all(Array.from({ length: 5 }, () => uploadDocument(server, user, { id })));

  expect(await countStoredData()).toEqual({ rowCount: 1, fileCount: 1 });
});

test('a repeated upload does not undo an edit', async () => {
  const document = await uploadDocument(server, user, { note: 'Original' });
  await callDocumentRoute(routes.updateDocument, user, document, { note: 'Edited' });

  const repeated = await uploadDocument(server, user, { id: document.id, note: 'Original' });

  expect(repeated.note).toBe('Edited');
});

test('a repeated upload does not undo a deletion', async () => {
  const { id } = await uploadDocument(server, user);
  await callDocumentRoute(routes.deleteDocument, user, { id });

  await expect(uploadDocument(server, user, { id })).rejects.toMatchObject({ code: 'not_found' });

  expect(await countStoredData()).toEqual({ rowCount: 0, fileCount: 0 });
});

test("refuses the id of another account's document", async () => {
  const { id } = await uploadDocument(server, await createSignedInUser(server));

  await expect(uploadDocument(server, user, { id })).rejects.toMatchObject({ code: 'id_conflict' });
});
