import { createRelative, revokeRelative } from '@portal/test-support/family';
import {
  cancelHomeCareRequest,
  changeHomeCareStatus,
  createPaidHomeCareRequest,
} from '@portal/test-support/home-care';
import { listInboxItems, registerDevice } from '@portal/test-support/notifications';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { listFeedEvents } from '../../support/feed-events.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
let request;
beforeEach(async () => {
  user = await createSignedInUser(server);
  request = await createPaidHomeCareRequest(server, user);
});

test('stores each status change with its time and note', async () => {
  await server.clock.advanceTime({ hours: 1 });

  const { history } = await changeHomeCareStatus(server, request, 'confirmed', 'At 09:30');

  expect(history).toEqual([
    { status: 'awaitingPayment', note: '', occurredAt: '2027-01-11T09:00:00+03:00' },
    { status: 'submitted', note: '', occurredAt: '2027-01-11T09:00:00+03:00' },
    { status: 'confirmed', note: 'At 09:30', occurredAt: '2027-01-11T10:00:00+03:00' },
  ]);
});

test('the notification has the details of the request', async () => {
  await changeHomeCareStatus(server, request, 'cancelled', 'No nurse is available');

  expect((await listInboxItems(user))[0]).toMatchObject({
    type: 'homecare-status',
    link: `/home-care/${request.id}?profileId=${user.profileId}`,
    body: expect.stringMatching(/No nurse is available.*Ayşe Test.*14 January 2027.*refunded/s),
  });
});

test('the lock screen text has only the status', async () => {
  const device = await registerDevice(user);

  await changeHomeCareStatus(server, request, 'cancelled', 'No nurse is available');
  await server.runDueJobs();

  expect(server.pushSender.listMessages(device)[0]).toMatchObject({
    body: 'Your request is cancelled.',
  });
});

test("the notification is in the user's language", async () => {
  const turkishUser = await createSignedInUser(server, { language: 'tr' });

  await createPaidHomeCareRequest(server, turkishUser);

  expect((await listInboxItems(turkishUser))[0]).toMatchObject({
    title: 'Evde bakım talebiniz',
  });
});

test("a revoked relative's request advances without a notification", async () => {
  const relative = await createRelative(server, user);
  const relativeRequest = await createPaidHomeCareRequest(server, relative);
  await revokeRelative(relative);

  await changeHomeCareStatus(server, relativeRequest, 'confirmed');

  const storedRows = await server.database
    .selectFrom('notifications')
    .select('parameters')
    .where('subjectId', '=', relativeRequest.id)
    .execute();
  expect(storedRows).toMatchObject([{ parameters: { status: 'submitted' } }]);
});

test('a status change publishes a live event', async () => {
  const { messages } = await openLiveEventSocket(server, user.token);

  await changeHomeCareStatus(server, request, 'confirmed');

  await expect
    .poll(() => messages)
    .toContainEqual({
      type: 'changed',
      topic: 'homeCare',
      profileId: user.profileId,
      recordId: request.id,
    });
});

test('the event feed reports the request, payment, cancellation and refund in order', async () => {
  await cancelHomeCareRequest(user, request);
  await server.runDueJobs();

  expect(await listFeedEvents(server, 'requestId', request.id)).toMatchObject([
    { type: 'homeCareRequestCreated', data: { status: 'awaitingPayment' } },
    { type: 'paymentSucceeded', data: { amount: 125000 } },
    { type: 'homeCareRequestStatusChanged', data: { status: 'submitted' } },
    { type: 'homeCareRequestStatusChanged', data: { status: 'cancelled' } },
    { type: 'paymentRefunded', data: { amount: 125000 } },
  ]);
});

test('stores the actor of each status change', async () => {
  await changeHomeCareStatus(server, request, 'confirmed');

  const changes = await server.database
    .selectFrom('homeCareStatusChanges')
    .select('actor')
    .where('requestId', '=', request.id)
    .orderBy('id')
    .execute();
  expect(changes.map(({ actor }) => actor.kind)).toEqual(['account', 'account', 'integration']);
});
