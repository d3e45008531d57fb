import { expect, test } from 'vitest';
import { createLogger } from '../src/logger.ts';

test('logs an error without its message', () => {
  const lines = [];

  createLogger('info', { write: (line) => lines.push(line) }).error(
    { err: new Error('Rejected ayse@hospital.example') },
    'Send failed',
  );

  expect(lines).toEqual([expect.not.stringContaining('ayse')]);
});
