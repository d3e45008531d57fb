import type { AgendaItemOf } from '@portal/contract/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { startDoctorBooking } from '../../../navigation/start-booking';
import { useRelativeTime } from '../../../time/use-relative-time';
import { RECORD_APPEARANCE } from '../../../ui/record-appearance';
import { StatusBadge } from '../../../ui/status-badge';
import { AgendaRowLayout } from './agenda-row-layout';

export function DueFollowUpRow({ item }: { item: AgendaItemOf<'followUp'> }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { countDaysUntil } = useRelativeTime();
  const { description, dueDate, doctor, isBooked } = item;
  const bookingAction = { label: t('booking.book'), onPress: () => startDoctorBooking(doctor) };

  function describeDueDate(): { detail: string } | { warning: string } {
    const dayCount = countDaysUntil(dueDate);

    if (dayCount < 0) return { warning: t('agenda.overdue', { date: formatDate(dueDate) }) };
    if (dayCount === 0) return { detail: t('agenda.dueToday') };
    if (dayCount === 1) return { detail: t('agenda.dueTomorrow') };
    return { detail: t('agenda.dueInDays', { dayCount }) };
  }

  return (
    <AgendaRowLayout
      {...RECORD_APPEARANCE.visit}
      {...describeDueDate()}
      item={item}
      title={description}
      badge={isBooked && <StatusBadge tone="success" label={t('visits.statuses.booked')} />}
      action={isBooked ? undefined : bookingAction}
    />
  );
}
