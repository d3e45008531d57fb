import { accessGrantRoutes } from './access-grants.ts';
import { accessLogRoutes } from './access-log.ts';
import { accountDeletionRoutes } from './account-deletion.ts';
import { accountRoutes } from './account.ts';
import { agendaRoutes } from './agenda.ts';
import { appConfigurationRoutes } from './app-configuration.ts';
import { appointmentImportRoutes } from './appointment-imports.ts';
import { appointmentRoutes } from './appointments.ts';
import { attendanceRoutes } from './attendance.ts';
import { clinicalImportRoutes } from './clinical-imports.ts';
import { clinicalListRoutes } from './clinical-lists.ts';
import { contactChangeRoutes } from './contact-changes.ts';
import { conversationRoutes } from './conversations.ts';
import { directoryRoutes } from './directory.ts';
import { documentRoutes } from './documents.ts';
import { emergencyCardRoutes } from './emergency-card.ts';
import { eventFeedRoutes } from './event-feed.ts';
import { familyRoutes } from './family.ts';
import { fhirBundleRoutes } from './fhir-bundles.ts';
import { callFollowUpRoutes } from './call-follow-ups.ts';
import { homeCareOfferRoutes } from './home-care-offers.ts';
import { homeCareQueueRoutes } from './home-care-queue.ts';
import { healthSummaryRoutes } from './health-summary.ts';
import { hl7Routes } from './hl7.ts';
import { homeCareRoutes } from './home-care.ts';
import { homeRoutes } from './home.ts';
import { indicatorTargetRoutes } from './indicator-targets.ts';
import { indicatorRoutes } from './indicators.ts';
import { labResultRoutes } from './lab-results.ts';
import { libraryRoutes } from './library.ts';
import { liveEventRoutes } from './live-events.ts';
import { medicationReminderRoutes } from './medication-reminders.ts';
import { notificationRoutes } from './notifications.ts';
import { patientRoutes } from './patients.ts';
import { paymentLedgerRoutes } from './payment-ledger.ts';
import { paymentRoutes } from './payments.ts';
import { pharmacyRoutes } from './pharmacies.ts';
import { quizRoutes } from './quizzes.ts';
import { readinessRoutes } from './readiness.ts';
import { receptionRoutes } from './reception.ts';
import { recordExportRoutes } from './record-export.ts';
import { sharingRoutes } from './sharing.ts';
import { signInRoutes } from './sign-in.ts';
import { slotRoutes } from './slots.ts';
import { staffConversationRoutes } from './staff-conversations.ts';
import { staffScheduleRoutes } from './staff-schedule.ts';
import { staffSessionRoutes } from './staff-sessions.ts';
import { storeReviewRoutes } from './store-review.ts';
import { timelineRoutes } from './timeline.ts';
import { unitPreferenceRoutes } from './unit-preferences.ts';
import { videoCallRoutes } from './video-calls.ts';
import { visitRoutes } from './visits.ts';
import { waitlistRoutes } from './waitlist.ts';

/** Every route of the HTTP API. The server, the client and the OpenAPI document derive from it. */
export const routes = {
  ...readinessRoutes,
  ...appConfigurationRoutes,
  ...signInRoutes,
  ...storeReviewRoutes,
  ...accountRoutes,
  ...contactChangeRoutes,
  ...accountDeletionRoutes,
  ...familyRoutes,
  ...patientRoutes,
  ...accessGrantRoutes,
  ...accessLogRoutes,
  ...receptionRoutes,
  ...directoryRoutes,
  ...slotRoutes,
  ...appointmentRoutes,
  ...appointmentImportRoutes,
  ...attendanceRoutes,
  ...waitlistRoutes,
  ...staffScheduleRoutes,
  ...videoCallRoutes,
  ...sharingRoutes,
  ...homeRoutes,
  ...agendaRoutes,
  ...visitRoutes,
  ...callFollowUpRoutes,
  ...documentRoutes,
  ...labResultRoutes,
  ...clinicalListRoutes,
  ...clinicalImportRoutes,
  ...emergencyCardRoutes,
  ...healthSummaryRoutes,
  ...medicationReminderRoutes,
  ...conversationRoutes,
  ...staffConversationRoutes,
  ...fhirBundleRoutes,
  ...hl7Routes,
  ...indicatorRoutes,
  ...indicatorTargetRoutes,
  ...unitPreferenceRoutes,
  ...timelineRoutes,
  ...recordExportRoutes,
  ...homeCareRoutes,
  ...homeCareOfferRoutes,
  ...homeCareQueueRoutes,
  ...paymentRoutes,
  ...paymentLedgerRoutes,
  ...notificationRoutes,
  ...pharmacyRoutes,
  ...libraryRoutes,
  ...quizRoutes,
  ...liveEventRoutes,
  ...eventFeedRoutes,
  ...staffSessionRoutes,
};
