import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { findNextAppointment } from '../appointments/appointment-repository.ts';
import { listActiveRequests } from '../home-care/request-repository.ts';
import { listLatestEntries } from '../indicators/indicator-repository.ts';
import { countUnreadNotifications } from '../notifications/inbox-repository.ts';

export function registerHomeRoutes(router: Router, { database, clock }: ServerDependencies): void {
  router.addRoute(routes.getHomeSummary, async ({ profile }) => {
    const now = clock.now();

    return {
      nextAppointment: (await findNextAppointment(database, profile, now)) ?? null,
      latestIndicators: await listLatestEntries(database, profile),
      activeRequests: await listActiveRequests(database, profile),
      unreadCount: await countUnreadNotifications(database, profile.ownerUserId, now),
    };
  });
}
