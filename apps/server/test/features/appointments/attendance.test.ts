import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';

import {
  createAppointment,
  getAppointment,
  reportAttendance,
  reportNoShow,
} from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { appointmentOutcomeJob } from '../../../src/features/appointments/attendance/attendance-jobs.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createOpenCall } from '../video-calls/call-fixtures.ts';

const server = await getTestServer();

async function runOutcomeJobAt(dateTime: string) {
  await server.clock.setTime(`${dateTime}+03:00`);
  await server.runJob(appointmentOutcomeJob);
}

async function getAppointmentStatus({ user, appointment }) {
  return (await getAppointment(user, appointment)).status;
}

describe('a video appointment from 10:00 to 10:20', () => {
  test.each([
    { roles: ['patient', 'clinician'], expectedStatus: 'completed' },
    { roles: ['clinician'], expectedStatus: 'noShow' },
    { roles: ['patient'], expectedStatus: 'cancelled' },
    { roles: [], expectedStatus: 'cancelled' },
  ])('is $expectedStatus at 10:50 when $roles joined', async ({ roles, expectedStatus }) => {
    const call = await createOpenCall(server);
    for (const role of roles) await call.joinRoom(role);

    await runOutcomeJobAt('2027-01-11T10:50:00');

    expect(await getAppointmentStatus(call)).toBe(expectedStatus);
  });

  test('is still booked at 10:49:59, although attendance was reported', async () => {
    const call = await createOpenCall(server);
    await reportAttendance(server, call.appointment);

    await runOutcomeJobAt('2027-01-11T10:49:59');

    expect(await getAppointmentStatus(call)).toBe('booked');
  });

  test('is completed at 10:50 when attendance was reported and nobody joined', async () => {
    const call = await createOpenCall(server);
    await reportAttendance(server, call.appointment);

    await runOutcomeJobAt('2027-01-11T10:50:00');

    expect(await getAppointmentStatus(call)).toBe('completed');
  });

  test('is a no-show at 10:50 when the hospital says so and nobody joined', async () => {
    const call = await createOpenCall(server);
    await server.clock.setTime('2027-01-11T10:15:00+03:00');
    await reportNoShow(server, call.appointment);

    await runOutcomeJobAt('2027-01-11T10:50:00');

    expect(await getAppointmentStatus(call)).toBe('noShow');
  });

  test('does not count a token request as joining', async () => {
    const call = await createOpenCall(server);
    await call.joinRoom('clinician');
    await call.requestCredentials('patient');

    await runOutcomeJobAt('2027-01-11T10:50:00');

    expect(await getAppointmentStatus(call)).toBe('noShow');
  });

  test.each([
    { language: 'en', expectedReason: /^The doctor could not join the call/ },
    { language: 'tr', expectedReason: /^Doktor görüşmeye katılamadı/ },
  ])(
    "explains the clinician's absence in language=$language",
    async ({ language, expectedReason }) => {
      const { user, appointment } = await createOpenCall(
        server,
        await createSignedInUser(server, { language }),
      );

      await runOutcomeJobAt('2027-01-11T10:50:00');

      expect(await getAppointment(user, appointment)).toMatchObject({
        cancelledBy: 'hospital',
        cancellationReason: expect.stringMatching(expectedReason),
      });
    },
  );
});

describe('an in-person appointment from 10:00 to 10:30', () => {
  const CONFIRMED = { status: 'completed', isAttendanceUnconfirmed: false };
  const UNCONFIRMED = { status: 'completed', isAttendanceUnconfirmed: true };
  const NO_SHOW = { status: 'noShow', isAttendanceUnconfirmed: false };

  let user, doctor, appointment;
  beforeEach(async () => {
    user = await createSignedInUser(server);
    doctor = await createDoctor(server);
    appointment = await bookAppointmentAt('2027-01-11T10:00', doctor);
  });

  function bookAppointmentAt(dateTime: string, doctor) {
    return createAppointment(server, user, { doctor, startsAt: `${dateTime}:00+03:00` });
  }

  test('is completed as soon as attendance is reported', async () => {
    await reportAttendance(server, appointment);

    expect(await getAppointment(user, appointment)).toMatchObject(CONFIRMED);
  });

  test('is still booked at 10:29:59 on the next day', async () => {
    await runOutcomeJobAt('2027-01-12T10:29:59');

    expect(await getAppointment(user, appointment)).toMatchObject({ status: 'booked' });
  });

  test('is completed with attendance unconfirmed when the hospital reports nothing', async () => {
    await runOutcomeJobAt('2027-01-12T10:30:00');

    expect(await getAppointment(user, appointment)).toMatchObject(UNCONFIRMED);
  });

  test('has attendance unconfirmed in the timeline too', async () => {
    await runOutcomeJobAt('2027-01-12T10:30:00');

    const { items } = await user.api.callRoute(routes.listTimeline, {
      params: { profileId: user.profileId },
      query: {},
    });

    expect(items).toMatchObject([UNCONFIRMED]);
  });

  test("is a no-show when only the doctor's other appointment of the day is reported", async () => {
    await reportAttendance(server, await bookAppointmentAt('2027-01-11T23:00', doctor));

    await runOutcomeJobAt('2027-01-12T10:30:00');

    expect(await getAppointment(user, appointment)).toMatchObject(NO_SHOW);
  });

  test.each([
    ['attendance with another doctor', '2027-01-11T11:00', false, reportAttendance],
    ['attendance on the next day', '2027-01-12T00:30', true, reportAttendance],
    ['another no-show', '2027-01-11T11:00', true, reportNoShow],
  ])('stays unconfirmed after a report of %s', async (_case, start, isSameDoctor, sendReport) => {
    const otherAppointment = await bookAppointmentAt(start, isSameDoctor ? doctor : undefined);
    await server.clock.setTime('2027-01-12T09:00:00+03:00');
    await sendReport(server, otherAppointment);

    await runOutcomeJobAt('2027-01-12T10:30:00');

    expect(await getAppointment(user, appointment)).toMatchObject(UNCONFIRMED);
  });

  test.each([
    ['attendance', [reportAttendance], CONFIRMED],
    ['a no-show', [reportNoShow], NO_SHOW],
    ['attendance after a no-show', [reportNoShow, reportAttendance], CONFIRMED],
    ['a no-show after attendance', [reportAttendance, reportNoShow], NO_SHOW],
    ['attendance twice', [reportAttendance, reportAttendance], CONFIRMED],
  ])('is corrected by a late report of %s', async (_case, reports, expectedOutcome) => {
    await runOutcomeJobAt('2027-01-13T09:00:00');

    for (const sendReport of reports) await sendReport(server, appointment);

    expect(await getAppointment(user, appointment)).toMatchObject(expectedOutcome);
  });

  test('is corrected from an inferred no-show by late attendance', async () => {
    await reportAttendance(server, await bookAppointmentAt('2027-01-11T11:00', doctor));
    await runOutcomeJobAt('2027-01-13T09:00:00');

    await reportAttendance(server, appointment);

    expect(await getAppointment(user, appointment)).toMatchObject(CONFIRMED);
  });

  test('cannot be reported as a no-show before its start', async () => {
    await expect(reportNoShow(server, appointment)).rejects.toMatchObject({
      code: 'invalid_status_transition',
    });
  });

  test('publishes a live event for its outcome', async () => {
    const { messages } = await openLiveEventSocket(server, user.token);

    await reportAttendance(server, appointment);

    await expect
      .poll(() => messages.at(-1))
      .toMatchObject({ topic: 'appointments', recordId: appointment.id });
  });
});

test.each(['2027-01-12T00:30', '2027-01-23T10:00'])(
  'refuses attendance on 2027-01-11 for an appointment at %s',
  async (dateTime) => {
    const user = await createSignedInUser(server);
    const appointment = await createAppointment(server, user, { startsAt: `${dateTime}:00+03:00` });

    await expect(reportAttendance(server, appointment)).rejects.toMatchObject({
      code: 'invalid_status_transition',
    });
  },
);

test('refuses attendance for a cancelled appointment', async () => {
  const call = await createOpenCall(server);
  await call.cancelAppointment();

  await expect(reportAttendance(server, call.appointment)).rejects.toMatchObject({
    code: 'invalid_status_transition',
  });
});

test('refuses attendance for an unknown appointment', async () => {
  await expect(reportAttendance(server, { id: randomUUID() })).rejects.toMatchObject({
    code: 'not_found',
  });
});
