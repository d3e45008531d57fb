import { isDeepStrictEqual } from 'node:util';
import type { Actor } from '@portal/contract/actor';
import { addDays } from '@portal/contract/calendar-dates';
import { ApiError } from '@portal/contract/errors';
import type {
  ArrivalChange,
  HomeCareRequest,
  HomeCareStatusChange,
} from '@portal/contract/home-care';
import {
  convertToPlannedArrival,
  MAX_ARRIVAL_DAYS_AHEAD,
  type PlannedArrival,
} from '@portal/contract/home-care-schedule';
import type { Transaction } from '../../database/database.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { convertToInstant, getToday } from '../../time/hospital-time.ts';
import { notifyOfStaffChange, publishRequestChange } from './request-events.ts';
import { getAnyHomeCareRequest, lockAnyRequest, updateRequest } from './request-repository.ts';
import { applyStatusTransition, type RequestDependencies } from './status-transitions.ts';

type Dependencies = RequestDependencies & Pick<ServerDependencies, 'configuration'>;

function hasArrival({ arrival }: HomeCareRequest, plannedArrival: PlannedArrival): boolean {
  return arrival !== null && isDeepStrictEqual(convertToPlannedArrival(arrival), plannedArrival);
}

async function saveArrival(
  dependencies: Dependencies,
  transaction: Transaction,
  requestId: string,
  { date, startTime, endTime }: PlannedArrival,
): Promise<void> {
  const { clock, configuration } = dependencies;
  const arrivalStartsAt = convertToInstant(date, startTime, configuration.TIME_ZONE);
  const arrivalEndsAt = convertToInstant(date, endTime, configuration.TIME_ZONE);
  const maxDate = addDays(getToday(dependencies), MAX_ARRIVAL_DAYS_AHEAD);

  const createError = (reason: string): ApiError =>
    new ApiError(
      'invalid_arrival',
      `The interval with date=${date}, startTime=${startTime} and endTime=${endTime} ${reason}`,
    );
  if (endTime <= startTime) throw createError('does not end after its start');
  if (!arrivalStartsAt || !arrivalEndsAt) throw createError('is in a daylight saving transition');
  if (new Date(arrivalEndsAt) <= clock.now()) throw createError('has passed');
  if (date > maxDate) throw createError(`is after ${maxDate}`);

  const arrivalSetAt = clock.now().toISOString();
  await updateRequest(transaction, requestId, { arrivalStartsAt, arrivalEndsAt, arrivalSetAt });
}

export async function applyStaffTransition(
  dependencies: Dependencies,
  actor: Actor,
  requestId: string,
  { status, note, arrival }: HomeCareStatusChange,
): Promise<HomeCareRequest> {
  if (arrival && status !== 'confirmed') {
    throw new ApiError('invalid_request', `arrival requires status=confirmed, not ${status}`);
  }

  return dependencies.database.transaction().execute(async (transaction) => {
    const request = await lockAnyRequest(transaction, requestId);

    // The back office may deliver the same change twice.
    if (request.status === status && (!arrival || hasArrival(request, arrival))) return request;

    // An invalid transition throws below, which rolls this update back.
    if (arrival) await saveArrival(dependencies, transaction, requestId, arrival);

    const transition = { status, note, trigger: 'staff', actor } as const;
    return applyStatusTransition(dependencies, transaction, request, transition);
  });
}

export function moveVisit(
  dependencies: Dependencies,
  actor: Actor,
  requestId: string,
  { note = '', ...arrival }: ArrivalChange,
): Promise<HomeCareRequest> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const request = await lockAnyRequest(transaction, requestId);
    if (hasArrival(request, arrival)) return request;

    if (request.status !== 'confirmed') {
      throw new ApiError(
        'invalid_status_transition',
        `requestId=${requestId} has status=${request.status}; expected confirmed`,
      );
    }

    await saveArrival(dependencies, transaction, requestId, arrival);
    const movedRequest = await getAnyHomeCareRequest(transaction, requestId);

    const event = { type: 'homeCareVisitMoved', actor } as const;
    await publishRequestChange(transaction, event, movedRequest, dependencies.clock.now());
    await notifyOfStaffChange(dependencies, transaction, request, { change: 'visitMoved', note });
    return movedRequest;
  });
}
