import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { registerDeletionPageRoutes } from './deletion-page-routes.ts';
import { requestAccountDeletion } from './request-account-deletion.ts';

export function registerAccountDeletionRoutes(
  router: Router,
  dependencies: ServerDependencies,
): void {
  router.addRoute(routes.deleteAccount, ({ actor, session }) =>
    requestAccountDeletion(dependencies, actor, session.userId),
  );

  registerDeletionPageRoutes(router, dependencies);
}
