import { routes } from '@portal/contract/route-table';
import { bookSlot } from '@portal/test-support/appointments';
import { createDoctor, createUniqueCode } from '@portal/test-support/directory';
import { listAppointments } from '@portal/test-support/hospital-appointments';
import {
  buildCodedConcept,
  buildObservation,
  listLabReports,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { beforeEach, describe, expect, test } from 'vitest';
import { importExampleCsv, readExampleFile } from '../../../support/import-requests.ts';
import { getTestServer } from '../../../support/test-server.ts';
import {
  buildInstant,
  createCaregiver,
  createLinkedUser,
  createSchedule,
  DATE,
  listInboxTitles,
} from './schedule-fixtures.ts';

const PATIENT = { actor: { reference: 'Patient/patient' } };

const server = await getTestServer();

let user, schedule, resource;
beforeEach(async () => {
  user = await createLinkedUser(server);
  schedule = await createSchedule(server, user);
  resource = {
    resourceType: 'Appointment',
    id: createUniqueCode(),
    status: 'booked',
    start: `${DATE}T07:00:00Z`,
    end: `${DATE}T07:30:00Z`,
    participant: [PATIENT, buildDoctorParticipant(schedule.doctor)],
  };
});

function buildDoctorParticipant({ code }) {
  return { actor: { reference: `Practitioner/${code}` } };
}

function importResource(changes = {}, otherResources = [], query = {}) {
  return publishLabResources(
    server,
    user.patient.patientNumber,
    [{ ...resource, ...changes }, ...otherResources],
    query,
  );
}

async function listAllAppointments() {
  return [...(await listAppointments(user)), ...(await listAppointments(user, 'past'))];
}

test.each([
  [{}, { startsAt: buildInstant('10:00'), endsAt: buildInstant('10:30'), kind: 'inPerson' }],
  [{ end: undefined, minutesDuration: 45 }, { endsAt: buildInstant('10:45') }],
  [
    { patientInstruction: 'Do not eat.', comment: 'Suspected tumour' },
    { instructions: 'Do not eat.' },
  ],
  [{ serviceType: [buildCodedConcept('telehealth')] }, { kind: 'video' }],
  [{ status: 'checked-in' }, { status: 'booked' }],
])('an Appointment with %j is listed with %j', async (changes, expected) => {
  await importResource(changes);

  expect(await listAppointments(user)).toMatchObject([{ code: resource.id, ...expected }]);
});

test.each([
  ['arrived', ['completed']],
  ['fulfilled', ['completed']],
  ['noshow', ['noShow']],
  ['cancelled', ['cancelled']],
  ['waitlist', ['cancelled']],
  ['entered-in-error', []],
])('a later status=%s leaves the statuses %j', async (status, expectedStatuses) => {
  await importResource();
  await server.clock.setTime(buildInstant('10:05'));

  await importResource({ status });

  expect((await listAllAppointments()).map((item) => item.status)).toEqual(expectedStatuses);
});

test('a repeated Appointment notifies once', async () => {
  await importResource();

  await importResource();

  expect(await listInboxTitles(user)).toEqual(['The hospital booked an appointment']);
});

describe('versions', () => {
  const EARLIER = { lastUpdated: '2027-01-10T11:00:00+03:00' };
  const LATER = { lastUpdated: '2027-01-10T09:00:00Z' };
  const NEW_TIME = { start: buildInstant('14:00'), end: buildInstant('14:30') };

  test('a later version replaces an earlier one', async () => {
    await importResource({ meta: EARLIER });

    await importResource({ meta: LATER, ...NEW_TIME });

    expect(await listAppointments(user)).toMatchObject([{ startsAt: NEW_TIME.start }]);
  });

  test.each([
    [NEW_TIME, [{ startsAt: NEW_TIME.start }]],
    [{ status: 'cancelled' }, [{ status: 'cancelled' }]],
    [{ status: 'entered-in-error' }, []],
  ])('an earlier version does not undo %j', async (changes, expected) => {
    await importResource({ meta: LATER, ...changes });

    await importResource({ meta: EARLIER });

    expect(await listAllAppointments()).toMatchObject(expected);
  });

  test('the response warns of an earlier version', async () => {
    await importResource({ meta: LATER });

    const { warnings } = await importResource({ meta: EARLIER });

    expect(warnings).toMatchObject([{ row: 2, field: 'meta.lastUpdated' }]);
  });

  test('an earlier version does not lift selfOnly', async () => {
    const caregiver = await createCaregiver(server, user.patient);
    await importResource({ meta: LATER }, [], { selfOnly: true });

    await importResource({ meta: EARLIER }, [], { selfOnly: false });

    expect(await listAppointments(caregiver)).toEqual([]);
  });

  test('the label R of an earlier version still applies', async () => {
    const caregiver = await createCaregiver(server, user.patient);
    await importResource({ meta: LATER });

    await importResource({ meta: { ...EARLIER, security: [{ code: 'R' }] } });

    expect(await listAppointments(caregiver)).toEqual([]);
  });
});

test('the response counts a proposal as skipped', async () => {
  const result = await importResource({}, [
    { resourceType: 'Appointment', id: 'proposal', status: 'proposed' },
  ]);

  expect(result).toMatchObject({ appointments: { created: 1 }, skipped: { Appointment: 1 } });
});

test('the response reports a clash by entry number', async () => {
  await bookSlot(await createLinkedUser(server), schedule.slots[0]);

  const { clashes } = await importResource();

  expect(clashes).toMatchObject([{ row: 2, cause: 'doctorOverlap' }]);
});

test("a PractitionerRole leads to its Practitioner's identifier, not to its id", async () => {
  const { code } = await createDoctor(server);

  await importResource({ participant: [PATIENT, { actor: { reference: 'PractitionerRole/1' } }] }, [
    {
      resourceType: 'PractitionerRole',
      id: '1',
      practitioner: buildDoctorParticipant(schedule.doctor).actor,
    },
    {
      resourceType: 'Practitioner',
      id: schedule.doctor.code,
      identifier: [{ value: 'licence-1' }, { value: code }],
    },
  ]);

  expect(await listAppointments(user)).toMatchObject([{ doctor: { code } }]);
});

test('of two doctors, the primary performer has the appointment', async () => {
  const doctor = await createDoctor(server);
  const performer = { ...buildDoctorParticipant(doctor), type: [buildCodedConcept('PPRF')] };

  await importResource({ participant: [...resource.participant, performer] });

  expect(await listAppointments(user)).toMatchObject([{ doctor: { code: doctor.code } }]);
});

test('a urn:uuid identifier moves that app booking', async () => {
  const { id } = await bookSlot(user, schedule.slots[2]);

  await importResource({ identifier: [{ value: `urn:uuid:${id}` }] });

  expect(await listAppointments(user)).toMatchObject([{ id, startsAt: buildInstant('10:00') }]);
});

test("the app's video call stays one when it comes back without a video code", async () => {
  const { doctor, slots } = await createSchedule(server, user, { kind: 'video' });
  const booking = await bookSlot(user, slots[0]);

  await importResource({ participant: [PATIENT, buildDoctorParticipant(doctor)] });

  expect(await listAppointments(user)).toEqual([{ ...booking, code: resource.id }]);
});

test.each([
  ['R', [1, 0]],
  ['NOPAT', [0, 0]],
])(
  'the label %s leaves the patient and a caregiver with %j appointments',
  async (code, expectedCounts) => {
    const caregiver = await createCaregiver(server, user.patient);

    await importResource({ meta: { security: [{ code }] } });

    const lists = [await listAppointments(user), await listAppointments(caregiver)];
    expect(lists.map((list) => list.length)).toEqual(expectedCounts);
  },
);

test.each([
  [{ participant: [PATIENT] }, 'participant'],
  [{ participant: [] }, 'participant'],
  [{ id: undefined }, 'id'],
  [{ status: 'confirmed' }, 'status'],
  [{ status: 'fulfilled' }, 'status'],
  [{ start: undefined }, 'start'],
  [{ end: undefined }, 'end'],
  [{ end: '2027-01-15T07:30:00Z' }, 'end'],
])('an Appointment with %o is refused at %s', async (changes, field) => {
  await expect(importResource(changes)).rejects.toThrow(`Row 2, ${field}:`);
});

test('a refused Appointment also leaves out the lab results of its bundle', async () => {
  await expect(importResource({ status: 'fulfilled' }, [buildObservation()])).rejects.toThrow(
    'status',
  );

  expect(await listLabReports(user)).toEqual([]);
});

test('a bundle with releaseAt is refused', async () => {
  await expect(importResource({}, [], { releaseAt: buildInstant('08:00') })).rejects.toThrow(
    'releaseAt cannot hold back',
  );
});

test('the example bundle is imported', async () => {
  for (const collection of ['hospitals', 'units', 'doctors', 'patients'])
    await importExampleCsv(server, collection);
  const body = JSON.parse(await readExampleFile('appointment-bundle.json'));

  const { appointments, skipped } = await server.backOffice.callRoute(routes.importFhirBundle, {
    body,
  });

  expect({ appointments, skipped }).toEqual({
    appointments: { created: 1, changed: 0, unchanged: 0 },
    skipped: {},
  });
});
