import type { InputError } from '@portal/contract/errors';
import { convertToInstant } from '../time/hospital-time.ts';
import { DATE_RANGE_MESSAGE, isInImportDateRange } from './import-date-range.ts';

const UTC_OFFSET_PATTERN = /[Z+-]/;

type Cell = Omit<InputError, 'message'>;

/** Converts the local times of one import to instants, and collects the errors. */
export class ImportTimeConverter {
  readonly errors: InputError[] = [];
  readonly #timeZone: string;
  // A conversion is slow, and the rows of a schedule share most of their times.
  readonly #instantByLocalTime = new Map<string, string | null>();

  constructor(timeZone: string) {
    this.#timeZone = timeZone;
  }

  /** `dateTime` is ISO 8601 text, with or without an offset. Returns null when it is empty. */
  convertDateTime(dateTime: string | undefined, cell: Cell): string | null {
    if (!dateTime) return null;

    const [date = '', time = ''] = dateTime.split('T');
    if (!UTC_OFFSET_PATTERN.test(time)) return this.convertTime(date, time, cell);

    return this.#checkDateRange(date, cell) ? new Date(dateTime).toISOString() : '';
  }

  convertTime(date: string, time: string, cell: Cell): string {
    if (!this.#checkDateRange(date, cell)) return '';

    const localTime = `${date} ${time}`;
    const instant =
      this.#instantByLocalTime.get(localTime) ?? convertToInstant(date, time, this.#timeZone);
    this.#instantByLocalTime.set(localTime, instant);

    if (!instant) {
      this.errors.push({
        ...cell,
        kind: 'clockChange',
        message: `${localTime} is skipped or repeated by a clock change in ${this.#timeZone}`,
      });
    }
    return instant ?? '';
  }

  #checkDateRange(date: string, cell: Cell): boolean {
    if (isInImportDateRange(date)) return true;

    this.errors.push({
      ...cell,
      kind: 'outOfRange',
      message: `${DATE_RANGE_MESSAGE}, found ${date}`,
    });
    return false;
  }
}
