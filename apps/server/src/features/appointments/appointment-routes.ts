import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getAppointment, listAppointments } from './appointment-repository.ts';
import { getBackOfficeAppointment } from './back-office-repository.ts';
import { bookSlot } from './book-slot.ts';
import { cancelAppointment, cancelAppointmentAsHospital } from './cancel-appointment.ts';
import { listDayAppointments } from './list-day-appointments.ts';
import { rescheduleAppointment } from './reschedule-appointment.ts';

export function registerAppointmentRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  router.addRoute(routes.bookSlot, ({ actor, profile, body }) =>
    bookSlot(dependencies, actor, profile, body),
  );

  router.addRoute(routes.listAppointments, ({ profile, query }) =>
    listAppointments(database, profile, query, clock.now()),
  );

  router.addRoute(routes.getAppointment, ({ profile, params }) =>
    getAppointment(database, profile, params.appointmentId),
  );

  router.addRoute(routes.cancelAppointment, ({ profile, params }) =>
    cancelAppointment(dependencies, profile, params.appointmentId),
  );

  router.addRoute(routes.rescheduleAppointment, ({ actor, profile, params, body }) =>
    rescheduleAppointment(dependencies, actor, profile, params.appointmentId, body.slotId),
  );

  router.addRoute(routes.listAppointmentsAsBackOffice, async ({ actor, query, logAccess }) => {
    const page = await listDayAppointments(dependencies, actor, query);
    await logAccess({ appointmentId: page.items.map(({ id }) => id) });
    return page;
  });

  router.addRoute(routes.getAppointmentAsBackOffice, ({ params }) =>
    getBackOfficeAppointment(database, params.appointmentId),
  );

  router.addRoute(routes.cancelAppointmentAsBackOffice, ({ actor, params, body }) =>
    cancelAppointmentAsHospital(dependencies, actor, params.appointmentId, body),
  );
}
