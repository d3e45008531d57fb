import { parseArticleBody } from '@portal/contract/article-body';
import type { ArticleImport } from '@portal/contract/library';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { Database } from '../../database/database.ts';
import { assertUniqueRows, type ImportRow } from '../../imports/import-row.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';

const MAX_EXCERPT_LENGTH = 200;

function buildExcerpt(body: string): string {
  const paragraph = parseArticleBody(body).find((block) => block.type === 'paragraph')?.text ?? '';
  // Slicing by code point cannot split a surrogate pair.
  const excerpt = [...paragraph].slice(0, MAX_EXCERPT_LENGTH).join('');

  return excerpt === paragraph ? excerpt : `${excerpt}…`;
}

export async function importArticles(
  database: Database,
  rows: ImportRow<ArticleImport>[],
): Promise<void> {
  assertUniqueRows(rows, ['code']);

  const articles = rows.map(({ item }) => ({
    ...item,
    language: item.language ?? null,
    notice: item.notice || null,
    excerpt: buildExcerpt(item.body),
    topicSearchText: normalizeSearchText(item.topic),
    titleSearchText: normalizeSearchText(item.title),
    searchText: normalizeSearchText(`${item.title} ${item.topic} ${item.body}`),
  }));
  await database
    .transaction()
    .execute((transaction) => upsertRows(transaction, 'articles', 'code', articles));
}
