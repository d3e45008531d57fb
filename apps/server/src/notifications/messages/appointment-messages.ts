import { formatDoctorName } from '@portal/contract/directory';
import type { Language } from '../../database/tables.generated.ts';
import { formatDateTime } from '../../time/hospital-time.ts';
import type {
  CancellationParameters,
  ChangeParameters,
  ConsultationDetails,
  LeadHours,
  NotificationText,
  Recipient,
  ReminderParameters,
  SubjectDetails,
} from '../notification-types.ts';

interface AppointmentMessages {
  reminderTitles: Record<LeadHours, string>;
  changeTitles: Record<ChangeParameters['change'], string>;
  cancellationTitle: string;
  accountCancellationTitle: string;
  newTimeOffer: string;
  videoCall: string;
  hospitalTime: string;
  reason: string;
  formatCancellation: (startTime: string) => string;
}

const MESSAGES: Record<Language, AppointmentMessages> = {
  en: {
    reminderTitles: { 24: 'Appointment reminder', 1: 'Your appointment starts soon' },
    changeTitles: {
      booked: 'The hospital booked an appointment',
      moved: 'The hospital changed your appointment',
      movedByAccount: 'A family member moved the appointment',
      instructions: 'New instructions for your appointment',
    },
    cancellationTitle: 'The hospital cancelled your appointment',
    accountCancellationTitle: 'A family member cancelled the appointment',
    newTimeOffer: 'Open it to choose another time.',
    videoCall: 'Video call',
    hospitalTime: 'hospital time',
    reason: 'Reason',
    formatCancellation: (startTime) => `The appointment on ${startTime} is cancelled.`,
  },
  tr: {
    reminderTitles: { 24: 'Randevu hatırlatması', 1: 'Randevunuz yaklaşıyor' },
    changeTitles: {
      booked: 'Hastane randevunuzu oluşturdu',
      moved: 'Hastane randevunuzu değiştirdi',
      movedByAccount: 'Bir aile üyesi randevuyu değiştirdi',
      instructions: 'Randevunuz için yeni bilgiler var',
    },
    cancellationTitle: 'Hastane randevunuzu iptal etti',
    accountCancellationTitle: 'Bir aile üyesi randevuyu iptal etti',
    newTimeOffer: 'Başka bir saat seçmek için randevuyu açın.',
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

export function formatStartTime(startsAt: string, language: Language): string {
  return `${formatDateTime(startsAt, language)} (${MESSAGES[language].hospitalTime})`;
}

/** Names the patient, doctor, unit, location and time. */
export function describeAppointment(
  { language, patientName }: Recipient,
  appointment: ConsultationDetails & { startsAt: string },
): string {
  const { doctor, unitName, kind, hospitalName, startsAt } = appointment;
  const location = kind === 'video' ? MESSAGES[language].videoCall : hospitalName;

  return [
    `${patientName} · ${formatStartTime(startsAt, language)}`,
    `${formatDoctorName(doctor)}, ${unitName} · ${location}`,
  ].join('\n');
}

function describeWithInstructions(
  recipient: Recipient,
  appointment: SubjectDetails['appointment'],
): string {
  return `${describeAppointment(recipient, appointment)}\n${appointment.instructions}`.trimEnd();
}

export function composeChangeText(
  recipient: Recipient,
  appointment: SubjectDetails['appointment'],
  { change }: ChangeParameters,
): NotificationText {
  return {
    title: MESSAGES[recipient.language].changeTitles[change],
    body: describeWithInstructions(recipient, appointment),
    lockScreenBody: formatStartTime(appointment.startsAt, recipient.language),
  };
}

export function composeReminderText(
  recipient: Recipient,
  appointment: SubjectDetails['appointment'],
  { leadHours }: ReminderParameters,
): NotificationText {
  return {
    title: MESSAGES[recipient.language].reminderTitles[leadHours],
    body: describeWithInstructions(recipient, appointment),
    lockScreenBody: formatStartTime(appointment.startsAt, recipient.language),
  };
}

export function composeCancellationText(
  recipient: Recipient,
  appointment: SubjectDetails['appointment'],
  { isByAccount, wasClinicianAbsent, offersNewTime }: CancellationParameters,
): NotificationText {
  const { language } = recipient;
  const messages = MESSAGES[language];
  const details = describeAppointment(recipient, appointment);
  const reason = wasClinicianAbsent
    ? CLINICIAN_ABSENCE_REASONS[language]
    : appointment.cancellationReason;

  const body = reason ? `${details}\n${messages.reason}: ${reason}` : details;
  const summary = messages.formatCancellation(formatStartTime(appointment.startsAt, language));
  const offer = offersNewTime ? `\n${messages.newTimeOffer}` : '';
  const title = isByAccount ? messages.accountCancellationTitle : messages.cancellationTitle;

  return { title, body: body + offer, lockScreenBody: summary + offer };
}
