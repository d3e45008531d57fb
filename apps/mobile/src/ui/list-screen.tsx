import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { addSectionPositions, ListCell } from './list-cell';
import { getVisibleData, QueryFallback, StaleDataNotice, type ViewableQuery } from './query-view';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { EmptyState, LoadingState, type EmptyStateProps } from './state-views';
import { SPACING } from './theme';
import { useRefreshControl } from './use-refresh-control';

interface ListQuery<Item> extends ViewableQuery<Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface ListScreenProps<Item> extends ScreenFrameProps {
  query: ListQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list and stays mounted in every state, so a search field keeps its focus. */
  header?: ReactNode;
  /** Follows the last item, or the empty state. */
  endContent?: ReactElement;
  emptyState: EmptyStateProps;
  /** Joins the items of a section into one card. Each item is then a `ListRow`. */
  isGrouped?: boolean;
  /** Adjacent items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
}

/** A virtualized list that loads the next page at its end and refreshes on pull. */
export function ListScreen<Item extends { id: string }>({
  query,
  renderItem,
  header,
  endContent,
  emptyState,
  isGrouped,
  getSectionTitle,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const items = getVisibleData(query);
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        data={addSectionPositions(items ?? [], getSectionTitle)}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: { item, ...position } }) => (
          <ListCell isGrouped={isGrouped} {...position}>
            {renderItem(item)}
          </ListCell>
        )}
        ListHeaderComponent={
          <Column gap="lg" style={header || query.error ? styles.header : undefined}>
            {header}
            <StaleDataNotice query={query} />
          </Column>
        }
        ListEmptyComponent={
          items ? <EmptyState {...emptyState} /> : <QueryFallback query={query} />
        }
        ListFooterComponent={query.isFetchingNextPage ? <LoadingState rowCount={1} /> : endContent}
        onEndReached={loadNextPage}
        // The default keeps the first row in place, which hides a new item above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { marginBottom: SPACING.lg },
});
