import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { listAgenda } from './list-agenda.ts';

export function registerAgendaRoutes(router: Router, dependencies: ServerDependencies): void {
  router.addRoute(routes.listAgenda, async ({ session, logAccess }) => {
    const { items, subjectIds } = await listAgenda(dependencies, session.userId);
    await logAccess({ subjectIds });
    return { items, nextCursor: null };
  });
}
