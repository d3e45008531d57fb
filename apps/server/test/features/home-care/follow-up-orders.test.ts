import { routes } from '@portal/contract/route-table';
import { createCaregiver, revokeRelative } from '@portal/test-support/family';
import {
  cancelHomeCareRequest,
  changeHomeCareStatus,
  createHomeCareRequest,
  createLabTest,
  orderFollowUpTests,
  payHomeCareRequest,
} from '@portal/test-support/home-care';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listPlannedFollowUps, publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { listFeedEvents } from '../../support/feed-events.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import { exportRecordArchive } from '../../support/record-export.ts';
import { countOutcomes } from '../../support/request-outcomes.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user, patient, visit, labTest, importedFollowUp, followUp;

beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = await createLinkedPatient(server, user);
  visit = await publishVisit(server, patient);
  labTest = await createLabTest(server, { price: '360.00' });
  importedFollowUp = await publishFollowUp(server, visit, {
    dueDate: '2027-01-16',
    testCodes: [labTest.code],
  });
  [followUp] = await listPlannedFollowUps(user);
});

const changeFollowUp = (changes) =>
  publishFollowUp(server, visit, { ...importedFollowUp, ...changes });
const orderTests = (profile) => orderFollowUpTests(server, profile, followUp);

function getOffer() {
  const params = { profileId: user.profileId, followUpId: followUp.id };
  return user.api.callRoute(routes.getFollowUpOffer, { params });
}

test('the import refuses an unknown test code', async () => {
  await expect(changeFollowUp({ testCodes: ['TYPO'] })).rejects.toMatchObject({
    errors: [{ field: 'testCodes' }],
  });
});

test('the offer has the tests, their prices and the last address', async () => {
  await createHomeCareRequest(server, user, { address: 'Bahar Sokak 9' });

  expect(await getOffer()).toMatchObject({
    items: [{ code: labTest.code, price: 36_000 }],
    address: 'Bahar Sokak 9',
  });
});

test.each([
  ['2027-01-05', '2027-01-12'],
  ['2027-01-16', '2027-01-16'],
  ['2027-06-01', '2027-02-10'],
])('the offer for dueDate=%s has preferredDate=%s', async (dueDate, preferredDate) => {
  await changeFollowUp({ dueDate });

  expect(await getOffer()).toMatchObject({ preferredDate });
});

test('nothing is offered when one of the tests is unavailable', async () => {
  const { code } = await createLabTest(server, { available: false });

  await changeFollowUp({ testCodes: [labTest.code, code] });

  expect(await listPlannedFollowUps(user)).toMatchObject([{ canOrderTests: false }]);
});

test('refuses an order after the hospital has changed the tests', async () => {
  await changeFollowUp({ testCodes: [(await createLabTest(server)).code] });

  await expect(orderTests(user)).rejects.toMatchObject({ code: 'follow_up_changed' });
});

test('the feed event of an order names its follow-up', async () => {
  const request = await orderTests(user);

  expect(await listFeedEvents(server, 'requestId', request.id)).toMatchObject([
    { data: { followUpCode: importedFollowUp.code } },
  ]);
});

test('the follow-up leaves the agenda when its home visit is completed', async () => {
  const request = await orderTests(user);
  await payHomeCareRequest(user, request);

  for (const status of ['confirmed', 'onTheWay', 'completed'])
    await changeHomeCareStatus(server, request, status);

  expect(await user.api.callRoute(routes.listAgenda, {})).toMatchObject({ items: [] });
});

test('the archive has the test codes', async () => {
  const files = await exportRecordArchive(server, user);

  expect(JSON.parse(files['follow-ups.json'])).toMatchObject([{ testCodes: [labTest.code] }]);
});

test("a visit that is corrected to another patient does not show the first one's order", async () => {
  const otherUser = await createSignedInUser(server);
  await orderTests(user);

  await publishVisit(server, await createLinkedPatient(server, otherUser), visit);

  expect(await listPlannedFollowUps(otherUser)).toMatchObject([{ request: null }]);
});

test('of five accounts that order at once, one succeeds', async () => {
  const profiles = [user];
  while (profiles.length < 5) profiles.push(await createCaregiver(server, patient));

  expect(await countOutcomes(profiles.map(orderTests))).toEqual({
    success: 1,
    follow_up_ordered: 4,
  });
});

describe("after a caregiver's order", () => {
  let caregiver, request;

  beforeEach(async () => {
    caregiver = await createCaregiver(server, patient);
    request = await orderTests(caregiver);
  });

  test('the patient sees who ordered for which day, but cannot open the request', async () => {
    const [{ request: visibleRequest }] = await listPlannedFollowUps(user);

    expect(visibleRequest).toEqual({
      id: null,
      status: 'awaitingPayment',
      visitDate: request.preferredDate,
      orderedByName: caregiver.user.name,
    });
  });

  test("the patient's open app learns of its payment", async () => {
    const { messages } = await openLiveEventSocket(server, user.token);

    await payHomeCareRequest(caregiver, request);

    await expect.poll(() => messages).toContainEqual(expect.objectContaining({ topic: 'visits' }));
  });

  test.each([
    ['the follow-up is imported again', () => changeFollowUp({})],
    ["the caregiver's consent is revoked", () => revokeRelative(caregiver)],
  ])('once paid, it still prevents a second order when %s', async (_change, applyChange) => {
    await payHomeCareRequest(caregiver, request);

    await applyChange();

    await expect(orderTests(user)).rejects.toMatchObject({ code: 'follow_up_ordered' });
  });

  test('its cancellation lets the patient order', async () => {
    await cancelHomeCareRequest(caregiver, request);

    expect(await orderTests(user)).toMatchObject({ followUpId: followUp.id });
  });

  test('it cannot be repeated after a cancellation when the patient has ordered since', async () => {
    await cancelHomeCareRequest(caregiver, request);
    await orderTests(user);

    const offer = caregiver.api.callRoute(routes.getRepeatOffer, {
      params: { profileId: caregiver.profileId, requestId: request.id },
    });

    await expect(offer).rejects.toMatchObject({ code: 'follow_up_ordered' });
  });
});
