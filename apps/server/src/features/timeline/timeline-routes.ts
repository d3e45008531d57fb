import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getHealthOverview } from './health-overview-repository.ts';
import { listTimeline } from './timeline-repository.ts';

export function registerTimelineRoutes(router: Router, { database }: ServerDependencies): void {
  router.addRoute(routes.getHealthOverview, ({ profile }) => getHealthOverview(database, profile));

  router.addRoute(routes.listTimeline, ({ profile, query }) =>
    listTimeline(database, profile, query),
  );
}
