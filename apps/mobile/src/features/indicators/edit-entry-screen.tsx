import type { MeasuredType } from '@portal/contract/indicator-rules';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { EntryFormScreen } from './entry-form-screen';
import { useDeleteEntry, useListedEntry, useUpdateEntry } from './indicator-queries';
import { useEntryForm } from './use-entry-form';
import { useReadingFormat } from './use-reading-format';
import type { VisibleEntry } from './visible-entries';

function EditEntryForm({ type, entry }: { type: MeasuredType; entry: VisibleEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatReading } = useReadingFormat();
  const { dialogs } = useDependencies();
  const profile = useSelectedProfile();
  const { form, closeForm } = useEntryForm(type, entry);
  const update = useUpdateEntry(entry.id, closeForm);
  const deletion = useDeleteEntry(entry.id, closeForm);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('indicators.form.deleteQuestion'),
      message: [profile.name, formatReading(entry), formatDateTime(entry.measuredAt)].join('\n'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) deletion.start();
  }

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
      <Button
        variant="destructive"
        label={t('indicators.form.delete')}
        isLoading={deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
    </EntryFormScreen>
  );
}

function ListedEntryForm({ entryId }: { entryId: string }): ReactNode {
  // Read once, because a deleted entry leaves the list while its form is still closing.
  const [entry] = useState(useListedEntry(entryId));
  if (!entry || entry.type === 'bmi') return <Redirect href="/indicators" />;

  return <EditEntryForm type={entry.type} entry={entry} />;
}

export function EditEntryScreen(): ReactNode {
  const profile = useSelectedProfile();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();

  return <ListedEntryForm key={`${profile.id}/${entryId}`} entryId={entryId} />;
}
