import {
  ALL_WEEKDAYS,
  type DoseInput,
  type ReminderSettings,
} from '@portal/contract/medication-reminders';
import { routes } from '@portal/contract/route-table';
import { getHospitalDateTime } from './hospital-time.ts';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

/** The default is every day at 08:00, with no end. */
export function saveReminder(
  { api, profileId }: TestProfile,
  medication: { id: string },
  overrides: Partial<ReminderSettings> = {},
) {
  return api.callRoute(routes.saveMedicationReminder, {
    params: { profileId, clinicalItemId: medication.id },
    body: { times: ['08:00'], weekdays: ALL_WEEKDAYS, endDate: null, ...overrides },
  });
}

/** The default is today's dose of 08:00, taken now. */
export function saveDose(
  server: TestBackend,
  { api, profileId }: TestProfile,
  medication: { id: string },
  overrides: Partial<DoseInput> = {},
) {
  const now = server.clock.now();
  const { date } = getHospitalDateTime(now);

  return api.callRoute(routes.saveDose, {
    params: { profileId, clinicalItemId: medication.id },
    body: { date, time: '08:00', status: 'taken', recordedAt: now.toISOString(), ...overrides },
  });
}

export function getDoseHistory({ api, profileId }: TestProfile) {
  return api.callRoute(routes.getDoseHistory, { params: { profileId } });
}
