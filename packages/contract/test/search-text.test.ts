import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeSearchText } from '../src/search-text.ts';

test('search text does not depend on Turkish letter case', async () => {
  const turkishText = fc.string({ unit: fc.constantFrom(...'abcçgğıiİIoösşuü ') });

  await fc.assert(
    fc.property(turkishText, (text) => {
      expect(normalizeSearchText(text.toLocaleUpperCase('tr'))).toBe(normalizeSearchText(text));
    }),
    { seed: 1 },
  );
});
