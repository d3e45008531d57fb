import type { AgendaItem, AgendaItemOf } from '@portal/contract/agenda';
import Bell from 'lucide-react-native/icons/bell';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { startDoctorBooking } from '../../navigation/start-booking';
import { useShortName } from '../../session/use-short-name';
import { useRelativeTime } from '../../time/use-relative-time';
import type { IconComponent } from '../../ui/icon';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import type { StatusBadge } from '../../ui/status-badge';
import type { Tint } from '../../ui/theme';
import { useAppointmentTime } from '../appointments/use-appointment-time';
import { TONE_BY_STATUS } from '../home-care/request-appearance';

interface ItemDescription {
  icon: IconComponent;
  tone: Tint;
  title: string;
  detail?: string;
  warning?: string;
  badge?: ComponentProps<typeof StatusBadge>;
  /** Runs with the item's profile selected. */
  action?: { label: string; onPress: () => void };
}

export function useItemDescription(item: AgendaItem): ItemDescription {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { countDaysUntil, formatAge, formatRelativeDate } = useRelativeTime();
  const { formatStartTime } = useAppointmentTime();
  const getShortName = useShortName();

  function describeAppointment(appointment: AgendaItemOf<'appointment'>): ItemDescription {
    const { type, unitName, startsAt, overlappingProfileIds } = appointment;
    const names = overlappingProfileIds.map(getShortName).join(', ');

    return {
      ...RECORD_APPEARANCE.appointment,
      title: type === 'video' ? `${t('appointments.kinds.video')}: ${unitName}` : unitName,
      detail: `${formatRelativeDate(startsAt)}, ${formatStartTime({ kind: type, startsAt })}`,
      warning: names ? t('agenda.overlap', { names }) : undefined,
    };
  }

  function describeLabReport(report: AgendaItemOf<'labReport'>): ItemDescription {
    const { name, publishedAt, isCorrection, isCritical } = report;

    return {
      ...RECORD_APPEARANCE.labReport,
      title: t(isCorrection ? 'agenda.updatedResult' : 'agenda.newResult', { name }),
      detail: formatAge(publishedAt),
      badge: isCritical
        ? { label: t('labResults.flags.critical'), tone: 'danger', isSolid: true }
        : undefined,
    };
  }

  function describeDocument(document: AgendaItemOf<'document'>): ItemDescription {
    const name = t(`documents.categories.${document.type}`);

    return {
      ...RECORD_APPEARANCE.document,
      title: t(document.isCorrection ? 'agenda.updatedDocument' : 'agenda.newDocument', { name }),
      detail: formatAge(document.publishedAt),
    };
  }

  function describeDueDate(dueDate: string): Pick<ItemDescription, 'detail' | 'warning'> {
    const dayCount = countDaysUntil(dueDate);

    if (dayCount < 0) return { warning: t('agenda.overdue', { date: formatDate(dueDate) }) };
    if (dayCount === 0) return { detail: t('agenda.dueToday') };
    if (dayCount === 1) return { detail: t('agenda.dueTomorrow') };
    return { detail: t('agenda.dueInDays', { dayCount }) };
  }

  function describeFollowUp(followUp: AgendaItemOf<'followUp'>): ItemDescription {
    const { description: title, dueDate, doctor, isBooked } = followUp;
    const description = { ...RECORD_APPEARANCE.visit, title, ...describeDueDate(dueDate) };

    if (isBooked)
      return {
        ...description,
        badge: { label: t('appointments.statuses.booked'), tone: 'success' },
      };
    return {
      ...description,
      action: { label: t('booking.book'), onPress: () => startDoctorBooking(doctor) },
    };
  }

  function describeRequest(request: AgendaItemOf<'homeCare'>): ItemDescription {
    const { type, status, preferredDate, price, currency, link } = request;
    const description = { ...RECORD_APPEARANCE.homeCare, title: t(`homeCare.types.${type}`) };

    if (status === 'awaitingPayment' && price !== null && currency !== null) {
      return {
        ...description,
        detail: t('agenda.amountDue', { amount: formatMoney(price, currency) }),
        action: { label: t('agenda.pay'), onPress: () => openScreen(link) },
      };
    }
    return {
      ...description,
      detail: formatRelativeDate(preferredDate),
      badge: { label: t(`homeCare.statuses.${status}`), tone: TONE_BY_STATUS[status] },
    };
  }

  switch (item.kind) {
    case 'appointment':
      return describeAppointment(item);
    case 'labReport':
      return describeLabReport(item);
    case 'document':
      return describeDocument(item);
    case 'followUp':
      return describeFollowUp(item);
    case 'homeCare':
      return describeRequest(item);
    default:
      // Only a kind that is newer than this app gets here.
      item satisfies never;
      return { icon: Bell, tone: 'neutral', title: t('common.unknownValue') };
  }
}
