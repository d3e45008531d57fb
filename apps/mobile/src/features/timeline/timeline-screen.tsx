import { getCalendarMonth } from '@portal/contract/calendar-dates';
import { timelineKindSchema, type TimelineItem } from '@portal/contract/timeline';
import ListTree from 'lucide-react-native/icons/list-tree';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { startBooking } from '../../navigation/start-booking';
import { useDebouncedValue } from '../../react/use-debounced-value';
import { FilterChips } from '../../ui/choices';
import { SearchField } from '../../ui/forms/search-field';
import { ListScreen } from '../../ui/list-screen';
import type { EmptyStateProps } from '../../ui/state-views';
import { ConnectRecordsPrompt } from '../patients/connect-records-prompt';
import { useTimeline } from './timeline-queries';
import { TimelineRow } from './timeline-row';

const FILTERS = ['all', ...timelineKindSchema.options] as const;

function getMonthOrYear(item: TimelineItem): string {
  return getCalendarMonth('startDate' in item && item.startDate ? item.startDate : item.date);
}

export function TimelineScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatPartialDate } = useFormatters();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const timelineQuery = useTimeline(debouncedSearch, filter === 'all' ? undefined : filter);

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
      isGrouped
      getSectionTitle={(item) => formatPartialDate(getMonthOrYear(item))}
      renderItem={(item) => <TimelineRow item={item} hasDetails />}
      emptyState={emptyState}
    />
  );
}
