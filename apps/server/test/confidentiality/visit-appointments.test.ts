import { createDoctor, createUnit } from '@portal/test-support/directory';
import { createCaregiver, findProfile } from '@portal/test-support/family';
import { listAppointments, publishAppointment } from '@portal/test-support/hospital-appointments';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { publishVisit } from '@portal/test-support/visits';
import { beforeEach, expect, test } from 'vitest';
import { importJson } from '../support/import-requests.ts';
import { getTestServer } from '../support/test-server.ts';

const DATE = '2027-01-04';
const NEXT_DATE = '2027-01-05';

const server = await getTestServer();
const { code: doctorCode } = await createDoctor(server);

let user, patient, caregiver, appointmentRow;
beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = await createLinkedPatient(server, user);
  caregiver = await createCaregiver(server, patient);
  appointmentRow = await publishAppointment(server, patient, { doctorCode, date: DATE });
});

function publishSelfOnlyVisit(overrides = {}) {
  return publishVisit(server, patient, { doctorCode, date: DATE, selfOnly: true, ...overrides });
}

test('a selfOnly visit hides the appointment of its appointmentId from a caregiver', async () => {
  const [{ id: appointmentId }] = await listAppointments(user, 'past');

  await publishSelfOnlyVisit({ appointmentId, date: NEXT_DATE });

  expect(await listAppointments(caregiver, 'past')).toEqual([]);
});

test.each(['00:00', '23:59'])(
  "a selfOnly visit at %s without appointmentId hides that day's appointment with its doctor",
  async (time) => {
    await publishSelfOnlyVisit({ time });

    expect(await listAppointments(caregiver, 'past')).toEqual([]);
  },
);

test('the patient keeps the appointment of a selfOnly visit', async () => {
  await publishSelfOnlyVisit();

  expect(await listAppointments(user, 'past')).toHaveLength(1);
});

test.each([
  ['is not selfOnly', { selfOnly: false }],
  ['is on another day', { date: NEXT_DATE, time: '00:00' }],
  ['has another doctor', { doctorCode: (await createDoctor(server)).code }],
])('a caregiver keeps the appointment when the visit %s', async (_difference, overrides) => {
  await publishSelfOnlyVisit(overrides);

  expect(await listAppointments(caregiver, 'past')).toHaveLength(1);
});

test("a new selfOnly visit increments the caregiver's accessRevision", async () => {
  await publishSelfOnlyVisit();

  expect(await findProfile(caregiver)).toMatchObject({ accessRevision: 1 });
});

test('a visit hides its appointment when its own unit becomes confidential', async () => {
  const unit = await createUnit(server);
  await publishSelfOnlyVisit({ selfOnly: false, unitCode: unit.code });

  await importJson(server, 'units', [{ code: unit.code, confidential: true }]);

  expect(await listAppointments(caregiver, 'past')).toEqual([]);
});

test('an appointment stays hidden when its selfOnly visit is retracted', async () => {
  const { code } = await publishSelfOnlyVisit();

  await importJson(server, 'visit-retractions', [{ code }]);

  expect(await listAppointments(caregiver, 'past')).toEqual([]);
});

test('an appointment that a retracted visit has hidden stays hidden after a change of its row', async () => {
  const { code } = await publishSelfOnlyVisit();
  await importJson(server, 'visit-retractions', [{ code }]);

  await importJson(server, 'appointments', [{ code: appointmentRow.code, status: 'completed' }]);

  expect(await listAppointments(caregiver, 'past')).toEqual([]);
});
