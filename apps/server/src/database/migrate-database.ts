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
import { labResultDetailsMigration } from './migrations/020-lab-result-details.ts';
import { unitPreferencesMigration } from './migrations/025-unit-preferences.ts';
import { redundantIndicatorEntriesMigration } from './migrations/028-redundant-indicator-entries.ts';
import { verificationCodesMigration } from './migrations/031-verification-codes.ts';
import { installationMigration } from './migrations/037-installation.ts';
import { fileLeasesMigration } from './migrations/038-file-leases.ts';
import { attendanceMigration } from './migrations/040-attendance.ts';
import { appointmentReasonMigration } from './migrations/041-appointment-reason.ts';
import { agendaMigration } from './migrations/045-agenda.ts';
import { refundTimesMigration } from './migrations/047-refund-times.ts';
import { sharedLabReportsMigration } from './migrations/048-shared-lab-reports.ts';
import { deletionConfirmationsMigration } from './migrations/049-deletion-confirmations.ts';
import { turkishNamesMigration } from './migrations/050-turkish-names.ts';
import { articleSearchMigration } from './migrations/051-article-search.ts';
import { quizTranslationsMigration } from './migrations/052-quiz-translations.ts';
import { formattedPhoneMigration } from './migrations/053-formatted-phone.ts';
import { documentTitlesMigration } from './migrations/054-document-titles.ts';
import { documentPagesMigration } from './migrations/055-document-pages.ts';
import { labTestIndexMigration } from './migrations/056-lab-test-index.ts';
import { indicatorStatisticsMigration } from './migrations/057-indicator-statistics.ts';
import { patientMergesMigration } from './migrations/060-patient-merges.ts';
import { recordRestrictionsMigration } from './migrations/061-record-restrictions.ts';
import { hospitalAppointmentsMigration } from './migrations/064-hospital-appointments.ts';
import { sharingProfilesMigration } from './migrations/065-sharing-profiles.ts';
import { doctorAbsencesMigration } from './migrations/066-doctor-absences.ts';
import { directoryDetailsMigration } from './migrations/067-directory-details.ts';
import { recordLocksMigration } from './migrations/068-record-locks.ts';
import { hl7RecordsMigration } from './migrations/069-hl7-records.ts';
import { clinicalItemsMigration } from './migrations/070-clinical-items.ts';
import { emergencyDetailsMigration } from './migrations/071-emergency-details.ts';
import { medicationRemindersMigration } from './migrations/072-medication-reminders.ts';
import { sharedSummariesMigration } from './migrations/074-shared-summaries.ts';
import { staffMigration } from './migrations/080-staff.ts';
import { consoleSearchMigration } from './migrations/081-console-search.ts';
import { doctorEmailMigration } from './migrations/082-doctor-email.ts';
import { accountEmailIndexMigration } from './migrations/083-account-email-index.ts';
import { accessLogMigration } from './migrations/084-access-log.ts';
import { accountSecurityMigration } from './migrations/085-account-security.ts';
import { storeReviewMigration } from './migrations/086-store-review.ts';
import { homeVisitsMigration } from './migrations/090-home-visits.ts';
import { quoteCorrectionsMigration } from './migrations/091-quote-corrections.ts';
import { followUpTestsMigration } from './migrations/092-follow-up-tests.ts';
import { waitlistMigration } from './migrations/094-waitlist.ts';
import { conversationsMigration } from './migrations/096-conversations.ts';
import { retentionMigration } from './migrations/100-retention.ts';
import { slotOfferRetentionMigration } from './migrations/101-slot-offer-retention.ts';
import { revocationsMigration } from './migrations/104-revocations.ts';
import { optionalIdentityNumbersMigration } from './migrations/111-optional-identity-numbers.ts';
import { appointmentVersionsMigration } from './migrations/112-appointment-versions.ts';
import { pendingChangesMigration } from './migrations/117-pending-changes.ts';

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
  '020-lab-result-details': createMigration(labResultDetailsMigration),
  '025-unit-preferences': createMigration(unitPreferencesMigration),
  '028-redundant-indicator-entries': createMigration(redundantIndicatorEntriesMigration),
  '031-verification-codes': createMigration(verificationCodesMigration),
  '037-installation': createMigration(installationMigration),
  '038-file-leases': createMigration(fileLeasesMigration),
  '040-attendance': createMigration(attendanceMigration),
  '041-appointment-reason': createMigration(appointmentReasonMigration),
  '045-agenda': createMigration(agendaMigration),
  '047-refund-times': createMigration(refundTimesMigration),
  '048-shared-lab-reports': createMigration(sharedLabReportsMigration),
  '049-deletion-confirmations': createMigration(deletionConfirmationsMigration),
  '050-turkish-names': createMigration(turkishNamesMigration),
  '051-article-search': createMigration(articleSearchMigration),
  '052-quiz-translations': createMigration(quizTranslationsMigration),
  '053-formatted-phone': createMigration(formattedPhoneMigration),
  '054-document-titles': createMigration(documentTitlesMigration),
  '055-document-pages': createMigration(documentPagesMigration),
  '056-lab-test-index': createMigration(labTestIndexMigration),
  '057-indicator-statistics': createMigration(indicatorStatisticsMigration),
  '060-patient-merges': createMigration(patientMergesMigration),
  '061-record-restrictions': createMigration(recordRestrictionsMigration),
  '064-hospital-appointments': createMigration(hospitalAppointmentsMigration),
  '065-sharing-profiles': createMigration(sharingProfilesMigration),
  '066-doctor-absences': createMigration(doctorAbsencesMigration),
  '067-directory-details': createMigration(directoryDetailsMigration),
  '068-record-locks': createMigration(recordLocksMigration),
  '069-hl7-records': createMigration(hl7RecordsMigration),
  '070-clinical-items': createMigration(clinicalItemsMigration),
  '071-emergency-details': createMigration(emergencyDetailsMigration),
  '072-medication-reminders': createMigration(medicationRemindersMigration),
  '074-shared-summaries': createMigration(sharedSummariesMigration),
  '080-staff': createMigration(staffMigration),
  '081-console-search': createMigration(consoleSearchMigration),
  '082-doctor-email': createMigration(doctorEmailMigration),
  '083-account-email-index': createMigration(accountEmailIndexMigration),
  '084-access-log': createMigration(accessLogMigration),
  '085-account-security': createMigration(accountSecurityMigration),
  '086-store-review': createMigration(storeReviewMigration),
  '090-home-visits': createMigration(homeVisitsMigration),
  '091-quote-corrections': createMigration(quoteCorrectionsMigration),
  '092-follow-up-tests': createMigration(followUpTestsMigration),
  '094-waitlist': createMigration(waitlistMigration),
  '096-conversations': createMigration(conversationsMigration),
  '100-retention': createMigration(retentionMigration),
  '101-slot-offer-retention': createMigration(slotOfferRetentionMigration),
  '104-revocations': createMigration(revocationsMigration),
  '111-optional-identity-numbers': createMigration(optionalIdentityNumbersMigration),
  '112-appointment-versions': createMigration(appointmentVersionsMigration),
  '117-pending-changes': createMigration(pendingChangesMigration),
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
