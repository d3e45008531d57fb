import { expect, test } from 'vitest';
import { isVersionBelow } from '../src/app-version.ts';

test.each([
  ['1.9.0', '1.10.0', true],
  ['1.2', '1.2.1', true],
  ['1.2.0', '1.2.0', false],
  ['2.0.0', '1.10.3', false],
])('isVersionBelow(%s, %s) is %s', (version, minimumVersion, expected) => {
  expect(isVersionBelow(version, minimumVersion)).toBe(expected);
});
