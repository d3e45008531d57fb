import { useLocation, useSearchParams } from 'react-router';
import { z } from 'zod';

export const NO_FILTERS = z.object({});

interface HistoryState {
  search: string;
  /** The cursor of each page from the second to the current one. */
  cursors: string[];
}

export interface Pagination {
  pageIndex: number;
  cursor: string | undefined;
  showNextPage: (nextCursor: string) => void;
  showPreviousPage: () => void;
}

export interface ListState<Filters> {
  filters: Filters;
  /** An empty value removes its filter. */
  setFilters: (changes: Partial<Record<keyof Filters, string | null>>) => void;
  search: string;
  setSearch: (search: string) => void;
  pagination: Pagination;
}

/**
 * The state of a list page, which survives a reload and Back. Filters are in the URL, so each field of
 * `filterSchema` needs a `catch` value. The search text and the cursors can name a patient, so they
 * are in the history entry's state, which the browser's history list does not show.
 */
export function useListState<Filters>(filterSchema: z.ZodType<Filters>): ListState<Filters> {
  const [searchParams, setSearchParams] = useSearchParams();
  const { search = '', cursors = [] } = (useLocation().state ?? {}) as Partial<HistoryState>;

  const setHistoryState = (state: HistoryState): void =>
    setSearchParams(searchParams, { state, replace: true });

  return {
    filters: filterSchema.parse(Object.fromEntries(searchParams)),
    setFilters: (changes) => {
      const nextParams = new URLSearchParams(searchParams);
      for (const [name, value] of Object.entries<string | null | undefined>(changes)) {
        if (value) nextParams.set(name, value);
        else nextParams.delete(name);
      }
      setSearchParams(nextParams, { state: { search } });
    },
    search,
    setSearch: (nextSearch) => setHistoryState({ search: nextSearch, cursors: [] }),
    pagination: {
      pageIndex: cursors.length,
      cursor: cursors.at(-1),
      showNextPage: (cursor) => setHistoryState({ search, cursors: [...cursors, cursor] }),
      showPreviousPage: () => setHistoryState({ search, cursors: cursors.slice(0, -1) }),
    },
  };
}
