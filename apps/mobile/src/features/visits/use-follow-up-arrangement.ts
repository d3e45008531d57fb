import type { FollowUp } from '@portal/contract/visits';
import { useTranslation } from 'react-i18next';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { useRelativeTime } from '../../time/use-relative-time';
import type { Tone } from '../../ui/theme';

interface Arrangement {
  badge: { label: string; tone: Tone };
  text: string;
  /** Null for another account's request, which this one cannot open. */
  href: string | null;
}

/** Describes the request for a follow-up, or else its appointment. Returns null without either. */
export function useFollowUpArrangement({
  request,
  appointment,
}: Pick<FollowUp, 'request' | 'appointment'>): Arrangement | null {
  const { t } = useTranslation();
  const { formatRelativeDate } = useRelativeTime();
  const { formatRelativeStart } = useAppointmentTime();

  if (request) {
    const { id, status, visitDate, orderedByName: name } = request;
    const dateText = t('visits.homeVisitOn', { date: formatRelativeDate(visitDate) });

    return {
      badge:
        status === 'awaitingPayment'
          ? { label: t('visits.statuses.unpaid'), tone: 'warning' }
          : {
              label: t(`visits.statuses.${status === 'completed' ? 'done' : 'ordered'}`),
              tone: 'success',
            },
      text: id ? dateText : `${dateText}\n${t('visits.orderedBy', { name })}`,
      href: id && `/home-care/${id}`,
    };
  }
  if (!appointment) return null;

  return {
    badge: { label: t('visits.statuses.booked'), tone: 'success' },
    text: t('visits.appointmentOn', { date: formatRelativeStart(appointment) }),
    href: `/appointments/${appointment.id}`,
  };
}
