import { normalizeSearchText } from '@portal/contract/search-text';
import { CellError } from './cell-error.ts';

const PERIOD_HOUR_COUNT = 12;

/** AM and PM, or the Turkish ÖÖ and ÖS, in the form that normalizeSearchText returns. */
const PERIOD_PATTERN = /(a\.?m\.?|oo)|(?<afternoon>p\.?m\.?|os)/;

const TIME_PATTERN = /^(?<hour>\d{1,2})[:.](?<minute>\d\d)(:00(\.0+)?)?$/;

/** Returns `HH:MM`. The field's schema then checks the range. */
export function parseTimeCell(text: string): string {
  const normalizedText = normalizeSearchText(text);
  const period = PERIOD_PATTERN.exec(normalizedText)?.groups;
  const parts = TIME_PATTERN.exec(normalizedText.replace(PERIOD_PATTERN, ' ').trim())?.groups;

  let hour = Number(parts?.hour);
  if (!parts || (period && hour > PERIOD_HOUR_COUNT)) {
    throw new CellError('invalidTime', text, 'is not a time; write HH:MM');
  }

  if (period) hour = (hour % PERIOD_HOUR_COUNT) + (period.afternoon ? PERIOD_HOUR_COUNT : 0);
  return `${String(hour).padStart(2, '0')}:${parts.minute}`;
}
