import { defineRoute } from './route.ts';

export const accountDeletionRoutes = {
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/v1/account',
    summary:
      "End the account's sessions, cancel its open bookings and schedule its data for erasure",
    access: 'session',
  }),
};
