import type { InputError } from '@portal/contract/errors';
import { convertToInstant } from '../time/hospital-time.ts';
import { DATE_RANGE_MESSAGE, isInImportDateRange } from './import-date-range.ts';

/** Converts the local times of one import to instants, and collects the errors. */
export class ImportTimeConverter {
  readonly errors: InputError[] = [];
  readonly #timeZone: string;
  // A conversion is slow, and the rows of a schedule share most of their times.
  readonly #instantByLocalTime = new Map<string, string | null>();

  constructor(timeZone: string) {
    this.#timeZone = timeZone;
  }

  convertTime(date: string, time: string, cell: { row: number; field: string }): string {
    if (!isInImportDateRange(date)) {
      this.errors.push({ ...cell, message: `${DATE_RANGE_MESSAGE}, found ${date}` });
      return '';
    }

    const localTime = `${date} ${time}`;
    const instant =
      this.#instantByLocalTime.get(localTime) ?? convertToInstant(date, time, this.#timeZone);
    this.#instantByLocalTime.set(localTime, instant);

    if (!instant) {
      this.errors.push({
        ...cell,
        message: `${localTime} is skipped or repeated by a clock change in ${this.#timeZone}`,
      });
    }
    return instant ?? '';
  }
}
