import { routes } from '@portal/contract/route-table';
import { bookSlot, createAppointment, createSlot } from '@portal/test-support/appointments';
import { createDoctor, getDirectoryEntry } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { countOutcomes } from '../../support/request-outcomes.ts';
import { countBlockedConnections } from '../../support/row-locks.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const DATE = '2027-01-15';

let user;
let doctor;
let entry;

beforeEach(async () => {
  user = await createSignedInUser(server);
  doctor = await createDoctor(server);
  entry = await getDirectoryEntry(user, doctor);
});

function buildSlot(startTime: string, endTime: string, overrides = {}) {
  return {
    doctorCode: doctor.code,
    date: DATE,
    startTime,
    endTime,
    kind: 'inPerson',
    ...overrides,
  };
}

function importSlots(...items) {
  return server.backOffice.callRoute(routes.importSlots, { body: { items } });
}

function withdrawSlot(startTime: string) {
  return server.backOffice.callRoute(routes.withdrawSlots, {
    body: { items: [{ doctorCode: doctor.code, date: DATE, startTime }] },
  });
}

async function listStartTimes(query = { doctorId: entry.id }) {
  const { items } = await user.api.callRoute(routes.listAvailableSlots, {
    query: { kind: 'inPerson', date: DATE, ...query },
  });
  return items.map((slot) => slot.startsAt.slice(11, 16));
}

function bookTenOClockSlot() {
  return createAppointment(server, user, {
    doctor,
    startsAt: `${DATE}T10:00:00+03:00`,
    durationMinutes: 30,
  });
}

test('lists the available dates of a month in hospital time', async () => {
  await importSlots(
    buildSlot('00:30', '01:00'),
    buildSlot('23:00', '23:30', { date: '2027-01-31' }),
    buildSlot('00:30', '01:00', { date: '2027-02-01' }),
  );

  const { items } = await user.api.callRoute(routes.listAvailableDates, {
    query: { doctorId: entry.id, kind: 'inPerson', month: '2027-01' },
  });

  expect(items).toEqual(['2027-01-15', '2027-01-31']);
});

test('omits slots that have started', async () => {
  await importSlots(buildSlot('10:00', '10:30'), buildSlot('10:30', '11:00'));

  await server.clock.setTime(`${DATE}T10:00:00+03:00`);

  expect(await listStartTimes()).toEqual(['10:30']);
});

test('lists each time once for any doctor of a unit', async () => {
  const secondDoctor = await createDoctor(server, { unitCode: doctor.unitCode });
  await importSlots(
    buildSlot('10:00', '10:30'),
    buildSlot('10:00', '10:30', { doctorCode: secondDoctor.code }),
    buildSlot('11:00', '11:30', { doctorCode: secondDoctor.code }),
  );

  expect(await listStartTimes({ unitId: entry.unit.id })).toEqual(['10:00', '11:00']);
});

test('omits the video slots of a doctor who is not video-enabled', async () => {
  await importSlots(buildSlot('10:00', '10:30', { kind: 'video' }));

  await createDoctor(server, { ...doctor, videoEnabled: false });

  expect(await listStartTimes({ doctorId: entry.id, kind: 'video' })).toEqual([]);
});

test('refuses overlapping slots in one import', async () => {
  const request = importSlots(buildSlot('10:00', '10:30'), buildSlot('10:15', '10:45'));

  await expect(request).rejects.toMatchObject({ errors: [{ row: 1 }, { row: 2 }] });
});

test('applies one of two concurrent imports that overlap', async () => {
  const requests = [
    importSlots(buildSlot('10:00', '10:30')),
    importSlots(buildSlot('10:15', '10:45')),
  ];

  expect(await countOutcomes(requests)).toEqual({ success: 1, invalid_import: 1 });
});

test('refuses a slot whose times are swapped', async () => {
  await expect(importSlots(buildSlot('10:30', '10:00'))).rejects.toMatchObject({
    errors: [{ field: 'endTime' }],
  });
});

test('ends a slot that crosses midnight on the next day', async () => {
  await importSlots(buildSlot('23:45', '00:15'));

  const { slot } = await user.api.callRoute(routes.findEarliestSlot, {
    query: { doctorId: entry.id, kind: 'inPerson' },
  });

  expect(slot.endsAt).toBe('2027-01-16T00:15:00+03:00');
});

test('publishing a booked slot again does not release it', async () => {
  await bookTenOClockSlot();

  await importSlots(buildSlot('10:00', '10:30'));

  expect(await listStartTimes()).toEqual([]);
});

test('refuses a change to a booked slot', async () => {
  await bookTenOClockSlot();

  await expect(importSlots(buildSlot('10:00', '10:45'))).rejects.toThrow('The slot is booked');
});

test('omits a withdrawn slot', async () => {
  await importSlots(buildSlot('10:00', '10:30'), buildSlot('10:30', '11:00'));

  await withdrawSlot('10:00');

  expect(await listStartTimes()).toEqual(['10:30']);
});

test.each(['10:00', '10:15'])(
  'publishes a %s slot over a withdrawn 10:00 slot',
  async (startTime) => {
    await importSlots(buildSlot('10:00', '10:30'));
    await withdrawSlot('10:00');

    await importSlots(buildSlot(startTime, '10:45'));

    expect(await listStartTimes()).toEqual([startTime]);
  },
);

test('refuses to withdraw a booked slot', async () => {
  await bookTenOClockSlot();

  await expect(withdrawSlot('10:00')).rejects.toThrow('The slot is booked');
});

test('refuses to withdraw an unknown slot', async () => {
  await expect(withdrawSlot('10:00')).rejects.toThrow('no slot that starts at');
});

test('an unchanged slot can be booked while its import is in progress', async () => {
  const slot = await createSlot(server, user, { doctor, startsAt: `${DATE}T09:00:00+03:00` });
  const changedSlot = await createSlot(server, user, {
    doctor,
    startsAt: `${DATE}T10:00:00+03:00`,
  });
  let importResponse;

  await server.database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('slots')
      .select('id')
      .where('id', '=', changedSlot.id)
      .forUpdate()
      .execute();
    importResponse = importSlots(buildSlot('09:00', '09:30'), buildSlot('10:00', '10:15'));
    await expect.poll(() => countBlockedConnections(server.database)).toBe(1);

    expect(await bookSlot(user, slot)).toMatchObject({ status: 'booked' });
  });
  await importResponse;
});

test('a month lists its first and last day, and no day beside them', async () => {
  const dates = ['2027-01-31', '2027-02-01', '2027-02-28', '2027-03-01'];
  await importSlots(...dates.map((date) => buildSlot('00:00', '00:30', { date })));

  const { items } = await user.api.callRoute(routes.listAvailableDates, {
    query: { doctorId: entry.id, kind: 'inPerson', month: '2027-02' },
  });

  expect(items).toEqual(['2027-02-01', '2027-02-28']);
});
