import { registerAccessLogJobs } from './features/access-log/access-log-jobs.ts';
import { registerAccountDeletionJobs } from './features/account-deletion/account-deletion-jobs.ts';
import { registerAttendanceJobs } from './features/appointments/attendance/attendance-jobs.ts';
import { registerReminderJobs } from './features/appointments/reminders/reminder-jobs.ts';
import { registerContactChangeJobs } from './features/contact-changes/contact-change-jobs.ts';
import { registerFamilyJobs } from './features/family/family-jobs.ts';
import { registerPaymentJobs } from './features/home-care/payments/payment-jobs.ts';
import { registerHomeVisitJobs } from './features/home-care/reminders/reminder-jobs.ts';
import { registerPatientJobs } from './features/patients/patient-jobs.ts';
import { registerPharmacyJobs } from './features/pharmacies/pharmacy-jobs.ts';
import { registerJournalJobs } from './features/restore/journal-jobs.ts';
import { registerRetentionJobs } from './features/retention/retention-jobs.ts';
import { registerSignInJobs } from './features/sign-in/sign-in-jobs.ts';
import { registerWaitlistJobs } from './features/waitlist/waitlist-jobs.ts';
import { registerStoreReviewJobs } from './features/store-review/store-review-jobs.ts';
import { registerFileJobs } from './files/file-jobs.ts';
import { registerNotificationJobs } from './notifications/notification-jobs.ts';
import type { ServerDependencies } from './server-dependencies.ts';

export function registerJobs(dependencies: ServerDependencies): void {
  registerSignInJobs(dependencies);
  registerStoreReviewJobs(dependencies);
  registerContactChangeJobs(dependencies);
  registerAccountDeletionJobs(dependencies);
  registerFamilyJobs(dependencies);
  registerPatientJobs(dependencies);
  registerAccessLogJobs(dependencies);
  registerAttendanceJobs(dependencies);
  registerReminderJobs(dependencies);
  registerWaitlistJobs(dependencies);
  registerFileJobs(dependencies);
  registerRetentionJobs(dependencies);
  registerJournalJobs(dependencies);
  registerPaymentJobs(dependencies);
  registerHomeVisitJobs(dependencies);
  registerNotificationJobs(dependencies);
  registerPharmacyJobs(dependencies);
}
