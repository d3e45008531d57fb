import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { listBackOfficeEntries } from './back-office-repository.ts';
import { withdrawEntry, withdrawEntryAsHospital } from './end-entries.ts';
import { getEntry, listWaitingEntries } from './entry-repository.ts';
import { joinWaitlist } from './join-waitlist.ts';

export function registerWaitlistRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  router.addRoute(routes.joinWaitlist, ({ actor, profile, body }) =>
    joinWaitlist(dependencies, actor, profile, body),
  );

  router.addRoute(routes.listWaitlistEntries, async ({ profile }) =>
    createSinglePage(await listWaitingEntries(database, profile)),
  );

  router.addRoute(routes.getWaitlistEntry, ({ profile, params }) =>
    getEntry(database, profile, params.waitlistEntryId),
  );

  router.addRoute(routes.withdrawWaitlistEntry, ({ actor, profile, params }) =>
    withdrawEntry(dependencies, actor, profile, params.waitlistEntryId),
  );

  router.addRoute(routes.listWaitlistEntriesAsBackOffice, async ({ query, logAccess }) => {
    const page = await listBackOfficeEntries(database, query, clock.now());
    await logAccess({ waitlistEntryId: page.items.map(({ id }) => id) });
    return page;
  });

  router.addRoute(routes.withdrawWaitlistEntryAsBackOffice, ({ actor, params }) =>
    withdrawEntryAsHospital(dependencies, actor, params.waitlistEntryId),
  );
}
