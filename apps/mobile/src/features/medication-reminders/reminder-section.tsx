import { ALL_WEEKDAYS, type MedicationReminder } from '@portal/contract/medication-reminders';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { DoseHistoryRow } from './dose-history-row';
import { ReminderPermissionNotice } from './reminder-permission-notice';
import { useReminder } from './reminder-queries';
import { useWeekdayName } from './use-weekday-name';

function openReminderForm(medicationId: string): void {
  openScreen(`/reminders/${medicationId}`);
}

function ReminderSummary({ reminder }: { reminder: MedicationReminder }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getWeekdayName = useWeekdayName();
  const { medication, times, weekdays, endDate } = reminder;
  const details = [
    weekdays.length === ALL_WEEKDAYS.length
      ? t('reminders.everyDay')
      : weekdays.map(getWeekdayName).join(', '),
    endDate && t('clinicalLists.endDate', { date: formatDate(endDate) }),
  ];

  return (
    <Section title={t('reminders.title')}>
      <ListGroup>
        <ListRow
          icon={AlarmClock}
          title={times.join(', ')}
          subtitle={details.filter(Boolean).join(' · ')}
          onPress={() => openReminderForm(medication.id)}
        />
        <DoseHistoryRow />
      </ListGroup>
      <ReminderPermissionNotice />
    </Section>
  );
}

export function ReminderSection({ medicationId }: { medicationId: string }): ReactNode {
  const { t } = useTranslation();
  const reminderQuery = useReminder(medicationId);

  return (
    <QueryView query={reminderQuery}>
      {(reminder) =>
        reminder ? (
          <ReminderSummary reminder={reminder} />
        ) : (
          <Button
            icon={AlarmClock}
            label={t('reminders.set')}
            onPress={() => openReminderForm(medicationId)}
          />
        )
      }
    </QueryView>
  );
}
