import { rm } from 'node:fs/promises';
import path from 'node:path';
import { routes } from '@portal/contract/route-table';
import {
  listDocuments,
  publishFacilityDocument,
  uploadDocument,
} from '@portal/test-support/documents';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { callDocumentRoute } from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function createFilledPng(background, sidePx = 400) {
  return sharp({ create: { width: sidePx, height: sidePx, channels: 4, background } })
    .png()
    .toBuffer();
}

async function getThumbnail(profile, document) {
  const { contentBase64 } = await callDocumentRoute(routes.getDocumentThumbnail, profile, document);
  return contentBase64 && Buffer.from(contentBase64, 'base64');
}

async function readFirstPixel(image) {
  return [...(await sharp(image).raw().toBuffer()).subarray(0, 3)];
}

test('the thumbnail of an image is a small JPEG', async () => {
  const document = await uploadDocument(server, user, { content: await createFilledPng('black') });

  const metadata = await sharp(await getThumbnail(user, document)).metadata();

  expect(metadata).toMatchObject({ format: 'jpeg', width: 156, height: 192 });
});

test('a transparent background becomes white', async () => {
  const document = await uploadDocument(server, user, { content: await createFilledPng('#0000') });

  expect(await readFirstPixel(await getThumbnail(user, document))).toEqual([255, 255, 255]);
});

test('joined images have the thumbnail of their first page', async () => {
  const content = [await createFilledPng('black'), await createFilledPng('white')];
  const document = await uploadDocument(server, user, { content });

  expect(await readFirstPixel(await getThumbnail(user, document))).toEqual([0, 0, 0]);
});

test.each([
  ['a PDF', createPdf()],
  ['a damaged PNG', createPng().subarray(0, 45)],
  ['an image of over 25 megapixels', await createFilledPng('white', 5001)],
])('%s has no thumbnail', async (_description, content) => {
  const document = await uploadDocument(server, user, { content });

  expect(await getThumbnail(user, document)).toBeNull();
});

test('a second request does not read the file', async () => {
  const document = await uploadDocument(server, user, { content: createPng() });
  const thumbnail = await getThumbnail(user, document);

  await rm(path.join(server.configuration.STORAGE_DIRECTORY, document.fileKey));

  expect(await getThumbnail(user, document)).toEqual(thumbnail);
});

test('a file that the hospital has replaced is not shown', async () => {
  const patient = await createLinkedPatient(server, user);
  const { code } = await publishFacilityDocument(server, patient, {
    contentBase64: createPng().toString('base64'),
  });
  const [document] = await listDocuments(user);
  await getThumbnail(user, document);

  const contentBase64 = (await createFilledPng('black')).toString('base64');
  await publishFacilityDocument(server, patient, { code, contentBase64 });

  expect(await readFirstPixel(await getThumbnail(user, document))).toEqual([0, 0, 0]);
});

test("revocation ends access to a relative's thumbnail", async () => {
  const relative = await createRelative(server, user);
  const document = await uploadDocument(server, relative, { content: createPng() });
  await getThumbnail(relative, document);

  await revokeRelative(relative);

  await expect(getThumbnail(relative, document)).rejects.toMatchObject({ code: 'not_found' });
});

test('sign-out ends access to a thumbnail', async () => {
  const document = await uploadDocument(server, user, { content: createPng() });

  await user.api.callRoute(routes.deleteSession, {});

  await expect(getThumbnail(user, document)).rejects.toMatchObject({ code: 'unauthenticated' });
});
