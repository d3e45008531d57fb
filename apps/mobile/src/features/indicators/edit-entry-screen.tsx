import { indicatorTypeSchema, type MeasuredType } from '@portal/contract/indicator-rules';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useFirstDefinedValue } from '../../react/use-first-defined-value';
import { useSelectedProfile } from '../../session/profile-context';
import { DestructiveButton } from '../../ui/destructive-button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { EntryFormScreen } from './entry-form-screen';
import { useDeleteEntry, useIndicatorEntries, useUpdateEntry } from './indicator-queries';
import { useEntryForm } from './use-entry-form';
import { useReadingFormat } from './use-reading-format';
import type { VisibleEntry } from './visible-entries';

function EditEntryForm({ type, entry }: { type: MeasuredType; entry: VisibleEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatReading } = useReadingFormat();
  const profile = useSelectedProfile();
  const { form, closeForm } = useEntryForm(type, entry);
  const update = useUpdateEntry(entry, closeForm);
  const deletion = useDeleteEntry(entry, closeForm);

  return (
    <EntryFormScreen
      type={type}
      form={form}
      saveAction={update}
      notice={
        entry.queueStatus === 'rejected' && (
          <Notice tone="warning" message={t('indicators.rejectedHint')} />
        )
      }
    >
      <ErrorNotice error={deletion.error} />
      <DestructiveButton
        label={t('indicators.form.delete')}
        confirmation={{
          title: t('indicators.form.deleteQuestion'),
          message: [profile.name, formatReading(entry), formatDateTime(entry.measuredAt)].join(
            '\n',
          ),
          confirmLabel: t('common.delete'),
        }}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.start()}
      />
    </EntryFormScreen>
  );
}

function ListedEntryForm({ type, entryId }: { type: MeasuredType; entryId: string }): ReactNode {
  const { t } = useTranslation();
  const entriesQuery = useIndicatorEntries(type);
  // A deleted entry leaves the list while its form is still closing.
  const entry = useFirstDefinedValue(entriesQuery.data?.find(({ id }) => id === entryId));

  if (entry) return <EditEntryForm type={type} entry={entry} />;
  if (entriesQuery.isListLoaded) return <Redirect href="/indicators" />;

  return (
    <Screen title={t(`indicators.types.${type}`)} hasPatientData>
      <QueryFallback query={entriesQuery} />
    </Screen>
  );
}

export function EditEntryScreen(): ReactNode {
  const profile = useSelectedProfile();
  const { entryId, type: typeParameter } = useLocalSearchParams<{
    entryId: string;
    type: string;
  }>();
  const type = indicatorTypeSchema.safeParse(typeParameter).data;
  if (!type || type === 'bmi') return <Redirect href="/indicators" />;

  return <ListedEntryForm key={`${profile.id}/${entryId}`} type={type} entryId={entryId} />;
}
