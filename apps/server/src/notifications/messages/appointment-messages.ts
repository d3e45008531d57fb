import { formatDoctorName } from '@portal/contract/directory';
import type { Language } from '../../database/tables.generated.ts';
import { formatDateTime } from '../../time/hospital-time.ts';
import type {
  CancellationParameters,
  LeadHours,
  NotificationText,
  Recipient,
  ReminderParameters,
  SubjectDetails,
} from '../notification-types.ts';

interface AppointmentMessages {
  reminderTitles: Record<LeadHours, string>;
  cancellationTitle: string;
  videoCall: string;
  hospitalTime: string;
  reason: string;
  formatCancellation: (startTime: string) => string;
}

const MESSAGES: Record<Language, AppointmentMessages> = {
  en: {
    reminderTitles: { 24: 'Appointment reminder', 1: 'Your appointment starts soon' },
    cancellationTitle: 'The hospital cancelled your appointment',
    videoCall: 'Video call',
    hospitalTime: 'hospital time',
    reason: 'Reason',
    formatCancellation: (startTime) => `The appointment on ${startTime} is cancelled.`,
  },
  tr: {
    reminderTitles: { 24: 'Randevu hatırlatması', 1: 'Randevunuz yaklaşıyor' },
    cancellationTitle: 'Hastane randevunuzu iptal etti',
    videoCall: 'Görüntülü görüşme',
    hospitalTime: 'hastane saati',
    reason: 'Neden',
    formatCancellation: (startTime) => `${startTime} randevusu iptal edildi.`,
  },
};

export const CLINICIAN_ABSENCE_REASONS: Record<Language, string> = {
  en: 'The doctor could not join the call. We are sorry. Please book a new appointment.',
  tr: 'Doktor görüşmeye katılamadı. Özür dileriz. Lütfen yeni bir randevu alın.',
};

function formatStartTime(startsAt: string, language: Language): string {
  return `${formatDateTime(startsAt, language)} (${MESSAGES[language].hospitalTime})`;
}

/** Names the patient, doctor, unit, location and time, one per line. */
function describeAppointment(
  { language, patientName }: Recipient,
  appointment: SubjectDetails['appointment'],
): string {
  return [
    patientName,
    `${formatDoctorName(appointment.doctor)}, ${appointment.unitName}`,
    appointment.kind === 'video' ? MESSAGES[language].videoCall : appointment.hospitalName,
    formatStartTime(appointment.startsAt, language),
  ].join('\n');
}

export function composeReminderText(
  recipient: Recipient,
  appointment: SubjectDetails['appointment'],
  { leadHours }: ReminderParameters,
): NotificationText {
  return {
    title: MESSAGES[recipient.language].reminderTitles[leadHours],
    body: describeAppointment(recipient, appointment),
    lockScreenBody: formatStartTime(appointment.startsAt, recipient.language),
  };
}

export function composeCancellationText(
  recipient: Recipient,
  appointment: SubjectDetails['appointment'],
  { wasClinicianAbsent }: CancellationParameters,
): NotificationText {
  const { language } = recipient;
  const messages = MESSAGES[language];
  const details = describeAppointment(recipient, appointment);
  const reason = wasClinicianAbsent
    ? CLINICIAN_ABSENCE_REASONS[language]
    : appointment.cancellationReason;

  return {
    title: messages.cancellationTitle,
    body: reason ? `${details}\n${messages.reason}: ${reason}` : details,
    lockScreenBody: messages.formatCancellation(formatStartTime(appointment.startsAt, language)),
  };
}
