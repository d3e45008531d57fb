import { addDays } from '@portal/contract/calendar-dates';
import { createAppointment } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listPlannedFollowUps, publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user, doctor, visit;

beforeEach(async () => {
  user = await createSignedInUser(server);
  doctor = await createDoctor(server);
  const patient = await createLinkedPatient(server, user);
  visit = await publishVisit(server, patient, { doctorCode: doctor.code });
});

function publishFollowUpIn(dayCount) {
  const dueDate = addDays(getHospitalDateTime(server.clock.now()).date, dayCount);
  return publishFollowUp(server, visit, { dueDate });
}

function createAppointmentIn(dayCount) {
  return createAppointment(server, user, { doctor, startsInMinutes: dayCount * 24 * 60 });
}

test.each([
  [40, 9, false],
  [40, 10, true],
  [5, 35, true],
  [5, 36, false],
  [-90, 30, true],
  [-90, 31, false],
])(
  'a follow-up due in %i days with an appointment in %i days has isBooked=%s',
  async (daysUntilDue, daysUntilAppointment, isBooked) => {
    await publishFollowUpIn(daysUntilDue);

    const { id } = await createAppointmentIn(daysUntilAppointment);

    expect(await listPlannedFollowUps(user)).toMatchObject([
      { appointment: isBooked ? { id } : null },
    ]);
  },
);

test('a follow-up shows the appointment that is nearest to its due date', async () => {
  await publishFollowUpIn(28);
  await createAppointmentIn(7);

  const { id } = await createAppointmentIn(29);

  expect(await listPlannedFollowUps(user)).toMatchObject([{ appointment: { id } }]);
});
