import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { listAccessGrants } from './access-grant-repository.ts';
import { endAccessGrant } from './end-access-grant.ts';

export function registerAccessGrantRoutes(router: Router, dependencies: ServerDependencies): void {
  router.addRoute(routes.listAccessGrants, async ({ profile }) =>
    createSinglePage(await listAccessGrants(dependencies.database, profile)),
  );

  router.addRoute(routes.endAccessGrant, ({ actor, profile, params }) =>
    endAccessGrant(dependencies, actor, profile, params.grantId),
  );
}
