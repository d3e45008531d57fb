import {
  changeHomeCareStatus,
  createHomeCareRequest,
  createPaidHomeCareRequest,
  getHomeCareRequest,
  payHomeCareRequest,
  settleHomeCareRequest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getPaymentState } from '../../src/features/home-care/payment-state';
import { createFakeDevice } from '../support/fake-device';
import {
  chooseSchedule,
  findTimelineEntry,
  loseResponses,
  setPaymentMode,
} from '../support/home-care';
import { pressButton, setConnected } from '../support/interactions';
import { setNoticePosition, waitForRevealedNotice } from '../support/notices';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

describe('the request screen', () => {
  let user;
  let request;
  let device;

  beforeEach(async () => {
    user = await createSignedInUser(server);
    request = await createHomeCareRequest(server, user);
    device = await renderPortal({ user, initialUrl: `/home-care/${request.id}` });
    await screen.findByText('Not paid yet');
  });

  test("pays on the hospital's card page", async () => {
    await setPaymentMode(request, 'checkout');
    device.checkoutBrowser.openCheckoutPage.mockImplementation((url) =>
      fetch(`${url}?status=succeeded`),
    );

    await pressButton(/^Pay /);

    expect(await findTimelineEntry('Submitted')).toBeOnTheScreen();
  });

  test('offers to continue when the card page is closed without paying', async () => {
    await setPaymentMode(request, 'checkout');

    await pressButton(/^Pay /);

    expect(await screen.findByRole('button', { name: 'Continue payment' })).toBeOnTheScreen();
  });

  test('a double tap sends one payment', async () => {
    device.network.injectFault({
      method: 'POST',
      pathPattern: /payments$/,
      stage: 'requestLost',
      isPending: true,
    });
    const payButton = screen.getByRole('button', { name: /^Pay / });

    await fireEvent.press(payButton);
    await fireEvent.press(payButton);

    expect(device.network.requests.filter((line) => line.endsWith('/payments'))).toHaveLength(1);
  });

  test('a payment attempted offline is not sent after reconnection', async () => {
    await setConnected(device, false);
    await pressButton(/^Pay /);
    await screen.findByRole('alert', { name: /You're offline/ });

    await setConnected(device, true);
    await waitFor(() => expect(screen.queryByText("You're offline")).toBeNull());

    expect(await getHomeCareRequest(user, request)).toMatchObject({ payment: null });
  });

  test('shows the refund after the user cancels a paid request', async () => {
    await payHomeCareRequest(user, request);
    await findTimelineEntry('Submitted');

    await pressButton('Cancel request');

    expect(await screen.findByText(/^We returned ₺1,250\.00/)).toBeOnTheScreen();
  });

  test('scrolls to a decline and announces it', async () => {
    await setPaymentMode(request, 'decline');
    setNoticePosition(-300);

    await pressButton(/^Pay /);

    expect(await waitForRevealedNotice(/^The payment did not go through/)).toBe(0);
  });

  test('scrolls to a refund and announces it', async () => {
    await payHomeCareRequest(user, request);
    await findTimelineEntry('Submitted');
    setNoticePosition(-300);

    await pressButton('Cancel request');

    expect(await waitForRevealedNotice(/^Refund/)).toBe(0);
  });

  test('shows the outcome of a retry during a payment outage', async () => {
    await setPaymentMode(request, 'unreachable');
    await pressButton(/^Pay /);

    await pressButton('Retry payment');

    expect(await screen.findByRole('alert', { name: /^Still no answer/ })).toBeOnTheScreen();
  });

  test('lists a late charge and its refund beside the settlement', async () => {
    await setPaymentMode(request, 'checkout');
    const { checkoutUrl } = await payHomeCareRequest(user, request);
    await settleHomeCareRequest(server, request);

    await fetch(`${checkoutUrl}?status=succeeded`);

    expect(await screen.findByText('Refund')).toBeOnTheScreen();
    expect(screen.getByText('Card payment')).toBeOnTheScreen();
    expect(screen.getByText('Paid to the hospital')).toBeOnTheScreen();
  });

  test('checks a cancellation whose responses are lost, and then shows it', async () => {
    const releaseCheck = loseResponses(device, /cancellation$/);

    await pressButton('Cancel request');
    await screen.findByText('Checking your cancellation');
    releaseCheck();

    expect(await findTimelineEntry('Cancelled')).toBeOnTheScreen();
  });

  test('offers a call in place of Cancel once staff have confirmed', async () => {
    await payHomeCareRequest(user, request);
    await changeHomeCareStatus(server, request, 'confirmed');
    await findTimelineEntry('Confirmed');

    await pressButton('Call the hospital');

    expect(device.externalApps.dialPhoneNumber).toHaveBeenCalledWith('+90 850 000 00 00');
  });

  test('offers notifications once the request waits for the hospital', async () => {
    await payHomeCareRequest(user, request);

    expect(await screen.findByRole('button', { name: 'Turn on notifications' })).toBeOnTheScreen();
  });

  test('hides Cancel as soon as staff confirm the request', async () => {
    await payHomeCareRequest(user, request);

    await changeHomeCareStatus(server, request, 'confirmed', 'The nurse arrives at 09:30');

    expect(await findTimelineEntry('Confirmed')).toHaveTextContent(/The nurse arrives at 09:30/);
    expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
  });
});

describe('a request that cannot be paid in the app', () => {
  let user;
  let request;

  // The shared server has a gateway and the real clock, so it never reports a paymentBlocker itself.
  async function openBlockedRequest(paymentBlocker) {
    user = await createSignedInUser(server);
    request = await createHomeCareRequest(server, user);

    const device = createFakeDevice();
    device.network.interceptGets(new RegExp(`${request.id}$`), async (sendRequest) => {
      const body = await (await sendRequest()).json();
      return Response.json(
        body.timeWindow === request.timeWindow ? { ...body, paymentBlocker } : body,
      );
    });
    await renderPortal({ user, device, initialUrl: `/home-care/${request.id}` });
  }

  test('explains that the hospital will arrange payment', async () => {
    await openBlockedRequest('unavailable');

    expect(await screen.findByText('Payment in the app is unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Pay / })).toBeNull();
  });

  test('offers Pay once a passed date has been replaced', async () => {
    await openBlockedRequest('datePassed');

    await pressButton('Choose a new date');
    await chooseSchedule();
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Pay / })).toBeOnTheScreen();
    expect(await getHomeCareRequest(user, request)).toMatchObject({ timeWindow: 'afternoon' });
  });
});

test('a link to a request opens it in the Home care tab', async () => {
  const user = await createSignedInUser(server);
  const request = await createHomeCareRequest(server, user);
  await renderPortal({ user, initialUrl: `/home-care/${request.id}` });
  await screen.findByText('Not paid yet');

  await act(async () => router.back());

  expect(await screen.findByText('Start a request')).toBeOnTheScreen();
});

test('Home updates an active request when staff confirm it', async () => {
  const user = await createSignedInUser(server);
  const request = await createPaidHomeCareRequest(server, user);
  await renderPortal({ user });
  await screen.findByRole('button', { name: /Submitted/ });

  await changeHomeCareStatus(server, request, 'confirmed');

  expect(await screen.findByRole('button', { name: /Confirmed/ })).toBeOnTheScreen();
});

test.each([
  ['awaitingPayment', null, 'priceChanged', 'priceChanged'],
  ['awaitingPayment', { status: 'pending' }, 'error', 'unknown'],
  ['submitted', { status: 'succeeded' }, 'error', 'paid'],
  ['submitted', null, undefined, null],
  ['cancelled', { status: 'failed' }, undefined, null],
  ['cancelled', { status: 'pending' }, undefined, 'cancelledWhilePending'],
  ['cancelled', { status: 'succeeded', isRefundDue: true }, undefined, 'refundDue'],
])(
  'status %s with payment %j and interruption %s has the payment state %s',
  (status, payment, interruption, expectedState) => {
    expect(getPaymentState({ status, payment }, interruption)).toBe(expectedState);
  },
);
