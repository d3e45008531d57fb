import { z } from 'zod';
import { isBeforeDate } from './partial-dates.ts';

export const clinicalKindSchema = z.enum(['medication', 'allergy', 'condition', 'immunization']);
export type ClinicalKind = z.infer<typeof clinicalKindSchema>;

export const clinicalStatusSchema = z.enum([
  'active',
  'unconfirmed',
  'unknown',
  'planned',
  'scheduled',
  'onHold',
  'stopped',
  'cancelled',
  'completed',
  'expired',
  'remission',
  'inactive',
  'resolved',
]);
export type ClinicalStatus = z.infer<typeof clinicalStatusSchema>;

/** The hospital can publish these. No patient route returns such an item. */
export const UNLISTED_STATUSES = ['refuted', 'enteredInError', 'notDone'] as const;

/** The statuses that a user can set. The first is the default. */
export const USER_STATUSES_BY_KIND: Record<ClinicalKind, [ClinicalStatus, ...ClinicalStatus[]]> = {
  medication: ['active', 'stopped'],
  allergy: ['active', 'unconfirmed', 'resolved'],
  condition: ['active', 'unconfirmed', 'resolved'],
  immunization: ['completed'],
};

// In doubt, an allergy or a condition counts as present, and a medicine as not to be taken.
const CURRENT_STATUSES_BY_KIND: Record<ClinicalKind, ClinicalStatus[]> = {
  medication: ['active'],
  allergy: ['active', 'unconfirmed'],
  condition: ['active', 'unconfirmed', 'remission', 'unknown'],
  immunization: ['completed'],
};

interface DatedItem {
  kind: ClinicalKind;
  status: ClinicalStatus;
  startDate: string | null;
  endDate: string | null;
}

export function isCurrentItem({ kind, status }: Pick<DatedItem, 'kind' | 'status'>): boolean {
  // A `kind` or `status` that is newer than an installed app is a case of doubt, as defined above.
  const isKnown = kind in CURRENT_STATUSES_BY_KIND && clinicalStatusSchema.options.includes(status);
  if (!isKnown) return kind !== 'medication';

  return CURRENT_STATUSES_BY_KIND[kind].includes(status);
}

export function canHaveReminder({ kind, status }: Pick<DatedItem, 'kind' | 'status'>): boolean {
  return kind === 'medication' && (status === 'active' || status === 'scheduled');
}

export function sortCurrentFirst<Item extends DatedItem>(items: Item[]): Item[] {
  return [...items.filter(isCurrentItem), ...items.filter((item) => !isCurrentItem(item))];
}

/** Applies the item's dates to its status. The phone repeats this for a cached response. */
export function getStatusOnDate(item: DatedItem, date: string): ClinicalStatus {
  const { kind, status, startDate, endDate } = item;
  const hasEnded = endDate !== null && isBeforeDate(endDate, date);

  if (kind === 'condition' && status === 'active' && hasEnded) return 'resolved';
  if (kind !== 'medication' || (status !== 'active' && status !== 'scheduled')) return status;
  if (hasEnded) return 'expired';

  return startDate !== null && isBeforeDate(date, startDate) ? 'scheduled' : 'active';
}
