import { registerAccountDeletionJobs } from './features/account-deletion/account-deletion-jobs.ts';
import { registerAttendanceJobs } from './features/attendance/attendance-jobs.ts';
import { registerDocumentJobs } from './features/documents/document-jobs.ts';
import { registerFamilyJobs } from './features/family/family-jobs.ts';
import { registerNotificationJobs } from './features/notifications/notification-jobs.ts';
import { registerPatientJobs } from './features/patients/patient-jobs.ts';
import { registerPaymentJobs } from './features/payments/payment-jobs.ts';
import { registerPharmacyJobs } from './features/pharmacies/pharmacy-jobs.ts';
import { registerSignInJobs } from './features/sign-in/sign-in-jobs.ts';
import type { ServerDependencies } from './server-dependencies.ts';

export function registerJobs(dependencies: ServerDependencies): void {
  registerSignInJobs(dependencies);
  registerAccountDeletionJobs(dependencies);
  registerFamilyJobs(dependencies);
  registerPatientJobs(dependencies);
  registerAttendanceJobs(dependencies);
  registerDocumentJobs(dependencies);
  registerPaymentJobs(dependencies);
  registerNotificationJobs(dependencies);
  registerPharmacyJobs(dependencies);
}
