import type { CheckoutBrowser } from '../../src/ports/checkout-browser';

export const previewCheckoutBrowser: CheckoutBrowser = {};
