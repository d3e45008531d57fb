import { routes } from '@portal/contract/route-table';
import { createAppointment, getAppointment } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { createChild, createRelative, findProfile } from '@portal/test-support/family';
import { confirmHomeVisit, createPaidHomeCareRequest } from '@portal/test-support/home-care';
import { publishAppointment } from '@portal/test-support/hospital-appointments';
import { createLinkedPatient, publishPatient } from '@portal/test-support/patients';
import { createTestClient } from '@portal/test-support/test-backend';
import { createEmailAddress, createIdentityNumber } from '@portal/test-support/users';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  reviewerBookingsJob,
  reviewerExpiryJob,
} from '../../../src/features/store-review/store-review-jobs.ts';
import { listFeedEvents } from '../../support/feed-events.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

async function issueCode() {
  const body = { validDays: 10 };
  return (await server.backOffice.callRoute(routes.issueReviewerCode, { body })).reviewerCode;
}

async function signIn(code: string) {
  const session = await server.publicApi.callRoute(routes.createReviewerSession, {
    body: { reviewerCode: code },
  });
  return { ...session, api: createTestClient(server.url, session.token) };
}

let reviewerCode, reviewer;
beforeEach(async () => {
  reviewerCode = await issueCode();
  const session = await signIn(reviewerCode);
  const body = {
    name: 'Store Reviewer',
    birthDate: '1985-06-15',
    sex: 'other',
    identityType: 'nationalId',
    identityNumber: createIdentityNumber(),
  };

  await session.api.callRoute(routes.savePersonalDetails, { body });
  const { items } = await session.api.callRoute(routes.listProfiles, {});
  reviewer = { ...session, ...body, profileId: items[0].id };
});

test('the code opens the same account again, however it is typed', async () => {
  const typedCode = reviewerCode.toLowerCase().replaceAll('-', ' ');

  expect(await signIn(typedCode)).toMatchObject({ userId: reviewer.userId });
});

test('the status has the full URL of the deletion page', async () => {
  const { deletionPageUrl } = await server.backOffice.callRoute(routes.getReviewerCodeStatus, {});

  expect(deletionPageUrl).toMatch(/^https?:\/\/[^/]+\/delete-account$/);
});

test('concurrent first sign-ins create one account', async () => {
  const code = await issueCode();

  const sessions = await Promise.all([signIn(code), signIn(code), signIn(code)]);

  expect(new Set(sessions.map(({ userId }) => userId)).size).toBe(1);
});

test('a new code opens an empty account', async () => {
  const { api } = await signIn(await issueCode());

  expect(await api.callRoute(routes.getAccount, {})).toMatchObject({ personalDetails: null });
});

test('the code still works after the reviewer has deleted the account', async () => {
  await reviewer.api.callRoute(routes.deleteAccount, {});

  const { api } = await signIn(reviewerCode);

  expect(await api.callRoute(routes.getAccount, {})).toMatchObject({ personalDetails: null });
});

describe.each([
  ['expired', () => server.clock.advanceTime({ days: 10 })],
  ['withdrawn', () => server.backOffice.callRoute(routes.withdrawReviewerCode, {})],
  ['replaced', issueCode],
])('a code that is %s', (_label, endCode) => {
  test('is refused', async () => {
    await endCode();

    await expect(signIn(reviewerCode)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('ends its sessions', async () => {
    await endCode();

    await expect(reviewer.api.callRoute(routes.getAccount, {})).rejects.toMatchObject({
      code: expect.toBeOneOf(['unauthenticated', 'account_deleted']),
    });
  });
});

test.each([
  { days: 9, eventType: 'appointmentBooked' },
  { days: 10, eventType: 'appointmentCancelled' },
])('after $days days, the last event of a booking is $eventType', async ({ days, eventType }) => {
  const { id: appointmentId } = await createAppointment(server, reviewer, {
    startsAt: '2027-02-01T10:00:00+03:00',
  });

  await server.clock.advanceTime({ days });
  await server.runJob(reviewerExpiryJob);

  const events = await listFeedEvents(server, 'appointmentId', appointmentId);
  expect(events.at(-1).type).toBe(eventType);
});

async function runBookingsJobAfter(minutes) {
  await server.clock.advanceTime({ minutes });
  await server.runJob(reviewerBookingsJob);
}

test.each([
  { minutes: 119, status: 'booked' },
  { minutes: 120, status: 'cancelled' },
])('a booking is $status after $minutes idle minutes', async ({ minutes, status }) => {
  const appointment = await createAppointment(server, reviewer);

  await runBookingsJobAfter(minutes);

  expect(await getAppointment(reviewer, appointment)).toMatchObject({ status });
});

test.each([
  ['the reviewers are idle', () => runBookingsJobAfter(120)],
  ['the code is withdrawn', () => server.backOffice.callRoute(routes.withdrawReviewerCode, {})],
])('a confirmed home visit is cancelled when %s', async (_label, endReview) => {
  const request = await createPaidHomeCareRequest(server, reviewer);
  const params = { requestId: request.id };
  await confirmHomeVisit(server, request);

  await endReview();

  expect(
    await server.backOffice.callRoute(routes.getHomeCareRequestAsBackOffice, { params }),
  ).toMatchObject({ status: 'cancelled' });
});

test.each([
  [routes.requestEmailChange, { email: 'reviewer@store.example' }],
  [routes.requestPhoneChange, { phone: '0532 000 00 09' }],
])('the account cannot become an ordinary one through $path', async (route, body) => {
  await expect(reviewer.api.callRoute(route, { body })).rejects.toMatchObject({
    code: 'reviewer_account',
  });
});

describe.each([
  ['own profile', async () => reviewer],
  ['child', () => createChild(server, reviewer)],
  ['adult relative', () => createRelative(server, reviewer)],
])("the reviewer's %s", (_label, createProfile) => {
  test('gets no records code', async () => {
    const profile = await createProfile();
    const { email } = await publishPatient(server, { ...profile, email: createEmailAddress() });

    await profile.api.callRoute(routes.requestRecordsCode, {
      params: { profileId: profile.profileId },
    });

    expect(await server.listMail(email)).toEqual([]);
  });

  test('cannot be linked by staff', async () => {
    await expect(createLinkedPatient(server, await createProfile())).rejects.toMatchObject({
      code: 'reviewer_account',
    });
  });
});

test("a relative's consent code does not link", async () => {
  const relative = await createRelative(server, reviewer);

  await publishPatient(server, relative);

  expect(await findProfile(relative)).toMatchObject({ isLinked: false });
});

test("a booking under a patient's identity does not receive that patient's hospital row", async () => {
  const doctor = await createDoctor(server);
  const appointment = await createAppointment(server, reviewer, {
    doctor,
    startsAt: '2027-01-14T10:00:00+03:00',
  });

  await publishAppointment(server, await publishPatient(server, reviewer), {
    doctorCode: doctor.code,
    instructions: 'Stop warfarin',
  });

  expect(await getAppointment(reviewer, appointment)).toMatchObject({ instructions: '' });
});

test('the database refuses a link', async () => {
  await publishPatient(server);

  const statement = sql`
    update profiles set patient_id = (select id from patients limit 1) where id = ${reviewer.profileId}
  `;

  await expect(statement.execute(server.database)).rejects.toThrow('reviewer account');
});
