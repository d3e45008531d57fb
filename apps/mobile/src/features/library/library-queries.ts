import { hasErrorCode } from '@portal/contract/errors';
import type { Article, ArticleSummary } from '@portal/contract/library';
import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import { normalizeSearchText, splitSearchWords } from '@portal/contract/search-text';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { buildQueryKey } from '../../api/query-keys';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useLanguage } from '../../i18n/language-provider';

interface ArticleFilter {
  search: string;
  topic: string | undefined;
}

export function useArticleTopics(): UseQueryResult<Page<string>> {
  const { language } = useLanguage();
  return useRouteQuery(routes.listArticleTopics, { query: { language } });
}

export function useArticles(filter: ArticleFilter): PagedQuery<ArticleSummary> {
  const { language } = useLanguage();
  return usePagedRouteQuery(routes.listArticles, { query: { ...filter, language } });
}

export function useArticle(articleId: string): UseQueryResult<Article> {
  return useRouteQuery(routes.getArticle, { params: { articleId } }, { isPersisted: true });
}

function countMatchingWords(text: string, words: string[]): number {
  const searchText = normalizeSearchText(text);
  return words.filter((word) => searchText.includes(word)).length;
}

/** A word in the title counts twice. The phone has no dictionary, so it knows no stems. */
function rankArticles(articles: Article[], search: string): Article[] {
  const words = splitSearchWords(search);
  if (words.length === 0) return articles;

  return articles
    .map((article) => ({
      article,
      rank:
        countMatchingWords(article.title, words) +
        countMatchingWords(`${article.title} ${article.topic} ${article.body}`, words),
    }))
    .filter(({ rank }) => rank > 0)
    .sort((first, second) => second.rank - first.rank)
    .map(({ article }) => article);
}

/** Returns a search over the cached articles, which are those that can be read offline. */
export function useViewedArticleSearch(): (search: string) => Article[] {
  const queryClient = useQueryClient();

  return (search) => {
    const articles = queryClient
      .getQueriesData<Article>({
        queryKey: buildQueryKey(routes.getArticle, {}),
        predicate: ({ state }) => !hasErrorCode(state.error, 'not_found'),
      })
      .flatMap(([, article]) => article ?? []);

    return rankArticles(articles, search);
  };
}
