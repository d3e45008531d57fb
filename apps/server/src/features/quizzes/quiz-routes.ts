import { routes } from '@portal/contract/route-table';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { awardBadges, listBadges } from './badge-repository.ts';
import { getQuiz, listQuizzes } from './quiz-repository.ts';
import { submitQuizAttempt } from './submit-quiz-attempt.ts';

export function registerQuizRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  router.addRoute(routes.listQuizzes, ({ session, query }) =>
    listQuizzes(database, session.userId, query),
  );
  router.addRoute(routes.getQuiz, ({ params }) => getQuiz(database, params.quizId));
  router.addRoute(routes.submitQuizAttempt, ({ session, params, query, body }) =>
    submitQuizAttempt(dependencies, { ...body, ...params, ...query, userId: session.userId }),
  );

  router.addRoute(routes.listBadges, async ({ session: { userId }, query }) => {
    // A badge may have been published since the user's last attempt.
    await awardBadges(database, { userId, attemptId: null, earnedAt: clock.now().toISOString() });

    return createSinglePage(await listBadges(database, userId, query.language));
  });
}
