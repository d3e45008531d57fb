// An earlier instant can have a UTC offset with seconds, which ISO 8601 cannot express. Some
// hospital systems also export an unknown date as 1900-01-01.
const MIN_DATE = '1950-01-01';
const MAX_DATE = '2100-01-01';

export const DATE_RANGE_MESSAGE = `Expected a date from ${MIN_DATE} to ${MAX_DATE}`;

/** `isoText` is a date or an instant that an import stores as `timestamptz`. */
export function isInImportDateRange(isoText: string): boolean {
  return isoText >= MIN_DATE && isoText < MAX_DATE;
}

/** True for a date such as 1900-01-01 or 9999-12-31, which stands for an unknown start or no end. */
export function isPlaceholderDate(date: string): boolean {
  return date < '1901' || date >= '2099';
}
