import type { CheckoutBrowser } from '../../src/ports/checkout-browser';

const POLL_INTERVAL_MS = 300;

export const previewCheckoutBrowser: CheckoutBrowser = {
  openCheckoutPage: async (url) => {
    const popup = window.open(url, '_blank', 'popup,width=420,height=640');

    while (popup && !popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  },
};
