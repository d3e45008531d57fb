/** Returns the ISO 8601 instant that is `offsetMs` after `time`; `offsetMs` may be negative. */
export function addMilliseconds(time: Date, offsetMs: number): string {
  return new Date(time.getTime() + offsetMs).toISOString();
}
