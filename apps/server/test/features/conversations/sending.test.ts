import { routes } from '@portal/contract/route-table';
import { createLinkedUser } from '@portal/test-support/access-log';
import { createClinicalItem } from '@portal/test-support/clinical-lists';
import {
  closeConversation,
  createAcceptingUnit,
  getConversation,
  getConversationOptions,
  listConversations,
  sendConversationMessage,
  startConversation,
} from '@portal/test-support/conversations';
import { uploadDocument } from '@portal/test-support/documents';
import { unlinkPatient } from '@portal/test-support/patients';
import { publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { importJson } from '../../support/import-requests.ts';
import { countOutcomes } from '../../support/request-outcomes.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user, unit;

beforeEach(async () => {
  user = await createLinkedUser(server);
  unit = await createAcceptingUnit(server, user);
});

function repeatConcurrently(count: number, sendRequest) {
  return countOutcomes(Array.from({ length: count }, () => sendRequest()));
}

async function requestRenewal(kind = 'medication') {
  const { id: subjectId } = await createClinicalItem(user, kind);
  return startConversation(user, { unitId: unit.id, subjectKind: 'medication', subjectId });
}

describe('the units that take questions', () => {
  test('include a visited unit, with its reply time', async () => {
    await importJson(server, 'units', [{ code: unit.code, replyDays: 4 }]);

    expect((await getConversationOptions(user)).units).toMatchObject([
      { id: unit.id, replyDays: 4 },
    ]);
  });

  test.each([
    [
      'without acceptsQuestions',
      () => importJson(server, 'units', [{ code: unit.code, acceptsQuestions: false }]),
    ],
    ['that is inactive', () => importJson(server, 'units', [{ code: unit.code, active: false }])],
    [
      'visited over a year ago',
      () => publishVisit(server, user, { ...unit.visit, date: '2026-01-10' }),
    ],
    ['for an unlinked profile', () => unlinkPatient(server, user)],
  ])('exclude a unit %s', async (_label, applyChange) => {
    await applyChange();

    expect((await getConversationOptions(user)).units).toEqual([]);
    await expect(requestRenewal()).rejects.toMatchObject({ code: 'questions_not_accepted' });
  });

  test("exclude other units for a question about one unit's visit", async () => {
    const otherUnit = await createAcceptingUnit(server, user);

    await expect(
      startConversation(user, { ...unit.subject, unitId: otherUnit.id }),
    ).rejects.toMatchObject({ code: 'questions_not_accepted' });
  });
});

test('a renewal request names its medicine', async () => {
  expect(await requestRenewal()).toMatchObject({
    status: 'awaitingReply',
    subject: { name: 'Ramipril 5 mg' },
  });
});

test('refuses the renewal of an allergy', async () => {
  await expect(requestRenewal('allergy')).rejects.toMatchObject({ code: 'not_found' });
});

test("refuses another account's document, and stores nothing", async () => {
  const document = await uploadDocument(server, await createLinkedUser(server));

  await expect(
    startConversation(user, { ...unit.subject, documentIds: [document.id] }),
  ).rejects.toMatchObject({ code: 'attachment_not_found' });
  expect(await listConversations(user)).toEqual([]);
});

test('attaches a document that is listed twice once', async () => {
  const { id } = await uploadDocument(server, user);

  const { messages } = await startConversation(user, { ...unit.subject, documentIds: [id, id] });

  expect(messages[0].attachments).toMatchObject([{ id }]);
});

describe('limits', () => {
  test('three of 20 concurrent conversations are opened', async () => {
    const outcomes = await repeatConcurrently(20, () => startConversation(user, unit.subject));

    expect(outcomes).toEqual({ success: 3, conversation_limit: 17 });
  });

  test('a closed conversation does not count', async () => {
    await closeConversation(server, await startConversation(user, unit.subject));

    expect(await repeatConcurrently(3, () => startConversation(user, unit.subject))).toEqual({
      success: 3,
    });
  });

  test('an account sends 20 messages in one conversation', async () => {
    const conversation = await startConversation(user, unit.subject);

    const outcomes = await repeatConcurrently(21, () =>
      sendConversationMessage(user, conversation),
    );

    expect(outcomes).toEqual({ success: 19, message_limit: 2 });
  });

  test('a closed conversation takes no message', async () => {
    const conversation = await startConversation(user, unit.subject);
    await closeConversation(server, conversation);

    await expect(sendConversationMessage(user, conversation)).rejects.toMatchObject({
      code: 'conversation_closed',
    });
  });
});

describe('repeated requests', () => {
  test('a conversation is stored once', async () => {
    const body = { ...unit.subject, id: crypto.randomUUID() };

    expect(await repeatConcurrently(5, () => startConversation(user, body))).toEqual({
      success: 5,
    });
    expect((await getConversation(user, body)).messages).toHaveLength(1);
  });

  test('a message is stored once', async () => {
    const conversation = await startConversation(user, unit.subject);
    const message = { id: crypto.randomUUID() };

    expect(
      await repeatConcurrently(5, () => sendConversationMessage(user, conversation, message)),
    ).toEqual({ success: 5 });
    expect((await getConversation(user, conversation)).messages).toHaveLength(2);
  });

  test('a stored id with other text is refused', async () => {
    const { id } = await startConversation(user, unit.subject);

    await expect(
      startConversation(user, { ...unit.subject, id, text: 'Other text' }),
    ).rejects.toMatchObject({ code: 'id_conflict' });
  });

  test("the id of another account's conversation is refused", async () => {
    const otherUser = await createLinkedUser(server);
    const otherUnit = await createAcceptingUnit(server, otherUser);
    const { id } = await startConversation(otherUser, otherUnit.subject);

    await expect(startConversation(user, { ...unit.subject, id })).rejects.toMatchObject({
      code: 'id_conflict',
    });
  });
});

test('pages through open conversations before closed ones', async () => {
  const open = await startConversation(user, unit.subject);
  await server.clock.advanceTime({ minutes: 1 });
  const closed = await startConversation(user, unit.subject);
  await closeConversation(server, closed);
  const listPage = (cursor?) =>
    user.api.callRoute(routes.listConversations, {
      params: { profileId: user.profileId },
      query: { limit: 1, cursor },
    });

  const firstPage = await listPage();

  expect(firstPage.items).toMatchObject([{ id: open.id }]);
  expect(await listPage(firstPage.nextCursor)).toMatchObject({
    items: [{ id: closed.id }],
    nextCursor: null,
  });
});
