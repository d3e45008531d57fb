import { subscribeToLockTimeout } from '../../src/features/app-lock/lock-timeout';
import { LockExemptions } from '../../src/session/lock-exemptions';
import { FakeAppLifecycle } from '../support/fakes/fake-app-lifecycle';

let appLifecycle: FakeAppLifecycle;
let exemptions: LockExemptions;
let onTimeout: jest.Mock;
let nowSeconds: number;

beforeEach(() => {
  appLifecycle = new FakeAppLifecycle();
  exemptions = new LockExemptions();
  onTimeout = jest.fn();
  nowSeconds = 1_800_000_000;

  const clock = { now: () => new Date(nowSeconds * 1000) };
  subscribeToLockTimeout({ appLifecycle, clock }, exemptions, onTimeout);
});

function activateAfter(durationSeconds: number) {
  nowSeconds += durationSeconds;
  appLifecycle.setStatus('active');
}

test.each([
  [59, 0],
  [60, 1],
])('%i seconds in the background report %i timeouts', (durationSeconds, expectedCount) => {
  appLifecycle.setStatus('background');
  activateAfter(durationSeconds);

  expect(onTimeout).toHaveBeenCalledTimes(expectedCount);
});

test('time under a system prompt does not count', () => {
  appLifecycle.setStatus('inactive');
  activateAfter(300);

  expect(onTimeout).not.toHaveBeenCalled();
});

test('times out when the clock was set back in the background', () => {
  appLifecycle.setStatus('background');
  activateAfter(-3600);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('a picker that returns after 5 minutes, just before the app is active, causes no timeout', () => {
  const endExemption = exemptions.beginExemption();
  appLifecycle.setStatus('background');
  nowSeconds += 300;

  endExemption();
  activateAfter(1);

  expect(onTimeout).not.toHaveBeenCalled();
});

test('times out 60 seconds after a call ends in the background', () => {
  const endExemption = exemptions.beginExemption();
  appLifecycle.setStatus('background');

  endExemption();
  activateAfter(60);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('does not interrupt an exempt activity after an hour in the background', () => {
  exemptions.beginExemption();
  appLifecycle.setStatus('background');
  activateAfter(3600);

  expect(onTimeout).not.toHaveBeenCalled();
});

test('times out when an exempt activity ends after 15 minutes in the background', () => {
  const endExemption = exemptions.beginExemption();
  appLifecycle.setStatus('background');
  activateAfter(15 * 60);

  endExemption();

  expect(onTimeout).toHaveBeenCalledTimes(1);
});
