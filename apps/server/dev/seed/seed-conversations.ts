import { buildRecordLink } from '@portal/contract/record-links';
import { routes } from '@portal/contract/route-table';
import type { Visit } from '@portal/contract/visits';
import { requireRecord } from '../../src/http/require-record.ts';
import { deriveUuid } from '../../src/text/derive-uuid.ts';
import type { SeedContext } from './seed-context.ts';

async function seedAnsweredQuestion(
  { backOffice, demoUser }: SeedContext,
  visit: Visit,
): Promise<void> {
  const { api, profileId } = demoUser;
  const conversationId = deriveUuid('conversation:question');

  await api.callRoute(routes.startConversation, {
    params: { profileId },
    body: {
      id: conversationId,
      unitId: visit.unit.id,
      subjectKind: 'visit',
      subjectId: visit.id,
      text: 'Should I measure my blood pressure before or after my morning tablet?',
    },
  });
  await backOffice.callRoute(routes.replyToConversation, {
    params: { conversationId },
    body: {
      id: deriveUuid('conversation:question:reply'),
      text: 'Before the tablet, after sitting quietly for five minutes. Please bring the readings to your review.',
    },
  });
  await api.callRoute(routes.markNotificationsRead, {
    body: { link: buildRecordLink('conversation', conversationId, profileId) },
  });
}

async function seedRenewalRequest({ demoUser }: SeedContext, unitId: string): Promise<void> {
  const params = { profileId: demoUser.profileId };
  const medications = await demoUser.api.callRoute(routes.listMedications, { params, query: {} });
  const medication = requireRecord(
    medications.items.find(({ name }) => name.startsWith('Ramipril')),
    "The demo user's ramipril",
  );

  await demoUser.api.callRoute(routes.startConversation, {
    params,
    body: {
      id: deriveUuid('conversation:renewal'),
      unitId,
      subjectKind: 'medication',
      subjectId: medication.id,
      text: 'Please renew the prescription for Ramipril 5 mg. I have tablets for one more week.',
    },
  });
}

export async function seedConversations(context: SeedContext): Promise<void> {
  const { api, profileId } = context.demoUser;
  const params = { profileId };

  const { totalCount, units } = await api.callRoute(routes.getConversationOptions, { params });
  const { items: visits } = await api.callRoute(routes.listVisits, { params, query: {} });

  // The sample clinician works in internal medicine. A visit is too old a year after the first seed.
  const [cardiologyVisit, internalMedicineVisit] = visits.filter(({ unit }) =>
    units.some(({ id }) => id === unit.id),
  );
  if (totalCount > 0 || !cardiologyVisit || !internalMedicineVisit) return;

  await seedAnsweredQuestion(context, cardiologyVisit);
  await seedRenewalRequest(context, internalMedicineVisit.unit.id);
}
