import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import { clearStaffCookie, readStaffCookie, setStaffCookie } from '../../access/staff-cookies.ts';
import { updateLastActiveAt } from '../../access/staff-session-repository.ts';
import { endStaffSession } from '../../access/staff-sessions.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { serveConsole } from './serve-console.ts';
import { completeStaffSignIn, startStaffSignIn } from './staff-sign-in.ts';

export function registerConsoleRoutes(router: Router, dependencies: ServerDependencies): void {
  const { configuration, database, clock, identityProvider } = dependencies;

  if (identityProvider) serveConsole(router.server);

  router.addRoute(routes.startStaffSignIn, async ({ reply }) => {
    const seed = randomUUID();
    const url = await startStaffSignIn(dependencies, seed);

    setStaffCookie(configuration, reply, 'staff-sign-in', seed);
    await reply.redirect(url);
  });

  router.addRoute(routes.completeStaffSignIn, async ({ request, reply }) => {
    const seed = readStaffCookie(configuration, request, 'staff-sign-in');
    const { resultUrl, sessionToken } = await completeStaffSignIn(dependencies, request.url, seed);

    clearStaffCookie(configuration, reply, 'staff-sign-in');
    if (sessionToken) setStaffCookie(configuration, reply, 'staff-session', sessionToken);
    await reply.redirect(resultUrl);
  });

  router.addRoute(routes.getStaffSession, async ({ staff }) => ({
    staff,
    today: getToday(dependencies),
  }));

  router.addRoute(routes.reportStaffActivity, ({ tokenHash }) =>
    updateLastActiveAt(database, tokenHash, clock.now()),
  );

  router.addRoute(routes.deleteStaffSession, async ({ tokenHash, staff, reply }) => {
    await endStaffSession(dependencies, { tokenHash, staff });
    clearStaffCookie(configuration, reply, 'staff-session');
  });
}
