import type { AgendaItemOf } from '@portal/contract/agenda';
import { isFollowUpArranged } from '@portal/contract/visits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { openScreen } from '../../../navigation/open-screen';
import { startDoctorBooking } from '../../../navigation/start-booking';
import { useRelativeTime } from '../../../time/use-relative-time';
import { RECORD_APPEARANCE } from '../../../ui/record-appearance';
import { StatusBadge } from '../../../ui/status-badge';
import { useFollowUpArrangement } from '../../visits/use-follow-up-arrangement';
import { AgendaRowLayout } from './agenda-row-layout';

export function DueFollowUpRow({ item }: { item: AgendaItemOf<'followUp'> }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { countDaysUntil } = useRelativeTime();
  const arrangement = useFollowUpArrangement(item);
  const { id, description, dueDate, doctor, canOrderTests } = item;
  const commonProps = { ...RECORD_APPEARANCE.visit, item, title: description };

  function describeDueDate(): { detail: string } | { warning: string } {
    const dayCount = countDaysUntil(dueDate);

    if (dayCount < 0) return { warning: t('agenda.overdue', { date: formatDate(dueDate) }) };
    if (dayCount === 0) return { detail: t('agenda.dueToday') };
    if (dayCount === 1) return { detail: t('agenda.dueTomorrow') };
    return { detail: t('agenda.dueInDays', { dayCount }) };
  }

  if (arrangement && isFollowUpArranged(item)) {
    const badge = <StatusBadge {...arrangement.badge} />;
    return <AgendaRowLayout {...commonProps} detail={arrangement.text} badge={badge} />;
  }

  const action = canOrderTests
    ? { label: t('agenda.order'), onPress: () => openScreen(`/order-tests/${id}`) }
    : { label: t('booking.book'), onPress: () => startDoctorBooking(doctor) };
  return <AgendaRowLayout {...commonProps} {...describeDueDate()} action={action} />;
}
