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
import { beforeEach, describe, expect, test } from 'vitest';
import { buildResource } from '../features/clinical-lists/clinical-resources.ts';
import { buildFileObx } from '../features/hl7/hl7-fixtures.ts';
import { createLabUser } from '../features/lab-results/lab-fixtures.ts';
import { applyMessages } from '../support/hl7-requests.ts';
import { getTestServer } from '../support/test-server.ts';
import { countRecords } from './count-records.ts';

const server = await getTestServer();
const unit = await createUnit(server, { confidential: true });
const psychiatrist = await createDoctor(server, { unitCode: unit.code });
const cardiologist = await createDoctor(server);

let user;
let caregiver;
beforeEach(async () => {
  user = await createLabUser(server);
  caregiver = await createCaregiver(server, user);
});

async function expectSelfOnlyRecord() {
  expect([await countRecords(user), await countRecords(caregiver)]).toEqual([1, 0]);
}

describe('a FHIR resource', () => {
  const doctor = { reference: `Practitioner/${psychiatrist.code}` };
  const observation = buildObservation();

  test.each([
    ['prescribed', [buildResource('MedicationRequest', { requester: doctor })]],
    ['recorded', [buildResource('Condition', { recorder: doctor })]],
    ['written', [buildDocumentReference({ author: [doctor] })]],
    [
      'prescribed, by identifier,',
      [
        buildResource('MedicationRequest', {
          requester: { identifier: { value: psychiatrist.code } },
        }),
      ],
    ],
    [
      'ordered',
      [
        buildReport([observation], { basedOn: [{ reference: 'ServiceRequest/order' }] }),
        observation,
        { resourceType: 'ServiceRequest', id: 'order', requester: doctor },
      ],
    ],
    ['given', [buildResource('Immunization', { performer: [{ actor: doctor }] })]],
    [
      'listed with a contained value measured',
      [
        buildReport([], {
          contained: [{ ...observation, performer: [doctor] }],
          result: [{ reference: `#${observation.id}` }],
        }),
      ],
    ],
    [
      'written, beside a malformed reference,',
      [buildResource('Condition', { author: [7, doctor] })],
    ],
    [
      'taken in an Encounter held',
      [
        buildObservation({ encounter: { reference: 'Encounter/stay' } }),
        { resourceType: 'Encounter', id: 'stay', participant: [{ individual: doctor }] },
      ],
    ],
  ])("%s by a confidential unit's doctor is selfOnly", async (_action, resources) => {
    await user.publishResources(...resources);

    await expectSelfOnlyRecord();
  });

  test("that is based on a prescription of a confidential unit's doctor is selfOnly", async () => {
    await user.publishResources(
      buildResource('MedicationRequest', { requester: doctor }),
      buildResource('MedicationStatement', { basedOn: [{ reference: 'MedicationRequest/item' }] }),
    );

    expect(await countRecords(caregiver)).toBe(0);
  });

  test("whose attachment a confidential unit's doctor wrote is selfOnly", async () => {
    const attachment = buildDocumentReference({ author: [doctor] });
    const derivedFrom = [{ reference: `DocumentReference/${attachment.id}` }];

    await user.publishResources(buildObservation({ derivedFrom }), attachment);

    expect(await countRecords(caregiver)).toBe(0);
  });

  test("that is an allergy reaches the caregiver, also from a confidential unit's doctor", async () => {
    await user.publishResources(buildResource('AllergyIntolerance', { recorder: doctor }));

    expect(await countRecords(caregiver)).toBe(1);
  });

  test("of a confidential unit's doctor reaches the caregiver with selfOnly=false", async () => {
    const resource = buildResource('MedicationRequest', { requester: doctor });

    await publishLabResources(server, user.patientNumber, [resource], { selfOnly: false });

    expect(await countRecords(caregiver)).toBe(1);
  });

  test('of a selfOnly visit is selfOnly', async () => {
    const { code } = await publishVisit(server, user, { selfOnly: true });

    await user.publishResources(
      buildResource('MedicationStatement', { context: { reference: `Encounter/${code}` } }),
    );

    await expectSelfOnlyRecord();
  });

  test('of another doctor and visit reaches the caregiver', async () => {
    const { code } = await publishVisit(server, user);

    await user.publishResources(
      buildResource('MedicationRequest', {
        requester: { reference: `Practitioner/${cardiologist.code}` },
        encounter: { reference: `Encounter/${code}` },
      }),
    );

    expect(await countRecords(caregiver)).toBe(1);
  });

  test("of an Organization whose id equals the doctor's code reaches the caregiver", async () => {
    const performer = [{ reference: `Organization/${psychiatrist.code}` }];

    await user.publishResources(buildObservation({ performer }));

    expect(await countRecords(caregiver)).toBe(1);
  });
});

describe('an HL7 v2', () => {
  function sendSegments(type, segments) {
    return applyMessages(server, [buildMessage(type, [buildPid(user), ...segments])]);
  }

  test.each([
    ['PV1-3', [buildSegment('PV1', { 3: `${unit.code}^12^1` }), buildObr()]],
    ['PV1-7', [buildSegment('PV1', { 7: `${psychiatrist.code}^Kaya` }), buildObr()]],
    ['ORC-12', [buildSegment('ORC', { 12: psychiatrist.code }), buildObr()]],
    ['OBR-16', [buildObr({ 16: `${cardiologist.code}~${psychiatrist.code}` })]],
  ])(
    'result with a confidential unit or its doctor in %s is selfOnly',
    async (_field, segments) => {
      await sendSegments('ORU^R01', [...segments, buildObx()]);

      await expectSelfOnlyRecord();
    },
  );

  test('result with a selfOnly visit in PV1-19 is selfOnly', async () => {
    const { code } = await publishVisit(server, user, { selfOnly: true });

    await sendSegments('ORU^R01', [buildSegment('PV1', { 19: code }), buildObr(), buildObx()]);

    await expectSelfOnlyRecord();
  });

  test('result becomes selfOnly when it is sent again after its selfOnly visit', async () => {
    const code = createUniqueCode();
    const segments = [buildPid(user), buildSegment('PV1', { 19: code }), buildObr(), buildObx()];
    const message = buildMessage('ORU^R01', segments);
    await applyMessages(server, [message]);
    await publishVisit(server, user, { code, selfOnly: true });

    await applyMessages(server, [message]);

    await expectSelfOnlyRecord();
  });

  test("document with a confidential unit's doctor in TXA-9 is selfOnly", async () => {
    const txa = buildSegment('TXA', { 2: 'DS', 9: psychiatrist.code, 12: createUniqueCode() });

    await sendSegments('MDM^T02', [txa, buildFileObx(createPdf())]);

    await expectSelfOnlyRecord();
  });

  test('result of another doctor reaches the caregiver', async () => {
    await sendSegments('ORU^R01', [buildObr({ 16: cardiologist.code }), buildObx()]);

    expect(await countRecords(caregiver)).toBe(1);
  });
});
