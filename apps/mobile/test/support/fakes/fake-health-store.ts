export function createFakeHealthStore(_device) {
  return {};
}
