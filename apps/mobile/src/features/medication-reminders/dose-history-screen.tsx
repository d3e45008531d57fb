import type { DoseInput } from '@portal/contract/medication-reminders';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { usePhoneDate } from '../../time/use-phone-date';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { Notice } from '../../ui/notice';
import { SPACING } from '../../ui/theme';
import type { DayDose } from './day-doses';
import { DoseRow } from './dose-row';
import { useDoseHistory } from './reminder-queries';
import { UnsavedDoseNotices } from './unsaved-dose-notices';
import { useRecordDoses } from './use-record-doses';

const LABEL_BY_CHANGE = { taken: 'markTaken', skipped: 'skip', cleared: 'undo' } as const;

function listPossibleChanges({ record }: DayDose): DoseInput['status'][] {
  if (!record) return ['taken', 'skipped'];
  if (record.recordedBy === null) return ['cleared'];

  // Only the other account can change its record.
  return record.status === 'skipped' ? ['taken'] : [];
}

function DoseButtons({ dose }: { dose: DayDose }): ReactNode {
  const { t } = useTranslation();
  const recordDoses = useRecordDoses();

  return (
    <Row gap="sm" isWrapping style={styles.buttons}>
      {listPossibleChanges(dose).map((status) => {
        const label = t(`reminders.${LABEL_BY_CHANGE[status]}`);

        return (
          <Button
            key={status}
            isCompact
            variant={status === 'taken' ? 'primary' : 'secondary'}
            label={label}
            accessibilityLabel={`${label}: ${dose.name}, ${dose.time}`}
            style={styles.button}
            onPress={() => recordDoses([dose], status)}
          />
        );
      })}
    </Row>
  );
}

/** The key has the status, so that a row closes when it is marked and a double tap cannot undo that. */
function buildRowKey({ id, record }: DayDose): string {
  return `${id}_${record?.status}`;
}

export function DoseHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = usePhoneDate();
  const historyQuery = useDoseHistory();
  const [expandedKey, setExpandedKey] = useState<string>();

  function renderDose(dose: DayDose): ReactElement {
    const key = buildRowKey(dose);
    const isDue = dose.date === today && !dose.record;
    const canExpand = !isDue && listPossibleChanges(dose).length > 0;
    const toggleRow = (): void => setExpandedKey(key === expandedKey ? undefined : key);

    return (
      <>
        <DoseRow dose={dose} onPress={canExpand ? toggleRow : undefined} />
        {(isDue || key === expandedKey) && <DoseButtons dose={dose} />}
      </>
    );
  }

  return (
    <ListScreen
      title={t('reminders.history')}
      hasPatientData
      isGrouped
      query={historyQuery}
      getSectionTitle={({ date }) =>
        date === today ? t('relativeTime.today') : formatDate(date, 'full')
      }
      renderItem={renderDose}
      header={
        <>
          <UnsavedDoseNotices />
          {historyQuery.lacksEarlierDays && (
            <Notice tone="neutral" message={t('reminders.partialHistory')} />
          )}
        </>
      }
      emptyState={{
        icon: AlarmClock,
        title: t('reminders.emptyTitle'),
        message: t('reminders.emptyMessage'),
        action: {
          label: t('clinicalLists.prescription.openList'),
          onPress: () => openScreen('/clinical-lists/medication'),
        },
      }}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  button: { flexGrow: 1 },
});
