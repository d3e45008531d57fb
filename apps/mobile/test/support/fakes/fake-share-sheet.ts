export function createFakeShareSheet() {
  return { openFile: jest.fn(async () => {}), shareTextFile: jest.fn(async () => {}) };
}
