import { expect, test } from 'vitest';
import { ExportLimiter } from '../../../src/features/record-export/export-limiter.ts';

test('refuses an export while 50 of other accounts are in progress', async () => {
  const limiter = new ExportLimiter();
  const { promise: endlessExport } = Promise.withResolvers<void>();
  for (let index = 0; index < 50; index++)
    void limiter.runExport(`user-${index}`, () => endlessExport);

  await expect(limiter.runExport('another-user', () => Promise.resolve())).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});
