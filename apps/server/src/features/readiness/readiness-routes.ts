import { routes } from '@portal/contract/route-table';
import { checkConnection } from '../../database/check-connection.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerReadinessRoutes(router: Router, { database }: ServerDependencies): void {
  router.addRoute(routes.getReadiness, async () => {
    await checkConnection(database);
    return { status: 'ready' as const };
  });
}
