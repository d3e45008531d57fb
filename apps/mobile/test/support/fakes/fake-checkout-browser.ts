export function createFakeCheckoutBrowser(_device) {
  return {};
}
