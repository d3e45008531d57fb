export type CheckoutBrowser = object;
