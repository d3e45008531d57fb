import { useState } from 'react';
import type { PagedQuery } from './use-route-query';

interface RowLimit {
  rowCount: number;
  hasMoreRows: boolean;
  showMoreRows: () => void;
}

/** For a list inside a form, which shows only its first rows. It fetches a page when they run out. */
export function useRowLimit(
  query: PagedQuery<unknown>,
  { initialCount, addedCount }: { initialCount: number; addedCount: number },
): RowLimit {
  const [rowCount, setRowCount] = useState(initialCount);
  const loadedCount = query.data?.length ?? 0;

  function showMoreRows(): void {
    const nextRowCount = rowCount + addedCount;
    setRowCount(nextRowCount);
    if (nextRowCount > loadedCount && query.hasNextPage) void query.fetchNextPage();
  }

  return { rowCount, hasMoreRows: loadedCount > rowCount || query.hasNextPage, showMoreRows };
}
