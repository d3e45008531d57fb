import { clinicalKindSchema } from '@portal/contract/clinical-status';
import { routes } from '@portal/contract/route-table';
import { listClinicalItems, publishClinicalItem } from '@portal/test-support/clinical-lists';
import { findProfile } from '@portal/test-support/family';
import { beforeEach, expect, test } from 'vitest';
import { importCsv, importJson } from '../../support/import-requests.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';

// Today is 2027-01-11.
const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

test.each(clinicalKindSchema.options)('a published %s is in its own list only', async (kind) => {
  const { name, status } = await publishClinicalItem(server, user, kind);

  const lists = await Promise.all(
    clinicalKindSchema.options.map((listKind) => listClinicalItems(user, listKind)),
  );
  expect(lists.flat()).toMatchObject([{ kind, name, status, source: 'facility' }]);
});

test.each([
  ['medication', { endDate: '2027-01-11' }, 'active'],
  ['medication', { endDate: '2027-01-10' }, 'expired'],
  ['medication', { endDate: '2027-01' }, 'active'],
  ['medication', { endDate: '2026' }, 'expired'],
  ['medication', { endDate: '1900-01-01' }, 'active'],
  ['medication', { endDate: '9999-12-31' }, 'active'],
  ['medication', { startDate: '2027' }, 'active'],
  ['medication', { startDate: '2027-01-12' }, 'scheduled'],
  ['medication', { status: 'On hold', endDate: '2027-01-10' }, 'onHold'],
  ['condition', { endDate: '2026-12' }, 'resolved'],
])('a %s with %o has the status %s', async (kind, fields, expected) => {
  await publishClinicalItem(server, user, kind, fields);

  expect(await listClinicalItems(user, kind)).toMatchObject([{ status: expected }]);
});

test.each([
  ['medication', { status: 'entered-in-error' }],
  ['allergy', { status: 'refuted' }],
  ['allergy', { name: 'No known food allergies' }],
  ['condition', { name: 'Family history of diabetes' }],
  ['condition', { name: 'Ailede kalp hastalığı öyküsü' }],
  ['immunization', { status: 'notDone' }],
])('a %s that is corrected to %o leaves the list', async (kind, fields) => {
  const { code } = await publishClinicalItem(server, user, kind);

  await publishClinicalItem(server, user, kind, { code, ...fields });

  expect(await listClinicalItems(user, kind)).toEqual([]);
});

test.each(['Familial hypercholesterolaemia', 'Ailevi Akdeniz ateşi', 'History of appendectomy'])(
  "%s is the patient's own condition",
  async (name) => {
    await publishClinicalItem(server, user, 'condition', { name });

    expect(await listClinicalItems(user, 'condition')).toMatchObject([{ name }]);
  },
);

test('the first page has an active medicine that is older than the stopped ones', async () => {
  await publishClinicalItem(server, user, 'medication', { status: 'stopped', startDate: '2026' });
  await publishClinicalItem(server, user, 'medication', { startDate: '2010' });
  const params = { profileId: user.profileId };

  const first = await user.api.callRoute(routes.listMedications, { params, query: { limit: 1 } });
  const second = await user.api.callRoute(routes.listMedications, {
    params,
    query: { limit: 1, cursor: first.nextCursor },
  });

  expect([first, second]).toMatchObject([
    { items: [{ status: 'active' }] },
    { items: [{ status: 'stopped' }], nextCursor: null },
  ]);
});

test('a spreadsheet keeps every line of a dosage, and takes local dates', async () => {
  await importCsv(
    server,
    'medications',
    `code;patientNumber;name;status;startDate;dosage
M1;${user.patientNumber};Prednol;active;04.01.2027;"1,5 tablet\n0,5 tablet"`,
  );

  expect(await listClinicalItems(user, 'medication')).toMatchObject([
    { dosage: '1,5 tablet\n0,5 tablet', startDate: '2027-01-04' },
  ]);
});

test.each([
  ['no status', {}, 'status'],
  ['an end before its start', { status: 'active', startDate: '2027', endDate: '2026' }, 'endDate'],
])('a new medicine with %s is refused', async (_cause, fields, field) => {
  const item = { code: 'NEW', patientNumber: user.patientNumber, name: 'Aspirin', ...fields };

  const { body } = await importJson(server, 'medications', [item]);

  expect(body.errors).toMatchObject([{ row: 1, field }]);
});

test('a change sends a live event', async () => {
  const { messages } = await openLiveEventSocket(server, user.token);

  await publishClinicalItem(server, user, 'allergy');

  await expect.poll(() => messages.at(-1)).toMatchObject({ topic: 'clinicalItems' });
});

test('a retraction makes phones discard their copy', async () => {
  const { code } = await publishClinicalItem(server, user, 'condition');
  const { accessRevision } = await findProfile(user);

  await publishClinicalItem(server, user, 'condition', { code, status: 'enteredInError' });

  expect((await findProfile(user)).accessRevision).toBeGreaterThan(accessRevision);
});
