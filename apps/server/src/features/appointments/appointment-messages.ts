import type { Appointment } from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import type { Language } from '@portal/contract/fields';
import type { NewNotification, NotificationText } from '../../notifications/create-notification.ts';
import { formatDateTime } from '../../time/hospital-time.ts';

const VIDEO_CALL_LABELS: Record<Language, string> = { en: 'Video call', tr: 'Görüntülü görüşme' };

/** Names the patient, doctor, unit, location and time, one per line. */
export function describeAppointment(
  appointment: Appointment,
  language: Language,
  patientName: string,
): string {
  const location =
    appointment.kind === 'video' ? VIDEO_CALL_LABELS[language] : appointment.hospital.name;

  return [
    patientName,
    `${formatDoctorName(appointment.doctor)}, ${appointment.unit.name}`,
    location,
    formatDateTime(appointment.startsAt, language),
  ].join('\n');
}

function composeCancellationText(
  appointment: Appointment,
  language: Language,
  patientName: string,
): NotificationText {
  const details = describeAppointment(appointment, language, patientName);
  const startTime = formatDateTime(appointment.startsAt, language);
  const reason = appointment.cancellationReason;

  if (language === 'tr') {
    return {
      title: 'Hastane randevunuzu iptal etti',
      body: reason ? `${details}\nNeden: ${reason}` : details,
      lockScreenBody: `${startTime} randevusu iptal edildi.`,
    };
  }
  return {
    title: 'The hospital cancelled your appointment',
    body: reason ? `${details}\nReason: ${reason}` : details,
    lockScreenBody: `The appointment on ${startTime} is cancelled.`,
  };
}

export function buildCancellationNotification(appointment: Appointment): NewNotification {
  return {
    type: 'appointment-cancelled',
    deduplicationKey: `appointment-cancelled:${appointment.id}`,
    path: `/appointments/${appointment.id}`,
    composeText: (language, patientName) =>
      composeCancellationText(appointment, language, patientName),
  };
}
