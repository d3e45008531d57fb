import {
  buildDocumentSearchText,
  type DocumentCategory,
  type PatientDocument,
} from '@portal/contract/documents';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { PagedQuery } from '../../api/use-route-query';
import { useDocuments } from './document-queries';

/** Until the server responds, and offline, `data` is the matches in the unfiltered list. */
export function useFilteredDocuments(
  category: DocumentCategory | undefined,
  search: string,
): Omit<PagedQuery<PatientDocument>, 'data'> & { data: PatientDocument[] | undefined } {
  const { data: loadedDocuments = [] } = useDocuments(undefined);
  const query = useDocuments(category, search);
  if (query.data) return query;

  const words = normalizeSearchText(search).split(' ');
  const matches = loadedDocuments
    .filter((document) => !category || document.category === category)
    .filter((document) => words.every((word) => buildDocumentSearchText(document).includes(word)));

  return { ...query, data: matches.length > 0 ? matches : undefined };
}
