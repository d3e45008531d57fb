export function createFakeImageCompressor(_device) {
  return {};
}
