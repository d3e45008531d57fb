export function createFakeShareSheet() {
  return { openFile: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) };
}
