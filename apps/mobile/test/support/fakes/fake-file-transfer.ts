export function createFakeFileTransfer(_device) {
  return {};
}
