import { routes } from '@portal/contract/route-table';
import type { Router } from '../http/router.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { listFeedEvents } from './event-feed-repository.ts';

export function registerEventFeedRoutes(router: Router, { database }: ServerDependencies): void {
  router.addRoute(routes.listFeedEvents, ({ query }) => listFeedEvents(database, query));
}
