import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { listPlannedFollowUps } from './follow-ups/follow-up-repository.ts';
import { getVisit, listVisits } from './visit-repository.ts';

export function registerVisitRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.listVisits, ({ profile, query }) => listVisits(database, profile, query));

  router.addRoute(routes.getVisit, ({ profile, params }) =>
    getVisit(database, profile, params.visitId),
  );

  router.addRoute(routes.listPlannedFollowUps, ({ profile, query }) =>
    listPlannedFollowUps(database, profile, query),
  );
}
