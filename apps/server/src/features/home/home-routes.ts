import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { findNextAppointment } from '../appointments/appointment-repository.ts';

export function registerHomeRoutes(router: Router, { database, clock }: ServerDependencies): void {
  router.addRoute(routes.getHomeSummary, async ({ profile }) => ({
    nextAppointment: (await findNextAppointment(database, profile, clock.now())) ?? null,
  }));
}
