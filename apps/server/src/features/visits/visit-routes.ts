import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { importFollowUps, importVisits, retractRecords } from './import-visits.ts';
import { listStoredFollowUps, listStoredVisits } from './visit-import-repository.ts';
import { getVisit, listPlannedFollowUps, listVisits } from './visit-repository.ts';

export function registerVisitRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.listVisits, ({ profile, query }) =>
    listVisits(database, profile, query, getToday(dependencies)),
  );

  router.addRoute(routes.getVisit, ({ profile, params }) =>
    getVisit(database, profile, params.visitId, getToday(dependencies)),
  );

  router.addRoute(routes.listPlannedFollowUps, ({ profile, query }) =>
    listPlannedFollowUps(database, profile, query, getToday(dependencies)),
  );

  router.addImportRoute(routes.importVisits, {
    importRows: importVisits,
    listStoredItems: listStoredVisits,
  });
  router.addImportRoute(routes.importFollowUps, {
    importRows: importFollowUps,
    listStoredItems: listStoredFollowUps,
  });
  router.addImportRoute(routes.retractVisits, {
    importRows: (context, rows) => retractRecords(context, 'visits', rows),
    listStoredItems: listStoredVisits,
  });
  router.addImportRoute(routes.retractFollowUps, {
    importRows: (context, rows) => retractRecords(context, 'followUps', rows),
    listStoredItems: listStoredFollowUps,
  });
}
