import { routes } from '@portal/contract/route-table';
import { beforeAll, describe, expect, test } from 'vitest';
import { importJson } from '../support/import-requests.ts';
import { hashStoredData } from '../support/stored-values.ts';
import { getTestServer } from '../support/test-server.ts';
import { KEY, PATIENT_KEY, RECORDS, SLOT_KEY } from './collection-records.ts';

const DUPLICATE_PATIENT = {
  patientNumber: 'B',
  name: 'Leyla',
  birthDate: '1961-08-24',
  identityNumber: '20000000002',
};

const NEW_ROWS = RECORDS.map(([collection, key, fields], index) => ({
  collection,
  item: { ...key, ...fields },
  index,
}));

const ROWS_FOR_STORED_RECORDS = [
  { collection: 'slot-withdrawals', item: SLOT_KEY, outcome: 'changed' },
  { collection: 'visit-retractions', item: KEY, outcome: 'removed' },
  { collection: 'follow-up-retractions', item: KEY, outcome: 'removed' },
  { collection: 'document-retractions', item: KEY, outcome: 'removed' },
  {
    collection: 'documents',
    item: { ...KEY, contentBase64: btoa('%PDF-1.4 new') },
    outcome: 'changed',
  },
  { collection: 'patient-retractions', item: { patientNumber: 'B' }, outcome: 'removed' },
  {
    collection: 'patient-merges',
    item: { ...PATIENT_KEY, mergedPatientNumber: 'B' },
    outcome: 'created',
  },
];

const server = await getTestServer();

async function publishRows(rows) {
  for (const { collection, item } of rows) await importJson(server, collection, [item]);
}

async function expectOutcomeWithoutEffect({ collection, item, outcome }) {
  const expectedHashes = await hashStoredData(server);

  const { body } = await importJson(server, `${collection}?dryRun=true`, [item]);

  expect(body).toMatchObject({ dryRun: { rowCounts: { [outcome]: 1 } } });
  expect(await hashStoredData(server)).toEqual(expectedHashes);
}

test('the cases cover every collection', () => {
  const collections = Object.values(routes).flatMap(({ collection }) => collection ?? []);
  const cases = [...NEW_ROWS, ...ROWS_FOR_STORED_RECORDS];

  expect(new Set(cases.map(({ collection }) => collection))).toEqual(new Set(collections));
});

test.each(NEW_ROWS)(
  'a dry run reports a new row of $collection as created, and stores nothing',
  async ({ index, ...row }) => {
    await publishRows(NEW_ROWS.slice(0, index));

    await expectOutcomeWithoutEffect({ ...row, outcome: 'created' });
  },
);

describe('with every record stored', () => {
  beforeAll(() => publishRows([...NEW_ROWS, { collection: 'patients', item: DUPLICATE_PATIENT }]));

  test.each([
    ...NEW_ROWS.map((row) => ({ ...row, outcome: 'unchanged' })),
    ...ROWS_FOR_STORED_RECORDS,
  ])(
    'a dry run reports a row of $collection as $outcome, and stores nothing',
    expectOutcomeWithoutEffect,
  );
});
