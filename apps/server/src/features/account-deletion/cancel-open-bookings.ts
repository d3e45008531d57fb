import { SYSTEM_ACTOR } from '@portal/contract/actor';
import { getVisitDate } from '@portal/contract/home-care-schedule';
import type { Transaction } from '../../database/database.ts';
import type { NotificationDependencies } from '../../notifications/create-notification.ts';
import { getAnyAppointment } from '../appointments/appointment-repository.ts';
import { applyAccountCancellation } from '../appointments/cancel-appointment.ts';
import { cancelUnconfirmedRequests } from '../home-care/cancel-request.ts';
import {
  getAnyHomeCareRequest,
  lockActiveRequestsOfUser,
} from '../home-care/request-repository.ts';
import { applyStatusTransition } from '../home-care/status-transitions.ts';
import { lockSlots } from '../slots/availability-repository.ts';
import { releaseWaitlistEntries, settleWaitlistEntries } from '../waitlist/end-entries.ts';
import { listProfileIds, lockFutureAppointments } from './account-deletion-repository.ts';

const STAFF_CANCELLATION = { status: 'cancelled', trigger: 'staff', actor: SYSTEM_ACTOR } as const;

/** Includes other accounts' entries for `appointmentIds`, which the erasure can delete. */
async function endAccountWaitlistEntries(
  transaction: Transaction,
  userId: string,
  appointmentIds: string[],
  now: Date,
): Promise<void> {
  const profileIds = await listProfileIds(transaction, userId);

  await releaseWaitlistEntries(transaction, { kind: 'account', userId }, profileIds, now);
  await settleWaitlistEntries(transaction, now, appointmentIds);
}

/** Cancels the future appointments, waitlist entries and unconfirmed home care requests of `userId`. */
export async function cancelOpenBookings(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const now = dependencies.clock.now();

  const appointments = await lockFutureAppointments(transaction, userId, now);
  const slotIds = appointments.map(({ slotId }) => slotId);
  await lockSlots(transaction, slotIds);

  // The cancellation cutoff does not apply: an erased appointment would leave its slot taken.
  for (const { id } of appointments) {
    const appointment = await getAnyAppointment(transaction, id);
    await applyAccountCancellation(dependencies, transaction, appointment, userId);
  }

  const appointmentIds = appointments.map(({ id }) => id);
  await endAccountWaitlistEntries(transaction, userId, appointmentIds, now);
  await cancelUnconfirmedRequests(dependencies, transaction, userId);
}

/** Cancels and refunds the confirmed home visits of `userId` that are after `lastVisitDate`. */
export async function cancelLaterVisits(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  userId: string,
  lastVisitDate: string,
): Promise<void> {
  for (const { id } of await lockActiveRequestsOfUser(transaction, userId)) {
    const request = await getAnyHomeCareRequest(transaction, id);

    if (request.status === 'confirmed' && getVisitDate(request) > lastVisitDate) {
      await applyStatusTransition(dependencies, transaction, request, STAFF_CANCELLATION);
    }
  }
}

/** Cancels and refunds every active home care request of `userId`, including confirmed ones. */
export async function cancelRemainingRequests(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  for (const { id } of await lockActiveRequestsOfUser(transaction, userId)) {
    const request = await getAnyHomeCareRequest(transaction, id);
    await applyStatusTransition(dependencies, transaction, request, STAFF_CANCELLATION);
  }
}
