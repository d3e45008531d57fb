import { randomUUID } from 'node:crypto';
import type { NewConversation, NewMessage } from '@portal/contract/conversations';
import type { UnitImport } from '@portal/contract/directory';
import type { PatientKey } from '@portal/contract/patients';
import { routes } from '@portal/contract/route-table';
import type { Reply } from '@portal/contract/staff-conversations';
import { createDoctor, createUnit } from './directory.ts';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';
import { listVisits, publishVisit } from './visits.ts';

type BackOffice = Pick<TestBackend, 'backOffice'>;

/** Publishes a visit to a new unit that accepts questions. `subject` is for `startConversation`. */
export async function createAcceptingUnit(
  server: TestBackend,
  user: TestProfile & PatientKey,
  overrides: Partial<UnitImport> = {},
) {
  const unit = await createUnit(server, { acceptsQuestions: true, ...overrides });
  const doctor = await createDoctor(server, { unitCode: unit.code });
  const visit = await publishVisit(server, user, { doctorCode: doctor.code });

  const storedVisit = (await listVisits(user)).find((item) => item.doctor.name === doctor.name)!;
  const subject = {
    unitId: storedVisit.unit.id,
    subjectKind: 'visit' as const,
    subjectId: storedVisit.id,
  };
  return { ...unit, id: subject.unitId, visit, subject };
}

export function startConversation(
  { api, profileId }: TestProfile,
  conversation: Omit<NewConversation, keyof NewMessage> & Partial<NewMessage>,
) {
  return api.callRoute(routes.startConversation, {
    params: { profileId },
    body: { id: randomUUID(), text: 'Can I exercise again?', ...conversation },
  });
}

export function sendConversationMessage(
  { api, profileId }: TestProfile,
  { id: conversationId }: { id: string },
  overrides: Partial<NewMessage> = {},
) {
  return api.callRoute(routes.sendConversationMessage, {
    params: { profileId, conversationId },
    body: { id: randomUUID(), text: 'And swimming?', ...overrides },
  });
}

export function getConversationOptions({ api, profileId }: TestProfile) {
  return api.callRoute(routes.getConversationOptions, { params: { profileId } });
}

export function getConversation({ api, profileId }: TestProfile, { id }: { id: string }) {
  return api.callRoute(routes.getConversation, { params: { profileId, conversationId: id } });
}

export async function listConversations({ api, profileId }: TestProfile) {
  const page = await api.callRoute(routes.listConversations, { params: { profileId }, query: {} });
  return page.items;
}

export function getStaffConversation({ backOffice }: BackOffice, { id }: { id: string }) {
  return backOffice.callRoute(routes.getConversationAsBackOffice, {
    params: { conversationId: id },
  });
}

export function replyToConversation(
  { backOffice }: BackOffice,
  { id: conversationId }: { id: string },
  overrides: Partial<Reply> = {},
) {
  return backOffice.callRoute(routes.replyToConversation, {
    params: { conversationId },
    body: { id: randomUUID(), text: 'Yes, start slowly.', ...overrides },
  });
}

export async function closeConversation(server: BackOffice, conversation: { id: string }) {
  const { messages } = await getStaffConversation(server, conversation);

  await server.backOffice.callRoute(routes.closeConversation, {
    params: { conversationId: conversation.id },
    body: { lastMessageId: messages.at(-1)!.id },
  });
}
