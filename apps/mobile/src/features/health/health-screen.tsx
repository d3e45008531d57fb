import type { TimelineItem } from '@portal/contract/timeline';
import ListTree from 'lucide-react-native/icons/list-tree';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useDebouncedValue } from '../../react/use-debounced-value';
import { IconButton } from '../../ui/button';
import { SearchField } from '../../ui/forms/search-field';
import { HeaderOptions } from '../../ui/header-options';
import { ListGroup, ListRow } from '../../ui/list-row';
import { getVisibleData, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useTodayDoses } from '../medication-reminders/reminder-queries';
import { TodayDosesSection } from '../medication-reminders/today-doses-section';
import { ConversationsTile } from '../conversations/conversations-tile';
import { ConnectRecordsPrompt } from '../patients/connect-records-prompt';
import { TimelineRow } from '../timeline/timeline-row';
import { ClinicalSections } from './clinical-sections';
import { useHealthOverview } from './health-queries';
import { HealthSections } from './health-sections';
import { SearchResults } from './search-results';

function ExportButton(): ReactNode {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={Share}
      color="onHeader"
      label={t('health.export')}
      onPress={() => openScreen('/export')}
    />
  );
}

function renderExportButton(): ReactNode {
  return <ExportButton />;
}

function RecentRecords({ records }: { records: TimelineItem[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {records.map((record) => (
        <TimelineRow key={record.id} item={record} />
      ))}
      {records.length === 0 && (
        <ListRow
          icon={ListTree}
          title={t('timeline.emptyTitle')}
          action={{
            label: t('home.actions.upload'),
            onPress: () => openScreen('/documents/upload'),
          }}
        />
      )}
    </ListGroup>
  );
}

export function HealthScreen(): ReactNode {
  const { t } = useTranslation();
  const overviewQuery = useHealthOverview();
  const doseQuery = useTodayDoses();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const counts = getVisibleData(overviewQuery)?.counts;

  return (
    <Screen
      title={t('shell.tabs.health')}
      hasPatientData
      onRefresh={() => Promise.all([overviewQuery.refetch(), doseQuery.refetch()])}
    >
      <HeaderOptions headerRight={renderExportButton} />
      <SearchField label={t('health.search')} value={search} onChange={setSearch} />

      {!debouncedSearch && <TodayDosesSection doses={doseQuery.data ?? []} />}
      {debouncedSearch ? (
        <SearchResults search={debouncedSearch} />
      ) : (
        <Section
          title={t('health.recent')}
          action={{ label: t('timeline.title'), onPress: () => openScreen('/timeline') }}
        >
          <QueryView query={overviewQuery}>
            {({ recentRecords }) => <RecentRecords records={recentRecords} />}
          </QueryView>
          <HealthSections counts={counts} />
          <ClinicalSections immunizationCount={counts?.immunizations} />
          <ConversationsTile />
        </Section>
      )}
      <ConnectRecordsPrompt />
    </Screen>
  );
}
