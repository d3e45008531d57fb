export function createFakeDocumentViews(_device) {
  return {};
}
