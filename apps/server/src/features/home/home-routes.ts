import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getHomeSummary } from './home-repository.ts';

export function registerHomeRoutes(router: Router, { database }: ServerDependencies): void {
  router.addRoute(routes.getHomeSummary, ({ profile }) => getHomeSummary(database, profile));
}
