import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getLabReport, getLabTrend, listLabReports } from './lab-result-repository.ts';

export function registerLabResultRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.listLabReports, ({ profile, query }) =>
    listLabReports(database, profile, query),
  );

  router.addRoute(routes.getLabReport, ({ profile, params }) =>
    getLabReport(database, profile, params.reportId),
  );

  router.addRoute(routes.getLabTrend, ({ profile, params }) =>
    getLabTrend(database, profile, params.valueId),
  );
}
