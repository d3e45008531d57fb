/** By default the user closes the card page without paying. */
export function createFakeCheckoutBrowser() {
  return { openCheckoutPage: jest.fn(async () => {}) };
}
