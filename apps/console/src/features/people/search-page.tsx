import type { Page as ResultPage } from '@portal/contract/pagination';
import { MIN_PERSON_SEARCH_LENGTH } from '@portal/contract/reception';
import type { routes } from '@portal/contract/route-table';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { NO_FILTERS, useListState } from '../../navigation/use-list-state.ts';
import type { Column } from '../../ui/data-table.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { SearchInput } from '../../ui/search-input.tsx';

type SearchRoute<Row> = Pick<typeof routes.searchPatients, 'method' | 'access' | 'body'> & {
  path: string;
  summary: string;
  response: z.ZodType<ResultPage<Row>>;
};

interface SearchPageProps<Row> {
  route: SearchRoute<Row>;
  columns: Column<Row>[];
  Icon: LucideIcon;
  messages: Record<'title' | 'search', string> &
    Record<'start' | 'noMatch', { title: string; hint: string }>;
}

export function SearchPage<Row extends { id: string }>({
  route,
  columns,
  Icon,
  messages,
}: SearchPageProps<Row>): ReactNode {
  const { search, setSearch, pagination } = useListState(NO_FILTERS);
  const isEnabled = search.length >= MIN_PERSON_SEARCH_LENGTH;
  const results = useRouteQuery(
    route,
    { body: { search, cursor: pagination.cursor } },
    { isEnabled, isList: true },
  );

  return (
    <Page title={messages.title}>
      <SearchInput
        label={messages.search}
        value={search}
        onChange={setSearch}
        width={440}
        autoFocus
      />
      <Panel>
        {isEnabled ? (
          <PagedTable
            label={messages.title}
            query={results}
            columns={columns}
            getRowKey={({ id }) => id}
            pagination={pagination}
            emptyState={{ Icon, ...messages.noMatch }}
          />
        ) : (
          <EmptyState Icon={Icon} {...messages.start} />
        )}
      </Panel>
    </Page>
  );
}
