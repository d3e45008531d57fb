import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import {
  listDocuments,
  publishFacilityDocument,
  uploadDocument,
} from '@portal/test-support/documents';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { createLinkedPatient, unlinkPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { saveSharingSelection } from '@portal/test-support/sharing';
import { createSignedInUser } from '@portal/test-support/users';
import { createClinician } from '@portal/test-support/video-calls';
import { describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createOpenCall, setClockTime } from '../video-calls/call-fixtures.ts';

const server = await getTestServer();

const NO_ITEMS = { summaries: [], indicators: [], documents: [], labReports: [] };
const PRIVATE_NOTE = 'For my eyes only';

/** A call for a relative who has a pulse, a weight and two documents. */
async function createCallWithRecords() {
  const relative = await createRelative(server, await createSignedInUser(server));
  await createIndicatorEntry(server, relative, { type: 'pulse', value: 72, note: PRIVATE_NOTE });
  await createIndicatorEntry(server, relative, { type: 'weight', value: 81 });
  const document = await uploadDocument(server, relative, { note: PRIVATE_NOTE });
  const otherDocument = await uploadDocument(server, relative);

  return { ...(await createOpenCall(server, relative)), document, otherDocument };
}

/** Shares the pulse and the first document, 10 seconds before the call window closes. */
async function createSharingCall() {
  const call = await createCallWithRecords();
  await setClockTime(server, '10:49:50');
  await saveSharingSelection(call, { indicatorTypes: ['pulse'], documentIds: [call.document.id] });

  const sharedItems = await call.clinician.listSharedItems();
  return { ...call, sharedItems, documentUrl: sharedItems.documents[0].url };
}

test('shares nothing by default', async () => {
  const { clinician } = await createCallWithRecords();

  expect(await clinician.listSharedItems()).toEqual(NO_ITEMS);
});

test('lists only the selected items', async () => {
  const { sharedItems, document } = await createSharingCall();

  expect(sharedItems).toMatchObject({
    indicators: [{ type: 'pulse' }],
    documents: [{ id: document.id }],
  });
});

test("does not reveal the patient's notes", async () => {
  const { sharedItems } = await createSharingCall();

  expect(JSON.stringify(sharedItems)).not.toContain(PRIVATE_NOTE);
});

test('shares nothing with the doctor of another appointment', async () => {
  const { user } = await createSharingCall();
  const otherAppointment = await createAppointment(server, user, { kind: 'video' });

  const otherClinician = await createClinician(server, otherAppointment);

  expect(await otherClinician.listSharedItems()).toEqual(NO_ITEMS);
});

test('refuses the list without the token of the call link', async () => {
  const { clinician } = await createSharingCall();

  await expect(
    server.publicApi.callRoute(routes.listSharedItems, { params: clinician.params }),
  ).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('serves the file of a shared document', async () => {
  const { documentUrl } = await createSharingCall();

  const response = await fetch(documentUrl);

  expect(await response.bytes()).toEqual(new Uint8Array(createPdf()));
});

test('refuses the file of a document that is not shared', async () => {
  const { documentUrl, document, otherDocument } = await createSharingCall();

  const response = await fetch(documentUrl.replace(document.id, otherDocument.id));

  expect(response.status).toBe(404);
});

test('refuses a document URL that is a minute old', async () => {
  const { clinician } = await createSharingCall();
  await setClockTime(server, '10:00:00');
  const { documents } = await clinician.listSharedItems();

  await setClockTime(server, '10:01:00');

  expect((await fetch(documents[0].url)).status).toBe(401);
});

describe('after withdrawal', () => {
  test('lists nothing', async () => {
    const call = await createSharingCall();

    await saveSharingSelection(call, {});

    expect(await call.clinician.listSharedItems()).toEqual(NO_ITEMS);
  });

  test('refuses an earlier document URL', async () => {
    const call = await createSharingCall();

    await saveSharingSelection(call, {});

    expect((await fetch(call.documentUrl)).status).toBe(404);
  });
});

describe.each([
  {
    event: 'revocation',
    endAccess: (call) => revokeRelative(call.user),
    code: 'not_found',
    status: 404,
  },
  {
    event: 'cancellation',
    endAccess: (call) => call.cancelAppointment(),
    code: 'call_not_open',
    status: 409,
  },
  {
    event: 'the call window',
    endAccess: () => setClockTime(server, '10:50:00'),
    code: 'unauthenticated',
    status: 409,
  },
])('after $event', ({ endAccess, code, status }) => {
  test('refuses the list', async () => {
    const call = await createSharingCall();

    await endAccess(call);

    await expect(call.clinician.listSharedItems()).rejects.toMatchObject({ code });
  });

  test('refuses an earlier document URL', async () => {
    const call = await createSharingCall();

    await endAccess(call);

    expect((await fetch(call.documentUrl)).status).toBe(status);
  });

  test('a browser gets a page for an earlier document URL', async () => {
    const call = await createSharingCall();
    await endAccess(call);

    const response = await fetch(call.documentUrl, { headers: { accept: 'text/html' } });

    expect(await response.text()).toContain('<h1>This file is no longer available</h1>');
  });
});

describe('a shared facility document', () => {
  async function shareFacilityDocument() {
    const call = await createOpenCall(server);
    await publishFacilityDocument(server, await createLinkedPatient(server, call.user));
    const [document] = await listDocuments(call.user);
    await saveSharingSelection(call, { documentIds: [document.id] });
    return call;
  }

  test('is listed', async () => {
    const { clinician } = await shareFacilityDocument();

    expect(await clinician.listSharedItems()).toMatchObject({
      documents: [{ source: 'facility' }],
    });
  });

  test('is not listed after the profile is unlinked', async () => {
    const { user, clinician } = await shareFacilityDocument();

    await unlinkPatient(server, user);

    expect(await clinician.listSharedItems()).toEqual(NO_ITEMS);
  });
});

test('lets the patient delete a shared document', async () => {
  const { user, clinician, document } = await createSharingCall();

  await user.api.callRoute(routes.deleteDocument, {
    params: { profileId: user.profileId, documentId: document.id },
  });

  expect(await clinician.listSharedItems()).toMatchObject({ documents: [] });
});

test('saves the rest of a selection that names a deleted document', async () => {
  const call = await createSharingCall();
  const { user, document, otherDocument } = call;
  await user.api.callRoute(routes.deleteDocument, {
    params: { profileId: user.profileId, documentId: document.id },
  });

  const selection = await saveSharingSelection(call, {
    documentIds: [document.id, otherDocument.id],
  });

  expect(selection.documentIds).toEqual([otherDocument.id]);
});

test("does not share another profile's document", async () => {
  const document = await uploadDocument(server, await createSignedInUser(server));
  const call = await createOpenCall(server);

  await saveSharingSelection(call, { documentIds: [document.id] });

  expect(await call.clinician.listSharedItems()).toEqual(NO_ITEMS);
});

test("refuses to share for another profile's appointment", async () => {
  const { appointment } = await createOpenCall(server);
  const user = await createSignedInUser(server);

  await expect(
    saveSharingSelection({ user, appointment }, { indicatorTypes: ['pulse'] }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('refuses to share for an in-person appointment', async () => {
  const user = await createSignedInUser(server);
  const appointment = await createAppointment(server, user);

  await expect(
    saveSharingSelection({ user, appointment }, { indicatorTypes: ['pulse'] }),
  ).rejects.toMatchObject({ code: 'call_not_open' });
});

test('stores a repeated item once', async () => {
  const call = await createCallWithRecords();
  const { id } = call.document;

  const selection = await saveSharingSelection(call, {
    indicatorTypes: ['pulse', 'pulse'],
    documentIds: [id, id],
  });

  expect(selection).toEqual({
    indicatorTypes: ['pulse'],
    documentIds: [id],
    labReportIds: [],
    summaryPeriod: null,
  });
});
