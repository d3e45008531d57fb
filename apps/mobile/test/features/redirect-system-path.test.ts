import { redirectSystemPath } from '../../src/navigation/redirect-system-path';

test.each([
  ['patientservices://home-care/1', '/(home-care)/home-care/1'],
  ['patientservices:///home-care/1?profileId=2', '/(home-care)/home-care/1?profileId=2'],
  [
    'patientservices://request-home-care/device/item',
    'patientservices://request-home-care/device/item',
  ],
])('opens %s as %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
