import { openAuthSessionAsync } from 'expo-web-browser';
import type { CheckoutBrowser } from '../ports/checkout-browser';

export const deviceCheckoutBrowser: CheckoutBrowser = {
  // openBrowserAsync would resolve on Android as soon as the page opens. On iOS, an ephemeral
  // session omits the system's sign-in prompt.
  openCheckoutPage: async (url) => {
    await openAuthSessionAsync(url, null, { preferEphemeralSession: true });
  },
};
