import { expect, test } from 'vitest';
import { getReconnectDelayMs, SERVICE_RESTART_CLOSE_CODE } from '../src/live-events.ts';

const ABNORMAL_CLOSE_CODE = 1006;

test('a dropped connection is reopened within 1.5 seconds', () => {
  expect(getReconnectDelayMs(0, ABNORMAL_CLOSE_CODE)).toBeLessThanOrEqual(1500);
});

test('a client waits for a restarting server to come back', () => {
  expect(getReconnectDelayMs(0, SERVICE_RESTART_CLOSE_CODE)).toBeGreaterThanOrEqual(4000);
});
