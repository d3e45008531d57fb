export const labResultRoutes = {};
