// Each table of the database's catalogue must be exported and erased, or be listed here with a reason.
import { createAcceptingUnit, startConversation } from '@portal/test-support/conversations';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { ARCHIVE_SECTIONS } from '../../src/features/record-export/archive-sections.ts';
import { getTestServer } from '../support/test-server.ts';

const TABLES_WITHOUT_PERSONAL_DATA = [
  'articles',
  'badges',
  'catalogue_items',
  'doctor_absences',
  'doctors',
  'home_care_areas',
  'free_slot_snapshots',
  'hospitals',
  'installation',
  'kysely_migration',
  'kysely_migration_lock',
  'pharmacy_duties',
  'quizzes',
  'record_locks',
  'reviewer_codes',
  'slots',
  'units',
];

const REASON_BY_UNEXPORTED_TABLE = {
  access_log_pending_changes: 'Moved to access_log_entries within minutes',
  blocked_link_addresses: "Hashes of staff's access decisions, which protect another person",
  code_attempts: 'Counters that limit abuse',
  contact_changes: 'Exists only while the codes of a change are valid',
  deleted_documents: 'Only the ids of deleted records',
  deleted_users: 'Only the ids of deleted accounts',
  deletion_confirmations: 'Exists only after the account is deleted',
  device_tokens: 'Credentials',
  document_origins: 'Codes from which the restrictions of a document derive',
  document_thumbnails: 'Derived from the exported files',
  feed_events: "The back office's log of changes to exported records",
  fhir_appointment_versions: 'Codes and times that order imports',
  file_leases: 'The state of downloads in progress',
  hl7_records: 'The state that orders HL7 messages; what it publishes is exported',
  hourly_quotas: 'Counters that limit abuse',
  indicator_days: 'Derived from indicator_entries',
  indicator_tombstones: 'Only the ids of deleted records',
  lab_attachments: 'Only ids; each file is exported as a document',
  lab_resource_versions: 'Hashes and times that order imports',
  patient_link_blocks: "Staff's access decisions, which protect another person",
  pending_releases: 'Only the ids of records that are not released yet',
  resource_origins: 'Codes from which the restrictions of a record derive',
  resource_visit_codes: 'Codes from which the restrictions of a document derive',
  revocations: 'Copies of changes to exported records, cleared within a minute',
  sign_in_challenges: 'Credentials',
  staff_sessions: 'About staff, not patients',
  verification_codes: 'Credentials',
};

const REASON_BY_TABLE_WITHOUT_CASCADE = {
  access_log_entries: 'Append-only, with ids in place of names; a job deletes expired entries',
  access_log_pending_changes: 'Only ids; moved to access_log_entries within minutes',
  blocked_link_addresses: "Must outlast the account; only a hash of the hospital's own details",
  code_attempts: 'Counters that a job deletes when they expire',
  deleted_users: 'Only the id, which tells a phone that its account was deleted',
  deletion_confirmations: 'Deleted when the email is sent',
  feed_events: 'Ids and statuses that the back office has still to read',
  fhir_appointment_versions: "The hospital's record",
  file_leases: 'Only file keys; deleted when the download ends, or after a day',
  follow_ups: "The hospital's record",
  hl7_records: "The hospital's record",
  hourly_quotas: 'Counters that a job deletes when they expire',
  lab_attachments: "The hospital's record",
  lab_report_observations: "The hospital's record",
  lab_reports: "The hospital's record",
  lab_resource_versions: "The hospital's record",
  lab_values: "The hospital's record",
  patient_merges: "The hospital's record",
  patients: "The hospital's record",
  payments: "The hospital's accounts; detached from the user",
  pending_releases: "Only the ids of the hospital's records",
  resource_origins: "The hospital's record",
  resource_visit_codes: "The hospital's record",
  revocations: 'Must outlast the account; only a random id stays once the journal has the change',
  sign_in_challenges: 'Deleted by phone number with the deletion request',
  staff_members: 'About staff, not patients',
  staff_sessions: 'About staff, not patients',
  visits: "The hospital's record",
};

const server = await getTestServer();

async function listTableNames(query, database = server.database) {
  return (await query.execute(database)).rows.map(({ tableName }) => tableName);
}

async function listPersonalTablesExcept(tableNames: string[]) {
  const allNames = await listTableNames(
    sql`select tablename as table_name from pg_tables where schemaname = 'public'`,
  );
  const exceptions = [...TABLES_WITHOUT_PERSONAL_DATA, ...tableNames];

  return allNames.filter((tableName) => !exceptions.includes(tableName)).toSorted();
}

/** Lists `rootTable` and each table that reaches it through foreign keys that meet `condition`. */
function listDependentTables(rootTable: string, condition = sql`true`) {
  return listTableNames(sql`
    with recursive dependent_tables (table_id) as (
      select ${rootTable}::regclass::oid
      union
      select conrelid from pg_constraint join dependent_tables on confrelid = table_id and ${condition}
    )
    select table_id::regclass::text as table_name from dependent_tables
  `);
}

/** The archive queries the messages once per conversation. */
async function createProfileWithConversation() {
  const user = await createSignedInUser(server);
  const { patientNumber } = await createLinkedPatient(server, user);
  const unit = await createAcceptingUnit(server, { ...user, patientNumber });
  await startConversation(user, unit.subject);

  const profile = await server.database
    .selectFrom('profiles')
    .select(['id', 'ownerUserId', 'patientId'])
    .where('id', '=', user.profileId)
    .executeTakeFirstOrThrow();
  return { ...profile, isSelf: true, authorizedAt: server.clock.now() };
}

/** A transaction keeps a lock on each table that it has read, with or without rows. */
async function listTablesReadByArchive() {
  const profile = await createProfileWithConversation();

  return server.database.transaction().execute(async (transaction) => {
    for (const { generateText } of ARCHIVE_SECTIONS) {
      await Array.fromAsync(generateText(transaction, profile, 'en'));
    }
    return listTableNames(
      sql`select relation::regclass::text as table_name from pg_locks where pid = pg_backend_pid()`,
      transaction,
    );
  });
}

test('the archive reads every table with personal data, except those with a reason', async () => {
  const unexportedTables = await listPersonalTablesExcept(await listTablesReadByArchive());

  expect(unexportedTables).toEqual(Object.keys(REASON_BY_UNEXPORTED_TABLE).toSorted());
});

test('deleting a user cascades to every table with personal data, except those with a reason', async () => {
  const erasedTables = await listDependentTables('users', sql`confdeltype = 'c'`);

  expect(await listPersonalTablesExcept(erasedTables)).toEqual(
    Object.keys(REASON_BY_TABLE_WITHOUT_CASCADE).toSorted(),
  );
});

test.each(['users', 'patients'])(
  'no table that is listed without personal data references %s',
  async (rootTable) => {
    const tableNames = await listDependentTables(rootTable);

    expect(tableNames.filter((name) => TABLES_WITHOUT_PERSONAL_DATA.includes(name))).toEqual([]);
  },
);
