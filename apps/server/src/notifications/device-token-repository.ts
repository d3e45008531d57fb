import type { DeviceToken } from '@portal/contract/notifications';
import { acquireAdvisoryLock } from '../database/advisory-lock.ts';
import type { Database } from '../database/database.ts';

export async function deleteDeviceToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('deviceTokens').where('token', '=', token).execute();
}

/** Takes `device.token` from any other session, so that a phone receives one account's pushes. */
export async function saveDeviceToken(
  database: Database,
  sessionId: string,
  device: DeviceToken,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, `device-token:${device.token}`);

    // A concurrent sign-out may have deleted the session since the request was authorized.
    const session = await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forKeyShare()
      .executeTakeFirst();
    if (!session) return;

    await deleteDeviceToken(transaction, device.token);
    await transaction
      .insertInto('deviceTokens')
      .values({ sessionId, ...device })
      .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(device))
      .execute();
  });
}

export function findDeviceToken(
  database: Database,
  sessionId: string,
): Promise<DeviceToken | undefined> {
  return database
    .selectFrom('deviceTokens')
    .select(['platform', 'token'])
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
}
