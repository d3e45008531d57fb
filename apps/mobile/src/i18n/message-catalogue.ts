import type { Language } from '@portal/contract/fields';
import { accessMessages } from './messages/access';
import { accountMessages } from './messages/account';
import { accountSecurityMessages } from './messages/account-security';
import { agendaMessages } from './messages/agenda';
import { appLockMessages } from './messages/app-lock';
import { appointmentsMessages } from './messages/appointments';
import { bookingMessages } from './messages/booking';
import { clinicalListsMessages } from './messages/clinical-lists';
import { commonMessages } from './messages/common';
import { conversationsMessages } from './messages/conversations';
import { directoryMessages } from './messages/directory';
import { documentsMessages } from './messages/documents';
import { emergencyCardMessages } from './messages/emergency-card';
import { errorsMessages } from './messages/errors';
import { familyMessages } from './messages/family';
import { healthMessages } from './messages/health';
import { healthSummaryMessages } from './messages/health-summary';
import { healthSyncMessages } from './messages/health-sync';
import { helpMessages } from './messages/help';
import { homeMessages } from './messages/home';
import { homeCareMessages } from './messages/home-care';
import { indicatorsMessages } from './messages/indicators';
import { labResultsMessages } from './messages/lab-results';
import { libraryMessages } from './messages/library';
import { notificationsMessages } from './messages/notifications';
import { patientsMessages } from './messages/patients';
import { pharmaciesMessages } from './messages/pharmacies';
import { quizzesMessages } from './messages/quizzes';
import { recordExportMessages } from './messages/record-export';
import { relativeTimeMessages } from './messages/relative-time';
import { remindersMessages } from './messages/reminders';
import { settingsMessages } from './messages/settings';
import { sharingMessages } from './messages/sharing';
import { shellMessages } from './messages/shell';
import { signInMessages } from './messages/sign-in';
import { timelineMessages } from './messages/timeline';
import { videoCallsMessages } from './messages/video-calls';
import { visitsMessages } from './messages/visits';
import { waitlistMessages } from './messages/waitlist';

const CATALOGUE = {
  access: accessMessages,
  account: accountMessages,
  accountSecurity: accountSecurityMessages,
  agenda: agendaMessages,
  appLock: appLockMessages,
  appointments: appointmentsMessages,
  booking: bookingMessages,
  clinicalLists: clinicalListsMessages,
  common: commonMessages,
  conversations: conversationsMessages,
  directory: directoryMessages,
  documents: documentsMessages,
  emergencyCard: emergencyCardMessages,
  errors: errorsMessages,
  family: familyMessages,
  health: healthMessages,
  healthSummary: healthSummaryMessages,
  healthSync: healthSyncMessages,
  help: helpMessages,
  home: homeMessages,
  homeCare: homeCareMessages,
  indicators: indicatorsMessages,
  labResults: labResultsMessages,
  library: libraryMessages,
  notifications: notificationsMessages,
  patients: patientsMessages,
  pharmacies: pharmaciesMessages,
  quizzes: quizzesMessages,
  recordExport: recordExportMessages,
  relativeTime: relativeTimeMessages,
  reminders: remindersMessages,
  settings: settingsMessages,
  sharing: sharingMessages,
  shell: shellMessages,
  signIn: signInMessages,
  timeline: timelineMessages,
  videoCalls: videoCallsMessages,
  visits: visitsMessages,
  waitlist: waitlistMessages,
};

export type Messages = { [Feature in keyof typeof CATALOGUE]: (typeof CATALOGUE)[Feature]['en'] };

export function getMessages(language: Language): Messages {
  const entries = Object.entries(CATALOGUE).map(([feature, messages]) => [
    feature,
    messages[language],
  ]);
  return Object.fromEntries(entries) as Messages;
}
