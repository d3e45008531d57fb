export function createFakeVideoCalls(_device) {
  return {};
}
