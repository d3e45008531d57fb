import { z } from 'zod';

export const homeCareStatusSchema = z.enum([
  'awaitingQuote',
  'awaitingPayment',
  'submitted',
  'confirmed',
  'onTheWay',
  'completed',
  'cancelled',
]);
export type HomeCareStatus = z.infer<typeof homeCareStatusSchema>;

export type TransitionTrigger = 'patient' | 'staff' | 'quote' | 'payment';

/** For each status, the statuses that can follow it and the triggers that may cause each change. */
const STATUS_TRANSITIONS: Record<
  HomeCareStatus,
  Partial<Record<HomeCareStatus, TransitionTrigger[]>>
> = {
  awaitingQuote: { awaitingPayment: ['quote'], cancelled: ['patient', 'staff'] },
  awaitingPayment: { submitted: ['payment'], cancelled: ['patient', 'staff'] },
  submitted: { confirmed: ['staff'], cancelled: ['patient', 'staff'] },
  confirmed: { onTheWay: ['staff'], cancelled: ['staff'] },
  onTheWay: { completed: ['staff'], cancelled: ['staff'] },
  completed: {},
  cancelled: {},
};

export function canChangeStatus(
  status: HomeCareStatus,
  nextStatus: HomeCareStatus,
  trigger: TransitionTrigger,
): boolean {
  return STATUS_TRANSITIONS[status][nextStatus]?.includes(trigger) ?? false;
}

export function canPatientCancel(status: HomeCareStatus): boolean {
  return canChangeStatus(status, 'cancelled', 'patient');
}

/** Returns the statuses that follow `status`, in order, unless the request is cancelled. */
export function listRemainingStatuses(status: HomeCareStatus): HomeCareStatus[] {
  const nextStatus = homeCareStatusSchema.options.find(
    (candidate) => candidate !== 'cancelled' && candidate in STATUS_TRANSITIONS[status],
  );
  return nextStatus ? [nextStatus, ...listRemainingStatuses(nextStatus)] : [];
}

/** A request in any other status is active. */
export const FINAL_HOME_CARE_STATUSES: HomeCareStatus[] = ['completed', 'cancelled'];
