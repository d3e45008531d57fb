import { publishClinicalItem } from '@portal/test-support/clinical-lists';
import { createAcceptingUnit, startConversation } from '@portal/test-support/conversations';
import { createDoctor } from '@portal/test-support/directory';
import { listDocuments, publishFacilityDocument } from '@portal/test-support/documents';
import { buildMessage, buildPid } from '@portal/test-support/hl7';
import { publishAppointment } from '@portal/test-support/hospital-appointments';
import {
  buildAttachment,
  buildQuantity,
  listLabReports,
  publishLabReport,
  publishLabResources,
} from '@portal/test-support/lab-results';
import {
  createLinkedPatient,
  linkPatient,
  mergePatients,
  publishPatient,
} from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import {
  createEmailAddress,
  createIdentityNumber,
  createSignedInUser,
} from '@portal/test-support/users';
import { listVisits, publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { joinWaitlist } from '@portal/test-support/waitlist';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { applyMessages } from '../../support/hl7-requests.ts';
import { importJson } from '../../support/import-requests.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { sendDuringRowLock } from '../../support/row-locks.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
let survivor;
let duplicate;

beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function publishBothPatients() {
  survivor = await createLinkedPatient(server, user);
  duplicate = await publishPatient(server);
}

function importMerges(...pairs) {
  const items = pairs.map(([first, second]) => ({
    patientNumber: first.patientNumber,
    mergedPatientNumber: second.patientNumber,
  }));
  return importJson(server, 'patient-merges', items);
}

async function getPatientId({ patientNumber }) {
  const { rows } =
    await sql`select id from patients where patient_number = ${patientNumber}`.execute(
      server.database,
    );
  return rows[0].id;
}

/** Covers each column of the catalogue that references `patients` or is named `patient_id`. */
async function countRowsByTable(patient) {
  const patientId = await getPatientId(patient);
  const columns = await sql`
    select conrelid::regclass::text as table_name, attname::text as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'patients'::regclass
    union
    select table_name::text, column_name::text from information_schema.columns
    where table_schema = 'public' and column_name = 'patient_id'
  `.execute(server.database);

  const rowCountByTable = {};
  for (const { tableName, columnName } of columns.rows) {
    const { rows } = await sql`
      select from ${sql.table(tableName)} where ${sql.ref(columnName)} = ${patientId}
    `.execute(server.database);
    rowCountByTable[tableName] = rows.length;
  }
  return rowCountByTable;
}

async function createPatientWithAllRecords() {
  const patient = await createLinkedPatient(server, user);
  await publishClinicalItem(server, patient, 'allergy');
  await publishFollowUp(server, await publishVisit(server, patient));
  await publishFacilityDocument(server, patient);
  await publishLabReport(server, patient.patientNumber, [{}], {
    presentedForm: [buildAttachment(createPdf())],
  });
  await publishAppointment(server, patient);
  await joinWaitlist(user, await createDoctor(server));
  await applyMessages(server, [buildMessage('ADT^A08', [buildPid(patient)])]);
  const unit = await createAcceptingUnit(server, { ...patient, ...user });
  await startConversation(user, unit.subject);
  await mergePatients(server, patient, await publishPatient(server));

  return patient;
}

test('moves the rows of every table that references patients', async () => {
  duplicate = await createPatientWithAllRecords();
  survivor = await publishPatient(server, user);
  const expectedCounts = await countRowsByTable(duplicate);
  const emptyTables = Object.keys(expectedCounts).filter((table) => expectedCounts[table] === 0);

  await mergePatients(server, survivor, duplicate);

  expect(emptyTables, 'Tables that createPatientWithAllRecords must fill').toEqual([]);
  expect(await countRowsByTable(survivor)).toEqual({ ...expectedCounts, patient_merges: 2 });
});

describe('merged numbers', () => {
  beforeEach(publishBothPatients);

  test.each([
    ['visit', () => publishVisit(server, duplicate), listVisits],
    ['document', () => publishFacilityDocument(server, duplicate), listDocuments],
    ['lab report', () => publishLabReport(server, duplicate.patientNumber), listLabReports],
  ])('a later %s under the merged number follows', async (_kind, publishRecord, listRecords) => {
    await mergePatients(server, survivor, duplicate);

    await publishRecord();

    expect(await listRecords(user)).toHaveLength(1);
  });

  test('a record that arrives during the merge follows', async () => {
    const visit = await publishVisit(server, duplicate);

    await sendDuringRowLock(server, { table: 'patients', id: await getPatientId(duplicate) }, [
      () => mergePatients(server, survivor, duplicate),
      () => publishVisit(server, duplicate, { doctorCode: visit.doctorCode }),
    ]);

    expect(await listVisits(user)).toHaveLength(2);
  });

  test('a chain in one file can be sent twice, and its first number reaches its end', async () => {
    const first = await publishPatient(server);
    await publishVisit(server, first);

    await importMerges([duplicate, first], [survivor, duplicate]);
    const { status } = await importMerges([duplicate, first], [survivor, duplicate]);
    await publishVisit(server, first);

    expect(status).toBe(200);
    expect(await listVisits(user)).toHaveLength(2);
  });

  test('a merge into a merged number goes to the surviving patient', async () => {
    const third = await publishPatient(server);
    await publishVisit(server, third);
    await mergePatients(server, survivor, duplicate);

    await mergePatients(server, duplicate, third);

    expect(await listVisits(user)).toHaveLength(1);
  });

  test.each(['patients', 'patient-retractions'])(
    'a row of %s under the merged number changes nothing',
    async (collection) => {
      await mergePatients(server, survivor, duplicate);

      const { status } = await importJson(server, collection, [duplicate]);
      await publishVisit(server, duplicate);

      expect(status).toBe(200);
      expect(await listVisits(user)).toHaveLength(1);
    },
  );

  test.each([
    ['an unknown number', async () => [survivor, { patientNumber: 'UNKNOWN' }], 'No patient has'],
    ['a patient into itself', async () => [survivor, survivor], 'is the current number'],
    ['the reverse of a merge', async () => [duplicate, survivor], 'is the current number'],
    ['a second survivor', async () => [await publishPatient(server), duplicate], 'already merged'],
  ])('refuses %s', async (_cause, buildPair, expectedMessage) => {
    const { body } = await importMerges([survivor, duplicate], await buildPair());

    expect(body.errors).toEqual([
      { row: 2, field: 'mergedPatientNumber', message: expect.stringContaining(expectedMessage) },
    ]);
  });

  test("the surviving patient's open app refetches", async () => {
    const { messages } = await openLiveEventSocket(server, user.token);

    await mergePatients(server, survivor, duplicate);

    await expect
      .poll(() => messages)
      .toContainEqual({ type: 'changed', topic: 'profiles', profileId: user.profileId });
  });
});

describe('lab results', () => {
  beforeEach(publishBothPatients);

  function publishCorrection({ patientNumber }, { report, observations: [observation] }) {
    return publishLabResources(server, patientNumber, [
      { ...report, status: 'corrected' },
      { ...observation, status: 'corrected', valueQuantity: buildQuantity(140) },
    ]);
  }

  test.each([
    ['duplicate', 'duplicate'],
    ['duplicate', 'survivor'],
    ['survivor', 'duplicate'],
  ])('a result of the %s is corrected under the number of the %s', async (owner, addressee) => {
    const patients = { duplicate, survivor };
    const result = await publishLabReport(server, patients[owner].patientNumber);
    await mergePatients(server, survivor, duplicate);
    const [{ id }] = await listLabReports(user);

    await publishCorrection(patients[addressee], result);

    expect(await listLabReports(user)).toMatchObject([{ id, values: [{ value: 140 }] }]);
  });

  test('a result that is sent again under the surviving number is unchanged', async () => {
    const { report, observations } = await publishLabReport(server, duplicate.patientNumber);
    await mergePatients(server, survivor, duplicate);

    const result = await publishLabResources(server, survivor.patientNumber, [
      report,
      ...observations,
    ]);

    expect(result).toMatchObject({ reports: { unchanged: 1 }, observations: { unchanged: 1 } });
  });

  test('a correction leaves one copy of a result that both patients had', async () => {
    const result = await publishLabReport(server, duplicate.patientNumber, [{}], {
      presentedForm: [buildAttachment(createPdf())],
    });
    await publishLabResources(server, survivor.patientNumber, [
      result.report,
      ...result.observations,
    ]);
    await mergePatients(server, survivor, duplicate);

    await publishCorrection(survivor, result);

    expect(await listLabReports(user)).toMatchObject([{ values: [{ value: 140 }] }]);
    expect(await listDocuments(user)).toHaveLength(1);
  });
});

describe('links', () => {
  test.each([
    { link: 'code', difference: {}, isKept: true },
    { link: 'code', difference: { email: 'other@hospital.example' }, isKept: false },
    { link: 'code', difference: { birthDate: '1985-06-16' }, isKept: false },
    { link: 'staff', difference: { email: 'other@hospital.example' }, isKept: true },
    { link: 'staff', difference: { identityNumber: '20000000001' }, isKept: false },
  ])(
    'a link by $link has isKept=$isKept when the survivor differs in $difference',
    async ({ link, difference, isKept }) => {
      duplicate = await (link === 'code' ? publishPatient : createLinkedPatient)(server, user);
      survivor = await publishPatient(server, { ...user, ...difference });
      await publishVisit(server, duplicate);

      await mergePatients(server, survivor, duplicate);

      expect(await listVisits(user)).toHaveLength(isKept ? 1 : 0);
    },
  );

  test('links a profile that the duplicate record had kept unlinked', async () => {
    const person = {
      birthDate: '1985-06-15',
      identityNumber: createIdentityNumber(),
      email: createEmailAddress(),
    };
    survivor = await publishPatient(server, person);
    duplicate = await publishPatient(server, person);
    await publishVisit(server, survivor);
    const newUser = await createSignedInUser(server, person);

    await mergePatients(server, survivor, duplicate);

    expect(await listVisits(newUser)).toHaveLength(1);
  });

  test('staff can link by the merged number', async () => {
    survivor = await publishPatient(server, { ...user, email: undefined });
    duplicate = await publishPatient(server);
    await publishVisit(server, survivor);
    await mergePatients(server, survivor, duplicate);

    await linkPatient(server, user, duplicate);

    expect(await listVisits(user)).toHaveLength(1);
  });
});
