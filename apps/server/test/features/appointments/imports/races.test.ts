import { routes } from '@portal/contract/route-table';
import {
  bookSlot,
  cancelAppointment,
  rescheduleAppointment,
} from '@portal/test-support/appointments';
import {
  importAppointments,
  listAppointments,
  publishAbsence,
} from '@portal/test-support/hospital-appointments';
import { publishPatient } from '@portal/test-support/patients';
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { sendDuringRowLock } from '../../../support/row-locks.ts';
import { getTestServer } from '../../../support/test-server.ts';
import { buildInstant, createLinkedUser, createSchedule, DATE } from './schedule-fixtures.ts';

const TIMES = Array.from({ length: 21 }, (_value, hour) => `${String(hour).padStart(2, '0')}:00`);
const SLOT_COUNT = TIMES.length - 1;
const USER_COUNT = 6;
const ROW_COUNT = 4;
const ROUND_COUNT = 10;

const server = await getTestServer();

function ignoreRefusal(error) {
  if (error.code !== 'slot_unavailable') throw error;
}

function buildRowTime(slotIndex: number) {
  return { startTime: TIMES[slotIndex], endTime: TIMES[slotIndex + 1] };
}

/** Books, or else moves or cancels, and keeps in `user.booking` what the server acknowledged. */
async function changeBooking(user, slot, shouldCancel: boolean) {
  if (!user.booking) {
    user.booking = await bookSlot(user, slot).catch(ignoreRefusal);
  } else if (shouldCancel) {
    await cancelAppointment(user, user.booking);
    user.booking = undefined;
  } else {
    user.booking =
      (await rescheduleAppointment(user, user.booking, slot.id).catch(ignoreRefusal)) ??
      user.booking;
  }
}

async function changeRow(row, slotIndex: number, shouldCancel: boolean) {
  Object.assign(row, buildRowTime(slotIndex), { status: shouldCancel ? 'cancelled' : 'booked' });
  return (await importAppointments(server, [row])).clashes ?? [];
}

/** Runs concurrent changes in rounds, and returns the acknowledged and the stored state after each. */
async function runRace(seed: number) {
  const users = await Promise.all(
    Array.from({ length: USER_COUNT }, () => createLinkedUser(server)),
  );
  const schedule = await createSchedule(server, users[0], { times: TIMES });
  const { patientNumber } = await publishPatient(server);
  const rows = Array.from({ length: ROW_COUNT }, () => schedule.buildRow({ patientNumber }));

  const numbers = await fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 1000 });
  const drawIndex = (count: number) => numbers.pop() % count;
  const clashes = [];
  const rounds = [];
  const offers = [];

  async function recordOffer(occupiedTime: string) {
    offers.push({ occupiedTime, offeredTimes: await schedule.listOfferedTimes() });
  }

  for (let round = 0; round < ROUND_COUNT; round++) {
    // All requests of a round compete for four slots.
    const firstIndex = drawIndex(SLOT_COUNT - 3);
    await Promise.all([
      ...users.map(async (user) => {
        await changeBooking(user, schedule.slots[firstIndex + drawIndex(4)], drawIndex(3) === 0);
        if (user.booking) await recordOffer(user.booking.startsAt.slice(11, 16));
      }),
      ...rows.map(async (row) => {
        clashes.push(...(await changeRow(row, firstIndex + drawIndex(4), drawIndex(4) === 0)));
        if (row.status === 'booked') await recordOffer(row.startTime);
      }),
      schedule.publishSlots(),
    ]);

    const query = { date: DATE, doctorCode: schedule.doctor.code, status: 'booked' };
    rounds.push({
      acknowledged: [
        ...users.flatMap(({ booking }) => (booking ? `${booking.id} ${booking.startsAt}` : [])),
        ...rows.flatMap((row) =>
          row.status === 'booked' ? `${row.code} ${buildInstant(row.startTime)}` : [],
        ),
      ],
      appointments: (
        await server.backOffice.callRoute(routes.listAppointmentsAsBackOffice, { query })
      ).items,
      offeredTimes: await schedule.listOfferedTimes(),
    });
  }
  return { rounds, clashes, offers };
}

let rounds, clashes, offers;
beforeAll(async () => {
  ({ rounds, clashes, offers } = await runRace(1));
});

test('a race never offers a time after its appointment is acknowledged', () => {
  expect(offers.length).toBeGreaterThan(ROUND_COUNT);
  for (const { occupiedTime, offeredTimes } of offers)
    expect(offeredTimes).not.toContain(occupiedTime);
});

test('a race keeps every acknowledged appointment at its time, and no other', () => {
  for (const { appointments, acknowledged } of rounds) {
    const stored = appointments.map(({ id, code, startsAt }) => `${code ?? id} ${startsAt}`);

    expect(stored.toSorted()).toEqual(acknowledged.toSorted());
  }
});

test('a race leaves exactly the unoccupied times on offer', () => {
  for (const { appointments, offeredTimes } of rounds) {
    const occupiedTimes = appointments.map(({ startsAt }) => startsAt.slice(11, 16));

    expect(offeredTimes).toEqual(
      TIMES.slice(0, -1).filter((time) => !occupiedTimes.includes(time)),
    );
  }
});

test('a race overlaps an app booking only with a reported clash', () => {
  const overlaps = rounds.flatMap(({ appointments }) =>
    appointments
      .filter(({ slotId }) => slotId)
      .flatMap((booking) =>
        appointments
          .filter((other) => other !== booking && other.startsAt === booking.startsAt)
          .map((other) => ({ appointmentId: other.id, otherAppointmentId: booking.id })),
      ),
  );

  expect(overlaps).not.toEqual([]);
  expect(clashes).toEqual(
    expect.arrayContaining(overlaps.map((overlap) => expect.objectContaining(overlap))),
  );
});

/** Sends `sendImport` while a booking has taken its slot and is not yet committed. */
async function importDuringBooking(user, schedule, sendImport) {
  const { patientId } = await server.database
    .selectFrom('profiles')
    .select('patientId')
    .where('id', '=', user.profileId)
    .executeTakeFirstOrThrow();

  await sendDuringRowLock(server, { table: 'patients', id: patientId }, [
    () => bookSlot(user, schedule.slots[0]),
    sendImport,
  ]);
}

test('an import reports the clash with a booking that is in progress', async () => {
  const user = await createLinkedUser(server);
  const schedule = await createSchedule(server, user);
  const row = schedule.buildRow({ patientNumber: (await publishPatient(server)).patientNumber });

  let result;
  await importDuringBooking(user, schedule, async () => {
    result = await importAppointments(server, [row]);
  });

  expect(result.clashes).toMatchObject([{ cause: 'doctorOverlap' }]);
});

test('an absence cancels a booking that is in progress', async () => {
  const user = await createLinkedUser(server);
  const schedule = await createSchedule(server, user);

  await importDuringBooking(user, schedule, () =>
    publishAbsence(server, { doctorCode: schedule.doctor.code, startDate: DATE }),
  );

  expect(await listAppointments(user, 'past')).toMatchObject([{ status: 'cancelled' }]);
});
