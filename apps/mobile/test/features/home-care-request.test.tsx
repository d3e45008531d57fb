import {
  changeHomeCareStatus,
  createHomeCareRequest,
  createPaidHomeCareRequest,
  getHomeCareRequest,
  payHomeCareRequest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPaymentState } from '../../src/features/home-care/payment-state';
import { findTimelineEntry, setPaymentMode } from '../support/home-care';
import { pressButton, setConnected } from '../support/interactions';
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

    expect(await screen.findByText(/^We returned TRY\s1,250\.00/)).toBeOnTheScreen();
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

test('Home updates an active request when staff confirm it', async () => {
  const user = await createSignedInUser(server);
  const request = await createPaidHomeCareRequest(server, user);
  await renderPortal({ user });
  await screen.findByRole('button', { name: /Submitted/ });

  await changeHomeCareStatus(server, request, 'confirmed');

  expect(await screen.findByRole('button', { name: /Confirmed/ })).toBeOnTheScreen();
});

test.each([
  ['awaitingPayment', null, 'unavailable', 'unavailable'],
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
