import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import {
  createReviewerSession,
  issueReviewerCode,
  withdrawReviewerCode,
} from './reviewer-codes.ts';
import { lockUnexpiredCode } from './reviewer-repository.ts';

export function registerStoreReviewRoutes(router: Router, dependencies: ServerDependencies): void {
  const { configuration, database, clock } = dependencies;

  router.addRoute(routes.issueReviewerCode, ({ actor, body }) =>
    issueReviewerCode(dependencies, actor, body.validDays),
  );

  router.addRoute(routes.getReviewerCodeStatus, async () => ({
    expiresAt: (await lockUnexpiredCode(database, clock.now()))?.expiresAt ?? null,
    deletionPageUrl: configuration.PUBLIC_URL + routes.getDeletionPage.path,
  }));

  router.addRoute(routes.withdrawReviewerCode, ({ actor }) =>
    withdrawReviewerCode(dependencies, actor),
  );

  router.addRoute(routes.createReviewerSession, ({ body }) =>
    createReviewerSession(dependencies, body),
  );
}
