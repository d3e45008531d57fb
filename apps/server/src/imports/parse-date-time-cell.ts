import { parseDateCell, type DateOptions } from './parse-date-cell.ts';
import { parseTimeCell } from './parse-time-cell.ts';

/** Also matches a database export, as in `2027-01-15 09:00:00+03`. */
const ISO_PATTERN =
  /^(?<date>\d{4}-\d\d-\d\d)[T ](?<time>\d\d:\d\d)(?<seconds>:\d\d(\.\d+)?)? ?((?<hours>Z|[+-]\d\d):?(?<minutes>\d\d)?)?$/;

const TIME_SUFFIX_PATTERN = /,?\s(\d{1,2}[:.]\d\d(:\d\d)?(\s?[\p{L}.]{2,4})?)$/u;

export function removeTimeSuffix(text: string): string {
  return text.trim().replace(TIME_SUFFIX_PATTERN, '');
}

/** Returns ISO 8601 text, which has an offset only if `text` has one. A date alone is its midnight. */
export function parseDateTimeCell(text: string, options: DateOptions): string {
  const isoParts = ISO_PATTERN.exec(text)?.groups;
  if (isoParts) {
    const { date, time, seconds = ':00', hours = '', minutes = '00' } = isoParts;
    const offset = ['', 'Z'].includes(hours) ? hours : `${hours}:${minutes}`;
    return `${date}T${time}${seconds}${offset}`;
  }

  const timeText = TIME_SUFFIX_PATTERN.exec(text)?.[1] ?? '00:00';
  return `${parseDateCell(removeTimeSuffix(text), options)}T${parseTimeCell(timeText)}:00`;
}
