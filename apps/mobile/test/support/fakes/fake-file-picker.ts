export function createFakeFilePicker(_device) {
  return {};
}
