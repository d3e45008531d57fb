import { getCalendarDate } from '@portal/contract/calendar-dates';
import { deriveUuid } from '../../text/derive-uuid.ts';
import type { EntryRow } from './indicator-repository.ts';

export function deriveSampleId(externalId: string): string {
  return deriveUuid(`sample:${externalId}`);
}

/**
 * Returns the id that all copies of a sample share, as do all step totals of a day. For steps it is
 * the id that a day's only total had in version 1, so the tombstones of that version apply.
 */
export function deriveReadingId({ type, measuredAt, value, diastolic }: EntryRow): string {
  return type === 'steps'
    ? deriveSampleId(`steps:${getCalendarDate(measuredAt)}`)
    : deriveUuid(`reading:${type} ${Date.parse(measuredAt)} ${value} ${diastolic}`);
}
