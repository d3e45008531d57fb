import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { countAppointmentsInAbsence } from '../appointments/imports/absence-repository.ts';
import { listClinicianAppointments } from './list-clinician-appointments.ts';
import { listAllDoctors, listUpcomingAbsences } from './staff-schedule-repository.ts';

export function registerStaffScheduleRoutes(
  router: Router,
  dependencies: ServerDependencies,
): void {
  const { database, clock } = dependencies;

  router.addRoute(routes.listDoctorsAsBackOffice, async () =>
    createSinglePage(await listAllDoctors(database)),
  );

  router.addRoute(routes.listDoctorAbsences, ({ query }) =>
    listUpcomingAbsences(database, query, clock.now()),
  );

  router.addRoute(routes.previewDoctorAbsence, ({ query }) =>
    countAppointmentsInAbsence(database, query, clock.now()),
  );

  router.addRoute(routes.listClinicianAppointments, async ({ staff, query, logAccess }) => {
    const page = await listClinicianAppointments(dependencies, staff, query);
    await logAccess({ appointmentId: page.items.map(({ id }) => id) });
    return page;
  });
}
