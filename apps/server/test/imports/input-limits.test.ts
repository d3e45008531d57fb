import { routes } from '@portal/contract/route-table';
import { expect, test } from 'vitest';
import { importCsv, importJson, postImport } from '../support/import-requests.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

const HEADER = 'patientNumber,name,birthDate,identityNumber\n';
const ROW = 'P1,Leyla,1961-08-24,20000000001';

function buildNestedJson(depth) {
  return `{"items":${'['.repeat(depth)}${']'.repeat(depth)}}`;
}

test('imports one row that 10 million line breaks follow', async () => {
  const { body } = await importCsv(server, 'patients', HEADER + ROW + '\n'.repeat(10_000_000));

  expect(body).toEqual({ rowCount: 1, ignoredFields: [] });
});

test.each([
  ['line feeds', '\n', 'exceeds 1048576 lines'],
  ['carriage returns', '\r', 'exceeds 1048576 lines'],
  ['delimiters', ',', 'Line 2 exceeds 100000 delimiters'],
  ['stray quotes', '"a', 'Line 2 exceeds 100000 delimiters and quotes'],
  ['words', 'a ', 'exceeds 200000 characters'],
])('refuses a row after 10 MB of %s', async (_name, filler, expectedMessage) => {
  const { body } = await importCsv(server, 'patients', HEADER.padEnd(10_000_000, filler) + ROW);

  expect(body.message).toContain(expectedMessage);
});

test.each(['patients', 'fhir-bundles'])(
  '%s refuses JSON that is nested 5 million deep',
  async (collection) => {
    const { body } = await postImport(
      server,
      collection,
      'application/json',
      buildNestedJson(5_000_000),
    );

    expect(body.message).toContain('nested more than 64 levels');
  },
);

test('a public route refuses deeply nested JSON', async () => {
  const response = await fetch(server.url + routes.createSession.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: buildNestedJson(64),
  });

  expect((await response.json()).message).toContain('nested more than 64 levels');
});

test('refuses JSON with millions of values', async () => {
  const { body } = await postImport(
    server,
    'fhir-bundles',
    'application/json',
    `[${'0,'.repeat(3_000_000)}0]`,
  );

  expect(body.message).toContain('exceeds 2000000 values');
});

test('does not count the brackets in a string as nesting', async () => {
  const name = `\\"${'['.repeat(100)}`;

  const { status } = await importJson(server, 'patients', [
    { patientNumber: 'P2', name, birthDate: '1961-08-24', identityNumber: '20000000002' },
  ]);

  expect(status).toBe(200);
});

test('stores every row of an import that spans several batches', async () => {
  const rows = Array.from(
    { length: 2001 },
    (_value, index) => `B${index},Batch,1961-08-24,20000000003`,
  );

  await importCsv(server, 'patients', HEADER + rows.join('\n'));

  expect(
    await server.database.selectFrom('patients').select('id').where('name', '=', 'Batch').execute(),
  ).toHaveLength(2001);
});
