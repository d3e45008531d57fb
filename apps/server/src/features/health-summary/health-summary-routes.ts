import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { sendHealthSummary } from './send-health-summary.ts';

export function registerHealthSummaryRoutes(
  router: Router,
  dependencies: ServerDependencies,
): void {
  router.addRoute(routes.downloadHealthSummary, ({ profile, query, reply }) =>
    sendHealthSummary(dependencies, reply, {
      ...query,
      profile,
      ownerUserId: profile.ownerUserId,
      requesterId: profile.ownerUserId,
    }),
  );
}
