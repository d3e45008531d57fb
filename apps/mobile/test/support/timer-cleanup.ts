// An unmounted app leaves timers behind: TanStack Query's `gcTime`, which is minutes, and the timeout
// of each pending request. They would keep the worker running and the file's modules in memory.
const startTimer = globalThis.setTimeout;
const timers: NodeJS.Timeout[] = [];

globalThis.setTimeout = (...parameters) => {
  // unref() covers a timer that a late response starts after `afterAll`.
  const timer = startTimer(...parameters).unref();
  timers.push(timer);
  return timer;
};

afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
