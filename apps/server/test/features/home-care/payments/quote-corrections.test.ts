import { routes } from '@portal/contract/route-table';
import {
  cancelHomeCareRequest,
  correctHomeCareQuote,
  createHomeCareRequest,
  createQuotedRequest,
  getHomeCareRequest,
  payHomeCareRequest,
  settleHomeCareRequest,
} from '@portal/test-support/home-care';
import { listInboxItems } from '@portal/test-support/notifications';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { listFeedEvents } from '../../../support/feed-events.ts';
import { sendDuringRowLock } from '../../../support/row-locks.ts';
import { getTestServer } from '../../../support/test-server.ts';

const server = await getTestServer();
const gateway = server.paymentGateway;

const QUOTED_PRICE = 48_000;
const CORRECTED_PRICE = 52_000;

let user;
let request;

beforeEach(async () => {
  user = await createSignedInUser(server);
  request = await createQuotedRequest(server, user);
});

const correctQuote = () => correctHomeCareQuote(server, request, '520.00');
const payQuotedPrice = () => payHomeCareRequest(user, request, QUOTED_PRICE);

async function runPaymentJobs() {
  await server.clock.advanceTime({ minutes: 1 });
  await server.runDueJobs();
}

describe('after a correction', () => {
  beforeEach(correctQuote);

  test('the patient is notified of the new total', async () => {
    const [{ body }] = await listInboxItems(user);

    expect(body).toMatch(/corrected your quote.*520\.00/s);
  });

  test('repeating it publishes no second feed event', async () => {
    await correctQuote();

    const events = await listFeedEvents(server, 'requestId', request.id);
    expect(events.filter(({ type }) => type === 'homeCareQuoteCorrected')).toMatchObject([
      { data: { price: CORRECTED_PRICE } },
    ]);
  });

  test.each([QUOTED_PRICE, undefined])(
    'a payment with expectedPrice=%s is refused without a charge',
    async (expectedPrice) => {
      await expect(payHomeCareRequest(user, request, expectedPrice)).rejects.toMatchObject({
        code: 'price_changed',
      });

      expect(gateway.listCharges(request.id)).toEqual([]);
    },
  );

  test.each([QUOTED_PRICE, undefined])(
    'a settlement with expectedPrice=%s is refused',
    async (expectedPrice) => {
      const settlement = settleHomeCareRequest(server, request, 'RECEIPT-1', expectedPrice);

      await expect(settlement).rejects.toMatchObject({ code: 'price_changed' });
    },
  );

  test('the new total can be paid', async () => {
    expect(await payHomeCareRequest(user, request, CORRECTED_PRICE)).toMatchObject({
      status: 'succeeded',
      amount: CORRECTED_PRICE,
    });
  });
});

test('a paid quote cannot be corrected', async () => {
  await payQuotedPrice();

  await expect(correctQuote()).rejects.toMatchObject({ code: 'invalid_status_transition' });
});

test('a catalogue price cannot be corrected', async () => {
  request = await createHomeCareRequest(server, user);

  await expect(correctQuote()).rejects.toMatchObject({ code: 'invalid_status_transition' });
});

test('a correction to 0 submits the request', async () => {
  expect(await correctHomeCareQuote(server, request, '0')).toMatchObject({ status: 'submitted' });
});

describe('a concurrent payment', () => {
  function sendInOrder(requests) {
    return sendDuringRowLock(server, { table: 'homeCareRequests', id: request.id }, requests);
  }

  function correctQuoteDuringCharge() {
    vi.spyOn(gateway, 'charge').mockImplementationOnce(async (...parameters) => {
      await correctQuote();
      return gateway.charge(...parameters);
    });
    return payQuotedPrice();
  }

  test('is refused when the correction is first', async () => {
    expect(await sendInOrder([correctQuote, payQuotedPrice])).toEqual({
      success: 1,
      price_changed: 1,
    });
  });

  test('is refunded when the correction arrives during the charge', async () => {
    await correctQuoteDuringCharge();
    await runPaymentJobs();

    expect(gateway.listCharges(request.id)).toMatchObject([
      { amount: QUOTED_PRICE, status: 'refunded' },
    ]);
  });

  test('gets no card page when the correction arrives during the charge', async () => {
    gateway.setRequestMode(request.id, 'checkout');

    await correctQuoteDuringCharge();

    expect((await getHomeCareRequest(user, request)).payments).toMatchObject([
      { status: 'pending', checkoutUrl: null },
    ]);
  });
});

describe('with an open card page', () => {
  let earlierPayment;

  beforeEach(async () => {
    gateway.setRequestMode(request.id, 'checkout');
    earlierPayment = await payQuotedPrice();
    gateway.setRequestMode(request.id, 'approve');
  });

  async function approveEarlierPage() {
    gateway.completeCheckout(earlierPayment.id, 'succeeded');
    await runPaymentJobs();
  }

  test('its approval after a correction is refunded, and the new total stays due', async () => {
    await correctQuote();

    await approveEarlierPage();

    expect(await getHomeCareRequest(user, request)).toMatchObject({
      status: 'awaitingPayment',
      payments: [{ amount: QUOTED_PRICE, status: 'refunded' }],
    });
  });

  test('only the new total is kept when both are paid', async () => {
    await correctQuote();
    await payHomeCareRequest(user, request, CORRECTED_PRICE);

    await approveEarlierPage();

    expect(gateway.listCharges(request.id)).toMatchObject([
      { amount: QUOTED_PRICE, status: 'refunded' },
      { amount: CORRECTED_PRICE, status: 'succeeded' },
    ]);
  });

  test('a cancellation returns both amounts', async () => {
    await correctQuote();
    await payHomeCareRequest(user, request, CORRECTED_PRICE);
    await cancelHomeCareRequest(user, request);

    await approveEarlierPage();

    expect(gateway.listCharges(request.id)).toMatchObject([
      { status: 'refunded' },
      { status: 'refunded' },
    ]);
  });

  test('a correction that keeps the total leaves it valid', async () => {
    await server.backOffice.callRoute(routes.correctHomeCareQuote, {
      params: { requestId: request.id },
      body: { currency: 'TRY', items: [{ name: 'Serum ferritin', price: '480.00' }] },
    });

    await approveEarlierPage();

    expect(await getHomeCareRequest(user, request)).toMatchObject({ status: 'submitted' });
  });
});
