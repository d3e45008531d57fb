import { buildRoutePath } from '@portal/contract/api-client';
import { routes } from '@portal/contract/route-table';
import { uploadDocument } from '@portal/test-support/documents';
import {
  cancelHomeCareRequest,
  createHomeCareRequest,
  getHomeCareRequest,
  quoteHomeCareRequest,
} from '@portal/test-support/home-care';
import { createPdf } from '@portal/test-support/pdf';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const image = createPng();

let user;
let request;
beforeEach(async () => {
  user = await createSignedInUser(server);
  request = await createFormRequest(await uploadDocument(server, user, { content: image }));
});

function createFormRequest(document) {
  return createHomeCareRequest(server, user, { type: 'formUpload', formDocumentId: document?.id });
}

function deleteForm() {
  return user.api.callRoute(routes.deleteDocument, {
    params: { profileId: user.profileId, documentId: request.formDocumentId },
  });
}

function downloadForm({ id: requestId }) {
  return fetch(
    server.url + buildRoutePath(routes.downloadHomeCareForm, { params: { requestId } }),
    {
      headers: { authorization: `Bearer ${server.configuration.BACK_OFFICE_API_KEY}` },
    },
  );
}

test('a form waits for a quote without a price', () => {
  expect(request).toMatchObject({ status: 'awaitingQuote', price: null, items: [] });
});

test('refuses a request without a form', async () => {
  await expect(createFormRequest(undefined)).rejects.toMatchObject({
    errors: [{ field: 'formDocumentId' }],
  });
});

test('refuses a form that is not an image', async () => {
  const document = await uploadDocument(server, user, { content: createPdf() });

  await expect(createFormRequest(document)).rejects.toMatchObject({ code: 'invalid_request' });
});

test("does not find another user's image", async () => {
  const document = await uploadDocument(server, await createSignedInUser(server), {
    content: image,
  });

  await expect(createFormRequest(document)).rejects.toMatchObject({ code: 'not_found' });
});

test('the back office downloads the form unchanged', async () => {
  const response = await downloadForm(request);

  expect(response.headers.get('content-type')).toBe('image/png');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(image);
});

test('a request of another type has no form to download', async () => {
  expect(await downloadForm(await createHomeCareRequest(server, user))).toMatchObject({
    status: 404,
  });
});

test('a quote stores its items and moves the request to awaitingPayment', async () => {
  await quoteHomeCareRequest(server, request, [
    { name: 'Ferritin', price: '480.00' },
    { name: 'TSH', price: '310.50' },
  ]);

  expect(await getHomeCareRequest(user, request)).toMatchObject({
    status: 'awaitingPayment',
    price: 79050,
    items: [{ name: 'Ferritin' }, { name: 'TSH' }],
  });
});

test('a repeated quote changes nothing', async () => {
  const expectedRequest = await quoteHomeCareRequest(server, request);

  expect(await quoteHomeCareRequest(server, request)).toEqual(expectedRequest);
});

test('a quote of 0 submits the request', async () => {
  const quotedRequest = await quoteHomeCareRequest(server, request, [{ name: 'TSH', price: '0' }]);

  expect(quotedRequest.status).toBe('submitted');
});

test('the form of an active request cannot be deleted', async () => {
  await expect(deleteForm()).rejects.toMatchObject({ code: 'document_in_use' });
});

test('the form of a cancelled request can be deleted', async () => {
  await cancelHomeCareRequest(user, request);

  await deleteForm();

  expect(await getHomeCareRequest(user, request)).toMatchObject({ formDocumentId: null });
});
