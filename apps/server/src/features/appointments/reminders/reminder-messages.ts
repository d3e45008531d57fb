import type { Appointment } from '@portal/contract/appointments';
import type { Language } from '@portal/contract/fields';
import type { NewNotification } from '../../../notifications/create-notification.ts';
import { formatDateTime } from '../../../time/hospital-time.ts';
import { describeAppointment } from '../appointment-messages.ts';

/** How long before the appointment's start a reminder is due. */
export type LeadHours = 24 | 1;

const TITLES: Record<LeadHours, Record<Language, string>> = {
  24: { en: 'Appointment reminder', tr: 'Randevu hatırlatması' },
  1: { en: 'Your appointment starts soon', tr: 'Randevunuz yaklaşıyor' },
};

function composeLockScreenBody(startsAt: string, language: Language): string {
  const startTime = formatDateTime(startsAt, language);
  return language === 'tr' ? `${startTime} (hastane saati)` : `${startTime} (hospital time)`;
}

export function buildReminder(appointment: Appointment, leadHours: LeadHours): NewNotification {
  const { id, startsAt } = appointment;

  return {
    type: 'appointment-reminder',
    // The key includes startsAt, so a rescheduled appointment gets its reminders again.
    deduplicationKey: `appointment-reminder:${id}:${Date.parse(startsAt)}:${leadHours}`,
    path: `/appointments/${id}`,
    remindedAppointment: appointment,
    composeText: (language, patientName) => ({
      title: TITLES[leadHours][language],
      body: describeAppointment(appointment, language, patientName),
      lockScreenBody: composeLockScreenBody(startsAt, language),
    }),
  };
}
