import type { ArticleSummary } from '@portal/contract/library';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useConnection } from '../../offline/connection-provider';
import { useDebouncedValue } from '../../react/use-debounced-value';
import { FilterChips } from '../../ui/choices';
import { SearchField } from '../../ui/forms/search-field';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { Notice } from '../../ui/notice';
import type { EmptyStateProps } from '../../ui/state-views';
import { useArticles, useArticleTopics, useViewedArticleSearch } from './library-queries';
import { getTopicAppearance } from './topic-appearance';

const ALL_TOPICS = '';

function ArticleRow({ article }: { article: ArticleSummary }): ReactNode {
  return (
    <ListRow
      {...getTopicAppearance(article.topic)}
      title={article.title}
      subtitle={article.topic}
      onPress={() => openScreen(`/library/${article.id}`)}
    />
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
      isGrouped
      renderItem={(article) => <ArticleRow article={article} />}
      emptyState={isFiltered ? noMatchState : noArticleState}
    />
  );
}
