const formatByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Creating a format takes far longer than using it. */
function formatLocalTime(time: Date, timeZone: string) {
  if (!formatByTimeZone.has(timeZone)) {
    const options = { timeZone, dateStyle: 'short', timeStyle: 'medium' } as const;
    formatByTimeZone.set(timeZone, new Intl.DateTimeFormat('sv-SE', options));
  }
  return formatByTimeZone.get(timeZone).format(time);
}

/** Runs with the system clock, which the shared server uses, plus the time that a test has added. */
export class FakeClock {
  timeZone = 'Europe/Istanbul';
  #offsetMs = 0;

  advanceTime(durationMs: number) {
    this.#offsetMs += durationMs;
  }

  now = () => new Date(Date.now() + this.#offsetMs);

  getUtcOffsetMinutes = (time: Date) => {
    const localTime = formatLocalTime(time, this.timeZone);
    return Math.round((Date.parse(`${localTime}Z`) - time.getTime()) / 60_000);
  };
}
