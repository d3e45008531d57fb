import { routes } from '@portal/contract/route-table';
import { changeHomeCareStatus, createPaidHomeCareRequest } from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { erasureResumptionJob } from '../../../src/features/account-deletion/account-deletion-jobs.ts';
import { listFeedEvents } from '../../support/feed-events.ts';
import { listTablesContaining } from '../../support/table-inspection.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});
afterEach(() => vi.restoreAllMocks());

async function deleteAccount() {
  await user.api.callRoute(routes.deleteAccount, {});
  await server.runDueJobs();
}

async function listSubjects() {
  return (await server.listMail(user.email)).map(({ subject }) => subject);
}

function rejectMail() {
  return vi
    .spyOn(server.dependencies.mailSender, 'sendMail')
    .mockRejectedValue(new Error('ECONNREFUSED'));
}

test('publishes accountDeleted with the home visits that still go ahead', async () => {
  const confirmedRequest = await createPaidHomeCareRequest(server, user);
  await changeHomeCareStatus(server, confirmedRequest, 'confirmed');
  await createPaidHomeCareRequest(server, user);

  await user.api.callRoute(routes.deleteAccount, {});

  expect(await listFeedEvents(server, 'userId', user.userId)).toMatchObject([
    {
      type: 'accountDeleted',
      data: { profileIds: [user.profileId], requestIds: [confirmedRequest.id] },
    },
  ]);
});

test.each([
  ['en', 'Your account has been deleted'],
  ['tr', 'Hesabınız silindi'],
])('emails a confirmation to an account with language=%s', async (language, expectedSubject) => {
  await server.database
    .updateTable('users')
    .set({ language })
    .where('id', '=', user.userId)
    .execute();

  await deleteAccount();

  expect(await listSubjects()).toContain(expectedSubject);
});

test('emails the confirmation after a relay outage that outlasts the erasure', async () => {
  const sendMail = rejectMail();
  await deleteAccount();
  sendMail.mockRestore();

  await server.clock.advanceTime({ minutes: 2 });
  await server.runDueJobs();

  expect(await listSubjects()).toContain('Your account has been deleted');
});

test('erases the address of an undeliverable confirmation after a day', async () => {
  rejectMail();
  await deleteAccount();

  await server.clock.advanceTime({ days: 1 });
  await server.runJob(erasureResumptionJob);

  expect(await listTablesContaining(server, [user.email])).toEqual([]);
});
