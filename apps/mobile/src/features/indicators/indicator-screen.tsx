import { getCalendarDate } from '@portal/contract/calendar-dates';
import {
  indicatorTypeSchema,
  type IndicatorType,
  type MeasuredType,
} from '@portal/contract/indicator-rules';
import { chartRangeSchema, type ChartRange } from '@portal/contract/indicators';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useRelativeTime } from '../../time/use-relative-time';
import { Button } from '../../ui/button';
import { SegmentedTabs } from '../../ui/choices';
import { Row } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { getVisibleData } from '../../ui/query-view';
import { ChartCard } from './chart-card';
import { EntryRow } from './entry-row';
import { INDICATOR_ICONS } from './indicator-icons';
import { useIndicatorChart, useIndicatorEntries } from './indicator-queries';
import { QueueNotice } from './queue-notice';
import { UrgentHint } from './urgent-hint';
import { hasLargerStepTotal } from './visible-entries';

function AddEntryButton({ type, label }: { type: MeasuredType; label: string }): ReactNode {
  return (
    <Button
      icon={Plus}
      label={label}
      style={{ flexGrow: 1 }}
      onPress={() => openScreen(`/indicator-entries/new?type=${type}`)}
    />
  );
}

function AddEntryButtons({ type }: { type: IndicatorType }): ReactNode {
  const { t } = useTranslation();
  if (type !== 'bmi') return <AddEntryButton type={type} label={t('indicators.addEntry')} />;

  return (
    <Row gap="sm" isWrapping>
      <AddEntryButton type="height" label={t('indicators.addHeight')} />
      <AddEntryButton type="weight" label={t('indicators.addWeight')} />
    </Row>
  );
}

function IndicatorHistory({ type }: { type: IndicatorType }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useRelativeTime();
  const [range, setRange] = useState<ChartRange>('month');
  const chartQuery = useIndicatorChart(type, range);
  const entriesQuery = useIndicatorEntries(type);
  const entries = getVisibleData(entriesQuery) ?? [];
  const [latestEntry] = entries;

  const header = latestEntry && (
    <>
      <UrgentHint entry={latestEntry} />
      <QueueNotice entries={entries} />
      <SegmentedTabs
        options={chartRangeSchema.options.map((value) => ({
          value,
          label: t(`indicators.ranges.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <ChartCard type={type} range={range} query={chartQuery} />
    </>
  );

  return (
    <ListScreen
      title={t(`indicators.types.${type}`)}
      hasPatientData
      query={{
        ...entriesQuery,
        refetch: () => Promise.all([entriesQuery.refetch(), chartQuery.refetch()]),
      }}
      header={header}
      isGrouped
      getSectionTitle={(entry) => formatRelativeDate(getCalendarDate(entry.measuredAt))}
      renderItem={(entry) => (
        <EntryRow entry={entry} hasLargerTotal={hasLargerStepTotal(entries, entry)} />
      )}
      emptyState={{
        icon: INDICATOR_ICONS[type],
        title: t('indicators.noEntries'),
        message: t(type === 'bmi' ? 'indicators.bmiExplanation' : 'indicators.noEntriesHint'),
      }}
      footer={<AddEntryButtons type={type} />}
    />
  );
}

export function IndicatorScreen(): ReactNode {
  const type = indicatorTypeSchema.safeParse(useLocalSearchParams().type).data;
  return type ? <IndicatorHistory type={type} /> : <Redirect href="/indicators" />;
}
