import {
  cancelHomeCareRequest,
  confirmHomeVisit,
  correctHomeCareQuote,
  createPaidHomeCareRequest,
  createQuotedRequest,
  getHomeCareRequest,
  moveHomeVisit,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { chooseSchedule, setPaymentMode } from '../support/home-care';
import { pressButton, waitForLiveConnection } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user, request, device;

async function openRequest(createRequest) {
  user = await createSignedInUser(server);
  request = await createRequest(server, user);
  device = await renderPortal({ user, initialUrl: `/home-care/${request.id}` });
  await screen.findByText('Details');
  await waitForLiveConnection(device);
}

describe('a paid request', () => {
  beforeEach(() => openRequest(createPaidHomeCareRequest));

  test('can get another preferred time', async () => {
    await pressButton('Change: Preferred time');
    await chooseSchedule();
    await pressButton('Save');

    expect(await screen.findByText(/ · Afternoon$/)).toBeOnTheScreen();
  });

  test('shows its arrival in place of the preferred time once it is confirmed', async () => {
    await confirmHomeVisit(server, request, { startTime: '09:00', endTime: '10:30' });

    expect(await screen.findByText(/^09:00–10:30/)).toBeOnTheScreen();
    expect(screen.queryByText('Preferred time')).toBeNull();
  });

  test('adds the moved arrival to the calendar', async () => {
    await confirmHomeVisit(server, request);
    const { arrival } = await moveHomeVisit(server, request, {
      startTime: '14:00',
      endTime: '15:00',
    });
    await screen.findByText(/^14:00–15:00/);

    await pressButton('Add to calendar');

    expect(device.calendar.openEventDialog).toHaveBeenCalledWith(
      expect.objectContaining({ ...arrival, location: request.address }),
    );
  });

  test('shares its payment confirmation', async () => {
    await pressButton('Payment confirmation (PDF)');

    await waitFor(() =>
      expect(device.shareSheet.shareFile).toHaveBeenCalledWith({
        uri: expect.stringMatching(/payment-confirmation\.pdf$/),
        mimeType: 'application/pdf',
      }),
    );
  });

  test('can be ordered again after it has ended', async () => {
    await cancelHomeCareRequest(user, request);

    await pressButton('Order again');
    await pressButton(/^Pay ₺1,250\.00$/);

    expect(await screen.findByText(/^We received ₺1,250\.00/)).toBeOnTheScreen();
  });
});

describe('a quote that staff correct', () => {
  const correctQuote = () => correctHomeCareQuote(server, request, '520.00');

  beforeEach(() => openRequest(createQuotedRequest));

  test('is not charged when the screen still shows the earlier total', async () => {
    device.network.delayGets(new RegExp(`${request.id}$`));
    await correctQuote();

    await pressButton(/^Pay ₺480\.00$/);
    await screen.findByRole('alert', { name: /^The price has changed/ });

    expect(await getHomeCareRequest(user, request)).toMatchObject({ payments: [] });
  });

  test('needs a confirmation when the total has changed on the open screen', async () => {
    await correctQuote();

    await pressButton(/^Pay ₺520\.00$/);
    await screen.findByText(/^We received ₺520\.00/);

    expect(device.dialogs.confirmAction).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringMatching(/now ₺520.*was ₺480/) }),
    );
  });

  test('refunds a card page that was open, and offers the new total', async () => {
    await setPaymentMode(request, 'checkout');
    device.checkoutBrowser.openCheckoutPage.mockImplementation(async (url) => {
      await correctQuote();
      await fetch(`${url}?status=succeeded`);
    });

    await pressButton(/^Pay ₺480\.00$/);
    await screen.findByText('Refund');

    expect(screen.getByText('The price changed while you were paying')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Pay ₺520\.00$/ })).toBeOnTheScreen();
  });
});
