import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { BundleEntry, BundleIndex } from '../../../fhir/bundle-index.ts';
import { getConceptText, type Concept } from '../../../fhir/element-schemas.ts';
import { RETRACTED_STATUS_RANK } from '../../../fhir/resource-versions.ts';
import { isPlaceholderDate } from '../../../imports/import-date-range.ts';
import { convertToTimeZone } from '../../../time/hospital-time.ts';
import type { ItemContent } from '../hospital-item-repository.ts';

/** Orders two versions that have the same time, or none. */
export const STATUS_RANKS = { proposed: 0, ongoing: 1, ended: 2, negated: 3 };

export interface ConversionContext {
  index: BundleIndex;
  entry: BundleEntry;
  timeZone: string;
}

export interface ConvertedResource {
  statusRank: number;
  /** Null when no list has the resource. */
  content: ItemContent | null;
}

export const ENTERED_IN_ERROR: ConvertedResource = {
  statusRank: RETRACTED_STATUS_RANK,
  content: null,
};

/** Unlike an entry in error, this is ordered by time, so a delayed one removes no later version. */
export const NEGATED_RESOURCE: ConvertedResource = {
  statusRank: STATUS_RANKS.negated,
  content: null,
};

/** Adds an error for `field` when `concept` has no text and no code. */
export function readName(
  { index, entry }: ConversionContext,
  field: string,
  concept: Concept | undefined,
): Pick<ItemContent, 'name' | 'codings'> {
  const name = getConceptText(concept) ?? '';
  if (!name) index.addError(entry.rowNumber, field, 'Expected text or a coding');

  return { name, codings: concept?.coding.filter(({ code, display }) => code ?? display) };
}

export function readPartialDate(
  { timeZone }: ConversionContext,
  dateTime: string | undefined,
): string | null {
  if (!dateTime || isPlaceholderDate(dateTime)) return null;

  return dateTime.includes('T') ? getCalendarDate(convertToTimeZone(dateTime, timeZone)) : dateTime;
}

/** Leaves out an empty or repeated text. */
export function joinTexts(texts: (string | false | undefined)[], separator: string): string {
  return [...new Set(texts.filter(Boolean))].join(separator);
}

export function buildNote(texts: (string | undefined)[], annotations: { text?: string }[]): string {
  return joinTexts([...texts, ...annotations.map(({ text }) => text)], '\n');
}
