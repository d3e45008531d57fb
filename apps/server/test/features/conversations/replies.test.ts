import { routes } from '@portal/contract/route-table';
import { createLinkedUser, listNewEntries } from '@portal/test-support/access-log';
import {
  closeConversation,
  createAcceptingUnit,
  getConversation,
  getStaffConversation,
  replyToConversation,
  sendConversationMessage,
  startConversation,
} from '@portal/test-support/conversations';
import { createDoctor } from '@portal/test-support/directory';
import { uploadDocument } from '@portal/test-support/documents';
import { listInboxItems, registerDevice } from '@portal/test-support/notifications';
import { createEmailAddress } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { listFeedEvents } from '../../support/feed-events.ts';
import { createStaffMember } from '../../support/staff-members.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user, unit, conversation;

beforeEach(async () => {
  user = await createLinkedUser(server);
  unit = await createAcceptingUnit(server, user);
  conversation = await startConversation(user, unit.subject);
});

async function createClinician(doctorOverrides = {}) {
  const { email } = await createDoctor(server, { email: createEmailAddress(), ...doctorOverrides });
  const staff = await createStaffMember(server, ['clinician'], email);

  return { ...staff, backOffice: staff.api };
}

function listQueue({ backOffice }, query = {}) {
  return backOffice.callRoute(routes.listConversationsAsBackOffice, { query });
}

async function listAgendaItems() {
  return (await user.api.callRoute(routes.listAgenda, {})).items;
}

describe('the queue', () => {
  test("has only the conversations of the clinician's unit", async () => {
    await startConversation(user, (await createAcceptingUnit(server, user)).subject);
    const clinician = await createClinician({ unitCode: unit.code });

    expect((await listQueue(clinician)).items).toMatchObject([{ id: conversation.id }]);
  });

  test('is ordered by the first unanswered message', async () => {
    await server.clock.advanceTime({ minutes: 1 });
    const later = await startConversation(user, unit.subject);
    await server.clock.advanceTime({ minutes: 1 });
    await sendConversationMessage(user, conversation);

    const firstPage = await listQueue(server, { unitCode: unit.code, limit: 1 });
    const secondPage = await listQueue(server, {
      unitCode: unit.code,
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: conversation.id },
      { id: later.id },
    ]);
  });

  test('omits an answered conversation', async () => {
    await replyToConversation(server, conversation);

    expect((await listQueue(server, { unitCode: unit.code })).items).toEqual([]);
  });

  test('lists an answered conversation again after a new message', async () => {
    await replyToConversation(server, conversation);
    await sendConversationMessage(user, conversation);

    expect((await listQueue(server, { unitCode: unit.code })).items).toHaveLength(1);
  });
});

test.each([
  ['of another unit', () => ({})],
  ['who has left the unit', () => ({ unitCode: unit.code, active: false })],
])('every route refuses a clinician %s', async (_label, buildDoctor) => {
  const document = await uploadDocument(server, user);
  const { messages } = await sendConversationMessage(user, conversation, {
    documentIds: [document.id],
  });
  const { api } = await createClinician(buildDoctor());
  const params = { conversationId: conversation.id, documentId: document.id };

  for (const [route, body] of [
    [routes.getConversationAsBackOffice],
    [routes.downloadConversationDocument],
    [routes.replyToConversation, { id: crypto.randomUUID(), text: 'Yes' }],
    [routes.closeConversation, { lastMessageId: messages.at(-1).id }],
  ]) {
    await expect(api.callRoute(route, { params, body }), route.path).rejects.toMatchObject({
      code: 'not_found',
    });
  }
});

describe('a reply', () => {
  test('names its author to staff, but not to the patient', async () => {
    const clinician = await createClinician({ unitCode: unit.code });

    await replyToConversation(clinician, conversation);

    expect((await getStaffConversation(server, conversation)).messages[1].staffName).toBe(
      clinician.name,
    );
    expect(JSON.stringify(await getConversation(user, conversation))).not.toContain(clinician.name);
  });

  test('is stored and notified once when it is repeated', async () => {
    const reply = { id: crypto.randomUUID() };

    await Promise.all([1, 2, 3].map(() => replyToConversation(server, conversation, reply)));

    expect((await getConversation(user, conversation)).messages).toHaveLength(2);
    expect(await listInboxItems(user)).toHaveLength(1);
  });

  test('sends a push without the unit or the text', async () => {
    const device = await registerDevice(user);

    await replyToConversation(server, conversation);
    await server.runDueJobs();

    expect(server.pushSender.listMessages(device)).toMatchObject([
      {
        title: 'The hospital replied to your message',
        body: 'Open the app to see it.',
        link: `/conversations/${conversation.id}?profileId=${user.profileId}`,
      },
    ]);
  });

  test('is refused after the closure', async () => {
    await closeConversation(server, conversation);

    await expect(replyToConversation(server, conversation)).rejects.toMatchObject({
      code: 'conversation_closed',
    });
  });
});

describe('closing', () => {
  test('is refused when a message has arrived since lastMessageId', async () => {
    await sendConversationMessage(user, conversation);

    await expect(
      server.backOffice.callRoute(routes.closeConversation, {
        params: { conversationId: conversation.id },
        body: { lastMessageId: conversation.messages[0].id },
      }),
    ).rejects.toMatchObject({ code: 'invalid_status_transition' });
  });

  test('notifies an account that awaits a reply', async () => {
    await closeConversation(server, conversation);

    expect(await listInboxItems(user)).toMatchObject([
      { title: 'The hospital closed your conversation' },
    ]);
  });

  test('adds no notification to that of a reply', async () => {
    await replyToConversation(server, conversation);

    await closeConversation(server, conversation);

    expect(await listInboxItems(user)).toHaveLength(1);
  });
});

describe('the agenda', () => {
  test('lists a conversation that awaits a reply', async () => {
    expect(await listAgendaItems()).toMatchObject([
      { kind: 'conversation', status: 'awaitingReply', isUnread: false },
    ]);
  });

  test('lists an unread reply after the closure', async () => {
    await replyToConversation(server, conversation);
    await closeConversation(server, conversation);

    expect(await listAgendaItems()).toMatchObject([{ isUnread: true, unitName: unit.name }]);
  });

  test('omits a reply that has been read', async () => {
    await replyToConversation(server, conversation);
    const [{ link }] = await listAgendaItems();

    await user.api.callRoute(routes.markNotificationsRead, { body: { link } });

    expect(await listAgendaItems()).toEqual([]);
  });
});

test('the event feed has each step once, with identifiers only', async () => {
  await sendConversationMessage(user, conversation);
  await replyToConversation(server, conversation);
  await closeConversation(server, conversation);
  await closeConversation(server, conversation);

  const events = await listFeedEvents(server, 'conversationId', conversation.id);

  expect(events.map(({ type, actor }) => [type, actor.kind])).toEqual([
    ['conversationStarted', 'account'],
    ['conversationMessageReceived', 'account'],
    ['conversationAnswered', 'integration'],
    ['conversationClosed', 'integration'],
  ]);
  expect(events[0].data).toEqual({
    conversationId: conversation.id,
    messageId: conversation.messages[0].id,
    profileId: user.profileId,
    patientNumber: user.patientNumber,
    unitCode: unit.code,
    subjectKind: 'visit',
  });
});

test.each([
  ['the queue', 'read', (clinician) => listQueue(clinician)],
  ['a conversation', 'read', (clinician) => getStaffConversation(clinician, conversation)],
  ['a reply', 'change', (clinician) => replyToConversation(clinician, conversation)],
])('the access log has %s as a %s by the clinician', async (_label, action, sendRequest) => {
  const clinician = await createClinician({ unitCode: unit.code });

  expect(await listNewEntries(user, () => sendRequest(clinician))).toMatchObject([
    { recordKind: 'conversations', action, actorName: clinician.name },
  ]);
});

test('a reply is refused when a message has arrived after its lastMessageId', async () => {
  const [{ id: lastMessageId }] = (await getStaffConversation(server, conversation)).messages;
  await sendConversationMessage(user, conversation);

  await expect(replyToConversation(server, conversation, { lastMessageId })).rejects.toMatchObject({
    code: 'invalid_status_transition',
  });
});
