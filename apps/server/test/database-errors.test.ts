import { cancelAppointment, createAppointment } from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createDedicatedServer } from './support/test-server.ts';

const server = await createDedicatedServer();

test('a transaction that a deadlock aborts gives service_unavailable', async () => {
  const user = await createSignedInUser(server);
  const appointment = await createAppointment(server, user);
  await sql`
    create function raise_deadlock() returns trigger language plpgsql
    as 'begin raise deadlock_detected; end';
    create trigger deadlock before update on slots execute function raise_deadlock();
  `.execute(server.database);

  await expect(cancelAppointment(user, appointment)).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});
