import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { listProfiles } from './profile-repository.ts';

export function registerFamilyRoutes(router: Router, { database }: ServerDependencies): void {
  router.addRoute(routes.listProfiles, async ({ session }) =>
    createSinglePage(await listProfiles(database, session.userId)),
  );
}
