export const accountDeletionRoutes = {};
