import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getAppointmentUnit, getDoctor, getHospital } from '../directory/directory-repository.ts';
import {
  findEarliestSlot,
  getSlot,
  listAvailableDates,
  listAvailableSlots,
  listDoctorAvailability,
} from './availability-repository.ts';
import { findLastVisit } from './last-visit-repository.ts';

export function registerSlotRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  router.addRoute(routes.listAvailableDates, async ({ query }) =>
    createSinglePage(await listAvailableDates(database, query, clock.now())),
  );
  router.addRoute(routes.listAvailableSlots, async ({ query }) =>
    createSinglePage(await listAvailableSlots(database, query, clock.now())),
  );
  router.addRoute(routes.findEarliestSlot, async ({ query }) => ({
    slot: (await findEarliestSlot(database, query, clock.now())) ?? null,
  }));
  router.addRoute(routes.listDoctorAvailability, async ({ profile, query }) =>
    createSinglePage(await listDoctorAvailability(database, profile, query, clock.now())),
  );
  router.addRoute(routes.findLastVisit, async ({ profile }) => {
    const visit = await findLastVisit(database, profile);
    if (!visit) return { lastVisit: null };

    const doctor = await getDoctor(database, profile.ownerUserId, visit.doctorId);
    return { lastVisit: { ...visit, doctor } };
  });
  router.addRoute(routes.getSlot, async ({ session, params }) => {
    const slot = await getSlot(database, params.slotId);
    const doctor = await getDoctor(database, session.userId, slot.doctorId);
    const unit = await getAppointmentUnit(database, session.userId, doctor.unit.id);
    return { ...slot, doctor, unit, hospital: await getHospital(database, doctor.hospital.id) };
  });
}
