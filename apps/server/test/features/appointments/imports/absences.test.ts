import { routes } from '@portal/contract/route-table';
import { bookSlot, getAppointment } from '@portal/test-support/appointments';
import {
  importAppointments,
  listAppointments,
  publishAbsence,
} from '@portal/test-support/hospital-appointments';
import { listInboxItems } from '@portal/test-support/notifications';
import { beforeEach, describe, expect, test } from 'vitest';
import { createStaffMember } from '../../../support/staff-members.ts';
import { getTestServer } from '../../../support/test-server.ts';
import { createLinkedUser, createSchedule, DATE } from './schedule-fixtures.ts';

const ALL_TIMES = ['10:00', '10:30', '11:00'];

const server = await getTestServer();

let user, schedule;
beforeEach(async () => {
  user = await createLinkedUser(server);
  schedule = await createSchedule(server, user);
});

function importAbsence(overrides = {}) {
  return publishAbsence(server, {
    doctorCode: schedule.doctor.code,
    startDate: DATE,
    ...overrides,
  });
}

test.each([
  ['2027-01-12', '2027-01-13', ALL_TIMES],
  ['2027-01-12', '2027-01-14', []],
  ['2027-01-14', '2027-01-20', []],
  ['2027-01-15', '2027-01-20', ALL_TIMES],
])('from %s to %s leaves %j on 14 January', async (startDate, endDate, expectedTimes) => {
  await importAbsence({ startDate, endDate });
  await schedule.publishSlots();

  expect(await schedule.listOfferedTimes()).toEqual(expectedTimes);
});

test("cancels the app's and the hospital's appointments with its reason", async () => {
  await importAppointments(server, [schedule.buildRow()]);
  await bookSlot(user, schedule.slots[1]);

  await importAbsence({ reason: 'Annual leave' });

  const expected = { cancelledBy: 'hospital', cancellationReason: 'Annual leave' };
  expect(await listAppointments(user, 'past')).toMatchObject([expected, expected]);
});

test('offers the patient another time', async () => {
  await bookSlot(user, schedule.slots[0]);

  await importAbsence();

  expect(await listInboxItems(user)).toMatchObject([
    { body: expect.stringContaining('choose another time') },
  ]);
});

test('is not undone by an unchanged appointment row', async () => {
  const row = schedule.buildRow();
  await importAppointments(server, [row]);
  await importAbsence();

  await importAppointments(server, [row]);

  expect(await listAppointments(user)).toEqual([]);
});

test('sent again, keeps a later row, which was reported as a clash', async () => {
  const absence = await importAbsence();
  const { clashes } = await importAppointments(server, [schedule.buildRow()]);

  await importAbsence(absence);

  expect(clashes).toMatchObject([{ cause: 'doctorAbsent' }]);
  expect(await listAppointments(user)).toHaveLength(1);
});

test.each([{ endDate: '2027-01-21' }, { endDate: '2027-01-18' }])(
  'changed to %o, keeps a row that was booked in spite of it',
  async (changes) => {
    const absence = await importAbsence({ endDate: '2027-01-20' });
    await importAppointments(server, [schedule.buildRow()]);

    await importAbsence({ ...absence, ...changes });

    expect(await listAppointments(user)).toHaveLength(1);
  },
);

test.each([
  ['extended', { startDate: '2027-01-12', endDate: '2027-01-13' }],
  ['reinstated', { withdrawn: true }],
])('once %s, cancels a booking of its new days', async (_change, earlierFields) => {
  const absence = await importAbsence(earlierFields);
  await bookSlot(user, schedule.slots[0]);

  await importAbsence({ ...absence, endDate: DATE, withdrawn: false });

  expect(await listAppointments(user)).toEqual([]);
});

test('once withdrawn, offers the days again and leaves the cancellations', async () => {
  const booking = await bookSlot(user, schedule.slots[0]);

  await importAbsence({ ...(await importAbsence()), withdrawn: true });

  expect(await schedule.listOfferedTimes()).toEqual(ALL_TIMES);
  expect(await getAppointment(user, booking)).toMatchObject({ status: 'cancelled' });
});

describe('after reception has withdrawn it', () => {
  let absence;
  beforeEach(async () => {
    absence = await importAbsence({ withdrawn: false });
    const { api } = await createStaffMember(server, ['reception']);
    const items = [{ code: absence.code, withdrawn: true }];
    await api.callRoute(routes.importDoctorAbsences, { body: { items } });
  });

  test("the hospital's own withdrawal is kept after a corrected period", async () => {
    await importAbsence({ ...absence, withdrawn: true });

    await importAbsence({ ...absence, endDate: '2027-01-15', withdrawn: undefined });

    expect(await schedule.listOfferedTimes()).toEqual(ALL_TIMES);
  });

  test('the unchanged row cancels no new booking', async () => {
    await bookSlot(user, schedule.slots[0]);

    await importAbsence(absence);

    expect(await listAppointments(user)).toHaveLength(1);
  });

  test.each([false, undefined])(
    'a row with a new period and withdrawn=%s applies',
    async (withdrawn) => {
      await importAbsence({ ...absence, endDate: '2027-01-15', withdrawn });

      expect(await schedule.listOfferedTimes()).toEqual([]);
    },
  );
});

test('refuses an endDate before startDate', async () => {
  await expect(importAbsence({ endDate: '2027-01-13' })).rejects.toMatchObject({
    errors: [{ field: 'endDate' }],
  });
});
