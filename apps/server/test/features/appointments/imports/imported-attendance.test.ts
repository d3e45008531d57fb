import { routes } from '@portal/contract/route-table';
import {
  cancelAppointment,
  getAppointment,
  rescheduleAppointment,
} from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { importAppointments, listAppointments } from '@portal/test-support/hospital-appointments';
import { publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { appointmentOutcomeJob } from '../../../../src/features/appointments/attendance/attendance-jobs.ts';
import { TEST_START_TIME } from '../../../support/fake-clock.ts';
import { getTestServer } from '../../../support/test-server.ts';
import { buildInstant, createLinkedUser, createSchedule, DATE } from './schedule-fixtures.ts';

const server = await getTestServer();

let user, schedule, row;
beforeEach(async () => {
  await server.clock.setTime(TEST_START_TIME);
  user = await createLinkedUser(server);
  schedule = await createSchedule(server, user);
  row = schedule.buildRow();
});

async function publishRow(changes = {}) {
  await importAppointments(server, [{ ...row, ...changes }]);
  return (await listAppointments(user))[0];
}

function reportAttendance({ id: appointmentId }) {
  return server.backOffice.callRoute(routes.reportAttendance, { params: { appointmentId } });
}

async function getStatus(appointment) {
  return (await getAppointment(user, appointment)).status;
}

describe('after the patient has moved to 10:00 on 14 January', () => {
  async function moveFrom(date) {
    const appointment = await publishRow({ date });
    await rescheduleAppointment(user, appointment, schedule.slots[0].id);
    return appointment;
  }

  test.each(['2027-01-12', '2027-01-20'])(
    'from %s, a row with only code and status reports attendance',
    async (date) => {
      const appointment = await moveFrom(date);
      await server.clock.setTime(buildInstant('10:05'));

      await importAppointments(server, [{ code: row.code, status: 'completed' }]);

      expect(await getStatus(appointment)).toBe('completed');
    },
  );

  test('a no-show with only code and status changes nothing before the new time', async () => {
    const appointment = await moveFrom('2027-01-12');
    await server.clock.setTime('2027-01-12T18:00:00+03:00');

    await importAppointments(server, [{ code: row.code, status: 'noShow' }]);

    expect(await getStatus(appointment)).toBe('booked');
  });

  test("a repeated attendance at the old time keeps the patient's cancellation", async () => {
    const appointment = await moveFrom('2027-01-12');
    await server.clock.setTime('2027-01-12T18:00:00+03:00');
    await publishRow({ date: '2027-01-12', status: 'completed' });
    await cancelAppointment(user, appointment);

    await publishRow({ date: '2027-01-12', status: 'completed' });

    expect(await getStatus(appointment)).toBe('cancelled');
  });

  test('a status that was ignored at the old time applies at the new time', async () => {
    const appointment = await moveFrom('2027-01-12');
    await server.clock.setTime(buildInstant('10:05'));
    await publishRow({ date: '2027-01-12', status: 'completed' });

    await publishRow({ status: 'completed' });

    expect(await getStatus(appointment)).toBe('completed');
  });
});

describe("reception's report of attendance", () => {
  let appointment;
  beforeEach(async () => {
    appointment = await publishRow();
    await server.clock.setTime(buildInstant('10:05'));
    await reportAttendance(appointment);
  });

  test('is kept after a corrected start on the same day', async () => {
    await publishRow({ startTime: '10:20', endTime: '10:50' });

    expect(await getStatus(appointment)).toBe('completed');
  });

  test('is kept after a corrected doctor', async () => {
    await publishRow({ doctorCode: (await createDoctor(server)).code });

    expect(await getStatus(appointment)).toBe('completed');
  });

  test('ends with a move to another day', async () => {
    await publishRow({ date: '2027-01-20' });

    expect(await getStatus(appointment)).toBe('booked');
  });
});

test("a visit without appointmentId prevents a no-show on a doctor's reported day", async () => {
  const appointment = await publishRow();
  const { patient } = await createLinkedUser(server);
  await server.clock.setTime(buildInstant('12:00'));
  await importAppointments(server, [
    schedule.buildRow({ patientNumber: patient.patientNumber, status: 'completed' }),
  ]);
  await publishVisit(server, user.patient, { doctorCode: schedule.doctor.code, date: DATE });

  await server.clock.advanceTime({ hours: 24 });
  await server.runJob(appointmentOutcomeJob);

  expect(await getStatus(appointment)).toBe('completed');
});
