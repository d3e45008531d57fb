/** Runs with the system clock, which the shared server uses, plus the time that a test has added. */
export class FakeClock {
  timeZone = 'Europe/Istanbul';
  #offsetMs = 0;

  advanceTime(durationMs: number) {
    this.#offsetMs += durationMs;
  }

  now = () => new Date(Date.now() + this.#offsetMs);

  getUtcOffsetMinutes = (time: Date) => {
    const localTime = time.toLocaleString('sv-SE', { timeZone: this.timeZone });
    return Math.round((Date.parse(`${localTime}Z`) - time.getTime()) / 60_000);
  };
}
