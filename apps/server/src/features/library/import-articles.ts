import { parseArticleBody } from '@portal/contract/article-body';
import type { ArticleImport } from '@portal/contract/library';
import { routes } from '@portal/contract/route-table';
import { normalizeSearchText } from '@portal/contract/search-text';
import { completeRows } from '../../imports/complete-rows.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import type { PartialRow } from '../../imports/import-row.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import { listStoredArticles } from './article-import-repository.ts';

const MAX_EXCERPT_LENGTH = 200;

function buildExcerpt(body: string): string {
  const paragraph = parseArticleBody(body).find((block) => block.type === 'paragraph')?.text ?? '';
  // Slicing by code point cannot split a surrogate pair.
  const excerpt = [...paragraph].slice(0, MAX_EXCERPT_LENGTH).join('');

  return excerpt === paragraph ? excerpt : `${excerpt}…`;
}

export async function importArticles(
  { transaction }: ImportContext,
  partialRows: PartialRow<ArticleImport, 'code'>[],
): Promise<void> {
  const rows = await completeRows(
    transaction,
    'articles',
    routes.importArticles,
    partialRows,
    listStoredArticles,
  );

  const articles = rows.map(({ item }) => ({
    ...item,
    language: item.language ?? null,
    notice: item.notice || null,
    excerpt: buildExcerpt(item.body),
    topicSearchText: normalizeSearchText(item.topic),
    titleSearchText: normalizeSearchText(item.title),
    searchText: normalizeSearchText(`${item.title} ${item.topic} ${item.body}`),
  }));
  await upsertRows(transaction, 'articles', 'code', articles);
}
