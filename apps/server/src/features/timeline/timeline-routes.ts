import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getHealthSummary } from './health-summary-repository.ts';
import { listTimeline } from './timeline-repository.ts';

export function registerTimelineRoutes(router: Router, { database }: ServerDependencies): void {
  router.addRoute(routes.getHealthSummary, ({ profile }) => getHealthSummary(database, profile));

  router.addRoute(routes.listTimeline, ({ profile, query }) =>
    listTimeline(database, profile, query),
  );
}
