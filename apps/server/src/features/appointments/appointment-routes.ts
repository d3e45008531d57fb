import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import { getPatientContact } from '../../profiles/profile-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getAnyAppointment, getAppointment, listAppointments } from './appointment-repository.ts';
import { bookSlot } from './book-slot.ts';
import { cancelAppointment, cancelAppointmentAsHospital } from './cancel-appointment.ts';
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

  router.addRoute(routes.cancelAppointment, ({ actor, profile, params }) =>
    cancelAppointment(dependencies, actor, profile, params.appointmentId),
  );

  router.addRoute(routes.rescheduleAppointment, ({ actor, profile, params, body }) =>
    rescheduleAppointment(dependencies, actor, profile, params.appointmentId, body.slotId),
  );

  router.addRoute(routes.getAppointmentAsBackOffice, async ({ params }) => {
    const appointment = await getAnyAppointment(database, params.appointmentId);
    return { ...appointment, patient: await getPatientContact(database, appointment.profileId) };
  });

  router.addRoute(routes.cancelAppointmentAsBackOffice, ({ actor, params, body }) =>
    cancelAppointmentAsHospital(dependencies, actor, params.appointmentId, body),
  );
}
