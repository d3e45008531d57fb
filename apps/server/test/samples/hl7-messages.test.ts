import { readdir, readFile } from 'node:fs/promises';
import { createDoctor } from '@portal/test-support/directory';
import { listAppointments } from '@portal/test-support/hospital-appointments';
import { listLabReports, publishLabReport } from '@portal/test-support/lab-results';
import { createLinkedPatient, linkPatient, publishPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { applyMessages, matchRefusal, postHl7 } from '../support/hl7-requests.ts';
import { getSamplePath } from '../support/samples-directory.ts';
import { readAllRows } from '../support/stored-values.ts';
import { getTestServer } from '../support/test-server.ts';

const PATIENT_FILES = ['A04-02', 'A08-01', 'A28-02', 'A31-02'].map(
  (name) => `microsoft-ADT-${name}.hl7`,
);
const PATIENT_FILES_WITHOUT_IDENTITY = ['cosyte-adt-null-fields.hl7', 'microsoft-ADT04-23.hl7'];
const MERGE_FILE = 'microsoft-ADT-A40-01.hl7';

// They describe one appointment, and are in the order of their MSH-7.
const APPOINTMENT_FILES = ['S12', 'S14', 'S15', 'S13', 'S26'].map(
  (event) => `microsoft-SIU-${event}-02.hl7`,
);

// Each has the number of its OBX segments of type ED, which are no values.
const RESULT_FILES = [
  ['cdc-batch.hl7', 0],
  ['cdc-oru-corrected.hl7', 0],
  ['cosyte-oru-v26-escapes.hl7', 0],
  ['cosyte-oru-v27-truncation.hl7', 0],
  ['hl7v2kit-oru-microbiology.hl7', 0],
  ['hl7v2kit-oru-pdf-stub.hl7', 1],
  ['microsoft-LAB-ORU-1.hl7', 0],
  ['microsoft-LAB-ORU-2.hl7', 0],
  ['microsoft-ORU-R01-RMGEAD.hl7', 0],
];
const MIXED_BATCH_FILE = 'hl7v2kit-batch.hl7';
const TEXT_RESULT_FILE = 'cosyte-oru-formatting.hl7';
const RETRACTION_FILE = 'cdc-oru-entered-in-error.hl7';
const EMPTY_DOCUMENT_FILE = 'microsoft-MDM-T02-01.hl7';
const TEXT_DOCUMENT_FILE = 'microsoft-MDM-T02-03.hl7';

// Their MSH-11 is T. They are also among the files above, whose tests send them with P.
const TRAINING_FILES = [
  'cosyte-oru-v26-escapes.hl7',
  'microsoft-LAB-ORU-1.hl7',
  'microsoft-LAB-ORU-2.hl7',
  TEXT_DOCUMENT_FILE,
];

const STATUS_BY_CODE = { I: 'registered', P: 'preliminary', F: 'final', C: 'amended' };
const FLAG_BY_CODE = { N: 'normal', A: 'abnormal', H: 'high' };
// The samples' times have passed, and a booking without an attendance report then counts as completed.
const APPOINTMENT_STATUS_BY_CODE = {
  Booked: 'completed',
  Cancelled: 'cancelled',
  Noshow: 'noShow',
};

const server = await getTestServer();
const allFacts = Papa.parse(await readFile(getSamplePath('hl7v2/facts.tsv'), 'utf8'), {
  delimiter: '\t',
  header: true,
  skipEmptyLines: true,
}).data;

/** Returns the items of a column of facts.tsv, which separates them with ` ; `. */
function listFacts(fileName: string, columnPrefix: string) {
  const facts = allFacts.find(({ file }) => file === fileName);
  return Object.entries(facts)
    .find(([column]) => column.startsWith(columnPrefix))[1]
    .split(' ; ');
}

function listPatientNumbers(fileName: string) {
  return listFacts(fileName, 'pid3').map((identifier) => identifier.split('^')[0]);
}

function getBirthDate(fileName: string) {
  return listFacts(fileName, 'birth_date')[0].replace(/^(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3');
}

/** Reads the first time of a fact such as `TQ1-7=202108181130+0215`. */
function getEpochMs(fileName: string, columnPrefix: string) {
  const [, year, month, day, hour, minute, offset = '+0300'] =
    /=(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)\d*(\+\d{4})?/.exec(listFacts(fileName, columnPrefix)[0]);
  return Date.parse(`${year}-${month}-${day}T${hour}:${minute}${offset}`);
}

function listExpectedValues(fileName: string) {
  const valueFacts = listFacts(fileName, 'first_obx').filter((fact) => !fact.includes('^Base64^'));

  return valueFacts.map((fact) => {
    const [, value, unit, range, flag, status] = fact.split('|');
    const text = (value.split('^')[1] ?? value).replace('\\P\\', '#') || null;

    return expect.objectContaining({
      ...(unit ? { valueDigits: text, unit } : { valueText: text }),
      ...(range && { rangeText: range }),
      ...(flag && { flag: FLAG_BY_CODE[flag] }),
      status: STATUS_BY_CODE[status],
    });
  });
}

function readSample(fileName: string) {
  return readFile(getSamplePath(`hl7v2/${fileName}`));
}

async function readProductionSample(fileName: string) {
  const body = await readSample(fileName);
  if (!TRAINING_FILES.includes(fileName)) return body;

  return Buffer.from(body.toString('latin1').replace('|T|2.', '|P|2.'), 'latin1');
}

/** Expects `expectedAcknowledgement` for each message both times, and no change by the second. */
async function sendTwice(fileName: string, expectedAcknowledgement = { code: 'AA' }) {
  const body = await readProductionSample(fileName);
  const expected = listFacts(fileName, 'control_id').map((controlId) => ({
    ...expectedAcknowledgement,
    controlId,
  }));

  expect((await postHl7(server, body)).acknowledgements).toMatchObject(expected);
  const expectedRows = await readAllRows(server.database);

  expect((await postHl7(server, body)).acknowledgements).toMatchObject(expected);
  expect(await readAllRows(server.database)).toEqual(expectedRows);
}

/** Returns a linked user for each patient of the file. */
function createUsers(fileName: string) {
  return Array.fromAsync(listPatientNumbers(fileName), async (patientNumber) => {
    const user = await createSignedInUser(server);
    await createLinkedPatient(server, { ...user, patientNumber });
    return user;
  });
}

async function publishReports(fileName: string) {
  const users = await createUsers(fileName);
  await sendTwice(fileName);

  return (await Promise.all(users.map(listLabReports))).flat();
}

/** A link needs the patient's identity number and birth date. */
async function listReportsAsPatient(fileName: string, identityNumber: string) {
  const [patientNumber] = listPatientNumbers(fileName);
  const user = await createSignedInUser(server, {
    birthDate: getBirthDate(fileName),
    identityNumber,
  });
  await linkPatient(server, user, { patientNumber });
  await publishLabReport(server, patientNumber);

  return listLabReports(user);
}

test('every sample has a test', async () => {
  const fileNames = (await readdir(getSamplePath('hl7v2'))).filter((name) => name.endsWith('.hl7'));

  expect(fileNames.toSorted()).toEqual(
    [
      ...PATIENT_FILES,
      ...PATIENT_FILES_WITHOUT_IDENTITY,
      ...APPOINTMENT_FILES,
      ...RESULT_FILES.map(([fileName]) => fileName),
      'cosyte-siu-s12.hl7',
      MERGE_FILE,
      MIXED_BATCH_FILE,
      TEXT_RESULT_FILE,
      RETRACTION_FILE,
      EMPTY_DOCUMENT_FILE,
      TEXT_DOCUMENT_FILE,
    ].toSorted(),
  );
});

test.each(PATIENT_FILES)("%s sets the patient's identity", async (fileName) => {
  await publishPatient(server, { patientNumber: listPatientNumbers(fileName)[0] });

  await sendTwice(fileName);

  expect(await listReportsAsPatient(fileName, '123456789')).not.toEqual([]);
});

test.each(PATIENT_FILES_WITHOUT_IDENTITY)(
  '%s creates a patient whom staff can link',
  async (fileName) => {
    await sendTwice(fileName);

    expect(await listReportsAsPatient(fileName, 'U1234567')).toHaveLength(1);
  },
);

test(`${MERGE_FILE} moves the records of MRG-1`, async () => {
  const [patientNumber] = listFacts(MERGE_FILE, 'mrg1')[0].split('^');
  await publishPatient(server, { patientNumber });
  await publishLabReport(server, patientNumber);

  expect(await publishReports(MERGE_FILE)).toHaveLength(1);
});

test.each([
  ['cosyte-siu-s12.hl7', 'DR-100'],
  ...APPOINTMENT_FILES.map((fileName) => [fileName, '600']),
])('%s gives one past appointment with doctor %s', async (fileName, code) => {
  const { name } = await createDoctor(server, { code, name: `Doctor ${code}` });
  const [user] = await createUsers(fileName);

  await sendTwice(fileName);

  const appointments = await listAppointments(user, 'past');
  expect(appointments).toMatchObject([
    {
      doctor: { name },
      status:
        APPOINTMENT_STATUS_BY_CODE[listFacts(fileName, 'sch25')[0].replace(/^\w+\^(\w+).*/, '$1')],
    },
  ]);
  expect([appointments[0].startsAt, appointments[0].endsAt].map(Date.parse)).toEqual([
    getEpochMs(fileName, 'start'),
    getEpochMs(fileName, 'duration'),
  ]);
});

test.each(RESULT_FILES)('%s gives its values and %i files', async (fileName, fileCount) => {
  const reports = await publishReports(fileName);

  const values = reports.flatMap((report) => report.values);
  expect(reports).toHaveLength(Number(listFacts(fileName, 'obr_count')));
  expect(reports.flatMap(({ attachments }) => attachments)).toHaveLength(fileCount);
  expect(values).toHaveLength(Number(listFacts(fileName, 'obx_count')) - fileCount);
  expect(values).toEqual(expect.arrayContaining(listExpectedValues(fileName)));
  expect(reports.map(({ status }) => status)).toEqual(
    expect.arrayContaining(
      listFacts(fileName, 'obr25').flatMap((code) => STATUS_BY_CODE[code] ?? []),
    ),
  );
});

test(`${MIXED_BATCH_FILE} gives one patient a lab report and the other an imaging report`, async () => {
  expect(await publishReports(MIXED_BATCH_FILE)).toMatchObject([
    {
      category: 'laboratory',
      values: listExpectedValues(MIXED_BATCH_FILE),
      narrative: expect.stringMatching(/^Full blood count: [^<]+$/),
    },
    { category: 'imaging', narrative: expect.stringMatching(/^.+\n.+$/) },
  ]);
});

test(`${TEXT_RESULT_FILE} gives its text with line breaks`, async () => {
  const [, sentText] = listFacts(TEXT_RESULT_FILE, 'first_obx')[0].split('|');

  expect(await publishReports(TEXT_RESULT_FILE)).toMatchObject([
    { narrative: sentText.replace(/(\\\.\w\w\\)+/g, '\n') },
  ]);
});

test(`${RETRACTION_FILE} removes the result that it marks as wrong`, async () => {
  const [user] = await createUsers(RETRACTION_FILE);
  await applyMessages(server, [
    (await readSample(RETRACTION_FILE)).toString().replace('|||W|||', '|||F|||'),
  ]);
  const initialReports = await listLabReports(user);

  await sendTwice(RETRACTION_FILE);

  expect([initialReports.length, await listLabReports(user)]).toEqual([1, []]);
});

test(`${EMPTY_DOCUMENT_FILE} is refused, because its embedded PDF has no data`, async () => {
  await createUsers(EMPTY_DOCUMENT_FILE);

  await sendTwice(EMPTY_DOCUMENT_FILE, matchRefusal('OBX(2)-5: Expected the file'));
});

test(`${TEXT_DOCUMENT_FILE} gives a text report with a line for each OBX`, async () => {
  const [{ narrative }] = await publishReports(TEXT_DOCUMENT_FILE);

  const lines = narrative.split('\n');
  expect(lines).toHaveLength(Number(listFacts(TEXT_DOCUMENT_FILE, 'obx_count')));
  expect(lines.slice(0, 3)).toEqual(
    listFacts(TEXT_DOCUMENT_FILE, 'first_obx').map((fact) => fact.split('|')[1]),
  );
});

test.each(TRAINING_FILES)('%s is rejected as a training message', async (fileName) => {
  const { acknowledgements } = await postHl7(server, await readSample(fileName));

  expect(acknowledgements).toMatchObject([
    { code: 'AR', message: expect.stringContaining('MSH-11') },
  ]);
});
