import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import { createAppointment, getAppointment } from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { describe, expect, test } from 'vitest';
import { appointmentOutcomeJob } from '../../../src/features/appointments/attendance/attendance-jobs.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { createTestServer } from '../../support/test-server.ts';
import { createOpenCall } from '../video-calls/call-fixtures.ts';

const server = await createTestServer();

function reportAttendance(appointment) {
  return server.backOffice.callRoute(routes.reportAttendance, {
    params: { appointmentId: appointment.id },
  });
}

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
    await reportAttendance(call.appointment);

    await runOutcomeJobAt('2027-01-11T10:49:59');

    expect(await getAppointmentStatus(call)).toBe('booked');
  });

  test('is completed at 10:50 when attendance was reported and nobody joined', async () => {
    const call = await createOpenCall(server);
    await reportAttendance(call.appointment);

    await runOutcomeJobAt('2027-01-11T10:50:00');

    expect(await getAppointmentStatus(call)).toBe('completed');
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
  async function bookInPersonAppointment() {
    const user = await createSignedInUser(server);
    const appointment = await createAppointment(server, user, {
      startsAt: '2027-01-11T10:00:00+03:00',
    });
    return { user, appointment };
  }

  test('is completed as soon as attendance is reported', async () => {
    const booking = await bookInPersonAppointment();

    await reportAttendance(booking.appointment);

    expect(await getAppointmentStatus(booking)).toBe('completed');
  });

  test.each([
    { time: '10:29:59', expectedStatus: 'booked' },
    { time: '10:30:00', expectedStatus: 'noShow' },
  ])(
    'is $expectedStatus at $time on the next day without attendance',
    async ({ time, expectedStatus }) => {
      const booking = await bookInPersonAppointment();

      await runOutcomeJobAt(`2027-01-12T${time}`);

      expect(await getAppointmentStatus(booking)).toBe(expectedStatus);
    },
  );

  test('is corrected from noShow by late attendance', async () => {
    const booking = await bookInPersonAppointment();
    await runOutcomeJobAt('2027-01-13T09:00:00');

    await reportAttendance(booking.appointment);

    expect(await getAppointmentStatus(booking)).toBe('completed');
  });

  test('accepts the same report twice', async () => {
    const { appointment } = await bookInPersonAppointment();
    await reportAttendance(appointment);

    expect(await reportAttendance(appointment)).toEqual({ status: 'completed' });
  });

  test('publishes a live event for its outcome', async () => {
    const { user, appointment } = await bookInPersonAppointment();
    const { messages } = await openLiveEventSocket(server, user.token);

    await reportAttendance(appointment);

    await expect
      .poll(() => messages.at(-1))
      .toMatchObject({ topic: 'appointments', recordId: appointment.id });
  });
});

test('refuses attendance for a cancelled appointment', async () => {
  const call = await createOpenCall(server);
  await call.cancelAppointment();

  await expect(reportAttendance(call.appointment)).rejects.toMatchObject({
    code: 'invalid_status_transition',
  });
});

test('refuses attendance for an unknown appointment', async () => {
  await expect(reportAttendance({ id: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
});
