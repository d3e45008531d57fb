import { getCalendarMonth } from '@portal/contract/calendar-dates';
import { timelineKindSchema, type TimelineItem } from '@portal/contract/timeline';
import ListTree from 'lucide-react-native/icons/list-tree';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { startBooking } from '../../navigation/start-booking';
import { useDebouncedValue } from '../../react/use-debounced-value';
import { AppText } from '../../ui/app-text';
import { FilterChips } from '../../ui/choices';
import { SearchField } from '../../ui/forms/search-field';
import { Column } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import type { EmptyStateProps } from '../../ui/state-views';
import { SPACING } from '../../ui/theme';
import { ConnectRecordsPrompt } from '../patients/connect-records-prompt';
import { TimelineCard } from './timeline-card';
import { useTimeline } from './timeline-queries';

const FILTERS = ['all', ...timelineKindSchema.options] as const;

/** Returns the first item of each calendar month. */
function findMonthStarts(items: TimelineItem[]): Set<TimelineItem> {
  const months = items.map(({ date }) => getCalendarMonth(date));
  return new Set(items.filter((_item, index) => months[index] !== months[index - 1]));
}

export function TimelineScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const timelineQuery = useTimeline(debouncedSearch, filter === 'all' ? undefined : filter);
  const monthStarts = findMonthStarts(timelineQuery.data ?? []);

  function clearFilters(): void {
    setFilter('all');
    setSearch('');
  }

  const emptyState: EmptyStateProps =
    filter === 'all' && debouncedSearch === ''
      ? {
          icon: ListTree,
          title: t('timeline.emptyTitle'),
          message: t('timeline.emptyMessage'),
          action: { label: t('booking.title'), onPress: startBooking },
        }
      : {
          icon: SearchX,
          title: t('timeline.noMatchesTitle'),
          message: t('timeline.noMatchesMessage'),
          action: { label: t('timeline.clearFilters'), onPress: clearFilters },
        };

  return (
    <ListScreen
      title={t('timeline.title')}
      hasPatientData
      header={
        <>
          <SearchField label={t('timeline.search')} value={search} onChange={setSearch} />
          <FilterChips
            options={FILTERS.map((value) => ({ value, label: t(`timeline.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          <ConnectRecordsPrompt />
        </>
      }
      query={timelineQuery}
      renderItem={(item) => (
        <Column>
          {monthStarts.has(item) && (
            <AppText variant="subheading" style={styles.month}>
              {formatDate(item.date, 'monthAndYear')}
            </AppText>
          )}
          <TimelineCard item={item} />
        </Column>
      )}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  month: { marginVertical: SPACING.sm },
});
