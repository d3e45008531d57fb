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

type Transitions = Partial<Record<HomeCareStatus, TransitionTrigger[]>>;

/** For each status, the statuses that can follow it and the triggers that may cause each change. */
const STATUS_TRANSITIONS: Record<HomeCareStatus, Transitions> = {
  awaitingQuote: { awaitingPayment: ['quote'], cancelled: ['patient', 'staff'] },
  awaitingPayment: { submitted: ['payment'], cancelled: ['patient', 'staff'] },
  submitted: { confirmed: ['staff'], cancelled: ['patient', 'staff'] },
  confirmed: { onTheWay: ['staff'], cancelled: ['staff'] },
  onTheWay: { completed: ['staff'], cancelled: ['staff'] },
  completed: {},
  cancelled: {},
};

/** An installed app can receive a status that is newer than it, and then offers no transition. */
function getTransitions(status: HomeCareStatus): Transitions {
  return status in STATUS_TRANSITIONS ? STATUS_TRANSITIONS[status] : {};
}

export function canChangeStatus(
  status: HomeCareStatus,
  nextStatus: HomeCareStatus,
  trigger: TransitionTrigger,
): boolean {
  return getTransitions(status)[nextStatus]?.includes(trigger) ?? false;
}

export function canPatientCancel(status: HomeCareStatus): boolean {
  return canChangeStatus(status, 'cancelled', 'patient');
}

/** Like cancelling, it is possible until staff confirm the request. */
export function canPatientReschedule(status: HomeCareStatus): boolean {
  return canPatientCancel(status);
}

export function canCorrectQuote(request: { type: string; status: HomeCareStatus }): boolean {
  return request.type === 'formUpload' && request.status === 'awaitingPayment';
}

/** Returns the statuses that follow `status`, in order, unless the request is cancelled. */
export function listRemainingStatuses(status: HomeCareStatus): HomeCareStatus[] {
  const nextStatus = homeCareStatusSchema.options.find(
    (candidate) => candidate !== 'cancelled' && candidate in getTransitions(status),
  );
  return nextStatus ? [nextStatus, ...listRemainingStatuses(nextStatus)] : [];
}

/** A request in any other status is active. */
export const FINAL_HOME_CARE_STATUSES: HomeCareStatus[] = ['completed', 'cancelled'];

export function isActiveRequest({ status }: { status: HomeCareStatus }): boolean {
  return !FINAL_HOME_CARE_STATUSES.includes(status);
}
