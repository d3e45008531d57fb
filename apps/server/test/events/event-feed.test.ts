import { routes } from '@portal/contract/route-table';
import {
  cancelAppointment,
  cancelAppointmentAsBackOffice,
  createAppointment,
} from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { insertFeedEvent } from '../../src/events/event-feed-repository.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

function readFeed(cursor?: string) {
  return server.backOffice.callRoute(routes.listFeedEvents, { query: { cursor } });
}

test('lists a booking and its cancellation in order', async () => {
  const { nextCursor } = await readFeed();
  const user = await createSignedInUser(server);
  const appointment = await createAppointment(server, user);
  await cancelAppointment(user, appointment);

  expect((await readFeed(nextCursor)).items).toMatchObject([
    { type: 'appointmentBooked', data: { appointmentId: appointment.id } },
    { type: 'appointmentCancelled', data: { appointmentId: appointment.id } },
  ]);
});

test('returns the same cursor when there is no new event', async () => {
  const { nextCursor } = await readFeed();

  expect(await readFeed(nextCursor)).toEqual({ items: [], nextCursor });
});

test('does not skip an event whose transaction commits late', async () => {
  const lateTransaction = await server.database.startTransaction().execute();
  await insertFeedEvent(
    lateTransaction,
    { type: 'appointmentBooked', actor: { kind: 'system' }, data: { appointmentId: 'late' } },
    server.clock.now(),
  );
  await createAppointment(server, await createSignedInUser(server));
  const { nextCursor } = await readFeed();

  await lateTransaction.commit().execute();

  expect((await readFeed(nextCursor)).items).toMatchObject([{ data: { appointmentId: 'late' } }]);
});

test('each event names its actor', async () => {
  const { nextCursor } = await readFeed();
  const user = await createSignedInUser(server);
  await cancelAppointmentAsBackOffice(server, await createAppointment(server, user));

  expect((await readFeed(nextCursor)).items).toMatchObject([
    { actor: { kind: 'account', userId: user.userId } },
    { actor: { kind: 'integration' } },
  ]);
});
