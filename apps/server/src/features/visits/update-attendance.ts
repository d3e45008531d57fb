import type { ImportContext } from '../../imports/import-context.ts';
import { lockAnyAppointment } from '../appointments/appointment-repository.ts';
import {
  recordAttendance,
  withdrawVisitAttendance,
} from '../appointments/attendance/record-attendance.ts';
import { listExclusiveAppointmentIds } from './visit-import-repository.ts';

/** Call it before `visits` are saved, while their stored rows have the previous `appointmentId`. */
export async function updateAttendance(
  context: ImportContext,
  visits: { code: string; appointmentId?: string | null }[],
): Promise<void> {
  const { transaction, actor } = context;
  const attendedIds = new Set(visits.flatMap(({ appointmentId }) => appointmentId ?? []));
  const codes = visits.map(({ code }) => code);
  const previousIds = await listExclusiveAppointmentIds(transaction, codes);

  // This locks the appointments in id order, before the upsert would lock them in row order.
  for (const appointmentId of [...new Set([...attendedIds, ...previousIds])].toSorted()) {
    const appointment = await lockAnyAppointment(transaction, appointmentId);

    if (attendedIds.has(appointmentId)) {
      const attendance = { report: 'reportedByHospital', actor, isFromVisit: true } as const;
      await recordAttendance(context, transaction, appointment, attendance);
    } else {
      await withdrawVisitAttendance(context, transaction, appointment, actor);
    }
  }
}
