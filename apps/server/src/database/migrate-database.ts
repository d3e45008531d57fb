import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';
import { disableLockTimeout } from './lock-timeout.ts';
import { accountsMigration } from './migrations/001-accounts.ts';
import { appointmentsMigration } from './migrations/002-appointments.ts';
import { notificationsMigration } from './migrations/003-notifications.ts';
import { familyMigration } from './migrations/004-family.ts';
import { visitsMigration } from './migrations/005-visits.ts';
import { documentsMigration } from './migrations/006-documents.ts';
import { indicatorsMigration } from './migrations/007-indicators.ts';
import { homeCareMigration } from './migrations/008-home-care.ts';
import { videoCallsMigration } from './migrations/009-video-calls.ts';
import { pharmaciesMigration } from './migrations/010-pharmacies.ts';
import { libraryMigration } from './migrations/011-library.ts';
import { labResultsMigration } from './migrations/012-lab-results.ts';
import { notificationSubjectsMigration } from './migrations/013-notification-subjects.ts';
import { actorsMigration } from './migrations/014-actors.ts';
import { labResultDetailsMigration } from './migrations/015-lab-result-details.ts';
import { unitPreferencesMigration } from './migrations/016-unit-preferences.ts';
import { redundantIndicatorEntriesMigration } from './migrations/017-redundant-indicator-entries.ts';
import { verificationCodesMigration } from './migrations/018-verification-codes.ts';
import { installationMigration } from './migrations/019-installation.ts';
import { fileLeasesMigration } from './migrations/020-file-leases.ts';
import { attendanceMigration } from './migrations/021-attendance.ts';
import { appointmentReasonMigration } from './migrations/022-appointment-reason.ts';
import { agendaMigration } from './migrations/023-agenda.ts';
import { refundTimesMigration } from './migrations/024-refund-times.ts';
import { sharedLabReportsMigration } from './migrations/025-shared-lab-reports.ts';
import { deletionConfirmationsMigration } from './migrations/026-deletion-confirmations.ts';
import { turkishNamesMigration } from './migrations/027-turkish-names.ts';
import { articleSearchMigration } from './migrations/028-article-search.ts';
import { quizTranslationsMigration } from './migrations/029-quiz-translations.ts';
import { formattedPhoneMigration } from './migrations/030-formatted-phone.ts';
import { documentTitlesMigration } from './migrations/031-document-titles.ts';
import { documentPagesMigration } from './migrations/032-document-pages.ts';
import { labTestIndexMigration } from './migrations/033-lab-test-index.ts';
import { indicatorStatisticsMigration } from './migrations/034-indicator-statistics.ts';
import { patientMergesMigration } from './migrations/035-patient-merges.ts';
import { recordRestrictionsMigration } from './migrations/036-record-restrictions.ts';
import { hospitalAppointmentsMigration } from './migrations/037-hospital-appointments.ts';
import { sharingProfilesMigration } from './migrations/038-sharing-profiles.ts';
import { doctorAbsencesMigration } from './migrations/039-doctor-absences.ts';
import { directoryDetailsMigration } from './migrations/040-directory-details.ts';
import { recordLocksMigration } from './migrations/041-record-locks.ts';
import { hl7RecordsMigration } from './migrations/042-hl7-records.ts';
import { clinicalItemsMigration } from './migrations/043-clinical-items.ts';
import { emergencyDetailsMigration } from './migrations/044-emergency-details.ts';
import { medicationRemindersMigration } from './migrations/045-medication-reminders.ts';
import { sharedSummariesMigration } from './migrations/046-shared-summaries.ts';
import { staffMigration } from './migrations/047-staff.ts';
import { consoleSearchMigration } from './migrations/048-console-search.ts';
import { doctorEmailMigration } from './migrations/049-doctor-email.ts';
import { accountEmailIndexMigration } from './migrations/050-account-email-index.ts';
import { accessLogMigration } from './migrations/051-access-log.ts';
import { accountSecurityMigration } from './migrations/052-account-security.ts';
import { storeReviewMigration } from './migrations/053-store-review.ts';
import { homeVisitsMigration } from './migrations/054-home-visits.ts';
import { quoteCorrectionsMigration } from './migrations/055-quote-corrections.ts';
import { followUpTestsMigration } from './migrations/056-follow-up-tests.ts';
import { waitlistMigration } from './migrations/057-waitlist.ts';
import { conversationsMigration } from './migrations/058-conversations.ts';
import { retentionMigration } from './migrations/059-retention.ts';
import { slotOfferRetentionMigration } from './migrations/060-slot-offer-retention.ts';
import { revocationsMigration } from './migrations/061-revocations.ts';
import { optionalIdentityNumbersMigration } from './migrations/062-optional-identity-numbers.ts';
import { appointmentVersionsMigration } from './migrations/063-appointment-versions.ts';
import { pendingChangesMigration } from './migrations/064-pending-changes.ts';
import { clinicalSourceKeysMigration } from './migrations/065-clinical-source-keys.ts';
import { recordOriginsMigration } from './migrations/066-record-origins.ts';
import { visitAttendanceMigration } from './migrations/067-visit-attendance.ts';
import { resourceSourceKeysMigration } from './migrations/068-resource-source-keys.ts';
import { resourceVisitCodesMigration } from './migrations/069-resource-visit-codes.ts';
import { paymentCollectionTimesMigration } from './migrations/070-payment-collection-times.ts';
import { blockedLinkAddressesMigration } from './migrations/071-blocked-link-addresses.ts';
import { staffWithdrawalsMigration } from './migrations/072-staff-withdrawals.ts';
import { deletedSubjectsMigration } from './migrations/073-deleted-subjects.ts';
import { doseNamesMigration } from './migrations/074-dose-names.ts';

function createMigration(statements: string): Migration {
  return {
    up: async (database: Database) => {
      await disableLockTimeout(database);
      await sql.raw(statements).execute(database);
    },
  };
}

const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': createMigration(accountsMigration),
  '002-appointments': createMigration(appointmentsMigration),
  '003-notifications': createMigration(notificationsMigration),
  '004-family': createMigration(familyMigration),
  '005-visits': createMigration(visitsMigration),
  '006-documents': createMigration(documentsMigration),
  '007-indicators': createMigration(indicatorsMigration),
  '008-home-care': createMigration(homeCareMigration),
  '009-video-calls': createMigration(videoCallsMigration),
  '010-pharmacies': createMigration(pharmaciesMigration),
  '011-library': createMigration(libraryMigration),
  '012-lab-results': createMigration(labResultsMigration),
  '013-notification-subjects': createMigration(notificationSubjectsMigration),
  '014-actors': createMigration(actorsMigration),
  '015-lab-result-details': createMigration(labResultDetailsMigration),
  '016-unit-preferences': createMigration(unitPreferencesMigration),
  '017-redundant-indicator-entries': createMigration(redundantIndicatorEntriesMigration),
  '018-verification-codes': createMigration(verificationCodesMigration),
  '019-installation': createMigration(installationMigration),
  '020-file-leases': createMigration(fileLeasesMigration),
  '021-attendance': createMigration(attendanceMigration),
  '022-appointment-reason': createMigration(appointmentReasonMigration),
  '023-agenda': createMigration(agendaMigration),
  '024-refund-times': createMigration(refundTimesMigration),
  '025-shared-lab-reports': createMigration(sharedLabReportsMigration),
  '026-deletion-confirmations': createMigration(deletionConfirmationsMigration),
  '027-turkish-names': createMigration(turkishNamesMigration),
  '028-article-search': createMigration(articleSearchMigration),
  '029-quiz-translations': createMigration(quizTranslationsMigration),
  '030-formatted-phone': createMigration(formattedPhoneMigration),
  '031-document-titles': createMigration(documentTitlesMigration),
  '032-document-pages': createMigration(documentPagesMigration),
  '033-lab-test-index': createMigration(labTestIndexMigration),
  '034-indicator-statistics': createMigration(indicatorStatisticsMigration),
  '035-patient-merges': createMigration(patientMergesMigration),
  '036-record-restrictions': createMigration(recordRestrictionsMigration),
  '037-hospital-appointments': createMigration(hospitalAppointmentsMigration),
  '038-sharing-profiles': createMigration(sharingProfilesMigration),
  '039-doctor-absences': createMigration(doctorAbsencesMigration),
  '040-directory-details': createMigration(directoryDetailsMigration),
  '041-record-locks': createMigration(recordLocksMigration),
  '042-hl7-records': createMigration(hl7RecordsMigration),
  '043-clinical-items': createMigration(clinicalItemsMigration),
  '044-emergency-details': createMigration(emergencyDetailsMigration),
  '045-medication-reminders': createMigration(medicationRemindersMigration),
  '046-shared-summaries': createMigration(sharedSummariesMigration),
  '047-staff': createMigration(staffMigration),
  '048-console-search': createMigration(consoleSearchMigration),
  '049-doctor-email': createMigration(doctorEmailMigration),
  '050-account-email-index': createMigration(accountEmailIndexMigration),
  '051-access-log': createMigration(accessLogMigration),
  '052-account-security': createMigration(accountSecurityMigration),
  '053-store-review': createMigration(storeReviewMigration),
  '054-home-visits': createMigration(homeVisitsMigration),
  '055-quote-corrections': createMigration(quoteCorrectionsMigration),
  '056-follow-up-tests': createMigration(followUpTestsMigration),
  '057-waitlist': createMigration(waitlistMigration),
  '058-conversations': createMigration(conversationsMigration),
  '059-retention': createMigration(retentionMigration),
  '060-slot-offer-retention': createMigration(slotOfferRetentionMigration),
  '061-revocations': createMigration(revocationsMigration),
  '062-optional-identity-numbers': createMigration(optionalIdentityNumbersMigration),
  '063-appointment-versions': createMigration(appointmentVersionsMigration),
  '064-pending-changes': createMigration(pendingChangesMigration),
  '065-clinical-source-keys': createMigration(clinicalSourceKeysMigration),
  '066-record-origins': createMigration(recordOriginsMigration),
  '067-visit-attendance': createMigration(visitAttendanceMigration),
  '068-resource-source-keys': createMigration(resourceSourceKeysMigration),
  '069-resource-visit-codes': createMigration(resourceVisitCodesMigration),
  '070-payment-collection-times': createMigration(paymentCollectionTimesMigration),
  '071-blocked-link-addresses': createMigration(blockedLinkAddressesMigration),
  '072-staff-withdrawals': createMigration(staffWithdrawalsMigration),
  '073-deleted-subjects': createMigration(deletedSubjectsMigration),
  '074-dose-names': createMigration(doseNamesMigration),
};

/**
 * Adds an empty migration for each one that a later release has applied, which Kysely would
 * otherwise report as missing. Migrations are additive, so this release runs on that schema.
 */
async function listMigrations(database: Database): Promise<Record<string, Migration>> {
  const { rows } = await sql<{ name: string }>`
    select name from public.kysely_migration
    where name > all (${Object.keys(MIGRATIONS)}::text[])
  `.execute(database);
  const laterMigrations = rows.map(({ name }) => [name, createMigration('')] as const);

  return { ...MIGRATIONS, ...Object.fromEntries(laterMigrations) };
}

/** Applies pending migrations in one transaction. Several processes may call it at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    migrationTableSchema: 'public',
    provider: { getMigrations: () => listMigrations(database) },
  });

  const { error } = await migrator.migrateToLatest();
  if (!error) return;

  // The message is empty when every address of the host refuses the connection.
  const { message, code } = error as NodeJS.ErrnoException;
  throw new Error(`Cannot migrate the database at DATABASE_URL: ${message || code}`, {
    cause: error,
  });
}
