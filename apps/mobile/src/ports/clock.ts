export interface Clock {
  now: () => Date;
  /** The offset of the phone's time zone at `time`, positive east of UTC. */
  getUtcOffsetMinutes: (time: Date) => number;
}
