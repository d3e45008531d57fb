// A record can arrive before the unit, doctor or visit that makes it confidential.
import { routes } from '@portal/contract/route-table';
import { createDoctor, createUniqueCode, createUnit } from '@portal/test-support/directory';
import { createCaregiver } from '@portal/test-support/family';
import { buildMessage, buildObr, buildObx, buildPid, buildSegment } from '@portal/test-support/hl7';
import {
  buildDocumentReference,
  buildObservation,
  buildReport,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { createPdf } from '@portal/test-support/pdf';
import { publishVisit } from '@portal/test-support/visits';
import { beforeEach, expect, test } from 'vitest';
import { buildResource } from '../features/clinical-lists/clinical-resources.ts';
import { buildFileObx } from '../features/hl7/hl7-fixtures.ts';
import { createLabUser } from '../features/lab-results/lab-fixtures.ts';
import { applyMessages, postHl7 } from '../support/hl7-requests.ts';
import { openLiveEventSocket } from '../support/live-event-socket.ts';
import { getTestServer } from '../support/test-server.ts';
import { countRecords } from './count-records.ts';

const server = await getTestServer();

let user;
let caregiver;
let visitCode;
let encounter;
beforeEach(async () => {
  user = await createLabUser(server);
  caregiver = await createCaregiver(server, user);
  visitCode = createUniqueCode();
  encounter = { reference: `Encounter/${visitCode}` };
});

async function expectSelfOnlyRecords(recordCount = 1) {
  await server.runDueJobs();
  expect([await countRecords(user), await countRecords(caregiver)]).toEqual([recordCount, 0]);
}

function restrictVisit() {
  return publishVisit(server, user, { code: visitCode, selfOnly: true });
}

function restrictUnit({ code }) {
  const items = [{ code, confidential: true }];
  return server.backOffice.callRoute(routes.importUnits, { body: { items } });
}

function sendSegments(type, segments) {
  return applyMessages(server, [buildMessage(type, [buildPid(user), ...segments])]);
}

function sendDocument(type, txaFields, segments = []) {
  const txa = buildSegment('TXA', { 2: 'DS', ...txaFields });
  return sendSegments(type, [...segments, txa, buildFileObx(createPdf())]);
}

function buildPv1() {
  return buildSegment('PV1', { 19: visitCode });
}

function buildAttachment(contentType, content) {
  return { contentType, data: Buffer.from(content).toString('base64') };
}

test.each([
  ['an Observation', () => user.publishResources(buildObservation({ encounter }))],
  ['a medicine', () => user.publishResources(buildResource('MedicationRequest', { encounter }))],
  [
    'the file of a DocumentReference',
    () => user.publishResources(buildDocumentReference({ context: { encounter: [encounter] } })),
  ],
  [
    'the text of a DocumentReference',
    () =>
      user.publishResources(
        buildDocumentReference({
          context: { encounter: [encounter] },
          content: [{ attachment: buildAttachment('text/plain', 'Session notes') }],
        }),
      ),
  ],
  ['an ORU result', () => sendSegments('ORU^R01', [buildPv1(), buildObr(), buildObx()])],
  ['an MDM document', () => sendDocument('MDM^T02', { 12: createUniqueCode() }, [buildPv1()])],
])('a selfOnly visit hides %s that named it earlier', async (_name, publishRecord) => {
  await publishRecord();

  await restrictVisit();

  await expectSelfOnlyRecords();
});

test('a selfOnly visit hides the whole report, with its file, of a value that named it', async () => {
  const observations = [buildObservation({ encounter }), buildObservation()];
  const presentedForm = [buildAttachment('application/pdf', createPdf())];
  await user.publishResources(buildReport(observations, { presentedForm }), ...observations);

  await restrictVisit();

  await expectSelfOnlyRecords(2);
});

test('a selfOnly visit hides the stored members of a panel that named it', async () => {
  const member = buildObservation();
  const hasMember = [{ reference: `Observation/${member.id}` }];
  await user.publishResources(member);
  await user.publishResources(buildObservation({ encounter, hasMember, valueQuantity: undefined }));

  await restrictVisit();

  await expectSelfOnlyRecords();
});

test('a selfOnly visit hides a result that named it after an earlier selfOnly=false', async () => {
  const obr = buildObr();
  const message = buildMessage('ORU^R01', [buildPid(user), obr, buildObx()]);
  await postHl7(server, message, { query: 'selfOnly=false' });
  await sendSegments('ORU^R01', [buildPv1(), obr, buildObx({ 5: '7' })]);

  await restrictVisit();

  await expectSelfOnlyRecords();
});

test('a selfOnly visit hides more records than one job restricts', async () => {
  const conditions = Array.from({ length: 201 }, (_item, index) =>
    buildResource('Condition', { id: `condition-${index}`, encounter }),
  );
  await user.publishResources(...conditions);
  expect(await countRecords(caregiver)).toBeGreaterThan(0);

  await restrictVisit();
  await server.runDueJobs();

  expect(await countRecords(caregiver)).toBe(0);
});

test('a unit that becomes confidential hides the records of its doctor, its visit and itself', async () => {
  const unit = await createUnit(server);
  const doctor = await createDoctor(server, { unitCode: unit.code });
  await publishVisit(server, user, { code: visitCode, doctorCode: doctor.code });
  await sendSegments('ORU^R01', [buildSegment('PV1', { 3: unit.code }), buildObr(), buildObx()]);
  await user.publishResources(
    buildResource('Condition', { recorder: { reference: `Practitioner/${doctor.code}` } }),
    buildObservation({ encounter }),
  );

  await restrictUnit(unit);

  await expectSelfOnlyRecords(3);
});

test('a new confidential unit hides a result that named it earlier', async () => {
  const code = createUniqueCode();
  await sendSegments('ORU^R01', [buildSegment('PV1', { 3: code }), buildObr(), buildObx()]);

  await createUnit(server, { code, confidential: true });

  await expectSelfOnlyRecords();
});

test('a new doctor of a confidential unit hides a result that named the doctor earlier', async () => {
  const unit = await createUnit(server, { confidential: true });
  const code = createUniqueCode();
  await sendSegments('ORU^R01', [buildObr({ 16: code }), buildObx()]);

  await createDoctor(server, { code, unitCode: unit.code });

  await expectSelfOnlyRecords();
});

test('a DocumentReference has the origins of the one that it replaces', async () => {
  const first = buildDocumentReference({ context: { encounter: [encounter] } });
  const relatesTo = [{ code: 'replaces', target: { reference: `DocumentReference/${first.id}` } }];
  await user.publishResources(first);
  await user.publishResources(buildDocumentReference({ relatesTo }));

  await restrictVisit();

  await expectSelfOnlyRecords();
});

test('an MDM document that replaces a hidden one is hidden too, also after the visit is retracted', async () => {
  const code = createUniqueCode();
  await sendDocument('MDM^T02', { 12: code }, [buildPv1()]);
  await restrictVisit();
  await server.runDueJobs();
  await server.backOffice.callRoute(routes.retractVisits, {
    body: { items: [{ code: visitCode }] },
  });

  await sendDocument('MDM^T10', { 12: createUniqueCode(), 13: code });

  await expectSelfOnlyRecords();
});

test('a repeated import of the visit does not hide a document that staff have released', async () => {
  const code = createUniqueCode();
  await restrictVisit();
  await sendDocument('MDM^T02', { 12: code }, [buildPv1()]);
  const items = [{ code, selfOnly: false }];
  await server.backOffice.callRoute(routes.importDocuments, { body: { items } });

  await restrictVisit();
  await server.runDueJobs();

  expect(await countRecords(caregiver)).toBe(1);
});

test("a caregiver's open app is told to drop the record", async () => {
  await user.publishResources(buildObservation({ encounter }));
  const socket = await openLiveEventSocket(server, caregiver.token);

  await restrictVisit();

  await expect
    .poll(() => socket.messages)
    .toContainEqual(expect.objectContaining({ topic: 'labResults' }));
});

test.each([
  ['an allergy', () => user.publishResources(buildResource('AllergyIntolerance', { encounter }))],
  [
    'a result that was sent again with selfOnly=false',
    async () => {
      const observation = buildObservation({ encounter });
      await user.publishResources(observation);
      await publishLabResources(server, user.patientNumber, [observation], { selfOnly: false });
    },
  ],
  [
    'a result of another visit',
    () => user.publishResources(buildObservation({ encounter: { reference: 'Encounter/other' } })),
  ],
])('a selfOnly visit leaves %s to the caregiver', async (_name, publishRecord) => {
  await publishRecord();

  await restrictVisit();
  await server.runDueJobs();

  expect(await countRecords(caregiver)).toBe(1);
});
