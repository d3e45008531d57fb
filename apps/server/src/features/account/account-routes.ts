import { routes } from '@portal/contract/route-table';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import type { Router } from '../../http/router.ts';
import { getAccount, updateUser } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { changeSignInDetails } from './change-sign-in-details.ts';
import { savePersonalDetails, updatePersonalDetails } from './save-personal-details.ts';

export function registerAccountRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.getAccount, ({ session }) => getAccount(database, session.userId));

  router.addRoute(routes.savePersonalDetails, async ({ session, body }) => {
    await savePersonalDetails(dependencies, session.userId, body);
    return getAccount(database, session.userId);
  });

  router.addRoute(routes.updatePersonalDetails, async ({ session, body }) => {
    await updatePersonalDetails(dependencies, session.userId, body);
    return getAccount(database, session.userId);
  });

  router.addRoute(routes.saveLanguage, async ({ session, body }) => {
    await updateUser(database, session.userId, { language: body.language });
    await publishUserEvent(database, session.userId, { topic: 'account' });
  });

  router.addRoute(routes.changeAccountEmail, ({ body, logAccess }) =>
    changeSignInDetails(dependencies, body.phone, { email: body.email }, logAccess),
  );

  router.addRoute(routes.releasePhoneNumber, ({ body, logAccess }) =>
    changeSignInDetails(dependencies, body.phone, { phone: null }, logAccess),
  );
}
