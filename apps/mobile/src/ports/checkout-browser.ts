export interface CheckoutBrowser {
  /** Shows the hospital's card page in the system browser sheet, and resolves when it is closed. */
  openCheckoutPage: (url: string) => Promise<void>;
}
