import type { CheckoutBrowser } from '../ports/checkout-browser';

export const deviceCheckoutBrowser: CheckoutBrowser = {};
