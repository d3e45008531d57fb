import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { getVisibleData, QueryView } from '../../ui/query-view';
import { EmptyState } from '../../ui/state-views';
import { ListGroup } from '../../ui/list-row';
import { useTimeline } from '../timeline/timeline-queries';
import { TimelineRow } from '../timeline/timeline-row';

export function SearchResults({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  const query = useTimeline(search, undefined);

  if (getVisibleData(query)?.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('timeline.noMatchesTitle')}
        message={t('timeline.noMatchesMessage')}
      />
    );
  }

  return (
    <>
      <QueryView query={query}>
        {(items) => (
          <ListGroup>
            {items.map((item) => (
              <TimelineRow key={item.id} item={item} hasDetails />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('health.moreResults')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
