import { routes } from '@portal/contract/route-table';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import {
  changeHomeCareStatus,
  confirmHomeVisit,
  createLabTest,
  createPaidHomeCareRequest,
  getHomeCareRequest,
  moveHomeVisit,
} from '@portal/test-support/home-care';
import { listInboxItems, registerDevice } from '@portal/test-support/notifications';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { homeVisitReminderJob } from '../../../src/features/home-care/reminders/reminder-jobs.ts';
import { listFeedEvents } from '../../support/feed-events.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const FRIDAY = { date: '2027-01-15', startTime: '09:00', endTime: '10:30' };
const SATURDAY = { ...FRIDAY, date: '2027-01-16' };
const TRANSITION_ERROR = { code: 'invalid_status_transition' };

const fastingTest = await createLabTest(server, { preparation: 'Fast for the glucose test.' });

let user;
/** Its preferred date is Thursday, 14 January. */
let request;

beforeEach(async () => {
  user = await createSignedInUser(server);
  request = await createPaidHomeCareRequest(server, user, {
    type: 'customPackage',
    testCodes: [fastingTest.code],
  });
});

describe('confirming', () => {
  test('stores the arrival in hospital time', async () => {
    await confirmHomeVisit(server, request, FRIDAY);

    expect((await getHomeCareRequest(user, request)).arrival).toEqual({
      startsAt: '2027-01-15T09:00:00+03:00',
      endsAt: '2027-01-15T10:30:00+03:00',
    });
  });

  test('notifies the patient of the arrival in place of the preferred date', async () => {
    await confirmHomeVisit(server, request, FRIDAY);

    const [{ body }] = await listInboxItems(user);
    expect(body).toContain('15 January 2027, 09:00–10:30');
  });

  test('puts the arrival on the agenda', async () => {
    const { arrival } = await confirmHomeVisit(server, request);

    expect((await user.api.callRoute(routes.listAgenda, {})).items).toMatchObject([{ arrival }]);
  });

  test('can be repeated', async () => {
    const expectedRequest = await confirmHomeVisit(server, request, FRIDAY);

    expect(await confirmHomeVisit(server, request, FRIDAY)).toEqual(expectedRequest);
  });

  test('is refused when a colleague has confirmed another time', async () => {
    await confirmHomeVisit(server, request, FRIDAY);

    await expect(confirmHomeVisit(server, request, SATURDAY)).rejects.toMatchObject(
      TRANSITION_ERROR,
    );
  });

  test.each([
    ['ends before it starts', { endTime: '08:00' }],
    ['has passed', { date: '2027-01-11', startTime: '08:00', endTime: '09:00' }],
    ['is 91 days ahead', { date: '2027-04-12' }],
  ])('refuses an interval that %s', async (_cause, arrival) => {
    await expect(confirmHomeVisit(server, request, arrival)).rejects.toMatchObject({
      code: 'invalid_arrival',
    });
  });
});

describe('moving', () => {
  test('is refused before the confirmation', async () => {
    await expect(moveHomeVisit(server, request, FRIDAY)).rejects.toMatchObject(TRANSITION_ERROR);
  });

  test('notifies the patient', async () => {
    await confirmHomeVisit(server, request, FRIDAY);

    await moveHomeVisit(server, request, SATURDAY);

    const [{ body }] = await listInboxItems(user);
    expect(body).toMatch(/has a new time.*16 January/s);
  });

  test('publishes one feed event when it is repeated', async () => {
    await confirmHomeVisit(server, request, FRIDAY);

    await moveHomeVisit(server, request, SATURDAY);
    await moveHomeVisit(server, request, SATURDAY);

    const events = await listFeedEvents(server, 'requestId', request.id);
    expect(events.filter(({ type }) => type === 'homeCareVisitMoved')).toMatchObject([
      { data: { arrivalStartsAt: '2027-01-16T09:00:00+03:00' } },
    ]);
  });
});

test("the staff's queue is ordered by arrival across pages", async () => {
  const patient = await createSignedInUser(server, { name: 'Queue Order' });
  const laterVisit = await createPaidHomeCareRequest(server, patient);
  const earlierVisit = await createPaidHomeCareRequest(server, patient, {
    preferredDate: '2027-01-20',
  });
  await confirmHomeVisit(server, laterVisit, SATURDAY);
  await confirmHomeVisit(server, earlierVisit, FRIDAY);
  const listPage = (cursor) =>
    server.backOffice.callRoute(routes.listHomeCareRequestsAsBackOffice, {
      query: {
        status: 'confirmed',
        order: 'earliestVisit',
        search: patient.name,
        limit: 1,
        cursor,
      },
    });

  const firstPage = await listPage();
  const secondPage = await listPage(firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { id: earlierVisit.id },
    { id: laterVisit.id },
  ]);
});

describe('the reminder of a visit on Friday', () => {
  const THURSDAY_EVENING = '2027-01-14T18:00:00+03:00';

  async function listRemindersAt(time) {
    await server.clock.setTime(time);
    await server.runJob(homeVisitReminderJob);
    return (await listInboxItems(user)).filter(({ type }) => type === 'homecare-reminder');
  }

  beforeEach(() => confirmHomeVisit(server, request, FRIDAY));

  test.each([
    ['2027-01-14T17:59:00+03:00', 0],
    [THURSDAY_EVENING, 1],
    ['2027-01-15T09:00:00+03:00', 0],
  ])('a first run at %s creates %i', async (time, expectedCount) => {
    expect(await listRemindersAt(time)).toHaveLength(expectedCount);
  });

  test('is sent once', async () => {
    await listRemindersAt(THURSDAY_EVENING);

    expect(await listRemindersAt('2027-01-14T18:15:00+03:00')).toHaveLength(1);
  });

  test('says how to prepare', async () => {
    const [{ body }] = await listRemindersAt(THURSDAY_EVENING);

    expect(body).toContain('How to prepare: Fast for the glucose test.');
  });

  test('keeps the preparation off the lock screen', async () => {
    const device = await registerDevice(user);

    await listRemindersAt(THURSDAY_EVENING);

    expect(server.pushSender.listMessages(device)).toMatchObject([
      { body: 'Friday, 15 January 2027, 09:00–10:30\nOpen the app to see how to prepare.' },
    ]);
  });

  test.each([
    ['moved', () => moveHomeVisit(server, request, SATURDAY)],
    ['cancelled', () => changeHomeCareStatus(server, request, 'cancelled')],
  ])('disappears when the visit is %s', async (_change, changeVisit) => {
    await listRemindersAt(THURSDAY_EVENING);

    await changeVisit();

    expect(await listRemindersAt(THURSDAY_EVENING)).toEqual([]);
  });

  test('is sent again before the new date', async () => {
    await listRemindersAt(THURSDAY_EVENING);

    await moveHomeVisit(server, request, SATURDAY);

    expect(await listRemindersAt('2027-01-15T18:00:00+03:00')).toHaveLength(1);
  });

  test('is not sent for a relative whose consent has ended', async () => {
    const relative = await createRelative(server, user);
    await confirmHomeVisit(server, await createPaidHomeCareRequest(server, relative), FRIDAY);

    await revokeRelative(relative);

    expect(await listRemindersAt(THURSDAY_EVENING)).toMatchObject([{ profileId: user.profileId }]);
  });
});
