import type { Actor } from '@portal/contract/actor';
import type { BackOfficeAppointmentQuery, DayAppointment } from '@portal/contract/appointments';
import type { Page } from '@portal/contract/pagination';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { findRefusalReason } from './attendance/record-attendance.ts';
import { listBackOfficeAppointments } from './back-office-repository.ts';

export async function listDayAppointments(
  dependencies: ServerDependencies,
  actor: Actor,
  { date = getToday(dependencies), ...query }: BackOfficeAppointmentQuery,
): Promise<Page<DayAppointment>> {
  const page = await listBackOfficeAppointments(dependencies.database, { ...query, date });

  const items = page.items.map((appointment) => ({
    ...appointment,
    // The patient wrote it for the doctor, who reads it through listClinicianAppointments.
    reason: actor.kind === 'staff' ? '' : appointment.reason,
    canReportAttendance: !findRefusalReason(dependencies, appointment, 'reportedByHospital'),
    canReportNoShow: !findRefusalReason(dependencies, appointment, 'noShowReportedByHospital'),
  }));
  return { ...page, items };
}
