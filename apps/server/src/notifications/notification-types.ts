import type { Appointment } from '@portal/contract/appointments';
import type { PatientDocument } from '@portal/contract/documents';
import type { HomeCareRequest } from '@portal/contract/home-care';
import type { LabReportSummary } from '@portal/contract/lab-results';
import type { HomeCareStatus, Language } from '../database/tables.generated.ts';

/** What is stored about an event. The details of its subject are read when the text is rendered. */
export type NotificationContent =
  | { type: 'appointment-reminder'; subjectKind: 'appointment'; parameters: ReminderParameters }
  | { type: 'appointment-changed'; subjectKind: 'appointment'; parameters: ChangeParameters }
  | {
      type: 'appointment-cancelled';
      subjectKind: 'appointment';
      parameters: CancellationParameters;
    }
  | { type: 'slot-available'; subjectKind: 'waitlistEntry'; parameters: OfferParameters }
  | { type: 'medication-changed'; subjectKind: 'clinicalItem'; parameters: MedicationParameters }
  | { type: 'medication-changed'; subjectKind: 'profile'; parameters: ReminderRemovalParameters }
  | { type: 'result-ready'; subjectKind: 'document' | 'labReport'; parameters: ResultParameters }
  | { type: 'conversation-reply'; subjectKind: 'conversation'; parameters: ConversationParameters }
  | { type: 'follow-up-reminder'; subjectKind: 'visit'; parameters: FollowUpParameters }
  | { type: 'homecare-status'; subjectKind: 'homeCareRequest'; parameters: HomeCareParameters }
  | { type: 'homecare-reminder'; subjectKind: 'homeCareRequest'; parameters: { startsAt: string } }
  | { type: 'guardian-expiry'; subjectKind: 'profile'; parameters: Record<string, never> };

export type SubjectKind = NotificationContent['subjectKind'];

/** How long before the appointment's start a reminder is due. */
export type LeadHours = 24 | 1;

export interface ReminderParameters {
  startsAt: string;
  leadHours: LeadHours;
}

export interface ChangeParameters {
  startsAt: string;
  /** The hospital made the change, except for `movedByAccount`. */
  change: 'booked' | 'moved' | 'movedByAccount' | 'instructions';
}

export interface CancellationParameters {
  startsAt: string;
  isByAccount?: boolean;
  wasClinicianAbsent?: boolean;
  offersNewTime?: boolean;
}

export interface OfferParameters {
  slotId: string;
  startsAt: string;
}

export interface MedicationParameters {
  change: 'status' | 'dosageOrDates';
}

export interface ReminderRemovalParameters {
  cause: 'medicationUnlisted' | 'consentRevoked';
}

export interface ResultParameters {
  isCorrection: boolean;
}

export interface ConversationParameters {
  /** True when staff closed the conversation in place of a reply. */
  isClosure: boolean;
}

export interface FollowUpParameters {
  followUpId: string;
  dueDate: string;
}

export interface HomeCareParameters {
  status: HomeCareStatus;
  note: string;
  isRefundDue: boolean;
  /** Omitted when `status` is what has changed. */
  change?: 'quoteCorrected' | 'visitMoved';
}

/** Who sees the patient, and where. */
export interface ConsultationDetails extends Pick<Appointment, 'kind'> {
  doctor: { title: string; name: string };
  unitName: string;
  hospitalName: string;
}

/** The current details of each kind of subject. */
export interface SubjectDetails {
  appointment: ConsultationDetails &
    Pick<Appointment, 'startsAt' | 'cancellationReason' | 'instructions'>;
  waitlistEntry: ConsultationDetails & { hasAppointment: boolean };
  clinicalItem: { name: string };
  conversation: { unitName: string };
  document: Pick<PatientDocument, 'category' | 'facility' | 'date'>;
  labReport: Pick<LabReportSummary, 'name' | 'effectiveAt' | 'category'>;
  homeCareRequest: Pick<
    HomeCareRequest,
    'type' | 'preferredDate' | 'timeWindow' | 'arrival' | 'preparation' | 'price' | 'currency'
  >;
  visit: { followUpDescription: string };
  profile: { birthDate: string };
}

type Subject = {
  [Kind in SubjectKind]: { subjectKind: Kind; subject: SubjectDetails[Kind] };
}[SubjectKind];

/** The account's current language, and the current name of the profile. */
export interface Recipient {
  language: Language;
  patientName: string;
}

interface NotificationColumns {
  id: string;
  sequenceNumber: string;
  userId: string;
  profileId: string;
  link: string;
  createdAt: string;
  readAt: string | null;
  storedText: NotificationText | null;
}

export type StoredNotification = NotificationColumns & NotificationContent & Subject & Recipient;

export interface NotificationText {
  /** Shown on the lock screen too, so it names no unit, doctor or test. */
  title: string;
  /** The full detail, for the inbox. */
  body: string;
  /** Names the time or the new status, but no unit, doctor or test. */
  lockScreenBody: string;
}
