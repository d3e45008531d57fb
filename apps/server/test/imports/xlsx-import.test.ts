import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  EXAMPLE_COLLECTIONS,
  importExampleCsv,
  postImport,
  readExampleFile,
} from '../support/import-requests.ts';
import { readRecordRows } from '../support/stored-values.ts';
import { getTestServer } from '../support/test-server.ts';
import {
  buildSheet,
  buildWorkbook,
  CELL_STYLES,
  createDateCell,
  createTypedCell,
  XLSX_MEDIA_TYPE,
} from '../support/xlsx-files.ts';

const server = await getTestServer();

const PATIENT = {
  patientNumber: 'P1',
  name: 'Leyla',
  birthDate: '1961-08-24',
  identityNumber: 20000000001,
};

function buildSingleCellSheet(address) {
  return `<worksheet><sheetData><row><c r="${address}"><v>1</v></c></row></sheetData></worksheet>`;
}

function buildItemSheet(item) {
  return buildSheet([Object.keys(item), Object.values(item)]);
}

function importSheets(collection, sheets, options?) {
  return postImport(server, collection, XLSX_MEDIA_TYPE, buildWorkbook(sheets, options));
}

function importPatient(overrides, options?) {
  return importSheets('patients', [buildItemSheet({ ...PATIENT, ...overrides })], options);
}

function findPatient(name) {
  return server.database
    .selectFrom('patients')
    .select(['patientNumber', 'birthDate'])
    .where('name', '=', name)
    .executeTakeFirst();
}

/** Overwrites the uncompressed size of the last entry in the ZIP central directory. */
function importWithDeclaredSize(sizeBytes) {
  const workbook = buildWorkbook([buildItemSheet(PATIENT)]);
  workbook.writeUInt32LE(sizeBytes, workbook.lastIndexOf('PK\x01\x02') + 24);
  return postImport(server, 'patients', XLSX_MEDIA_TYPE, workbook);
}

describe('the example files', () => {
  beforeAll(async () => {
    for (const collection of EXAMPLE_COLLECTIONS) await importExampleCsv(server, collection);
  });

  test.each(EXAMPLE_COLLECTIONS)(
    '%s stores the same values from .xlsx as from CSV',
    async (collection) => {
      const expectedRows = await readRecordRows(server.database);
      const { data } = Papa.parse((await readExampleFile(`${collection}.csv`)).trim());
      const sheet = buildSheet(data.map((cells) => cells.map(createTypedCell)));

      const { body } = await importSheets(collection, [sheet]);

      expect(body).toEqual({ rowCount: data.length - 1, ignoredFields: [] });
      expect(await readRecordRows(server.database)).toEqual(expectedRows);
    },
  );

  // LibreOffice Calc 7.4 saved these from the example files, with Turkish regional settings.
  test.each(['doctors', 'pharmacies', 'slots'])(
    '%s stores the same values from a LibreOffice workbook as from CSV',
    async (collection) => {
      const expectedRows = await readRecordRows(server.database);
      const workbook = await readFile(new URL(`libreoffice/${collection}.xlsx`, import.meta.url));

      const { status } = await postImport(server, collection, XLSX_MEDIA_TYPE, workbook);

      expect(status).toBe(200);
      expect(await readRecordRows(server.database)).toEqual(expectedRows);
    },
  );

  test('reads a time of 08:29:59.999 as 08:30', async () => {
    const time = { attributes: CELL_STYLES.time, xml: '<v>0.35416666</v>' };

    await importSheets('visits', [
      buildItemSheet({
        code: 'V2',
        patientNumber: 'P-2001',
        doctorCode: 'D101',
        date: '2026-11-16',
        time,
        summary: 'Review',
      }),
    ]);

    expect(
      await server.database.selectFrom('visits').select(['code', 'visitedAt']).execute(),
    ).toContainEqual({ code: 'V2', visitedAt: '2026-11-16T08:30:00+03:00' });
  });
});

test.each(['1', 'true'])('reads a date of a workbook with date1904="%s"', async (date1904) => {
  const name = `Epoch ${date1904}`;

  await importPatient(
    { name, birthDate: createDateCell('1961-08-24', '1904-01-01') },
    { date1904 },
  );

  expect(await findPatient(name)).toMatchObject({ birthDate: '1961-08-24' });
});

test.each([
  ['250', 250],
  ['250.0', '250.0'],
  ['000042', { attributes: CELL_STYLES.sixDigits, xml: '<v>42</v>' }],
])('reads the code that the spreadsheet shows as %s', async (expected, patientNumber) => {
  await importPatient({ name: `Code ${expected}`, patientNumber });

  expect(await findPatient(`Code ${expected}`)).toMatchObject({ patientNumber: expected });
});

test('reads the result of a formula without its binary rounding error', async () => {
  const price = { attributes: '', xml: '<f>1.1*3</f><v>3.3000000000000003</v>' };

  await importSheets('lab-tests', [
    buildItemSheet({ code: 'T1', name: 'Iron', price, currency: 'TRY' }),
  ]);

  expect(
    await server.database
      .selectFrom('catalogueItems')
      .select('price')
      .where('code', '=', 'T1')
      .execute(),
  ).toEqual([{ price: 330 }]);
});

test.each([
  [
    'an error cell',
    { email: { attributes: 't="e"', xml: '<v>#N/A</v>' } },
    'Row 2, email: "#N/A" is a spreadsheet formula error',
  ],
  [
    'an error cell of a dynamic array',
    { name: { attributes: 't="e"', xml: '<v>#SPILL!</v>' } },
    'is a spreadsheet formula error',
  ],
  [
    'a formula without a result',
    { email: { attributes: '', xml: '<f>A1</f><v></v>' } },
    'Cell E2 has a formula without a saved result',
  ],
  [
    'a number of more than 15 digits',
    { patientNumber: 1234567890123450000 },
    'format the column as text',
  ],
])('names the cause for %s', async (_cause, overrides, expectedMessage) => {
  const { body } = await importPatient(overrides);

  expect(body.message).toContain(expectedMessage);
});

test('numbers rows as the spreadsheet does', async () => {
  const row = Object.values({ ...PATIENT, birthDate: 'unknown' });

  const { body } = await importSheets('patients', [
    buildSheet([[], ['Title'], Object.keys(PATIENT), [], row]),
  ]);

  expect(body.errors).toMatchObject([{ row: 5, field: 'birthDate' }]);
});

test('finds the table after a cover sheet', async () => {
  const { body } = await importSheets('patients', [
    buildSheet([['Name', 'Export']]),
    buildItemSheet(PATIENT),
    buildSheet([]),
  ]);

  expect(body).toEqual({ rowCount: 1, ignoredFields: [] });
});

test('refuses a workbook with the table on two sheets', async () => {
  const { body } = await importSheets('patients', [
    buildItemSheet(PATIENT),
    buildItemSheet({ ...PATIENT, email: '' }),
  ]);

  expect(body.message).toContain('The sheets "Sheet1", "Sheet2"');
});

test('names the cause for a file that is not a workbook', async () => {
  const { body } = await postImport(server, 'patients', XLSX_MEDIA_TYPE, 'patientNumber,name');

  expect(body.message).toContain('not a readable .xlsx workbook');
});

test('names the cause for a workbook that is sent as text/csv', async () => {
  const { body } = await postImport(
    server,
    'patients',
    'text/csv',
    buildWorkbook([buildItemSheet(PATIENT)]),
  );

  expect(body.message).toContain('Content-Type');
});

test('refuses a workbook that expands to 1 GB', async () => {
  const { body } = await importWithDeclaredSize(1e9);

  expect(body).toMatchObject({
    code: 'payload_too_large',
    message: expect.stringContaining('uncompressed'),
  });
});

test('refuses a workbook that expands beyond its declared size', async () => {
  const { body } = await importWithDeclaredSize(10);

  expect(body.message).toContain('too many bytes');
});

test('names a cell that is far outside the table', async () => {
  const { body } = await importSheets('patients', [buildSingleCellSheet('XFD1048576')]);

  expect(body.message).toContain('Cell XFD1048576 is beyond');
});

test('a workbook that exhausts the heap fails without the import that waits behind it', async () => {
  const responses = await Promise.all([
    importSheets('patients', [buildSingleCellSheet('ZZ199999')]),
    importPatient({}),
  ]);

  expect(responses).toMatchObject([
    { status: 413, body: { message: expect.stringContaining('memory') } },
    { status: 200 },
  ]);
});

test('refuses a cell of 2 MB', async () => {
  const { body } = await importPatient({ name: 'a'.repeat(2_000_000) });

  expect(body.message).toContain('A cell exceeds');
});
