import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../../database/pagination.ts';
import type { Router } from '../../../http/router.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { getClinicianAppointment } from '../../appointments/get-clinician-appointment.ts';
import { listCallFollowUps } from './call-follow-up-repository.ts';
import { addCallFollowUp, removeCallFollowUp } from './change-call-follow-ups.ts';

export function registerCallFollowUpRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.listCallFollowUps, async ({ room }) =>
    createSinglePage(await listCallFollowUps(database, room.appointmentId)),
  );

  router.addRoute(routes.addCallFollowUp, async ({ actor, room, body }) =>
    createSinglePage(await addCallFollowUp(dependencies, actor, room.appointmentId, body)),
  );

  router.addRoute(routes.removeCallFollowUp, async ({ actor, room, params: { followUpId } }) =>
    createSinglePage(await removeCallFollowUp(dependencies, actor, room.appointmentId, followUpId)),
  );

  router.addRoute(routes.addCallFollowUpAsBackOffice, async ({ actor, staff, params, body }) => {
    const { id } = await getClinicianAppointment(database, staff, params.appointmentId);
    return createSinglePage(await addCallFollowUp(dependencies, actor, id, body));
  });

  router.addRoute(routes.removeCallFollowUpAsBackOffice, async ({ actor, staff, params }) => {
    const { id } = await getClinicianAppointment(database, staff, params.appointmentId);
    return createSinglePage(await removeCallFollowUp(dependencies, actor, id, params.followUpId));
  });
}
