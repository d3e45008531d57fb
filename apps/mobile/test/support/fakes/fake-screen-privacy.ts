export function createFakeScreenPrivacy(_device) {
  return {};
}
