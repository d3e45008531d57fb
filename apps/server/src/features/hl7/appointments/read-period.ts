import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@portal/contract/durations';
import { addMilliseconds } from '../../../time/instants.ts';
import { createHl7Error, type FieldLocation } from '../hl7-error.ts';
import { findSegment, type Message } from '../parsing/message.ts';
import type { Field, Segment } from '../parsing/segment.ts';
import { hasClockTime } from '../parsing/times.ts';
import type { Cell } from '../translated-row.ts';

const MILLISECONDS_BY_UNIT_PATTERN: [RegExp, number][] = [
  // HL7's default unit is the second.
  [/^(S|SEC|SECONDS?)?$/i, SECOND_MS],
  [/^(M|MINS?|MINUTES?)$/i, MINUTE_MS],
  [/^(H|HRS?|HOURS?)$/i, HOUR_MS],
];

/** An ISO 8601 instant and its source. */
type Instant = Cell<string>;

interface Duration {
  amount: string;
  unit: string;
  location: FieldLocation;
}

function readInstant(
  { timeReader }: Message,
  field: Field | undefined,
  componentNumber = 1,
): Instant | undefined {
  const time = timeReader.readTime(field, componentNumber);
  if (!field || !time) return undefined;
  if (hasClockTime(time)) return { value: time, location: field.location };

  throw createHl7Error('invalidValue', field.location, `Expected a time of day on ${time}`);
}

/** The unit is in the field after `fieldNumber`. */
function readDuration(segment: Segment | undefined, fieldNumber: number): Duration[] {
  if (!segment) return [];

  const field = segment.getField(fieldNumber);
  const unit = segment.getField(fieldNumber + 1).getComponent(1);
  return [{ amount: field.getComponent(1), unit, location: field.location }];
}

function listDurations({ segments }: Message, sch: Segment): Duration[] {
  const serviceDuration = findSegment(segments, 'TQ1')?.getField(6);
  const timing = sch.getField(11);
  // SCH-11.3 has the unit first, as in M30.
  const [, unit = '', amount = ''] = /^([SMH]?)(\d+)$/.exec(timing.getCode(3)) ?? [];

  return [
    ...(serviceDuration ? [serviceDuration] : []).map((field) => ({
      amount: field.getComponent(1),
      unit: field.getSubcomponent(2, 1),
      location: field.location,
    })),
    ...readDuration(sch, 9),
    ...readDuration(findSegment(segments, 'AIS'), 7),
    ...readDuration(findSegment(segments, 'AIP'), 9),
    { amount, unit, location: timing.location },
  ].filter((duration) => duration.amount);
}

/** The import takes the end as a time of day in minutes, which cannot express other durations. */
function isValidDuration(durationMs: number): boolean {
  return durationMs >= MINUTE_MS && durationMs < DAY_MS;
}

function addDuration(start: Instant, { amount, unit, location }: Duration): Instant {
  const [, unitMs] = MILLISECONDS_BY_UNIT_PATTERN.find(([pattern]) => pattern.test(unit)) ?? [];
  const durationMs = Math.round(Number(amount) * (unitMs ?? NaN));
  if (isValidDuration(durationMs))
    return { value: addMilliseconds(new Date(start.value), durationMs), location };

  const message = `Expected a duration from one minute to one day in s, min or h, found ${amount} ${unit || 's'}`;
  throw createHl7Error('invalidValue', location, message);
}

/** The end comes from the field that has the start, because another field can have an older time. */
function readSentPeriod(message: Message, sch: Segment): { start?: Instant; end?: Instant } {
  const tq1 = findSegment(message.segments, 'TQ1');
  const tq1Start = readInstant(message, tq1?.getField(7));
  if (tq1Start) return { start: tq1Start, end: readInstant(message, tq1?.getField(8)) };

  const schStart = readInstant(message, sch.getField(11), 4);
  if (schStart) return { start: schStart, end: readInstant(message, sch.getField(11), 5) };

  return {
    start:
      readInstant(message, findSegment(message.segments, 'AIS')?.getField(4)) ??
      readInstant(message, findSegment(message.segments, 'AIP')?.getField(6)),
  };
}

export function readPeriod(message: Message, sch: Segment): { start?: Instant; end?: Instant } {
  const { start, end } = readSentPeriod(message, sch);
  if (!start) return {};

  if (!end) {
    const [duration] = listDurations(message, sch);
    return { start, end: duration && addDuration(start, duration) };
  }
  if (isValidDuration(Date.parse(end.value) - Date.parse(start.value))) return { start, end };

  throw createHl7Error(
    'invalidValue',
    end.location,
    'Expected an end within a day after the start',
  );
}
