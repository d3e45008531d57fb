import { routes } from '@portal/contract/route-table';
import {
  cancelAppointment,
  createAppointment,
  createSlot,
} from '@portal/test-support/appointments';
import { createHospitalCancellation } from '@portal/test-support/notifications';
import { publishPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { retentionJob } from '../../../src/features/retention/retention-jobs.ts';
import { listAllFeedEvents } from '../../support/feed-events.ts';
import { runDuringBulkImports } from '../../support/import-locks.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function runRetentionJobAfter(days: number) {
  await server.clock.advanceTime({ days });
  await server.runJob(retentionJob);
}

function listRows(table, filter = {}) {
  return server.database
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(filter))
    .execute();
}

describe('notifications', () => {
  test.each([
    { days: 179, expectedCount: 1 },
    { days: 181, expectedCount: 0 },
  ])('$expectedCount remain $days days after they were read', async ({ days, expectedCount }) => {
    await createHospitalCancellation(server, user);
    await user.api.callRoute(routes.markNotificationsRead, { body: {} });

    await runRetentionJobAfter(days);

    expect(await listRows('notifications', { profileId: user.profileId })).toHaveLength(
      expectedCount,
    );
  });

  test('an unread one stays', async () => {
    await createHospitalCancellation(server, user);

    await runRetentionJobAfter(400);

    expect(await listRows('notifications', { profileId: user.profileId })).toHaveLength(1);
  });
});

describe('slots', () => {
  test.each([
    { days: 29, expectedCount: 1 },
    { days: 31, expectedCount: 0 },
  ])('$expectedCount unbooked remain after $days days', async ({ days, expectedCount }) => {
    const { id } = await createSlot(server, user, { startsInMinutes: 180 });

    await runRetentionJobAfter(days);

    expect(await listRows('slots', { id })).toHaveLength(expectedCount);
  });

  test('no other table prevents their deletion', async () => {
    const { rows } = await sql`
      select conrelid::regclass::text as table_name from pg_constraint
      where confrelid = 'slots'::regclass and confdeltype in ('a', 'r')
    `.execute(server.database);

    expect(rows).toEqual([{ tableName: 'appointments' }]);
  });

  test('only those of booked and cancelled appointments stay', async () => {
    const cancelled = await cancelAppointment(user, await createAppointment(server, user));
    const booked = await createAppointment(server, user);
    const unbooked = await createSlot(server, user);

    await runRetentionJobAfter(40);

    const slotIds = (await listRows('slots')).map(({ id }) => id);
    expect(slotIds).toEqual(expect.arrayContaining([cancelled.slotId, booked.slotId]));
    expect(slotIds).not.toContain(unbooked.id);
  });
});

describe('feed events', () => {
  beforeEach(() => server.database.deleteFrom('feedEvents').execute());

  async function createEvent() {
    return (await createAppointment(server, await createSignedInUser(server))).id;
  }

  function readFeed(cursor?: string) {
    return server.backOffice.callRoute(routes.listFeedEvents, { query: { cursor } });
  }

  test('a reader without a cursor gets those of the last 180 days', async () => {
    await createEvent();
    await server.clock.advanceTime({ days: 2 });
    const expectedIds = [await createEvent(), await createEvent()];

    await runRetentionJobAfter(179);

    const events = await listAllFeedEvents(server);
    expect(events.map(({ data }) => data.appointmentId)).toEqual(expectedIds);
  });

  test('a cursor before a deleted event is refused', async () => {
    await createEvent();
    const { nextCursor } = await readFeed();
    await createEvent();
    await createEvent();

    await runRetentionJobAfter(181);

    await expect(readFeed(nextCursor)).rejects.toMatchObject({ code: 'cursor_expired' });
  });

  test('a cursor that has passed every deleted event gets the next one', async () => {
    await createEvent();
    await createEvent();
    const { nextCursor } = await readFeed();
    await runRetentionJobAfter(181);

    const appointmentId = await createEvent();

    expect((await readFeed(nextCursor)).items).toMatchObject([{ data: { appointmentId } }]);
  });
});

describe('record locks', () => {
  test('one run deletes more rows than a batch has', async () => {
    await sql`insert into record_locks select generate_series(1, 5001)`.execute(server.database);

    await server.runJob(retentionJob);

    expect(await listRows('recordLocks')).toEqual([]);
  });

  test('the lock of an import in progress stays', async () => {
    await publishPatient(server);

    await runDuringBulkImports(server, await publishPatient(server), async () => {
      await server.runJob(retentionJob);

      expect(await listRows('recordLocks')).toHaveLength(1);
    });
  });
});
