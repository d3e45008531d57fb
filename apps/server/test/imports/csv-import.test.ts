import { routes } from '@portal/contract/route-table';
import { createDoctor, getDirectoryEntry } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import {
  EXAMPLE_COLLECTIONS,
  importCsv,
  importExampleCsv,
  postImport,
} from '../support/import-requests.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();
const user = await createSignedInUser(server);

const HEADER = 'doctorCode,date,startTime,endTime,kind';
const ROW = '{code},2027-01-15,09:00,09:30,inPerson';
const PATIENT_HEADER = 'patientNumber,name,birthDate,identityNumber';

test.each([
  ['no variation', `${HEADER}\n${ROW}\n`],
  ['a byte order mark', `\uFEFF${HEADER}\n${ROW}`],
  ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ['CRLF', `${HEADER}\r\n${ROW}\r\n`],
  ['other header case and spacing', ` Doctor Code ,DATE,start_time,End-Time,KİND\n${ROW}`],
  ['empty rows', `\n${HEADER}\n,,,,\n${ROW}\n\n \n`],
  ['a title row', `January schedule; cardiology\n\n${HEADER}\n${ROW}`],
  ['a dotted date', `${HEADER}\n{code},15.01.2027,09:00,09:30,inPerson`],
  ['Turkish long formats', `${HEADER}\n{code},15 Ocak 2027 Cuma,9:00 ÖÖ,9:30 ÖÖ,inPerson`],
  ['a two-digit year', `${HEADER}\n{code},15.01.27,09:00,09:30,inPerson`],
  ['spreadsheet times', `${HEADER}\n{code},2027-01-15,9:00 AM,09:30:00,inPerson`],
  ['a kind in words', `${HEADER}\n{code},2027-01-15,09:00,09:30,In person`],
])('reads a slot file with %s', async (_variation, csv) => {
  const doctor = await createDoctor(server);
  const { id: doctorId } = await getDirectoryEntry(user, doctor);

  await importCsv(server, 'slots', csv.replace('{code}', doctor.code));

  expect(
    await user.api.callRoute(routes.findEarliestSlot, { query: { doctorId, kind: 'inPerson' } }),
  ).toMatchObject({
    slot: { startsAt: '2027-01-15T09:00:00+03:00', endsAt: '2027-01-15T09:30:00+03:00' },
  });
});

test('reads coordinates with decimal commas', async () => {
  await importCsv(
    server,
    'hospitals',
    'code;name;city;district;address;latitude;longitude;phone\nH1;Comma;İzmir;Konak;Cadde 1;38,436;27,1433;444',
  );

  expect(
    await user.api.callRoute(routes.listHospitals, { query: { search: 'Comma' } }),
  ).toMatchObject({ items: [{ latitude: 38.436, longitude: 27.1433 }] });
});

test.each([
  [
    'an ambiguous date',
    `${HEADER}\nD1,03/04/2027,09:00,09:30,video`,
    'Row 2, date: "03/04/2027" is ambiguous',
  ],
  [
    'Windows-1254 text',
    Buffer.from(`${HEADER}\nDoç,2027-01-15,09:00,09:30,video`, 'latin1'),
    'not UTF-8',
  ],
  ['an empty code', `${HEADER}\n,2027-01-15,09:00,09:30,video`, 'doctorCode: The value is missing'],
  ['an empty date', `${HEADER}\nD1,,09:00,09:30,video`, 'date: The value is missing'],
  ['a missing key column', 'doctorCode,date,endTime,kind', 'lacks required columns: startTime'],
  [
    'a missing column',
    'doctorCode,date,startTime,kind\nD1,2027-01-15,09:00,video',
    'endTime: The column or key is missing',
  ],
  ['no content', '\n', 'The file is empty'],
  ['a repeated column', `${HEADER},Date`, 'more than one date column'],
  [
    'an unquoted delimiter',
    `${HEADER}\nD,1,2027-01-15,09:00,09:30,video`,
    'Found 6 cells, expected 5',
  ],
  ['an unterminated quote', `${HEADER}\n"D1,2027-01-15`, 'Row 2: Quoted field unterminated'],
  ['more than 100,000 rows', `${HEADER}\n${`${ROW}\n`.repeat(100_001)}`, 'exceeds 100000 rows'],
])('names the cause for a file with %s', async (_cause, csv, expectedMessage) => {
  const { body } = await importCsv(server, 'slots', csv);

  expect(body.message).toContain(expectedMessage);
});

test('numbers rows as the spreadsheet does', async () => {
  const { body } = await importCsv(
    server,
    'slots',
    `Title\n${HEADER}\n\nD1,2027-02-30,09:00,09:30,video`,
  );

  expect(body.errors).toMatchObject([{ row: 4, field: 'date' }]);
});

test('reports the columns that it ignored', async () => {
  const { body } = await importCsv(server, 'slots', `${HEADER},Room`);

  expect(body).toEqual({ rowCount: 0, ignoredFields: ['Room'] });
});

test('reads identifiers that were saved as numbers with a zero fraction', async () => {
  await importCsv(server, 'patients', `${PATIENT_HEADER}\n1001.0,Leyla,1961-08-24,20000000001.0`);

  expect(await server.database.selectFrom('patients').selectAll().execute()).toContainEqual(
    expect.objectContaining({ patientNumber: '1001', identityNumber: '20000000001' }),
  );
});

test('reads a no-break space as a space', async () => {
  await importCsv(
    server,
    'patients',
    `${PATIENT_HEADER}\nP2,Sinan\u00A0Örnek,1990-02-01,20000000002`,
  );

  expect(await server.database.selectFrom('patients').select('name').execute()).toContainEqual({
    name: 'Sinan Örnek',
  });
});

test.each(['#N/A', '#REF!', '#DEĞER!'])('rejects the formula error %s as a name', async (name) => {
  const { body } = await importCsv(
    server,
    'patients',
    `${PATIENT_HEADER}\nP3,${name},1990-02-01,20000000003`,
  );

  expect(body.errors).toEqual([
    { row: 2, field: 'name', message: `"${name}" is a spreadsheet formula error` },
  ]);
});

test.each([
  ['patientNumber', '1.23457E+11,Leyla,1961-08-24,20000000001'],
  ['identityNumber', 'P1,Leyla,1961-08-24,2.0000000001E10'],
])('rejects a %s in exponent notation', async (field, row) => {
  const { body } = await importCsv(server, 'patients', `${PATIENT_HEADER}\n${row}`);

  expect(body.errors).toEqual([
    { row: 2, field, message: expect.stringContaining('format the column as text') },
  ]);
});

test('the example files of the documentation have no errors and no ignored columns', async () => {
  for (const collection of EXAMPLE_COLLECTIONS) {
    expect(await importExampleCsv(server, collection), collection).toMatchObject({
      status: 200,
      body: { ignoredFields: [] },
    });
  }
});

test.each([
  [
    'text/csv; charset=windows-1254',
    'W1',
    (text) => Buffer.from(text.replace('Işıl', 'I\xFE\xFDl'), 'latin1'),
  ],
  ['text/csv', 'LE', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['text/csv', 'BE', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
  ['text/csv; charset="windows-1254"', 'BOM', (text) => Buffer.from(`\uFEFF${text}`)],
])(
  'decodes %s by its byte order mark or else its charset (%s)',
  async (contentType, patientNumber, encodeText) => {
    await postImport(
      server,
      'patients',
      contentType,
      encodeText(`${PATIENT_HEADER}\n${patientNumber},Işıl,1990-02-01,20000000004`),
    );

    expect(
      await server.database.selectFrom('patients').select(['patientNumber', 'name']).execute(),
    ).toContainEqual({ patientNumber, name: 'Işıl' });
  },
);

test('names an unknown charset', async () => {
  const { body } = await postImport(server, 'patients', 'text/csv; charset=ansi', PATIENT_HEADER);

  expect(body.message).toContain('not ansi text');
});

function importBirthDates(birthDates) {
  const rows = birthDates.map((birthDate, index) => `B${index},Leyla,${birthDate},20000000005`);
  return importCsv(server, 'patients', [PATIENT_HEADER, ...rows].join('\n'));
}

test.each([
  ['1990-04-03', '25/4/1990'],
  ['1990-03-04', '4/25/1990'],
])('reads 3/4/1990 as %s in a column that has %s', async (birthDate, otherCell) => {
  await importBirthDates(['3/4/1990', otherCell]);

  expect(
    await server.database.selectFrom('patients').select(['patientNumber', 'birthDate']).execute(),
  ).toContainEqual({ patientNumber: 'B0', birthDate });
});

test('refuses 3/4/1990 in a column that has both orders', async () => {
  const { body } = await importBirthDates(['3/4/1990', '25/4/1990', '4/25/1990']);

  expect(body.errors).toMatchObject([{ row: 2, message: expect.stringContaining('ambiguous') }]);
});

test('refuses a two-digit year in a birth date', async () => {
  const { body } = await importBirthDates(['24.08.26']);

  expect(body.message).toContain('four-digit year');
});
