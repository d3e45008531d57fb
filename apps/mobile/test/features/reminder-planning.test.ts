import { ALL_WEEKDAYS } from '@portal/contract/medication-reminders';
import { listDayDoses } from '../../src/features/medication-reminders/day-doses';
import { planNotifications } from '../../src/features/medication-reminders/plan-notifications';
import { FakeClock } from '../support/fakes/fake-clock';

const TODAY = '2027-01-11';

let clock: FakeClock;
beforeEach(() => {
  clock = new FakeClock();
  clock.now = () => new Date(`${TODAY}T09:00:00+03:00`);
});

function buildReminder({ id = 'ramipril', course = {}, ...settings } = {}) {
  return {
    medication: { id, name: id, startDate: null, endDate: null, ...course },
    times: ['21:00'],
    weekdays: ALL_WEEKDAYS,
    endDate: null,
    changedAt: '2027-01-01T12:00:00+03:00',
    ...settings,
  };
}

function buildSchedule(reminders, records = []) {
  const defaults = { medicationId: 'ramipril', name: 'ramipril', date: TODAY, time: '21:00' };
  const doses = records.map((record) => ({
    ...defaults,
    status: 'taken',
    recordedBy: null,
    ...record,
  }));

  return { profileId: 'profile', reminders: reminders.map(buildReminder), doses };
}

function planInstants(reminders, records?) {
  return planNotifications([buildSchedule(reminders, records)], clock).map(({ trigger }) =>
    trigger.instant?.toISOString().slice(5, 16),
  );
}

describe('the planned notifications', () => {
  test('are one daily trigger for the open-ended medicines of one time', () => {
    const endedReminder = { id: 'cefuroxime', course: { endDate: '2027-01-10' } };
    const schedule = buildSchedule([{}, { id: 'statin' }, endedReminder]);

    expect(planNotifications([schedule], clock)).toMatchObject([
      {
        trigger: { type: 'daily', time: '21:00' },
        medications: [{ id: 'ramipril' }, { id: 'statin' }],
      },
    ]);
  });

  test('name a weekly medicine on its weekday only', () => {
    const schedule = buildSchedule([{}, { id: 'methotrexate', weekdays: [3] }]);

    const notifications = planNotifications([schedule], clock);

    expect(notifications.map(({ medications }) => medications.length)).toEqual([
      1, 1, 2, 1, 1, 1, 1,
    ]);
  });

  test.each([
    ['the course', { course: { endDate: '2027-01-12' } }],
    ['the reminder', { endDate: '2027-01-12' }],
  ])('end on the last day of %s without the app being opened', (_name, fields) => {
    expect(planInstants([{ times: ['08:00', '21:00'], ...fields }])).toEqual([
      '01-11T18:00',
      '01-12T05:00',
      '01-12T18:00',
    ]);
  });

  test('begin on the first day of a later course', () => {
    expect(planInstants([{ course: { startDate: '2027-01-20' } }])[0]).toBe('01-20T18:00');
  });

  test('leave out a dose that was taken early', () => {
    expect(planInstants([{}], [{}])[0]).toBe('01-12T18:00');
  });

  test('keep the time on the clock across a daylight saving change', () => {
    clock.timeZone = 'Europe/Berlin';

    const instants = planInstants([{ course: { startDate: '2027-03-27', endDate: '2027-03-28' } }]);

    expect(instants).toEqual(['03-27T20:00', '03-28T19:00']);
  });

  test.each([
    ['a long course', [{ times: ['08:00'] }, { id: 'statin', endDate: '2029-01-01' }]],
    ['a long weekly course', [{ weekdays: [1], endDate: '2029-01-01' }]],
    [
      'too many weekly triggers',
      [
        {
          weekdays: [1, 2, 3, 4, 5, 6],
          times: Array.from({ length: 12 }, (_, index) => `${10 + index}:00`),
        },
      ],
    ],
  ])('are 64 for %s, and the last asks the user to open the app', (_name, reminders) => {
    const notifications = planNotifications([buildSchedule(reminders)], clock);

    expect(notifications).toHaveLength(64);
    expect(notifications.filter(({ needsRenewal }) => needsRenewal)).toEqual([notifications[63]]);
  });
});

describe("a day's doses", () => {
  test.each([
    ['a record under an earlier time', [{ time: '20:00' }], ['taken']],
    ['a record of another part of the day', [{ time: '08:00' }], ['taken', undefined]],
    [
      'a Skip here and a Taken in another account',
      [{ status: 'skipped' }, { recordedBy: 'Kemal' }],
      ['taken'],
    ],
  ])('are correct with %s', (_name, records, expected) => {
    const doses = listDayDoses(buildSchedule([{}], records), TODAY, clock);

    expect(doses.map(({ record }) => record?.status)).toEqual(expected);
  });

  test('are none before the reminder was set', () => {
    expect(listDayDoses(buildSchedule([{}]), '2026-12-31', clock)).toEqual([]);
  });
});

describe("another account's record of 23:00", () => {
  const schedule = buildSchedule([{ times: ['00:00'] }], [{ time: '23:00', recordedBy: 'Deniz' }]);

  test('counts as the dose of the following midnight', () => {
    expect(listDayDoses(schedule, '2027-01-12', clock)).toMatchObject([
      { record: { time: '23:00' } },
    ]);
  });

  test('is no further dose of its own day', () => {
    expect(listDayDoses(schedule, TODAY, clock)).toHaveLength(1);
  });
});

test('a marked dose has the name under which it was marked', () => {
  const schedule = buildSchedule([{}], [{ name: 'Ramipril 5 mg' }]);

  expect(listDayDoses(schedule, TODAY, clock)).toMatchObject([{ name: 'Ramipril 5 mg' }]);
});
