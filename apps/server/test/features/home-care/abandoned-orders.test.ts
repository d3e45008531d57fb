import { createCaregiver, revokeRelative } from '@portal/test-support/family';
import {
  createLabTest,
  getHomeCareRequest,
  orderFollowUpTests,
  payHomeCareRequest,
  rescheduleHomeCareRequest,
} from '@portal/test-support/home-care';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { listPlannedFollowUps, publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendDuringRowLock } from '../../support/row-locks.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const testCodes = [(await createLabTest(server)).code];

let user, caregiver, followUp, unpaidRequest;

beforeEach(async () => {
  user = await createSignedInUser(server);
  const patient = await createLinkedPatient(server, user);
  caregiver = await createCaregiver(server, patient);
  await publishFollowUp(server, await publishVisit(server, patient), { testCodes });
  [followUp] = await listPlannedFollowUps(user);

  unpaidRequest = await orderFollowUpTests(server, caregiver, followUp);
  await rescheduleHomeCareRequest(server, caregiver, unpaidRequest, 1);
});

const orderAsPatient = () => orderFollowUpTests(server, user, followUp);

test("a caregiver's unpaid order prevents another one on its preferred date", async () => {
  await server.clock.advanceTime({ days: 1 });

  await expect(orderAsPatient()).rejects.toMatchObject({ code: 'follow_up_ordered' });
});

describe("after the preferred date of a caregiver's unpaid order", () => {
  beforeEach(() => server.clock.advanceTime({ days: 2 }));

  test('the patient is offered the tests again', async () => {
    expect(await listPlannedFollowUps(user)).toMatchObject([
      { request: null, canOrderTests: true },
    ]);
  });

  test('the follow-up still leads the caregiver to it', async () => {
    expect(await listPlannedFollowUps(caregiver)).toMatchObject([
      { request: { id: unpaidRequest.id } },
    ]);
  });

  test("the patient's order cancels it", async () => {
    await orderAsPatient();

    expect(await getHomeCareRequest(caregiver, unpaidRequest)).toMatchObject({
      status: 'cancelled',
    });
  });

  test("a new date that arrives just before the patient's order keeps it", async () => {
    const rescheduleRequest = () => rescheduleHomeCareRequest(server, caregiver, unpaidRequest);
    const row = { table: 'homeCareRequests', id: unpaidRequest.id };

    expect(await sendDuringRowLock(server, row, [rescheduleRequest, orderAsPatient])).toEqual({
      success: 1,
      follow_up_ordered: 1,
    });
  });
});

test("the patient can order after the caregiver's consent is revoked", async () => {
  await revokeRelative(caregiver);

  expect(await orderAsPatient()).toMatchObject({ followUpId: followUp.id });
});

test('a charge that succeeds after its order was replaced is refunded', async () => {
  server.paymentGateway.setRequestMode(unpaidRequest.id, 'checkout');
  const payment = await payHomeCareRequest(caregiver, unpaidRequest);
  await revokeRelative(caregiver);
  await orderAsPatient();

  server.paymentGateway.completeCheckout(payment.id, 'succeeded');
  await server.clock.advanceTime({ minutes: 1 });
  await server.runDueJobs();

  expect(server.paymentGateway.listCharges(unpaidRequest.id)).toMatchObject([
    { status: 'refunded' },
  ]);
});
