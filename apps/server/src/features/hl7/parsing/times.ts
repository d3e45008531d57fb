import { calendarDateSchema, instantSchema } from '@portal/contract/fields';
import { Temporal } from 'temporal-polyfill';
import { createHl7Error } from '../hl7-error.ts';
import type { Field } from './segment.ts';

const TIME_PATTERN =
  /^(\d{4})(\d\d)(\d\d)(?:(\d\d)(?:(\d\d)(\d\d(?:\.\d{1,7})?)?)?)?(?:([+-]\d\d):?(\d\d))?$/;

/** The parts of an HL7 time, in the notation of ISO 8601. */
interface TimeParts {
  date: string;
  time: string | undefined;
  offset: string | undefined;
}

/** Returns undefined for an empty component. */
export function readTimeParts(field: Field, componentNumber = 1): TimeParts | undefined {
  const text = field.getSubcomponent(componentNumber, 1);
  if (!text) return undefined;

  const [, year, month, day, hour, minute = '00', second = '00', offsetHours, offsetMinutes] =
    TIME_PATTERN.exec(text) ?? [];
  const date = `${year}-${month}-${day}`;
  const time = hour && `${hour}:${minute}:${second}`;
  const offset = offsetHours && `${offsetHours}:${offsetMinutes}`;

  const { success } = time
    ? instantSchema.safeParse(`${date}T${time}${offset ?? 'Z'}`)
    : calendarDateSchema.safeParse(date);
  if (success) return { date, time, offset };

  const message = `Expected a valid time as YYYYMMDD[HHMM[SS]][+ZZZZ], found ${text}`;
  throw createHl7Error('invalidValue', field.location, message);
}

/** Converts the times of one message to ISO 8601. */
export class TimeReader {
  readonly #defaultTimeZone: string;
  // A conversion is slow, and the values of a report share most of their times.
  readonly #instantByLocalTime = new Map<string, string>();

  /** `defaultTimeZone` is the offset or the zone of a time that has no offset. */
  constructor(defaultTimeZone: string) {
    this.#defaultTimeZone = defaultTimeZone;
  }

  /** Returns an instant with an offset, or `YYYY-MM-DD` for a date alone. */
  readTime(field: Field | undefined, componentNumber = 1): string | undefined {
    const parts = field && readTimeParts(field, componentNumber);
    if (!parts?.time) return parts?.date;

    const localTime = `${parts.date}T${parts.time}`;
    if (parts.offset) return localTime + parts.offset;

    const instant =
      this.#instantByLocalTime.get(localTime) ??
      Temporal.PlainDateTime.from(localTime)
        .toZonedDateTime(this.#defaultTimeZone)
        .toString({ timeZoneName: 'never' });
    this.#instantByLocalTime.set(localTime, instant);
    return instant;
  }
}

export function hasClockTime(isoTime: string): boolean {
  return isoTime.includes('T');
}
