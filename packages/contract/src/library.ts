import { z } from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
} from './fields.ts';
import { defineImportRoute } from './import-route.ts';
import { contentImportSchema, languageQuerySchema } from './library-content.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { quizSummarySchema } from './quizzes.ts';
import { defineRoute } from './route.ts';
import { MAX_SEARCH_LENGTH } from './search-text.ts';

const MAX_BODY_LENGTH = 30_000;

const topicSchema = createRequiredTextSchema(60);

const articleSummarySchema = z.object({
  id: idSchema,
  topic: z.string(),
  title: z.string(),
  excerpt: z.string(),
  publishedDate: z.string(),
});
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

const articleSchema = articleSummarySchema.extend({
  body: z.string(),
  notice: z.string().nullable(),
  quizzes: z.array(quizSummarySchema),
});
export type Article = z.infer<typeof articleSchema>;

const articleQuerySchema = pageQuerySchema.extend({
  ...languageQuerySchema.shape,
  topic: topicSchema.optional(),
  search: createTextSchema(MAX_SEARCH_LENGTH).default(''),
});
export type ArticleQuery = z.output<typeof articleQuerySchema>;

const articleImportSchema = contentImportSchema.extend({
  topic: topicSchema,
  body: createRequiredTextSchema(MAX_BODY_LENGTH).describe(
    'One paragraph per line. "# " starts a heading and "- " a list item.',
  ),
  publishedDate: calendarDateSchema.describe('The article is hidden before this date.'),
});
export type ArticleImport = z.output<typeof articleImportSchema>;

export const libraryRoutes = {
  listArticleTopics: defineRoute({
    method: 'GET',
    path: '/v1/article-topics',
    summary: 'List the topics that have a published article',
    access: 'session',
    query: languageQuerySchema,
    response: createPageSchema(z.string()),
  }),
  listArticles: defineRoute({
    method: 'GET',
    path: '/v1/articles',
    summary: 'List articles, newest first; a search ranks them by matching words and stems',
    access: 'session',
    query: articleQuerySchema,
    response: createPageSchema(articleSummarySchema),
  }),
  getArticle: defineRoute({
    method: 'GET',
    path: '/v1/articles/:articleId',
    summary: 'Read an article with its related quizzes',
    access: 'session',
    params: z.object({ articleId: idSchema }),
    response: articleSchema,
  }),
  importArticles: defineImportRoute({
    collection: 'articles',
    summary: 'Create, update or withdraw articles by code',
    itemSchema: articleImportSchema,
    keyFields: ['code'],
  }),
};
