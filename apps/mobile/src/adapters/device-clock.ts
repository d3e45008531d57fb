import type { Clock } from '../ports/clock';

export const deviceClock: Clock = {
  now: () => new Date(),
  getUtcOffsetMinutes: (time) => -time.getTimezoneOffset(),
};
