import { addDays } from '@portal/contract/calendar-dates';
import type { EmergencyDetails } from '@portal/contract/emergency-card';
import { ALL_WEEKDAYS } from '@portal/contract/medication-reminders';
import { routes } from '@portal/contract/route-table';
import type { SeedContext } from './seed-context.ts';
import { DEMO_PHONE } from './seed-demo-account.ts';

/** The statuses of the doses of the last days, latest first. */
const PAST_DOSE_STATUSES = ['taken', 'taken', 'skipped', 'taken'] as const;

interface ProfileSample {
  details: Partial<EmergencyDetails>;
  timesByMedicationName: Record<string, string[]>;
}

const SAMPLE_BY_PROFILE_NAME: Record<string, ProfileSample> = {
  'Deniz Örnek': {
    details: { bloodGroup: 'A+', contact: { name: 'Emre Örnek, husband', phone: '+905550000002' } },
    timesByMedicationName: { 'Ramipril 5 mg': ['08:00'], 'Atorvastatin 20 mg': ['21:00'] },
  },
  'Kemal Örnek': {
    details: { bloodGroup: 'O+', contact: { name: 'Deniz Örnek, daughter', phone: DEMO_PHONE } },
    timesByMedicationName: {},
  },
  'Ada Örnek': {
    details: { bloodGroup: 'A+', contact: { name: 'Deniz Örnek, mother', phone: DEMO_PHONE } },
    timesByMedicationName: {},
  },
};

/** Today's morning doses are taken, and its later ones are open. */
async function seedReminder(
  { server, demoUser: { api }, today }: SeedContext,
  params: { profileId: string; clinicalItemId: string },
  times: string[],
): Promise<void> {
  const recordedAt = server.dependencies.clock.now().toISOString();
  await api.callRoute(routes.saveMedicationReminder, {
    params,
    body: { times, weekdays: ALL_WEEKDAYS, endDate: null },
  });

  for (const time of times) {
    const lastDate = time < '12:00' ? today : addDays(today, -1);

    for (const [index, status] of PAST_DOSE_STATUSES.entries()) {
      const body = { date: addDays(lastDate, -index), time, status, recordedAt };
      await api.callRoute(routes.saveDose, { params, body });
    }
  }
}

export async function seedCardsAndReminders(context: SeedContext): Promise<void> {
  const { api } = context.demoUser;
  const { items: profiles } = await api.callRoute(routes.listProfiles, {});

  for (const { id: profileId, name: profileName, consentStatus } of profiles) {
    const sample = SAMPLE_BY_PROFILE_NAME[profileName];
    if (!sample || consentStatus !== 'active') continue;

    const params = { profileId };
    const { contact, medications } = await api.callRoute(routes.getEmergencyCard, { params });
    if (contact) continue;

    await api.callRoute(routes.updateEmergencyDetails, { params, body: sample.details });
    for (const { id: clinicalItemId, name } of medications) {
      const times = sample.timesByMedicationName[name];
      if (times) await seedReminder(context, { profileId, clinicalItemId }, times);
    }
  }
}
