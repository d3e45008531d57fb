import { MAX_FILE_BYTES } from '@portal/contract/documents';
import { uploadDocument } from '@portal/test-support/documents';
import { createPdf } from '@portal/test-support/pdf';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { downloadDocument, listStoredFiles } from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const user = await createSignedInUser(server);
const jpeg = await sharp(createPng({ width: 2 }))
  .jpeg()
  .toBuffer();

async function joinPages(content) {
  const document = await uploadDocument(server, user, { content });
  return (await downloadDocument(user, document)).content;
}

function listAspectRatios(pdf) {
  const pageSizes = pdf.toString('latin1').matchAll(/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g);
  return [...pageSizes].map(([, width, height]) => width / height);
}

test('several images become one PDF with their page count', async () => {
  const document = await uploadDocument(server, user, { content: [jpeg, createPng(), jpeg] });

  expect(document).toMatchObject({ mimeType: 'application/pdf', pageCount: 3 });
});

test('the pages have the order and the proportions of the images', async () => {
  const pdf = await joinPages([createPng({ width: 4 }), createPng({ width: 1 }), jpeg]);

  expect(listAspectRatios(pdf)).toEqual([4, 1, 2]);
});

test('an upright JPEG is embedded byte for byte', async () => {
  const pdf = await joinPages([jpeg, createPng()]);

  expect(pdf.includes(jpeg)).toBe(true);
});

test('a JPEG with an EXIF rotation is turned upright', async () => {
  const rotatedJpeg = await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer();

  expect(listAspectRatios(await joinPages([jpeg, rotatedJpeg]))).toEqual([2, 0.5]);
});

test('a repeated upload of the pages leaves one stored file', async () => {
  const initialFiles = await listStoredFiles(server);
  const { id } = await uploadDocument(server, user, { content: [jpeg, jpeg] });

  await uploadDocument(server, user, { id, content: [jpeg, jpeg] });

  expect(await listStoredFiles(server)).toHaveLength(initialFiles.length + 1);
});

test.each([
  ['a PDF', createPdf(), 'unsupported_file_type'],
  ['a damaged PNG', createPng().subarray(0, 45), 'unsupported_file_type'],
  [
    'an image that takes the total over 20 MB',
    Buffer.concat([jpeg], MAX_FILE_BYTES),
    'file_too_large',
  ],
])('refuses %s as the second page and leaves no file', async (_description, page, code) => {
  const initialFiles = await listStoredFiles(server);

  await expect(joinPages([jpeg, page])).rejects.toMatchObject({ code });

  expect(await listStoredFiles(server)).toEqual(initialFiles);
});
