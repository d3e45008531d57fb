import type { ImportContext } from '../../imports/import-context.ts';
import { lockAnyAppointment } from '../appointments/appointment-repository.ts';
import {
  recordVisitAttendance,
  withdrawVisitAttendance,
} from '../appointments/attendance/visit-attendance.ts';
import { listExclusiveAppointmentIds } from './visit-import-repository.ts';

/** Call it before `visits` are saved, while their stored rows have the previous `appointmentId`. */
export async function updateAttendance(
  context: ImportContext,
  visits: { code: string; appointmentId?: string | null }[],
): Promise<void> {
  const { transaction } = context;
  const attendedIds = new Set(visits.flatMap(({ appointmentId }) => appointmentId ?? []));
  const codes = visits.map(({ code }) => code);
  const previousIds = await listExclusiveAppointmentIds(transaction, codes);

  // This locks the appointments in id order, before the upsert would lock them in row order.
  const appointments = await Array.fromAsync(
    [...new Set([...attendedIds, ...previousIds])].toSorted(),
    (appointmentId) => lockAnyAppointment(transaction, appointmentId),
  );

  // The withdrawals are last, because their outcome depends on the other reports of that day.
  for (const appointment of appointments.filter(({ id }) => attendedIds.has(id)))
    await recordVisitAttendance(context, appointment);
  for (const appointment of appointments.filter(({ id }) => !attendedIds.has(id)))
    await withdrawVisitAttendance(context, appointment);
}
