import { routes } from '@portal/contract/route-table';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getUnitPreferences, updateUnitPreferences } from './unit-preference-repository.ts';

export function registerUnitPreferenceRoutes(
  router: Router,
  { database }: ServerDependencies,
): void {
  router.addRoute(routes.getUnitPreferences, ({ session }) =>
    getUnitPreferences(database, session.userId),
  );

  router.addRoute(routes.updateUnitPreferences, async ({ session, body }) => {
    await updateUnitPreferences(database, session.userId, body);
    await publishUserEvent(database, session.userId, { topic: 'account' });
    return getUnitPreferences(database, session.userId);
  });
}
