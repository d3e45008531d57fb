import { addDays } from '@portal/contract/calendar-dates';
import { routes } from '@portal/contract/route-table';
import {
  bookSlot,
  cancelAppointment,
  createAppointment,
  createSlot,
  getAppointment,
  rescheduleAppointment,
} from '@portal/test-support/appointments';
import { createDoctor, createUnit } from '@portal/test-support/directory';
import { createCaregiver } from '@portal/test-support/family';
import { publishAbsence, publishAppointment } from '@portal/test-support/hospital-appointments';
import { listInboxItems, registerDevice } from '@portal/test-support/notifications';
import { createLinkedPatient, publishPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import {
  getWaitlistEntry,
  joinWaitlist,
  listWaitlistEntries,
  requestEarlierTime,
  withdrawWaitlistEntry,
} from '@portal/test-support/waitlist';
import { beforeEach, describe, expect, test } from 'vitest';
import { waitlistJob } from '../../../src/features/waitlist/waitlist-jobs.ts';
import { listFeedEvents } from '../../support/feed-events.ts';
import { importJson } from '../../support/import-requests.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { countOutcomes } from '../../support/request-outcomes.ts';
import { resetData } from '../../support/reset-data.ts';
import { getTestServer } from '../../support/test-server.ts';

const DATE = '2027-01-14';
const SLOT_START = `${DATE}T10:00:00+03:00`;

const server = await getTestServer();

let user, otherUser, doctor;
beforeEach(async () => {
  // The job would otherwise also process the entries of all earlier tests.
  await resetData(server);
  user = await createSignedInUser(server);
  otherUser = await createSignedInUser(server);
  doctor = await createDoctor(server);
});

function runWaitlistJob() {
  return server.runJob(waitlistJob);
}

async function publishSlot(options = {}) {
  const slot = await createSlot(server, user, { doctor, startsAt: SLOT_START, ...options });
  await runWaitlistJob();
  return slot;
}

async function importRows(collection: string, rows: object[]) {
  await importJson(server, collection, rows);
  await runWaitlistJob();
}

function buildDailySlots({ code: doctorCode }, slotCount: number) {
  return Array.from({ length: slotCount }, (_value, index) => ({
    doctorCode,
    date: addDays(DATE, index),
    startTime: '10:00',
    endTime: '10:30',
    kind: 'inPerson',
  }));
}

async function listOffers(profile) {
  return (await listInboxItems(profile)).filter(({ type }) => type === 'slot-available');
}

function countOffers(profiles) {
  return Promise.all(profiles.map(async (profile) => (await listOffers(profile)).length));
}

async function waitForEarlierTime(profile, date = '2027-02-01') {
  const appointment = await createAppointment(server, profile, {
    doctor,
    startsAt: `${date}T15:00+03:00`,
  });
  return { ...profile, appointment, entry: await requestEarlierTime(profile, appointment) };
}

async function createWaitingUsers(userCount: number) {
  const users = [];
  for (let index = 0; index < userCount; index++)
    users.push(
      await waitForEarlierTime(await createSignedInUser(server), addDays('2027-02-01', index)),
    );
  return users;
}

describe('a slot is offered when it is freed by', () => {
  let slot;
  beforeEach(async () => {
    slot = await publishSlot();
    await waitForEarlierTime(user);
  });

  test.each([
    ['a cancellation', (booking) => cancelAppointment(otherUser, booking)],
    [
      'rescheduling',
      async (booking) => {
        const laterSlot = await publishSlot({ startsAt: '2027-03-01T10:00+03:00' });
        await rescheduleAppointment(otherUser, booking, laterSlot.id);
      },
    ],
    ['account deletion', () => otherUser.api.callRoute(routes.deleteAccount, {})],
  ])('%s', async (_label, releaseSlot) => {
    const booking = await bookSlot(otherUser, slot);
    await runWaitlistJob();

    await releaseSlot(booking);
    await runWaitlistJob();

    expect(await listOffers(user)).toHaveLength(1);
  });

  test.each([{ status: 'cancelled' }, { date: '2027-01-20' }])(
    "%o on the hospital's appointment",
    async (fields) => {
      const { code } = await publishAppointment(server, await publishPatient(server), {
        doctorCode: doctor.code,
        date: DATE,
      });
      await runWaitlistJob();

      await importRows('appointments', [{ code, ...fields }]);

      expect(await listOffers(user)).toHaveLength(1);
    },
  );

  test('a withdrawn absence', async () => {
    const { code } = await publishAbsence(server, { doctorCode: doctor.code, startDate: DATE });
    await runWaitlistJob();

    await importRows('doctor-absences', [{ code, withdrawn: true }]);

    expect(await listOffers(user)).toHaveLength(1);
  });

  test.each([
    ['doctors', 'code'],
    ['units', 'unitCode'],
  ])('a row of %s that becomes active', async (collection, codeField) => {
    await importRows(collection, [{ code: doctor[codeField], active: false }]);

    await importRows(collection, [{ code: doctor[codeField], active: true }]);

    expect(await listOffers(user)).toHaveLength(1);
  });
});

describe('a published slot', () => {
  let entry;
  beforeEach(async () => {
    ({ entry } = await waitForEarlierTime(user));
  });

  test('has an inbox item that names its time and opens the entry', async () => {
    await publishSlot();

    expect(await listOffers(user)).toMatchObject([
      {
        title: 'An earlier time is free',
        body: expect.stringContaining('14 January 2027, 10:00'),
        link: `/waitlist/${entry.id}?profileId=${user.profileId}`,
      },
    ]);
  });

  test('is first on the agenda', async () => {
    await createAppointment(server, user, { startsInMinutes: 300 });
    await publishSlot();

    const { items } = await user.api.callRoute(routes.listAgenda, {});

    expect(items[0]).toMatchObject({ id: entry.id, offeredStartsAt: SLOT_START });
  });

  test('has a feed event', async () => {
    const slot = await publishSlot();

    expect(await listFeedEvents(server, 'slotId', slot.id)).toMatchObject([
      { type: 'waitlistSlotOffered', data: { waitlistEntryId: entry.id } },
    ]);
  });

  test.each([
    ['is after the appointment', { startsAt: '2027-02-02T10:00+03:00' }],
    ['is of the other kind', { kind: 'video' }],
    ['is of another doctor', { doctor: undefined }],
    ['starts in 59 minutes', { startsAt: '2027-01-11T09:59+03:00' }],
  ])('is not offered when it %s', async (_label, options) => {
    await publishSlot(options);

    expect(await listOffers(user)).toEqual([]);
  });

  test('is not offered when it overlaps another appointment of the patient', async () => {
    await createAppointment(server, user, { startsAt: SLOT_START });

    await publishSlot();

    expect(await listOffers(user)).toEqual([]);
  });

  test('is not offered after a withdrawal', async () => {
    await withdrawWaitlistEntry(user, entry);

    const slot = await publishSlot();

    expect(await listFeedEvents(server, 'slotId', slot.id)).toEqual([]);
  });

  test('is not offered again when it is freed a second time', async () => {
    const booking = await bookSlot(otherUser, await publishSlot());
    await runWaitlistJob();

    await cancelAppointment(otherUser, booking);
    await runWaitlistJob();

    expect(await listOffers(user)).toHaveLength(1);
  });

  test('leaves the inbox when another patient books it', async () => {
    await bookSlot(otherUser, await publishSlot());

    expect(await listOffers(user)).toEqual([]);
  });

  test('updates the open app when another patient books it', async () => {
    const slot = await publishSlot();
    const { messages } = await openLiveEventSocket(server, user.token);

    await bookSlot(otherUser, slot);
    await runWaitlistJob();

    await expect
      .poll(() => messages.at(-1))
      .toMatchObject({ topic: 'waitlist', recordId: entry.id });
  });
});

test('a slot that was free before joining is listed without a notification', async () => {
  const slot = await publishSlot();

  const { entry } = await waitForEarlierTime(user);
  await runWaitlistJob();

  expect(entry.freeSlots).toEqual([slot]);
  expect(await listOffers(user)).toEqual([]);
});

test('one slot is offered to the five longest-waiting patients', async () => {
  const users = await createWaitingUsers(6);

  await publishSlot();

  expect(await countOffers(users)).toEqual([1, 1, 1, 1, 1, 0]);
});

describe('after three notifications in a day', () => {
  beforeEach(async () => {
    await joinWaitlist(user, doctor);
    for (const hour of [11, 12, 13]) await publishSlot({ startsAt: `${DATE}T${hour}:00+03:00` });
  });

  test.each([
    ['2027-01-11T23:59+03:00', 3],
    ['2027-01-12T00:00+03:00', 4],
  ])('a slot that is published at %s makes %i', async (time, expectedCount) => {
    await server.clock.setTime(time);

    await publishSlot();

    expect(await listOffers(user)).toHaveLength(expectedCount);
  });
});

describe('a large import', () => {
  test('notifies each waiting patient once, also one who waits for two doctors', async () => {
    const users = await createWaitingUsers(7);
    const otherDoctor = await createDoctor(server);
    await joinWaitlist(users[0], otherDoctor);

    await importRows(
      'slots',
      [doctor, otherDoctor].flatMap((item) => buildDailySlots(item, 1000)),
    );
    await runWaitlistJob();

    expect(await countOffers(users)).toEqual([1, 1, 1, 1, 1, 1, 1]);
  });

  test('causes no further notification as its slots are booked', async () => {
    const entry = await joinWaitlist(user, doctor);
    await importRows('slots', buildDailySlots(doctor, 150));
    const { freeSlots } = await getWaitlistEntry(user, entry);

    await bookSlot(otherUser, freeSlots[1]);
    await runWaitlistJob();

    expect(await listOffers(user)).toHaveLength(1);
  });
});

test('of five patients who accept one offer at once, one moves and four keep their appointments and order', async () => {
  const users = await createWaitingUsers(5);
  const slot = await publishSlot();

  const outcomes = await countOutcomes(
    users.map((item) => rescheduleAppointment(item, item.appointment, slot.id)),
  );
  await runWaitlistJob();

  const appointments = await Promise.all(
    users.map((item) => getAppointment(item, item.appointment)),
  );
  const unmovedUsers = users.filter(
    ({ appointment }, index) => appointments[index].slotId === appointment.slotId,
  );
  const entries = (await Promise.all(unmovedUsers.map(listWaitlistEntries))).flat();
  expect(outcomes).toEqual({ success: 1, slot_unavailable: 4 });
  expect(appointments.map(({ status }) => status)).toEqual(Array(5).fill('booked'));
  expect(entries.map(({ position }) => position)).toEqual([1, 2, 3, 4]);
});

test.each([
  [false, [1, 1]],
  [true, [1, 0]],
])(
  'in a unit with confidential=%s, the patient and a caregiver get %j offers',
  async (confidential, expectedCounts) => {
    const caregiver = await createCaregiver(server, await createLinkedPatient(server, user));
    doctor = await createDoctor(server, {
      unitCode: (await createUnit(server, { confidential })).code,
    });
    await joinWaitlist(user, doctor);

    await publishSlot();

    expect(await countOffers([user, caregiver])).toEqual(expectedCounts);
  },
);

describe('the push', () => {
  let device;
  beforeEach(async () => {
    device = await registerDevice(user);
    await joinWaitlist(user, doctor);
  });

  async function countPushesAt(time: string) {
    await server.clock.setTime(time);
    await server.runDueJobs();
    return server.pushSender.listMessages(device).length;
  }

  test.each([
    ['2027-01-11T21:59+03:00', 1],
    ['2027-01-11T22:00+03:00', 0],
    ['2027-01-12T07:59+03:00', 0],
    ['2027-01-12T08:00+03:00', 1],
  ])('of an inbox item of %s is sent %i times at once', async (time, expectedCount) => {
    await server.clock.setTime(time);

    await publishSlot();

    expect(await listOffers(user)).toHaveLength(1);
    expect(server.pushSender.listMessages(device)).toHaveLength(expectedCount);
  });

  test.each([
    ['is sent at 08:00', () => undefined, 1],
    ['is dropped when the slot is booked', (slot) => bookSlot(otherUser, slot), 0],
    [
      'is dropped when the item is read',
      () => user.api.callRoute(routes.markNotificationsRead, { body: {} }),
      0,
    ],
  ])('of the night %s', async (_label, applyChange, expectedCount) => {
    await server.clock.setTime('2027-01-11T23:00+03:00');
    await applyChange(await publishSlot());

    expect(await countPushesAt('2027-01-12T07:59+03:00')).toBe(0);
    expect(await countPushesAt('2027-01-12T08:00+03:00')).toBe(expectedCount);
  });
});
