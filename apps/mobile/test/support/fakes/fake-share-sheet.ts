export function createFakeShareSheet(_device) {
  return {};
}
