import { routes } from '@portal/contract/route-table';
import { createDoctor, createUniqueCode, createUnit } from '@portal/test-support/directory';
import { listDocuments, publishFacilityDocument } from '@portal/test-support/documents';
import { createCaregiver, findProfile } from '@portal/test-support/family';
import {
  buildObservation,
  buildQuantity,
  listLabReports,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { listInboxItems, registerDevice } from '@portal/test-support/notifications';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { releaseJob } from '../../src/notifications/record-changes.ts';
import { importCsv, importJson } from '../support/import-requests.ts';
import { openLiveEventSocket } from '../support/live-event-socket.ts';
import { getTestServer } from '../support/test-server.ts';

const TODAY = '2027-01-11';
const NOON = '2027-01-11T12:00:00+03:00';
const EVENING = '2027-01-11T18:00:00+03:00';

const server = await getTestServer();
const { code: doctorCode } = await createDoctor(server);

let user;
let patient;
let code;
beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = await createLinkedPatient(server, user);
  code = createUniqueCode();
});

async function runReleaseJobAt(time: string) {
  await server.clock.setTime(time);
  await server.runJob(releaseJob);
}

// Within a test, each call of publishRecord sends the same record. A new `version` corrects it.
const VISIT = {
  topic: 'visits',
  listRecords: listVisits,
  publishRecord: (restrictions) =>
    publishVisit(server, patient, { code, doctorCode, ...restrictions }),
};
const DOCUMENT = {
  topic: 'documents',
  listRecords: listDocuments,
  publishRecord: (restrictions, version = 1) => {
    const contentBase64 = Buffer.concat([createPdf(), Buffer.from(`%${version}`)]).toString(
      'base64',
    );
    return publishFacilityDocument(server, patient, {
      code,
      date: TODAY,
      contentBase64,
      ...restrictions,
    });
  },
};
const LAB_RESULT = {
  topic: 'labResults',
  listRecords: listLabReports,
  publishRecord: (restrictions, version = 1) => {
    const observation = buildObservation({
      id: code,
      effectiveDateTime: TODAY,
      valueQuantity: buildQuantity(version),
    });
    return publishLabResources(server, patient.patientNumber, [observation], restrictions);
  },
};

describe.each([VISIT, DOCUMENT, LAB_RESULT])('$topic', ({ topic, listRecords, publishRecord }) => {
  test('a record appears exactly at releaseAt', async () => {
    await publishRecord({ releaseAt: NOON });

    await server.clock.setTime(Date.parse(NOON) - 1);
    expect(await listRecords(user)).toEqual([]);

    await server.clock.setTime(NOON);
    expect(await listRecords(user)).toHaveLength(1);
  });

  test('an open app refetches at releaseAt', async () => {
    await publishRecord({ releaseAt: NOON });
    const { messages } = await openLiveEventSocket(server, user.token);

    await runReleaseJobAt(NOON);

    await expect
      .poll(() => messages)
      .toContainEqual({ type: 'changed', topic, profileId: user.profileId });
  });

  test('a correction that omits the restrictions keeps them', async () => {
    const caregiver = await createCaregiver(server, patient);
    await publishRecord({ releaseAt: NOON, selfOnly: true });

    await publishRecord({}, 2);

    expect(await listRecords(user)).toEqual([]);
    await server.clock.setTime(NOON);
    expect(await listRecords(caregiver)).toEqual([]);
  });

  test('selfOnly=false and an empty releaseAt lift the restrictions', async () => {
    const caregiver = await createCaregiver(server, patient);
    await publishRecord({ releaseAt: NOON, selfOnly: true });

    await publishRecord({ releaseAt: '', selfOnly: false });

    expect(await listRecords(caregiver)).toHaveLength(1);
  });

  test("a caregiver's open and closed apps learn that a record has become selfOnly", async () => {
    const caregiver = await createCaregiver(server, patient);
    await publishRecord({});
    const { messages } = await openLiveEventSocket(server, caregiver.token);

    await publishRecord({ selfOnly: true });

    await expect
      .poll(() => messages)
      .toContainEqual({ type: 'changed', topic, profileId: caregiver.profileId });
    expect(await findProfile(caregiver)).toMatchObject({ accessRevision: 1 });
    expect(await findProfile(user)).toMatchObject({ accessRevision: 0 });
  });
});

describe.each([DOCUMENT, LAB_RESULT])('notification of $topic', ({ publishRecord }) => {
  let device;
  beforeEach(async () => {
    device = await registerDevice(user);
    await publishRecord({ releaseAt: NOON });
  });

  test('one push goes out at releaseAt, although the import and the job are repeated', async () => {
    await server.runJob(releaseJob);
    expect(server.pushSender.listMessages(device)).toEqual([]);

    await runReleaseJobAt(NOON);
    expect(server.pushSender.listMessages(device)).toHaveLength(1);

    await server.clock.setTime(EVENING);
    await publishRecord({ releaseAt: NOON });
    await server.runJob(releaseJob);
    expect(server.pushSender.listMessages(device)).toHaveLength(1);
  });

  test('a later releaseAt moves the push', async () => {
    await publishRecord({ releaseAt: EVENING });

    await runReleaseJobAt(NOON);
    expect(server.pushSender.listMessages(device)).toEqual([]);

    await runReleaseJobAt(EVENING);
    expect(server.pushSender.listMessages(device)).toHaveLength(1);
  });

  test('an empty releaseAt sends the push on the next run of the job', async () => {
    await publishRecord({ releaseAt: '' });

    await server.runJob(releaseJob);

    expect(server.pushSender.listMessages(device)).toHaveLength(1);
  });

  test('a record that is corrected before its release is announced as new', async () => {
    await publishRecord({}, 2);

    await runReleaseJobAt(NOON);

    expect(await listInboxItems(user)).toMatchObject([
      { title: expect.stringMatching(/^New/), createdAt: NOON },
    ]);
  });

  test('a caregiver who is linked before the release is notified', async () => {
    const caregiver = await createCaregiver(server, patient);

    await runReleaseJobAt(NOON);

    expect(await listInboxItems(caregiver)).toHaveLength(1);
  });
});

test("a document is announced at its visit's releaseAt", async () => {
  await VISIT.publishRecord({ releaseAt: EVENING });
  await DOCUMENT.publishRecord({ visitCode: code });
  await VISIT.publishRecord({ releaseAt: NOON });

  await runReleaseJobAt(NOON);

  expect(await listInboxItems(user)).toMatchObject([{ createdAt: NOON }]);
});

test('a document stays selfOnly when its visit is retracted', async () => {
  const caregiver = await createCaregiver(server, patient);
  await VISIT.publishRecord({ selfOnly: true });
  await DOCUMENT.publishRecord({ visitCode: code });

  await server.backOffice.callRoute(routes.retractVisits, { body: { items: [{ code }] } });

  expect(await listDocuments(caregiver)).toEqual([]);
  expect(await listDocuments(user)).toHaveLength(1);
});

test('a unit that becomes confidential takes its earlier visits from a caregiver', async () => {
  const caregiver = await createCaregiver(server, patient);
  const unit = await createUnit(server);
  await VISIT.publishRecord({ unitCode: unit.code });

  await importJson(server, 'units', [{ code: unit.code, confidential: true }]);

  expect(await listVisits(caregiver)).toEqual([]);
  expect(await findProfile(caregiver)).toMatchObject({ accessRevision: 1 });
});

describe('a releaseAt cell', () => {
  function importCell(cell: string) {
    return importCsv(server, 'visits', `code;Release at\n${code};${cell}`);
  }

  beforeEach(() => VISIT.publishRecord({}));

  test.each([
    ['2027-01-11T09:00:00.000Z', NOON],
    ['2027-01-11T12:00', NOON],
    ['2027-01-11 10:00:00+01', NOON],
    ['11.01.2027 12:00', NOON],
    ['1/15/27 6:30 PM', '2027-01-15T18:30:00+03:00'],
    ['15.01.2027', '2027-01-15T00:00:00+03:00'],
  ])('%s is read as %s', async (cell, releaseAt) => {
    await importCell(cell);

    const query = server.database.selectFrom('visits').select('releaseAt').where('code', '=', code);
    expect(await query.execute()).toEqual([{ releaseAt }]);
  });

  test.each([
    ['3/4/2027 10:00', 'is ambiguous'],
    ['2027-02-30 10:00', 'Expected a time'],
    ['9999-12-31T00:00:00Z', 'Expected a date from'],
  ])('%s is refused', async (cell, expectedMessage) => {
    const { body } = await importCell(cell);

    expect(body.errors).toEqual([
      { row: 2, field: 'releaseAt', message: expect.stringContaining(expectedMessage) },
    ]);
  });
});
