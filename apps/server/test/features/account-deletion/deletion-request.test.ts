import { addDays } from '@portal/contract/calendar-dates';
import { routes } from '@portal/contract/route-table';
import { bookSlot, createAppointment, getAppointment } from '@portal/test-support/appointments';
import { createCaregiver, createRelative, revokeRelative } from '@portal/test-support/family';
import {
  changeHomeCareStatus,
  confirmHomeVisit,
  createPaidHomeCareRequest,
} from '@portal/test-support/home-care';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSession, createSignedInUser, requestSignInCode } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { erasureResumptionJob } from '../../../src/features/account-deletion/account-deletion-jobs.ts';
import { listFeedEvents } from '../../support/feed-events.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function deleteAccount() {
  await user.api.callRoute(routes.deleteAccount, {});
  await server.runDueJobs();
}

async function isUserErased() {
  const query = server.database.selectFrom('users').select('id').where('id', '=', user.userId);
  return (await query.execute()).length === 0;
}

describe('another session of the account gets account_deleted', () => {
  const expectedError = { code: 'account_deleted' };
  let api;
  beforeEach(async () => {
    ({ api } = await createSession(server, user));
  });

  test('before the erasure', async () => {
    await user.api.callRoute(routes.deleteAccount, {});

    await expect(api.callRoute(routes.getAccount, {})).rejects.toMatchObject(expectedError);
  });

  test('after the erasure', async () => {
    await deleteAccount();

    await expect(api.callRoute(routes.getAccount, {})).rejects.toMatchObject(expectedError);
  });

  test('on a profile route', async () => {
    await deleteAccount();

    await expect(
      api.callRoute(routes.getHomeSummary, { params: { profileId: user.profileId } }),
    ).rejects.toMatchObject(expectedError);
  });

  test('when it had ended before the deletion', async () => {
    await api.callRoute(routes.deleteSession, {});

    await deleteAccount();

    await expect(api.callRoute(routes.getAccount, {})).rejects.toMatchObject(expectedError);
  });
});

test('a user who is only missing from the database gets unauthenticated', async () => {
  await server.database.deleteFrom('users').where('id', '=', user.userId).execute();

  await expect(user.api.callRoute(routes.getAccount, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('refuses a sign-in code that was sent before the deletion', async () => {
  const body = await requestSignInCode(server, user);

  await deleteAccount();

  await expect(server.publicApi.callRoute(routes.createSession, { body })).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

test.each([30, 3 * 24 * 60])(
  'releases the slot of an appointment that starts in %i minutes',
  async (startsInMinutes) => {
    const { slotId } = await createAppointment(server, user, { startsInMinutes });

    await deleteAccount();

    const otherUser = await createSignedInUser(server);
    expect(await bookSlot(otherUser, { id: slotId })).toMatchObject({ status: 'booked' });
  },
);

test("publishes a feed event for the cancellation of a relative's appointment", async () => {
  const appointment = await createAppointment(server, await createRelative(server, user));

  await deleteAccount();

  const events = await listFeedEvents(server, 'appointmentId', appointment.id);
  expect(events.map((event) => event.type)).toEqual(['appointmentBooked', 'appointmentCancelled']);
});

test('refunds a paid home care request that is not confirmed', async () => {
  const request = await createPaidHomeCareRequest(server, user);

  await deleteAccount();

  expect(server.paymentGateway.listCharges(request.id)).toMatchObject([
    { status: 'refunded', amount: 125_000 },
  ]);
});

async function createConfirmedVisit(daysAhead) {
  const date = addDays(getHospitalDateTime(server.clock.now()).date, daysAhead);

  return confirmHomeVisit(server, await createPaidHomeCareRequest(server, user), { date });
}

test.each([
  [21, 'succeeded'],
  [22, 'refunded'],
])(
  'the charge of a confirmed visit %i days ahead is %s after the deletion',
  async (daysAhead, status) => {
    const request = await createConfirmedVisit(daysAhead);

    await deleteAccount();

    expect(server.paymentGateway.listCharges(request.id)).toMatchObject([{ status }]);
  },
);

test('postpones the erasure throughout the day of a visit 21 days ahead', async () => {
  await createConfirmedVisit(21);
  await deleteAccount();
  await server.clock.advanceTime({ days: 21 });

  await server.runJob(erasureResumptionJob);

  expect(await isUserErased()).toBe(false);
});

describe('with a confirmed home care request', () => {
  let request;
  beforeEach(async () => {
    request = await createConfirmedVisit(3);
    await deleteAccount();
  });

  test('postpones the erasure', async () => {
    expect(await isUserErased()).toBe(false);
  });

  test('the phone number opens a new account before the erasure', async () => {
    const { userId } = await createSession(server, user);

    expect(userId).not.toBe(user.userId);
  });

  test('staff can still cancel and refund the request', async () => {
    await changeHomeCareStatus(server, request, 'cancelled');
    await server.runDueJobs();

    expect(server.paymentGateway.listCharges(request.id)).toMatchObject([{ status: 'refunded' }]);
  });

  test('erases the account once the request is completed', async () => {
    await changeHomeCareStatus(server, request, 'onTheWay');
    await changeHomeCareStatus(server, request, 'completed');

    await server.runJob(erasureResumptionJob);

    expect(await isUserErased()).toBe(true);
  });

  test('erases the account after 21 days even if the request is still open', async () => {
    await server.clock.advanceTime({ days: 21 });

    await server.runJob(erasureResumptionJob);

    expect(await isUserErased()).toBe(true);
  });

  test('refunds a request that is still open after 21 days', async () => {
    await server.clock.advanceTime({ days: 21 });

    await server.runJob(erasureResumptionJob);

    expect(server.paymentGateway.listCharges(request.id)).toMatchObject([{ status: 'refunded' }]);
  });
});

test("a former caregiver's deletion leaves the patient's appointment booked", async () => {
  const caregiver = await createCaregiver(server, await createLinkedPatient(server, user));
  const appointment = await createAppointment(server, caregiver);
  await revokeRelative(caregiver);

  await caregiver.api.callRoute(routes.deleteAccount, {});
  await server.runDueJobs();

  expect(await getAppointment(user, appointment)).toMatchObject({ status: 'booked' });
});
