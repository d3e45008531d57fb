import { createHospital, createUniqueCode, createUnit } from '@portal/test-support/directory';
import {
  buildAttachment,
  buildObservation,
  buildQuantity,
  buildReport,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { registerDevice } from '@portal/test-support/notifications';
import { publishPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { createLabUser } from '../features/lab-results/lab-fixtures.ts';
import { importCsv, importJson } from '../support/import-requests.ts';
import { openLiveEventSocket } from '../support/live-event-socket.ts';
import { hashStoredData } from '../support/stored-values.ts';
import { getTestServer } from '../support/test-server.ts';

const NO_ROWS = { created: 0, changed: 0, removed: 0, unchanged: 0, refused: 0, unchecked: 0 };

const server = await getTestServer();
await createHospital(server, { code: 'H', phone: '+902160000009' });

async function previewItems(collection, items) {
  const { body } = await importJson(server, `${collection}?dryRun=true`, items);
  return body.dryRun;
}

test('reports the changes together with the errors of every check', async () => {
  await createUnit(server, {
    code: 'SAME',
    hospitalCode: 'H',
    name: 'Urology',
    description: 'Text',
  });
  await createUnit(server, {
    code: 'RENAMED',
    hospitalCode: 'H',
    name: 'Eyes',
    description: 'Text',
  });
  const lines = [
    'code,hospitalCode,name,description',
    'SAME,H,Urology,Text',
    'RENAMED,H,Ophthalmology,Text',
    'NEW,H,Neurology,Text',
    'UNKNOWN,X,Oncology,Text',
    'UNNAMED,H,,Text',
    'NEW,H,Nephrology,Text',
  ];

  const { body } = await importCsv(server, 'units?dryRun=true', lines.join('\n'));

  expect(body.dryRun).toEqual({
    rowCounts: { ...NO_ROWS, created: 1, changed: 1, unchanged: 1, refused: 3 },
    changes: [
      { row: 3, key: 'RENAMED', outcome: 'changed', fields: ['name'] },
      { row: 4, key: 'NEW', outcome: 'created', fields: [] },
    ],
    errors: [
      {
        row: 5,
        field: 'hospitalCode',
        kind: 'unknownRecord',
        message: 'No record in hospitals has code=X',
      },
      { row: 6, field: 'name', kind: 'missingValue', message: 'The value is missing' },
      { row: 7, field: 'code', kind: 'duplicate', message: 'Duplicate of row 4' },
    ],
  });
});

test.each([
  [{ birthDate: 'yesterday' }, 'invalidDate'],
  [{ name: '#REF!' }, 'formulaError'],
  [{ name: 'a'.repeat(1000) }, 'outOfRange'],
  [{ email: 'nobody' }, 'invalidValue'],
])('an invalid cell is reported with its kind (case %#)', async (fields, kind) => {
  const { errors } = await previewItems('patients', [{ patientNumber: 'P', ...fields }]);

  expect(errors).toMatchObject([{ kind }]);
});

test('another spelling of the stored value is no change', async () => {
  const { rowCounts } = await previewItems('hospitals', [{ code: 'H', phone: '0216 000 00 09' }]);

  expect(rowCounts).toEqual({ ...NO_ROWS, unchanged: 1 });
});

test('leaves the rows after 100 errors unchecked', async () => {
  const items = Array.from({ length: 150 }, () => ({ code: createUniqueCode(), name: null }));

  const { rowCounts } = await previewItems('units', items);

  expect(rowCounts).toEqual({ ...NO_ROWS, refused: 100, unchecked: 50 });
});

test('reports a row that a database constraint refuses', async () => {
  const { patientNumber } = await publishPatient(server);
  await publishVisit(server, { patientNumber });

  const { errors } = await previewItems('patient-retractions', [{ patientNumber }]);

  expect(errors).toMatchObject([{ row: 1, message: expect.stringContaining('records in visits') }]);
});

test('checks the type of a file', async () => {
  const { errors } = await previewItems('documents', [{ code: 'D', contentBase64: btoa('Text') }]);

  expect(errors).toMatchObject([
    { field: 'contentBase64', message: expect.stringContaining('is not PDF') },
  ]);
});

test.each(['dryrun=true', 'dry_run=true', 'dryRun', 'dryRun=maybe'])(
  '?%s is refused',
  async (queryString) => {
    const { status } = await importJson(server, `hospitals?${queryString}`, [{ code: 'H' }]);

    expect(status).toBe(400);
  },
);

describe('a FHIR bundle', () => {
  const observation = buildObservation({ id: 'glucose' });
  const report = buildReport([observation], {
    effectiveDateTime: '2027-01-11',
    presentedForm: [buildAttachment(createPdf())],
  });

  let user;
  beforeEach(async () => {
    user = await createLabUser(server);
  });

  async function previewResources(...resources) {
    const { dryRun } = await publishLabResources(server, user.patientNumber, resources, {
      dryRun: 'true',
    });
    return dryRun;
  }

  test.each([
    ['created', { id: 'sodium' }],
    ['changed', { valueQuantity: buildQuantity(1) }],
    ['changed', { meta: { security: [{ code: 'R' }] } }],
    ['removed', { status: 'entered-in-error' }],
  ])('reports an entry as %s when it differs in %j', async (outcome, elements) => {
    await user.publishResources(observation);
    const resource = { ...observation, ...elements };

    const { changes } = await previewResources(resource);

    expect(changes).toEqual([{ row: 2, key: `Observation/${resource.id}`, outcome, fields: [] }]);
  });

  test('reports a refused entry beside the others', async () => {
    const { rowCounts } = await previewResources(observation, buildObservation({ status: 'done' }));

    expect(rowCounts).toMatchObject({ created: 1, refused: 1 });
  });

  test('stores no row and no file', async () => {
    const expectedHashes = await hashStoredData(server);

    await previewResources(report, observation);

    expect(await hashStoredData(server)).toEqual(expectedHashes);
  });

  test('enqueues no push', async () => {
    await registerDevice(user);

    await previewResources(report, observation);

    const jobs = server.database
      .selectFrom('pgboss.job')
      .select('id')
      .where('name', 'like', 'send%push');
    expect(await jobs.execute()).toEqual([]);
  });

  test('publishes no live event', async () => {
    const { messages } = await openLiveEventSocket(server, user.token);

    await previewResources(report, observation);
    await publishVisit(server, user);

    await expect
      .poll(() => messages)
      .toMatchObject([{ type: 'ready' }, { topic: 'notifications' }, { topic: 'visits' }]);
  });
});
