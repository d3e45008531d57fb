import { calendarDateSchema, idSchema, type Language } from '@portal/contract/fields';
import type { Article, ArticleQuery, ArticleSummary } from '@portal/contract/library';
import type { Page } from '@portal/contract/pagination';
import { normalizeSearchText } from '@portal/contract/search-text';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { buildLanguageCondition } from '../../database/language-condition.ts';
import { createPage, createSinglePage, decodeCursor } from '../../database/pagination.ts';
import type { DB } from '../../database/tables.generated.ts';
import { requireRecord } from '../../http/require-record.ts';
import { prepareSearchRank } from './article-search-repository.ts';

const SUMMARY_COLUMNS = ['id', 'topic', 'title', 'excerpt', 'publishedDate'] as const;

const sortKeySchema = z.tuple([z.int32(), calendarDateSchema, idSchema]);

function selectPublishedArticles(
  database: Database,
  today: string,
): SelectQueryBuilder<DB, 'articles', object> {
  return database
    .selectFrom('articles')
    .where('withdrawn', '=', false)
    .where('publishedDate', '<=', today);
}

export async function listArticleTopics(
  database: Database,
  today: string,
  language: Language,
): Promise<Page<string>> {
  const rows = await selectPublishedArticles(database, today)
    .where(buildLanguageCondition(language))
    .distinctOn('topicSearchText')
    .select('topic')
    .orderBy('topicSearchText')
    .orderBy('topic')
    .execute();

  return createSinglePage(rows.map((row) => row.topic));
}

export async function listArticles(
  database: Database,
  today: string,
  { language, topic, search, cursor, limit }: ArticleQuery,
): Promise<Page<ArticleSummary>> {
  const rankExpression = search ? await prepareSearchRank(database, search, language) : sql`0`;
  // Without `offset 0`, PostgreSQL computes the rank again for each clause that uses it.
  const ranking = sql<{ rank: number }>`(select ${rankExpression} as rank offset 0)`;

  let query = selectPublishedArticles(database, today)
    .crossJoinLateral(ranking.as('ranking'))
    .select([...SUMMARY_COLUMNS, 'rank'])
    .where(buildLanguageCondition(language))
    .orderBy('rank', 'desc')
    .orderBy('publishedDate', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);

  if (search) query = query.where('rank', '>', 0);
  if (topic) query = query.where('topicSearchText', '=', normalizeSearchText(topic));
  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, sortKeySchema));
    query = query.where(sql<boolean>`(rank, published_date, id) < (${sortKey})`);
  }

  const rows = await query.execute();
  return createPage(rows, limit, (row) => [row.rank, row.publishedDate, row.id]);
}

export async function getArticle(
  database: Database,
  today: string,
  articleId: string,
): Promise<Omit<Article, 'quizzes'>> {
  const article = await selectPublishedArticles(database, today)
    .select([...SUMMARY_COLUMNS, 'body', 'notice'])
    .where('id', '=', articleId)
    .executeTakeFirst();

  return requireRecord(article, `articleId=${articleId}`);
}
