import { HOUR_MS } from '@portal/contract/durations';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { addMilliseconds } from '../../time/instants.ts';
import {
  cancelOpenBookings,
  cancelRemainingRequests,
} from '../account-deletion/cancel-open-bookings.ts';
import { findReviewer, hasSessionUsedAfter } from './reviewer-repository.ts';

// lastUsedAt can be an hour behind, so the reviewers have then been idle for at least an hour.
const IDLE_TIMEOUT_MS = 2 * HOUR_MS;

/** Reviewers must test the real booking flow, but patients need the slots and nobody awaits a visit. */
export function cancelIdleReviewerBookings(dependencies: ServerDependencies): Promise<void> {
  const cutoff = addMilliseconds(dependencies.clock.now(), -IDLE_TIMEOUT_MS);

  return dependencies.database.transaction().execute(async (transaction) => {
    const reviewer = await findReviewer(transaction);
    if (!reviewer || (await hasSessionUsedAfter(transaction, reviewer.id, cutoff))) return;

    await cancelOpenBookings(dependencies, transaction, reviewer.id);
    await cancelRemainingRequests(dependencies, transaction, reviewer.id);
  });
}
