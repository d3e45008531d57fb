import { buildRoutePath } from '@portal/contract/api-client';
import { routes } from '@portal/contract/route-table';
import { createLinkedUser } from '@portal/test-support/access-log';
import {
  createClinicalItem,
  listClinicalItems,
  publishClinicalItem,
} from '@portal/test-support/clinical-lists';
import {
  createAcceptingUnit,
  getConversation,
  getConversationOptions,
  getStaffConversation,
  listConversations,
  replyToConversation,
  startConversation,
} from '@portal/test-support/conversations';
import {
  listDocuments,
  publishFacilityDocument,
  uploadDocument,
} from '@portal/test-support/documents';
import { createCaregiver, revokeRelative } from '@portal/test-support/family';
import {
  buildAttachment,
  listLabReports,
  publishLabReport,
} from '@portal/test-support/lab-results';
import { listInboxItems } from '@portal/test-support/notifications';
import { mergePatients, publishPatient, unlinkPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { beforeEach, describe, expect, test } from 'vitest';
import { listFeedEvents } from '../../support/feed-events.ts';
import { importJson } from '../../support/import-requests.ts';
import { exportRecordArchive } from '../../support/record-export.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let patient, unit;

beforeEach(async () => {
  patient = await createLinkedUser(server);
  unit = await createAcceptingUnit(server, patient);
});

async function getDownloadStatus(conversation, document) {
  const params = { conversationId: conversation.id, documentId: document.id };
  const response = await fetch(
    server.url + buildRoutePath(routes.downloadConversationDocument, { params }),
    {
      headers: { authorization: `Bearer ${server.dependencies.configuration.BACK_OFFICE_API_KEY}` },
    },
  );
  await response.arrayBuffer();

  return response.status;
}

describe('staff', () => {
  test('download an attachment, but no other document of the visit', async () => {
    await publishFacilityDocument(server, patient, { visitCode: unit.visit.code });
    const [visitDocument] = await listDocuments(patient);
    const attachment = await uploadDocument(server, patient);

    const conversation = await startConversation(patient, {
      ...unit.subject,
      documentIds: [attachment.id],
    });

    expect(await getDownloadStatus(conversation, attachment)).toBe(200);
    expect(await getDownloadStatus(conversation, visitDocument)).toBe(404);
  });

  test("read a result's values and download its file", async () => {
    await publishLabReport(server, patient.patientNumber, [{}], {
      presentedForm: [buildAttachment(createPdf())],
    });
    const [{ id: subjectId }] = await listLabReports(patient);
    const conversation = await startConversation(patient, {
      unitId: unit.id,
      subjectKind: 'labReport',
      subjectId,
    });

    const { subject } = await getStaffConversation(server, conversation);

    expect(subject.values).toMatchObject([{ name: 'Glucose' }]);
    expect(await getDownloadStatus(conversation, subject.attachments[0])).toBe(200);
  });

  test('get no note of a medicine or an attachment', async () => {
    const note = 'A private note';
    const medication = await createClinicalItem(patient, 'medication', { note });
    const document = await uploadDocument(server, patient, { note });
    const conversation = await startConversation(patient, {
      unitId: unit.id,
      subjectKind: 'medication',
      subjectId: medication.id,
      documentIds: [document.id],
    });

    const staffConversation = await getStaffConversation(server, conversation);

    expect(staffConversation.subject).toMatchObject({ name: medication.name, source: 'user' });
    expect(JSON.stringify(staffConversation)).not.toContain(note);
  });
});

test('a retracted subject leaves both sides, and the messages stay', async () => {
  const conversation = await startConversation(patient, unit.subject);

  await importJson(server, 'visit-retractions', [{ code: unit.visit.code }]);

  const expected = { subject: null, messages: conversation.messages };
  expect(await getConversation(patient, conversation)).toMatchObject(expected);
  expect(await getStaffConversation(server, conversation)).toMatchObject(expected);
});

test('a merge keeps the conversation, under the surviving number', async () => {
  const conversation = await startConversation(patient, unit.subject);
  const survivor = await publishPatient(server, { ...patient, patientNumber: undefined });

  await mergePatients(server, survivor, patient);

  expect(await getConversation(patient, conversation)).toEqual(conversation);
  expect((await getStaffConversation(server, conversation)).patient.patientNumber).toBe(
    survivor.patientNumber,
  );
});

test('the archive has the messages of both sides', async () => {
  const conversation = await startConversation(patient, { ...unit.subject, text: 'May I fly?' });
  await replyToConversation(server, conversation, { text: 'You may.' });

  const files = await exportRecordArchive(server, patient);

  expect(JSON.parse(files['conversations.json'])).toMatchObject([
    { messages: [{ text: 'May I fly?' }, { text: 'You may.' }] },
  ]);
});

test('account deletion closes an open conversation in the event feed', async () => {
  const conversation = await startConversation(patient, unit.subject);

  await patient.api.callRoute(routes.deleteAccount, {});

  const events = await listFeedEvents(server, 'conversationId', conversation.id);
  expect(events.at(-1).type).toBe('conversationClosed');
});

describe("a caregiver's conversation", () => {
  let caregiver, medication, documentCode, document, conversation;

  beforeEach(async () => {
    caregiver = await createCaregiver(server, patient);
    medication = await publishClinicalItem(server, patient, 'medication');
    documentCode = (await publishFacilityDocument(server, patient)).code;
    [document] = await listDocuments(caregiver);
    const [{ id: subjectId }] = await listClinicalItems(caregiver, 'medication');

    conversation = await startConversation(caregiver, {
      unitId: unit.id,
      subjectKind: 'medication',
      subjectId,
      documentIds: [document.id],
    });
  });

  test('names the caregiver to staff', async () => {
    expect((await getStaffConversation(server, conversation)).caregiverName).toBe(
      caregiver.user.name,
    );
  });

  test.each([
    ['retracted', () => importJson(server, 'document-retractions', [{ code: documentCode }])],
    ['selfOnly', () => importJson(server, 'documents', [{ code: documentCode, selfOnly: true }])],
  ])('loses an attachment that becomes %s, on both sides', async (_label, applyChange) => {
    await applyChange();

    const expected = [{ attachments: [], unavailableAttachmentCount: 1 }];
    expect((await getConversation(caregiver, conversation)).messages).toMatchObject(expected);
    expect((await getStaffConversation(server, conversation)).messages).toMatchObject(expected);
    expect(await getDownloadStatus(conversation, document)).toBe(404);
  });

  const RESTRICTIONS = [
    [
      'its unit becomes confidential',
      () => importJson(server, 'units', [{ code: unit.code, confidential: true }]),
    ],
    [
      'its subject becomes selfOnly',
      () => publishClinicalItem(server, patient, 'medication', { ...medication, selfOnly: true }),
    ],
    ['the profile is unlinked', () => unlinkPatient(server, caregiver)],
  ];

  test.each(RESTRICTIONS)('is hidden from the caregiver when %s', async (_label, applyChange) => {
    await replyToConversation(server, conversation);

    await applyChange();

    await expect(getConversation(caregiver, conversation)).rejects.toMatchObject({
      code: 'not_found',
    });
    expect(await listConversations(caregiver)).toEqual([]);
    expect(await getConversationOptions(caregiver)).toMatchObject({ openCount: 0, totalCount: 0 });
    expect(await listInboxItems(caregiver)).toEqual([]);
    expect((await caregiver.api.callRoute(routes.listAgenda, {})).items).toEqual([]);
  });

  describe.each([...RESTRICTIONS, ['consent ends', () => revokeRelative(caregiver)]])(
    'when %s',
    (_label, applyChange) => {
      beforeEach(async () => {
        await applyChange();
      });

      test('keeps its text for staff, but not its records', async () => {
        expect(await getStaffConversation(server, conversation)).toMatchObject({
          isReachable: false,
          subject: null,
          messages: [{ text: conversation.messages[0].text, attachments: [] }],
        });
        expect(await getDownloadStatus(conversation, document)).toBe(404);
      });

      test('takes no reply', async () => {
        await expect(replyToConversation(server, conversation)).rejects.toMatchObject({
          code: 'conversation_unreachable',
        });
      });
    },
  );

  test('is named in the consentRevoked event', async () => {
    await revokeRelative(caregiver);

    const events = await listFeedEvents(server, 'profileId', caregiver.profileId);
    expect(events.at(-1)).toMatchObject({
      type: 'consentRevoked',
      data: { conversationIds: [conversation.id] },
    });
  });
});

test('a conversation stays hidden from a caregiver after its selfOnly visit is retracted', async () => {
  const caregiver = await createCaregiver(server, patient);
  const { code } = unit.visit;
  await startConversation(caregiver, unit.subject);
  await importJson(server, 'visits', [{ code, selfOnly: true }]);

  await importJson(server, 'visit-retractions', [{ code }]);

  expect(await listConversations(caregiver)).toEqual([]);
});
