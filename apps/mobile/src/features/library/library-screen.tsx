import type { ArticleSummary } from '@portal/contract/library';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { useConnection } from '../../offline/connection-provider';
import { useDebouncedValue } from '../../react/use-debounced-value';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { FilterChips } from '../../ui/choices';
import { SearchField } from '../../ui/forms/search-field';
import { ListScreen } from '../../ui/list-screen';
import { Notice } from '../../ui/notice';
import type { EmptyStateProps } from '../../ui/state-views';
import { SPACING } from '../../ui/theme';
import { useArticles, useArticleTopics, useViewedArticleSearch } from './library-queries';

const ALL_TOPICS = '';

function ArticleCard({ article }: { article: ArticleSummary }): ReactNode {
  return (
    <Card style={styles.card} onPress={() => openScreen(`/library/${article.id}`)}>
      <AppText variant="captionStrong" color="brand">
        {article.topic}
      </AppText>
      <AppText variant="bodyStrong">{article.title}</AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {article.excerpt}
      </AppText>
    </Card>
  );
}

function TopicFilter(props: { value: string; onChange: (topic: string) => void }): ReactNode {
  const { t } = useTranslation();
  const topics = useArticleTopics().data?.items ?? [];

  return (
    <FilterChips
      {...props}
      options={[
        { value: ALL_TOPICS, label: t('library.allTopics') },
        ...topics.map((topic) => ({ value: topic, label: topic })),
      ]}
    />
  );
}

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const [topic, setTopic] = useState(ALL_TOPICS);
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  const articlesQuery = useArticles({ search: debouncedSearch, topic: topic || undefined });
  const searchViewedArticles = useViewedArticleSearch();

  function clearFilters(): void {
    setSearch('');
    setTopic(ALL_TOPICS);
  }

  const noMatchState: EmptyStateProps = {
    icon: SearchX,
    title: t('library.noResults'),
    message: t('library.noResultsHint'),
    action: { label: t('library.showAll'), onPress: clearFilters },
  };
  const noArticleState: EmptyStateProps = {
    icon: BookOpen,
    title: t('library.empty'),
    message: t(isOnline ? 'library.emptyHint' : 'library.emptyOfflineHint'),
  };
  const isFiltered = debouncedSearch !== '' || topic !== ALL_TOPICS;

  return (
    <ListScreen<ArticleSummary>
      title={t('library.title')}
      header={
        <>
          <SearchField label={t('library.search')} value={search} onChange={setSearch} />
          {isOnline ? (
            <TopicFilter value={topic} onChange={setTopic} />
          ) : (
            <Notice message={t('library.viewedOnly')} />
          )}
        </>
      }
      query={
        isOnline
          ? articlesQuery
          : {
              data: searchViewedArticles(debouncedSearch),
              error: null,
              refetch: articlesQuery.refetch,
            }
      }
      renderItem={(article) => <ArticleCard article={article} />}
      emptyState={isFiltered ? noMatchState : noArticleState}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
