import { Button, Group, Text } from '@mantine/core';
import { DEFAULT_PAGE_SIZE, type Page } from '@portal/contract/pagination';
import type { UseQueryResult } from '@tanstack/react-query';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useMessages } from '../i18n/language-context.tsx';
import { commonMessages } from '../i18n/messages/common.ts';
import type { ErrorMessages } from '../i18n/messages/errors.ts';
import { useFormatters } from '../i18n/use-formatters.ts';
import type { Pagination } from '../navigation/use-list-state.ts';
import { DataTable, type DataTableProps } from './data-table.tsx';
import { EmptyState, type EmptyStateProps } from './empty-state.tsx';
import { QueryView } from './query-view.tsx';

interface PagerProps {
  query: UseQueryResult<Page<unknown>>;
  pagination: Pagination;
}

function Pager({ query: { data: page, isPlaceholderData }, pagination }: PagerProps): ReactNode {
  const { paging } = useMessages(commonMessages);
  const { formatNumber } = useFormatters();

  const { items = [], nextCursor } = page ?? {};
  const offset = pagination.pageIndex * DEFAULT_PAGE_SIZE;
  if (offset === 0 && !nextCursor) return null;

  const showNextPage = (): void => {
    // Placeholder data has the cursor of the page that is already loading.
    if (nextCursor && !isPlaceholderData) pagination.showNextPage(nextCursor);
  };

  return (
    <Group gap="xs" className="pager">
      <Text role="status" c="dimmed" flex={1}>
        {items.length > 0 &&
          paging.rows(formatNumber(offset + 1), formatNumber(offset + items.length))}
      </Text>
      <Button
        variant="default"
        size="xs"
        leftSection={<ChevronLeft size={16} />}
        disabled={offset === 0}
        onClick={pagination.showPreviousPage}
      >
        {paging.previous}
      </Button>
      <Button
        variant="default"
        size="xs"
        rightSection={<ChevronRight size={16} />}
        disabled={!nextCursor}
        onClick={showNextPage}
      >
        {paging.next}
      </Button>
    </Group>
  );
}

interface PagedTableProps<Row> extends Omit<DataTableProps<Row>, 'rows'> {
  /** Must use `pagination.cursor` and the default page size. */
  query: UseQueryResult<Page<Row>>;
  pagination: Pagination;
  emptyState: EmptyStateProps;
  errorOverrides?: ErrorMessages;
}

export function PagedTable<Row>({
  query,
  pagination,
  emptyState,
  errorOverrides,
  ...table
}: PagedTableProps<Row>): ReactNode {
  return (
    <>
      <QueryView query={query} errorOverrides={errorOverrides}>
        {({ items }) =>
          items.length > 0 ? <DataTable {...table} rows={items} /> : <EmptyState {...emptyState} />
        }
      </QueryView>
      <Pager query={query} pagination={pagination} />
    </>
  );
}
