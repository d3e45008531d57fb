export function createFakeLocalFiles(_device) {
  return { retainProfiles: () => Promise.resolve() };
}
