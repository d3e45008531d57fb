import { timeoutManager } from '@tanstack/react-query';

// TanStack Query removes an unused query or mutation after `gcTime`, which is minutes. Each pending
// timer would keep the worker running, and the modules of its test file in memory.
const timers = new Set<NodeJS.Timeout>();

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => {
    // A response that arrives after `afterAll` can still start a timer.
    const timer = setTimeout(callback, delayMs).unref();
    timers.add(timer);
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
