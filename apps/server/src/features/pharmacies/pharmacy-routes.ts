import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { importPharmacies } from './import-pharmacies.ts';
import { listPharmacyCities, searchPharmacies } from './pharmacy-repository.ts';

export function registerPharmacyRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  router.addRoute(routes.searchPharmacies, async ({ body }) =>
    createSinglePage(await searchPharmacies(database, clock.now(), body)),
  );
  router.addRoute(routes.listPharmacyCities, async () =>
    createSinglePage(await listPharmacyCities(database, clock.now())),
  );

  router.addImportRoute(routes.importPharmacies, (rows) => importPharmacies(dependencies, rows));
}
