import type { ArticleImport } from '@portal/contract/library';
import type { Database } from '../../database/database.ts';
import type { StoredItem } from '../../imports/import-row.ts';
import { matchCodes } from '../../imports/reference-repository.ts';

export function listStoredArticles(
  database: Database,
  keys: { code: string }[],
): Promise<StoredItem<ArticleImport>[]> {
  const codes = keys.map((key) => key.code);

  return database
    .selectFrom('articles')
    .select(['code', 'title', 'language', 'notice', 'withdrawn', 'topic', 'body', 'publishedDate'])
    .where(matchCodes('articles.code', codes))
    .execute();
}
