import { defineRoute } from './route.ts';

/**
 * A confirmed home visit at most this many days after a deletion goes ahead, and the erasure waits
 * for it. That leaves a margin for outages inside the 30 days that the app promises.
 */
export const MAX_REMAINING_VISIT_DAYS = 21;

export const accountDeletionRoutes = {
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/v1/account',
    summary:
      "End the account's sessions, cancel its open bookings and schedule its data for erasure",
    access: 'session',
  }),
};
