import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import { listProfiles } from '../../profiles/profile-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { addRelative, requestConsent } from './add-relative.ts';
import { confirmConsent } from './consent-codes.ts';
import { registerRevocationPageRoutes } from './revocation-page-routes.ts';
import { removeRelative, revokeConsent } from './revoke-consent.ts';
import { getRelativeRow, updateRelative } from './update-relative.ts';

export function registerFamilyRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  router.addRoute(routes.listProfiles, async ({ session }) =>
    createSinglePage(await listProfiles(database, session.userId, clock.now())),
  );

  router.addRoute(routes.addRelative, ({ session, body }) =>
    addRelative(dependencies, session.userId, body),
  );

  router.addRoute(routes.getRelativeDetails, ({ profile }) => getRelativeRow(database, profile));

  router.addRoute(routes.updateRelative, ({ actor, profile, body }) =>
    updateRelative(dependencies, actor, profile, body),
  );

  router.addRoute(routes.requestConsent, ({ profile, body }) =>
    requestConsent(dependencies, profile, body),
  );

  router.addRoute(routes.confirmConsent, ({ profile, body }) =>
    confirmConsent(dependencies, profile, body.verificationCode),
  );

  router.addRoute(routes.revokeConsent, ({ actor, profile }) =>
    revokeConsent(dependencies, profile.id, { cause: 'accountHolder', actor }),
  );

  router.addRoute(routes.removeRelative, ({ actor, profile }) =>
    removeRelative(dependencies, actor, profile.id),
  );

  router.addRoute(routes.revokeConsentAsBackOffice, ({ actor, params }) =>
    revokeConsent(dependencies, params.profileId, { cause: 'hospital', actor }),
  );

  registerRevocationPageRoutes(router, dependencies);
}
