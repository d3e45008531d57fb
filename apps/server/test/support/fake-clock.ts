import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@portal/contract/durations';
import { TestClock } from 'pg-boss';

/** A Monday morning in the hospital's time zone. */
export const TEST_START_TIME = '2027-01-11T09:00:00+03:00';

/** The time changes only when a test sets it. The job queue reads the same time. */
export class FakeClock {
  readonly jobClock = new TestClock(TEST_START_TIME);

  now() {
    return new Date(this.jobClock.now());
  }

  setTime(time: Date | string | number) {
    return this.jobClock.setTime(time);
  }

  advanceTime({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
    return this.setTime(
      this.jobClock.now() +
        days * DAY_MS +
        hours * HOUR_MS +
        minutes * MINUTE_MS +
        seconds * SECOND_MS,
    );
  }
}
