import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { importCsv, importJson } from '../support/import-requests.ts';
import { sendDuringRowLock } from '../support/row-locks.ts';
import { readRecordRows } from '../support/stored-values.ts';
import { getTestServer } from '../support/test-server.ts';
import {
  ANSWERS,
  DUTY_KEY,
  KEY,
  PATIENT_KEY,
  QUESTION_KEY,
  RECORDS,
  SLOT_KEY,
} from './collection-records.ts';

const COLLECTION_ROUTES = Object.values(routes).filter(
  ({ itemSchema, keyFields }) =>
    itemSchema && Object.keys(itemSchema.shape).length > keyFields.length,
);

const server = await getTestServer();

async function publishItem(collection, item) {
  const { body } = await importJson(server, collection, [item]);
  expect(body).toEqual({ rowCount: 1, ignoredFields: [] });
}

async function readColumn(table, column, key = {}) {
  const row = await server.database
    .selectFrom(table)
    .select(column)
    .where((builder) => builder.and(key))
    .executeTakeFirstOrThrow();
  return row[column];
}

beforeEach(async () => {
  for (const [collection, key, fields] of RECORDS)
    await publishItem(collection, { ...key, ...fields });
});

test('RECORDS has every collection whose rows have more than a key', () => {
  const collections = COLLECTION_ROUTES.map(({ collection }) => collection);

  expect(new Set(RECORDS.map(([collection]) => collection))).toEqual(new Set(collections));
});

// That field needs a booking, so it has a test of its own.
test('RECORDS has a value for every field except visits.appointmentId', () => {
  const testedFields = RECORDS.flatMap(([collection, key, fields]) =>
    Object.keys({ ...key, ...fields }).map((field) => `${collection}.${field}`),
  );
  const allFields = COLLECTION_ROUTES.flatMap(({ collection, itemSchema }) =>
    Object.keys(itemSchema.shape).map((field) => `${collection}.${field}`),
  );

  expect(allFields.filter((field) => !testedFields.includes(field))).toEqual([
    'visits.appointmentId',
  ]);
});

test.each(RECORDS)(
  'a row of %s that has only the key %o changes nothing',
  async (collection, key) => {
    const expectedRows = await readRecordRows(server.database);

    await publishItem(collection, key);

    expect(await readRecordRows(server.database)).toEqual(expectedRows);
  },
);

test('a file without the email column keeps the address', async () => {
  await importCsv(
    server,
    'patients',
    'patientNumber,name,birthDate,identityNumber\nA,Leyla Kaya,1961-08-24,20000000001',
  );

  expect(await server.database.selectFrom('patients').select(['name', 'email']).execute()).toEqual([
    { name: 'Leyla Kaya', email: 'leyla@hospital.example' },
  ]);
});

test('an empty cell clears the value', async () => {
  await importCsv(server, 'patients', 'patientNumber,email\nA,');

  expect(await readColumn('patients', 'email')).toBeNull();
});

test.each([
  ['doctors', 'photoUrl', null, 'doctors'],
  ['doctors', 'biography', '', 'doctors'],
  ['follow-ups', 'status', 'planned', 'followUps'],
  ['documents', 'rxNames', [], 'documents'],
  ['articles', 'withdrawn', false, 'articles'],
])('null in %s resets %s to %o', async (collection, field, expected, table) => {
  await publishItem(collection, { ...KEY, [field]: null });

  expect(await readColumn(table, field, KEY)).toEqual(expected);
});

test('the search text has both the kept and the changed values', async () => {
  await publishItem('documents', { ...KEY, facility: 'Fener' });

  expect(await readColumn('documents', 'searchText')).toBe('refill fener daily aspirin');
});

test('the end of a duty follows from the kept start time', async () => {
  await publishItem('pharmacies', { ...DUTY_KEY, endTime: '09:00' });

  expect(await readColumn('pharmacyDuties', 'endsAt')).toBe('2027-03-02T09:00:00+03:00');
});

test('a quiz keeps its notice when its questions are replaced', async () => {
  await publishItem('quizzes', { ...QUESTION_KEY, ...ANSWERS, question: 'For how long?' });

  expect(await readColumn('quizzes', 'notice')).toBe('Sample');
});

test('a badge without a Turkish name is renamed in both languages', async () => {
  await publishItem('badges', { ...KEY, turkishName: null });

  await publishItem('badges', { ...KEY, name: 'Ten passed' });

  expect(await readColumn('badges', 'turkishName', KEY)).toBe('Ten passed');
});

test("a visit in its doctor's unit moves to the unit of a corrected doctor", async () => {
  await publishItem('visits', { ...KEY, unitCode: null });

  await publishItem('visits', { ...KEY, doctorCode: 'B' });

  expect(await readColumn('visits', 'unitId')).toBe(await readColumn('units', 'id', { code: 'B' }));
});

test('a visit keeps its appointment when its summary changes', async () => {
  const user = await createSignedInUser(server);
  const appointment = await createAppointment(server, user, { startsInMinutes: 60 });
  await publishItem('visits', { ...KEY, appointmentId: appointment.id });

  await publishItem('visits', { ...KEY, summary: 'Tension headache' });

  expect(await readColumn('visits', 'appointmentId', KEY)).toBe(appointment.id);
});

test('an omitted field keeps the value of a concurrent import', async () => {
  const id = await readColumn('patients', 'id');

  await sendDuringRowLock(server, { table: 'patients', id }, [
    () => publishItem('patients', { ...PATIENT_KEY, email: 'new@hospital.example' }),
    () => publishItem('patients', { ...PATIENT_KEY, name: 'Leyla Kaya' }),
  ]);

  expect(await server.database.selectFrom('patients').select(['name', 'email']).execute()).toEqual([
    { name: 'Leyla Kaya', email: 'new@hospital.example' },
  ]);
});

test.each([
  [
    'a new record without a required field',
    'units',
    { code: 'NEW', hospitalCode: 'A', description: '' },
    'name: The column or key is missing, and a new record requires it',
  ],
  ['a row without its key', 'units', { name: 'Neurology' }, 'code: The value is missing'],
  [
    'null in a field that needs a value',
    'units',
    { ...KEY, name: null },
    'name: The value is missing',
  ],
  [
    'a misspelled required field',
    'lab-tests',
    { ...KEY, name: 'Iron', currency: 'TRY', prise: '5' },
    'price: The column or key is missing; rename or remove the unknown ones: prise',
  ],
  [
    'a partial row that breaks a rule between fields',
    'slots',
    { ...SLOT_KEY, endTime: '23:00' },
    'endTime: Expected endTime to be 1 to 480 minutes',
  ],
])('refuses %s', async (_cause, collection, item, expectedMessage) => {
  const { body } = await importJson(server, collection, [item]);

  expect(body.message).toContain(expectedMessage);
});
