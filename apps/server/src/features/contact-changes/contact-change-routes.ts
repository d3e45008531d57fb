import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import { getAccount } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { confirmEmailChange, requestEmailChange } from './change-email.ts';
import { confirmPhoneChange, requestPhoneChange } from './change-phone.ts';

export function registerContactChangeRoutes(
  router: Router,
  dependencies: ServerDependencies,
): void {
  const { database } = dependencies;

  router.addRoute(routes.requestEmailChange, ({ session, body }) =>
    requestEmailChange(dependencies, session.userId, body.email),
  );

  router.addRoute(routes.confirmEmailChange, async ({ session, body }) => {
    await confirmEmailChange(dependencies, session, body);
    return getAccount(database, session.userId);
  });

  router.addRoute(routes.requestPhoneChange, ({ session, body }) =>
    requestPhoneChange(dependencies, session.userId, body.phone),
  );

  router.addRoute(routes.confirmPhoneChange, async ({ session, body }) => {
    await confirmPhoneChange(dependencies, session, body);
    return getAccount(database, session.userId);
  });
}
