import {
  confirmHomeVisit,
  createHomeCareRequest,
  getHomeCareRequest,
  payHomeCareRequest,
  rescheduleHomeCareRequest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { listFeedEvents } from '../../support/feed-events.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const DATE_ERROR = { code: 'invalid_preferred_date' };

let user;
/** Its preferred date is 3 days ahead. */
let request;

beforeEach(async () => {
  user = await createSignedInUser(server);
  request = await createHomeCareRequest(server, user);
});

test('accepts a payment on the preferred date', async () => {
  await server.clock.advanceTime({ days: 3 });

  expect(await payHomeCareRequest(user, request)).toMatchObject({ status: 'succeeded' });
});

describe('after the preferred date', () => {
  beforeEach(() => server.clock.advanceTime({ days: 4 }));

  test('refuses a payment without a charge', async () => {
    await expect(payHomeCareRequest(user, request)).rejects.toMatchObject(DATE_ERROR);

    expect(server.paymentGateway.listCharges(request.id)).toEqual([]);
  });

  test('the request has paymentBlocker=datePassed', async () => {
    expect(await getHomeCareRequest(user, request)).toMatchObject({ paymentBlocker: 'datePassed' });
  });

  test('accepts a payment once the request has a new date', async () => {
    await rescheduleHomeCareRequest(server, user, request);

    expect(await payHomeCareRequest(user, request)).toMatchObject({ status: 'succeeded' });
  });
});

test('publishes one feed event for a repeated change of the date', async () => {
  await rescheduleHomeCareRequest(server, user, request);
  const { preferredDate } = await rescheduleHomeCareRequest(server, user, request);

  expect(await listFeedEvents(server, 'requestId', request.id)).toMatchObject([
    { type: 'homeCareRequestCreated' },
    { type: 'homeCareRequestRescheduled', data: { preferredDate, timeWindow: 'evening' } },
  ]);
});

test.each([0, 31])('refuses a new date %i days ahead', async (daysAhead) => {
  await expect(rescheduleHomeCareRequest(server, user, request, daysAhead)).rejects.toMatchObject(
    DATE_ERROR,
  );
});

test('accepts a new date for a paid request', async () => {
  await payHomeCareRequest(user, request);

  expect(await rescheduleHomeCareRequest(server, user, request, 5)).toMatchObject({
    status: 'submitted',
    preferredDate: '2027-01-16',
  });
});

test('refuses a new date for a confirmed request', async () => {
  await payHomeCareRequest(user, request);
  await confirmHomeVisit(server, request);

  await expect(rescheduleHomeCareRequest(server, user, request)).rejects.toMatchObject({
    code: 'invalid_status_transition',
  });
});
