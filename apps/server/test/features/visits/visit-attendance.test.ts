import { randomUUID } from 'node:crypto';
import {
  createAppointment,
  getAppointment,
  reportAttendance,
  reportNoShow,
} from '@portal/test-support/appointments';
import { createLinkedPatient, publishPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
let patient;
beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = await createLinkedPatient(server, user);
});

describe('appointmentId', () => {
  test('completes the appointment', async () => {
    const appointment = await createAppointment(server, user, { startsInMinutes: 60 });
    await server.clock.advanceTime({ hours: 3 });

    await publishVisit(server, patient, { appointmentId: appointment.id });

    expect(await getAppointment(user, appointment)).toMatchObject({ status: 'completed' });
  });

  test("is refused when it is another patient's", async () => {
    const appointment = await createAppointment(server, user, { startsInMinutes: 60 });

    await expect(
      publishVisit(server, await publishPatient(server), { appointmentId: appointment.id }),
    ).rejects.toMatchObject({ errors: [{ row: 1, field: 'appointmentId' }] });
  });

  test("is refused before the appointment's day", async () => {
    const appointment = await createAppointment(server, user);

    await expect(
      publishVisit(server, patient, { appointmentId: appointment.id }),
    ).rejects.toMatchObject({ errors: [{ row: 1, field: 'appointmentId' }] });
  });

  test('is ignored when the appointment no longer exists', async () => {
    await publishVisit(server, patient, { appointmentId: randomUUID() });

    expect(await listVisits(user)).toHaveLength(1);
  });
});

describe('a corrected appointmentId', () => {
  let wrongAppointment;
  let correctAppointment;
  let visit;
  beforeEach(async () => {
    correctAppointment = await createAppointment(server, user, { startsInMinutes: 60 });
    wrongAppointment = await createAppointment(server, user, { startsInMinutes: 300 });
    await server.clock.advanceTime({ hours: 2 });
    visit = await publishVisit(server, patient, { appointmentId: wrongAppointment.id });
  });

  function correctVisit() {
    return publishVisit(server, patient, { ...visit, appointmentId: correctAppointment.id });
  }

  test('moves the attendance to the other appointment', async () => {
    await correctVisit();

    expect(await getAppointment(user, wrongAppointment)).toMatchObject({ status: 'booked' });
    expect(await getAppointment(user, correctAppointment)).toMatchObject({ status: 'completed' });
  });

  test('restores the no-show that reception had reported', async () => {
    await server.clock.advanceTime({ hours: 4 });
    await reportNoShow(server, wrongAppointment);
    await publishVisit(server, patient, visit);

    await correctVisit();

    expect(await getAppointment(user, wrongAppointment)).toMatchObject({ status: 'noShow' });
  });

  test('leaves the attendance unconfirmed when the patient has booked that time again', async () => {
    await createAppointment(server, user, { startsAt: wrongAppointment.startsAt });

    await correctVisit();

    expect(await getAppointment(user, wrongAppointment)).toMatchObject({
      isAttendanceUnconfirmed: true,
    });
  });

  test('keeps an attendance that reception has reported', async () => {
    await reportAttendance(server, wrongAppointment);

    await correctVisit();

    expect(await getAppointment(user, wrongAppointment)).toMatchObject({ status: 'completed' });
  });

  test('keeps an attendance that another visit reports', async () => {
    await publishVisit(server, patient, { appointmentId: wrongAppointment.id });

    await correctVisit();

    expect(await getAppointment(user, wrongAppointment)).toMatchObject({ status: 'completed' });
  });
});
