import { routes } from '@portal/contract/route-table';
import { expect, test } from 'vitest';
import { credentialCleanupJob } from '../../../src/features/sign-in/sign-in-jobs.ts';
import { createStaffMember } from '../../support/staff-members.ts';
import { getTestServer } from '../../support/test-server.ts';

const UNAUTHENTICATED = { code: 'unauthenticated' };

const server = await getTestServer();

function listDueRefunds({ api }) {
  return api.callRoute(routes.listDueRefunds, { query: {} });
}

test('a session ends after 30 minutes without activity, although a page keeps reading', async () => {
  const staff = await createStaffMember(server, ['homeCare']);
  await server.clock.advanceTime({ minutes: 29 });
  await listDueRefunds(staff);

  await server.clock.advanceTime({ minutes: 1 });

  await expect(listDueRefunds(staff)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('reported activity keeps a session for 12 hours, and no longer', async () => {
  const staff = await createStaffMember(server, ['homeCare']);

  for (let elapsedMinutes = 20; elapsedMinutes < 12 * 60; elapsedMinutes += 20) {
    await server.clock.advanceTime({ minutes: 20 });
    await staff.api.callRoute(routes.reportStaffActivity, {});
  }
  await server.clock.advanceTime({ minutes: 20 });

  await expect(listDueRefunds(staff)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('signing out ends the session on the server', async () => {
  const staff = await createStaffMember(server, ['homeCare']);

  await staff.api.callRoute(routes.deleteStaffSession, {});

  await expect(listDueRefunds(staff)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('the cleanup job deletes only expired sessions', async () => {
  await createStaffMember(server, ['homeCare']);
  await server.clock.advanceTime({ days: 1 });
  const activeStaff = await createStaffMember(server, ['homeCare']);

  await server.runJob(credentialCleanupJob);

  const rows = await server.database.selectFrom('staffSessions').select('staffId').execute();
  expect(rows).toEqual([{ staffId: activeStaff.id }]);
});

test.each(['/console/', '/console/sign-in'])(
  '%s is not found without OIDC_ISSUER',
  async (path) => {
    expect(await fetch(server.url + path)).toMatchObject({ status: 404 });
  },
);
