import { addDays } from '@portal/contract/calendar-dates';
import type { PatientKey } from '@portal/contract/patients';
import { routes } from '@portal/contract/route-table';
import type { FollowUp, FollowUpImport, Visit, VisitImport } from '@portal/contract/visits';
import { createDoctor, createUniqueCode } from './directory.ts';
import { getHospitalDateTime } from './hospital-time.ts';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

/** The default is a visit to a new doctor, a week ago. */
export async function publishVisit(
  server: TestBackend,
  { patientNumber }: PatientKey,
  overrides: Partial<VisitImport> = {},
): Promise<VisitImport> {
  const visit = {
    code: createUniqueCode(),
    doctorCode: overrides.doctorCode ?? (await createDoctor(server)).code,
    date: addDays(getHospitalDateTime(server.clock.now()).date, -7),
    time: '10:00',
    summary: 'Essential hypertension',
    ...overrides,
    patientNumber,
  };

  await server.backOffice.callRoute(routes.importVisits, { body: { items: [visit] } });
  return visit;
}

/** The default is a planned follow-up that is due in 30 days. */
export async function publishFollowUp(
  server: TestBackend,
  visit: Pick<VisitImport, 'code'>,
  overrides: Partial<FollowUpImport> = {},
): Promise<FollowUpImport> {
  const followUp = {
    code: createUniqueCode(),
    visitCode: visit.code,
    dueDate: addDays(getHospitalDateTime(server.clock.now()).date, 30),
    description: 'Blood pressure review',
    status: 'planned' as const,
    ...overrides,
  };

  await server.backOffice.callRoute(routes.importFollowUps, { body: { items: [followUp] } });
  return followUp;
}

export async function listVisits({ api, profileId }: TestProfile): Promise<Visit[]> {
  const { items } = await api.callRoute(routes.listVisits, { params: { profileId }, query: {} });
  return items;
}

export async function listPlannedFollowUps({ api, profileId }: TestProfile): Promise<FollowUp[]> {
  const input = { params: { profileId }, query: {} };
  return (await api.callRoute(routes.listPlannedFollowUps, input)).items;
}
