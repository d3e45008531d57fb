import { createUniqueCode } from '@portal/test-support/directory';
import { buildMessage, buildPid, buildSegment } from '@portal/test-support/hl7';
import { listLabReports, publishLabReport } from '@portal/test-support/lab-results';
import { publishPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { listStoredPatients } from '../../../src/features/patients/patient-import-repository.ts';
import { applyMessages, matchRefusal, sendMessage } from '../../support/hl7-requests.ts';
import { importJson } from '../../support/import-requests.ts';
import { getTestServer } from '../../support/test-server.ts';
import { buildTime, createPatientUser } from './hl7-fixtures.ts';

const DEMOGRAPHICS = {
  5: 'Örnek^Leyla^Nur',
  7: '19610824',
  13: '5321234567^PRN^CP~^NET^Internet^leyla@hospital.example',
  19: '20000000001',
};

const server = await getTestServer();
let patientNumber;

beforeEach(() => {
  patientNumber = createUniqueCode();
});

function buildAdt(fields, header = {}) {
  return buildMessage('ADT^A08', [buildPid({ patientNumber }, fields)], header);
}

async function findPatient() {
  return (await listStoredPatients(server.database, [{ patientNumber }]))[0];
}

test.each(['A01', 'A04', 'A08', 'A28', 'A31'])('%s creates a patient', async (event) => {
  await applyMessages(server, [buildAdt(DEMOGRAPHICS, { 9: `ADT^${event}` })]);

  expect(await findPatient()).toEqual({
    patientNumber,
    name: 'Leyla Nur Örnek',
    birthDate: '1961-08-24',
    identityNumber: '20000000001',
    email: 'leyla@hospital.example',
  });
});

test('creates a patient without an identity number', async () => {
  await applyMessages(server, [buildAdt({ ...DEMOGRAPHICS, 19: '' })]);

  expect(await findPatient()).toMatchObject({ name: 'Leyla Nur Örnek', identityNumber: null });
});

test('a new patient is linked to the account with the same identity and address', async () => {
  const user = await createSignedInUser(server);
  const identity = {
    7: user.birthDate.replaceAll('-', ''),
    13: `^NET^^${user.email}`,
    19: user.identityNumber,
  };

  await applyMessages(server, [buildAdt({ ...DEMOGRAPHICS, ...identity })]);
  await publishLabReport(server, patientNumber);

  expect(await listLabReports(user)).toHaveLength(1);
});

test.each(['OTHER^^^^PI~NUMBER^^^^MR', 'NUMBER^^^^MRN~OTHER', 'NUMBER^^^^PI', 'NUMBER'])(
  'finds the patient number in PID-3=%s',
  async (identifiers) => {
    await applyMessages(server, [
      buildAdt({ ...DEMOGRAPHICS, 3: identifiers.replace('NUMBER', patientNumber) }),
    ]);

    expect(await findPatient()).toMatchObject({ patientNumber });
  },
);

test.each([
  ['U1234567^^^^PPN~30000000002^^^^NNTUR', '30000000002'],
  ['123-45-6789^^^^SS~U1234567^^^^PPN', 'U1234567'],
])('finds the identity number in PID-3=%s', async (identifiers, identityNumber) => {
  await applyMessages(server, [
    buildAdt({ ...DEMOGRAPHICS, 3: `${patientNumber}^^^^MR~${identifiers}` }),
  ]);

  expect(await findPatient()).toMatchObject({ identityNumber });
});

test.each(['196108240030+0700', '196108242330-0800'])(
  'the birth time %s keeps its date',
  async (birthTime) => {
    await applyMessages(server, [buildAdt({ ...DEMOGRAPHICS, 7: birthTime })]);

    expect(await findPatient()).toMatchObject({ birthDate: '1961-08-24' });
  },
);

test.each([
  ['PID-3: Expected a patient number', { 3: '' }],
  ['PID-3: Expected 1 identifier of type MR or MRN, found 0', { 3: 'A^^^^PI~B^^^^AN' }],
  ['PID-3: Expected 1 identifier of type MR or MRN, found 2', { 3: 'A^^^X^MR~B^^^Y^MR' }],
  ['PID-5', { 5: '' }],
  ['PID-7', { 7: '19610231' }],
  ['PID-7', { 7: '1961' }],
  ['PID-13', { 13: '^NET^Internet^leyla@hospital' }],
  ['PID-19', { 19: '1' }],
])('refuses a new patient with "%s"', async (text, fields) => {
  expect(await sendMessage(server, buildAdt({ ...DEMOGRAPHICS, ...fields }))).toMatchObject(
    matchRefusal(text),
  );
  expect(await findPatient()).toBeUndefined();
});

describe('an update', () => {
  beforeEach(() => applyMessages(server, [buildAdt(DEMOGRAPHICS)]));

  test('keeps the values of empty fields', async () => {
    const expectedPatient = { ...(await findPatient()), name: 'Leyla Yeni' };

    await applyMessages(server, [buildAdt({ 5: 'Yeni^Leyla' })]);

    expect(await findPatient()).toEqual(expectedPatient);
  });

  test.each([
    ['""', null],
    ['^NET^Internet^""', null],
    ['5321234567^PRN^CP', 'leyla@hospital.example'],
    ['^NET^Internet^none', 'leyla@hospital.example'],
    ['new@hospital.example^NET', 'new@hospital.example'],
  ])('with PID-13=%s leaves the email %s', async (contact, email) => {
    await applyMessages(server, [buildAdt({ 13: contact })]);

    expect(await findPatient()).toMatchObject({ email });
  });

  test('cannot delete a required value', async () => {
    expect(await sendMessage(server, buildAdt({ 7: '""' }))).toMatchObject(matchRefusal('PID-7'));
  });
});

describe('order and repeats', () => {
  test('a delayed message sets only the fields that no later one has set', async () => {
    await publishPatient(server, { patientNumber });

    await applyMessages(server, [
      buildAdt({ 5: 'Later^Name' }, { 7: buildTime('1000') }),
      buildAdt({ 5: 'Earlier^Name', 13: '^NET^^early@hospital.example' }, { 7: buildTime('0900') }),
    ]);

    expect(await findPatient()).toMatchObject({
      name: 'Name Later',
      email: 'early@hospital.example',
    });
  });

  test('a repeat does not undo another message with the same time and control id', async () => {
    const first = buildAdt(DEMOGRAPHICS, { 10: '1' });

    await applyMessages(server, [first, buildAdt({ 5: 'Yeni^Leyla' }, { 10: '1' }), first]);

    expect(await findPatient()).toMatchObject({ name: 'Leyla Yeni' });
  });

  test('a message with a wrong year does not block the next one', async () => {
    await applyMessages(server, [
      buildAdt(DEMOGRAPHICS, { 7: '20720111' }),
      buildAdt({ 5: 'Yeni^Leyla' }),
    ]);

    expect(await findPatient()).toMatchObject({ name: 'Leyla Yeni' });
  });

  test('the same message creates a retracted patient again', async () => {
    const message = buildAdt(DEMOGRAPHICS);
    await applyMessages(server, [message]);
    await importJson(server, 'patient-retractions', [{ patientNumber }]);

    expect(await sendMessage(server, message)).toMatchObject({ message: 'Applied' });
  });
});

describe('A40', () => {
  async function createDuplicate() {
    const duplicate = await publishPatient(server);
    await publishLabReport(server, duplicate.patientNumber);
    return duplicate;
  }

  function buildMerge(survivor, duplicates) {
    const segments = duplicates.flatMap((duplicate) => [
      buildPid(survivor, DEMOGRAPHICS),
      buildSegment('MRG', { 1: `${duplicate.patientNumber}^^^HOSPITAL^MR` }),
    ]);
    return buildMessage('ADT^A40', segments);
  }

  test("moves the records of each pair, also when repeated, and keeps the survivor's identity", async () => {
    const survivor = await createPatientUser(server);
    const message = buildMerge(survivor, [await createDuplicate(), await createDuplicate()]);

    await applyMessages(server, [message, message]);

    expect(await listLabReports(survivor)).toHaveLength(2);
  });

  test("a new number keeps the patient's details that its PID omits", async () => {
    const duplicate = await publishPatient(server, { email: 'zehra@hospital.example' });
    const mrg = buildSegment('MRG', { 1: `${duplicate.patientNumber}^^^HOSPITAL^MR` });

    await applyMessages(server, [buildMessage('ADT^A40', [buildPid({ patientNumber }), mrg])]);

    expect(await findPatient()).toMatchObject({ ...duplicate, patientNumber });
  });

  test('creates an unknown surviving patient from its PID', async () => {
    await applyMessages(server, [buildMerge({ patientNumber }, [await createDuplicate()])]);

    expect(await findPatient()).toMatchObject({ name: 'Leyla Nur Örnek' });
  });

  test('applies no pair when one has an unknown number', async () => {
    const survivor = await createPatientUser(server);
    const message = buildMerge(survivor, [await createDuplicate(), { patientNumber }]);

    expect(await sendMessage(server, message)).toMatchObject(matchRefusal('MRG(2)-1'));
    expect(await listLabReports(survivor)).toEqual([]);
  });

  test('concurrent merges into one patient all succeed', async () => {
    const survivor = await createPatientUser(server);
    const duplicates = await Promise.all([createDuplicate(), createDuplicate(), createDuplicate()]);

    await Promise.all(
      duplicates.map((duplicate) => applyMessages(server, [buildMerge(survivor, [duplicate])])),
    );

    expect(await listLabReports(survivor)).toHaveLength(3);
  });
});
