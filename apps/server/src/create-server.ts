import type { FastifyInstance } from 'fastify';
import { registerEventFeedRoutes } from './events/event-feed-routes.ts';
import { registerLiveEventRoutes } from './events/live-event-routes.ts';
import { registerAccessGrantRoutes } from './features/access-grants/access-grant-routes.ts';
import { registerAccessLogRoutes } from './features/access-log/access-log-routes.ts';
import { registerAccountDeletionRoutes } from './features/account-deletion/account-deletion-routes.ts';
import { registerAccountRoutes } from './features/account/account-routes.ts';
import { registerAgendaRoutes } from './features/agenda/agenda-routes.ts';
import { registerAppConfigurationRoutes } from './features/app-configuration/app-configuration-routes.ts';
import { registerAppointmentRoutes } from './features/appointments/appointment-routes.ts';
import { registerAttendanceRoutes } from './features/appointments/attendance/attendance-routes.ts';
import { registerImportRoutes } from './features/back-office-imports/import-routes.ts';
import { registerClinicalListRoutes } from './features/clinical-lists/clinical-list-routes.ts';
import { registerMedicationReminderRoutes } from './features/clinical-lists/reminders/reminder-routes.ts';
import { registerConsoleRoutes } from './features/console/console-routes.ts';
import { registerContactChangeRoutes } from './features/contact-changes/contact-change-routes.ts';
import { registerConversationRoutes } from './features/conversations/conversation-routes.ts';
import { registerDirectoryRoutes } from './features/directory/directory-routes.ts';
import { registerDocumentRoutes } from './features/documents/document-routes.ts';
import { registerEmergencyCardRoutes } from './features/emergency-card/emergency-card-routes.ts';
import { registerHealthSummaryRoutes } from './features/health-summary/health-summary-routes.ts';
import { registerFamilyRoutes } from './features/family/family-routes.ts';
import { registerHl7Routes } from './features/hl7/hl7-routes.ts';
import { registerHomeCareRoutes } from './features/home-care/home-care-routes.ts';
import { registerPaymentRoutes } from './features/home-care/payments/payment-routes.ts';
import { registerHomeRoutes } from './features/home/home-routes.ts';
import { registerIndicatorRoutes } from './features/indicators/indicator-routes.ts';
import { registerLabResultRoutes } from './features/lab-results/lab-result-routes.ts';
import { registerLibraryRoutes } from './features/library/library-routes.ts';
import { registerPatientRoutes } from './features/patients/patient-routes.ts';
import { registerPharmacyRoutes } from './features/pharmacies/pharmacy-routes.ts';
import { registerQuizRoutes } from './features/quizzes/quiz-routes.ts';
import { registerReadinessRoutes } from './features/readiness/readiness-routes.ts';
import { registerReceptionRoutes } from './features/reception/reception-routes.ts';
import { registerRecordExportRoutes } from './features/record-export/record-export-routes.ts';
import { registerSharingRoutes } from './features/sharing/sharing-routes.ts';
import { registerSignInRoutes } from './features/sign-in/sign-in-routes.ts';
import { registerSlotRoutes } from './features/slots/slot-routes.ts';
import { registerStaffScheduleRoutes } from './features/staff-schedule/staff-schedule-routes.ts';
import { registerStoreReviewRoutes } from './features/store-review/store-review-routes.ts';
import { registerTimelineRoutes } from './features/timeline/timeline-routes.ts';
import { registerUnitPreferenceRoutes } from './features/unit-preferences/unit-preference-routes.ts';
import { registerVideoCallRoutes } from './features/video-calls/video-call-routes.ts';
import { registerCallFollowUpRoutes } from './features/visits/follow-ups/call-follow-up-routes.ts';
import { registerVisitRoutes } from './features/visits/visit-routes.ts';
import { registerWaitlistRoutes } from './features/waitlist/waitlist-routes.ts';
import { createHttpServer } from './http/create-http-server.ts';
import { Router } from './http/router.ts';
import { registerNotificationRoutes } from './notifications/notification-routes.ts';
import type { ServerDependencies } from './server-dependencies.ts';

const FEATURE_ROUTES = [
  registerReadinessRoutes,
  registerAppConfigurationRoutes,
  registerSignInRoutes,
  registerStoreReviewRoutes,
  registerAccountRoutes,
  registerContactChangeRoutes,
  registerAccountDeletionRoutes,
  registerFamilyRoutes,
  registerPatientRoutes,
  registerAccessGrantRoutes,
  registerAccessLogRoutes,
  registerReceptionRoutes,
  registerDirectoryRoutes,
  registerSlotRoutes,
  registerAppointmentRoutes,
  registerAttendanceRoutes,
  registerWaitlistRoutes,
  registerStaffScheduleRoutes,
  registerVideoCallRoutes,
  registerSharingRoutes,
  registerHomeRoutes,
  registerAgendaRoutes,
  registerVisitRoutes,
  registerCallFollowUpRoutes,
  registerDocumentRoutes,
  registerLabResultRoutes,
  registerClinicalListRoutes,
  registerEmergencyCardRoutes,
  registerHealthSummaryRoutes,
  registerImportRoutes,
  registerMedicationReminderRoutes,
  registerConversationRoutes,
  registerHl7Routes,
  registerIndicatorRoutes,
  registerUnitPreferenceRoutes,
  registerTimelineRoutes,
  registerRecordExportRoutes,
  registerHomeCareRoutes,
  registerPaymentRoutes,
  registerNotificationRoutes,
  registerPharmacyRoutes,
  registerLibraryRoutes,
  registerQuizRoutes,
  registerLiveEventRoutes,
  registerEventFeedRoutes,
  registerConsoleRoutes,
];

export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const server = await createHttpServer(dependencies);

  // Each router has its own limit on database reads, so a blocked feature cannot stop the others.
  for (const registerRoutes of FEATURE_ROUTES) {
    registerRoutes(new Router(server, dependencies), dependencies);
  }

  return server;
}
