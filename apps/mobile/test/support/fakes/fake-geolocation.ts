export function createFakeGeolocation(_device) {
  return {};
}
