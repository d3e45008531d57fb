import type { AppointmentImport, DoctorAbsenceImport } from '@portal/contract/appointment-imports';
import type { Appointment } from '@portal/contract/appointments';
import { DAY_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { createDoctor, createUniqueCode } from './directory.ts';
import { getHospitalDateTime } from './hospital-time.ts';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

export function importAppointments(
  server: Pick<TestBackend, 'backOffice'>,
  items: Partial<AppointmentImport>[],
) {
  return server.backOffice.callRoute(routes.importAppointments, { body: { items } });
}

/** Publishes and returns a row. The default is 10:00 to 10:30 in 3 days, with a new doctor. */
export async function publishAppointment(
  server: TestBackend,
  { patientNumber }: { patientNumber: string },
  overrides: Partial<AppointmentImport> = {},
) {
  const row = {
    code: createUniqueCode(),
    patientNumber,
    doctorCode: overrides.doctorCode ?? (await createDoctor(server)).code,
    date: getHospitalDateTime(server.clock.now().getTime() + 3 * DAY_MS).date,
    startTime: '10:00',
    endTime: '10:30',
    kind: 'inPerson' as const,
    ...overrides,
  };

  await importAppointments(server, [row]);
  return row;
}

export async function publishAbsence(
  server: TestBackend,
  overrides: Pick<DoctorAbsenceImport, 'doctorCode' | 'startDate'> & Partial<DoctorAbsenceImport>,
) {
  const absence = {
    code: createUniqueCode(),
    endDate: overrides.startDate,
    reason: 'The doctor is at a congress',
    ...overrides,
  };

  await server.backOffice.callRoute(routes.importDoctorAbsences, { body: { items: [absence] } });
  return absence;
}

export async function listAppointments(
  { api, profileId }: TestProfile,
  period: 'upcoming' | 'past' = 'upcoming',
): Promise<Appointment[]> {
  const { items } = await api.callRoute(routes.listAppointments, {
    params: { profileId },
    query: { period },
  });
  return items;
}
