import { routes } from '@portal/contract/route-table';
import { sql } from 'kysely';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

export function registerReadinessRoutes(router: Router, { database }: ServerDependencies): void {
  router.addRoute(routes.getReadiness, async () => {
    await sql`select 1`.execute(database);
    return { status: 'ready' as const };
  });
}
