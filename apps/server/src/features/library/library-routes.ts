import { routes } from '@portal/contract/route-table';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { listArticleQuizzes } from '../quizzes/quiz-repository.ts';
import { getArticle, listArticles, listArticleTopics } from './article-repository.ts';

export function registerLibraryRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.listArticleTopics, ({ query }) =>
    listArticleTopics(database, getToday(dependencies), query.language),
  );
  router.addRoute(routes.listArticles, ({ query }) =>
    listArticles(database, getToday(dependencies), query),
  );
  router.addRoute(routes.getArticle, async ({ session, params: { articleId } }) => {
    const article = await getArticle(database, getToday(dependencies), articleId);
    const quizzes = await listArticleQuizzes(database, session.userId, articleId);

    return { ...article, quizzes };
  });
}
